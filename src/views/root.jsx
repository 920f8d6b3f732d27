// The app's root view. It is handed a core, and shows Sign-in or the signed-in account.

import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'
import { KeyboardAvoidingView, StatusBar, StyleSheet, View } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider, useSelector } from 'react-redux'

import { createQueryClient } from '#core/queries/query-client.js'
import { paperTheme } from '#styles/paper-theme.js'
import { colors } from '#styles/tokens.js'

import { AccountRoot } from './account-root.jsx'
import { ErrorBoundary } from './components/error-boundary.jsx'
import { CoreContext, useCore } from './hooks/use-core.js'
import { LaunchLinkFollowed } from './navigation/use-deep-links.js'
import { SignInPage } from './pages/sign-in/sign-in-page.jsx'

export function Root ({ core }) {
  const launchLinkFollowed = useRef(false)

  useEffect(() => { core.start() }, [core])

  return (
    <CoreContext value={core}>
      <StoreProvider store={core.store}>
        <LaunchLinkFollowed value={launchLinkFollowed}>
          <Ground>
            <ErrorBoundary><Session /></ErrorBoundary>
          </Ground>
        </LaunchLinkFollowed>
      </StoreProvider>
    </CoreContext>
  )
}

// Android draws edge to edge and, like iOS, leaves it to the app to make room for the keyboard.
// The inner view is what shrinks: what is placed absolutely would ignore the padding.
function Ground ({ children }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.ground}>
      <PaperProvider theme={paperTheme}>
        <StatusBar barStyle='light-content' />
        <KeyboardAvoidingView behavior='padding' style={styles.fill}>
          <View style={styles.fill}>{children}</View>
        </KeyboardAvoidingView>
      </PaperProvider>
    </SafeAreaProvider>
  )
}

function Session () {
  const status = useSelector((state) => state.session.status)
  const account = useCore().account()

  if (status === 'starting') return null
  if (status === 'signedOut') return <SignedOut />

  return <AccountRoot key={account.uid} account={account} />
}

function SignedOut () {
  const { store } = useCore()
  const [queryClient] = useState(() => createQueryClient({ store }))

  return (
    <QueryClientProvider client={queryClient}>
      <SignInPage />
    </QueryClientProvider>
  )
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.surface },
  fill: { flex: 1 }
})
