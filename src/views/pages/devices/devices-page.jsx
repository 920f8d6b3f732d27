// The phones that are signed in to the account, any of which can be signed out from here.

import { useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { devicesQuery } from '#core/devices/queries.js'
import { deviceStrings, signOutStrings } from '#strings/account.js'
import { formatDate, formatDateTime } from '#strings/dates.js'
import { isolate } from '#strings/format.js'
import { SignOutDialog } from '#views/components/account/sign-out-dialog.jsx'
import { Button } from '#views/components/button.jsx'
import { ConfirmDialog } from '#views/components/confirm-dialog.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { Notice } from '#views/components/notice.jsx'
import { PagedList } from '#views/components/paged-list.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount, useDevice } from '#views/hooks/use-core.js'
import { Page } from '#views/layouts/page.jsx'

export function DevicesPage () {
  const { api } = useAccount()
  const devices = useInfiniteQuery(devicesQuery({ api }))
  const [chosen, setChosen] = useState(null)
  const close = () => setChosen(null)

  return (
    <Page back title={deviceStrings.title}>
      <PagedList
        query={devices}
        renderItem={({ item }) => <DeviceRow device={item} onSignOut={() => setChosen(item)} />}
        ListHeaderComponent={<Notice text={deviceStrings.advice} />}
      />
      {chosen?.current && <SignOutDialog onClose={close} />}
      {chosen && !chosen.current && <SignOutOtherDialog device={chosen} onClose={close} />}
    </Page>
  )
}

function DeviceRow ({ device, onSignOut }) {
  const { clock } = useDevice()
  // Every iPhone is called "iPhone", so the dates are what tells two of them apart.
  const history = deviceStrings.history({
    signedIn: formatDate({ date: device.createdAt, now: clock.now() }),
    lastUsed: formatDateTime({ date: device.lastUsedAt, now: clock.now() })
  })

  return (
    <ListRow
      icon='cellphone'
      title={isolate(device.name)}
      detail={device.current ? deviceStrings.current : history}
      detailTone={device.current ? 'success' : 'secondary'}
      end={
        <Button
          kind='dangerText'
          label={signOutStrings.signOut}
          accessibilityLabel={deviceStrings.signOutOf(device.current ? deviceStrings.current : device.name)}
          onPress={onSignOut}
        />
      }
    />
  )
}

function SignOutOtherDialog ({ device, onClose }) {
  const { api } = useAccount()
  const signOut = useAction({
    run: () => api.account.signOutDevice(device.id),
    stale: [['devices']],
    done: deviceStrings.signedOut,
    onDone: onClose
  })

  return (
    <ConfirmDialog
      danger
      title={deviceStrings.confirmTitle(device.name)}
      message={deviceStrings.confirmMessage}
      confirmLabel={signOutStrings.signOut}
      busy={signOut.busy}
      onConfirm={signOut.start}
      onClose={onClose}
    />
  )
}
