// The switch in Settings that turns the app lock on and off.

import { useSelector } from 'react-redux'

import { appLockStrings } from '#strings/app-lock.js'
import { SwitchRow } from '#views/components/switch-row.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useOnline } from '#views/hooks/use-online.js'

export function AppLockRow () {
  const { appLock } = useAccount()
  const { enabled, enrolled } = useSelector((state) => state.appLock)
  const change = useAction({ run: appLock.setEnabled })
  const online = useOnline()
  const obstacle = obstacleToChange({ available: enabled || enrolled, online })

  return (
    <SwitchRow
      title={appLockStrings.row}
      detail={obstacle ?? appLockStrings.rowHint}
      value={enabled}
      disabled={Boolean(obstacle) || change.busy}
      onChange={change.start}
    />
  )
}

function obstacleToChange ({ available, online }) {
  if (!available) return appLockStrings.notEnrolled
  if (!online) return appLockStrings.needsConnection

  return null
}
