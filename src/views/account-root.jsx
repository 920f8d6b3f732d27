// Everything that a signed-in account sees. The app lock unmounts the pages, so the list of open
// ones is kept above it, and an unlock returns to the same page.

import { QueryClientProvider } from '@tanstack/react-query'
import { NativeRouter } from 'react-router-native'

import { AppLockGate } from './components/locks/app-lock-gate.jsx'
import { OverlayHost } from './components/overlay.jsx'
import { Toasts } from './components/toasts.jsx'
import { DuplicateDialog } from './components/uploads/duplicate-dialog.jsx'
import { AccountContext } from './hooks/use-core.js'
import { useMe } from './hooks/use-me.js'
import { useNotificationTaps } from './hooks/use-notification-taps.js'
import { PageStack } from './navigation/page-stack.jsx'
import { HOME_PATH } from './navigation/tabs.js'
import { useDeepLinks } from './navigation/use-deep-links.js'
import { useOpenPages } from './navigation/use-open-pages.js'
import { RestoreAccountPage } from './pages/restore-account/restore-account-page.jsx'

// React Router warns until both are chosen. A tap should draw its page at once, in no transition.
const ROUTER_FLAGS = { v7_relativeSplatPath: true, v7_startTransition: false }

export function AccountRoot ({ account }) {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <NativeRouter initialEntries={[HOME_PATH]} future={ROUTER_FLAGS}>
          <Lockable />
        </NativeRouter>
      </QueryClientProvider>
    </AccountContext>
  )
}

function Lockable () {
  const openPages = useOpenPages()
  useDeepLinks()

  return (
    <AppLockGate>
      <Unlocked openPages={openPages} />
    </AppLockGate>
  )
}

function Unlocked ({ openPages }) {
  const { restorableUntil } = useMe()
  useNotificationTaps()

  return (
    <OverlayHost above={<Toasts />}>
      {restorableUntil ? <RestoreAccountPage /> : <PageStack openPages={openPages} />}
      <DuplicateDialog />
    </OverlayHost>
  )
}
