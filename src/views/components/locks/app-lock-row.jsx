// The switch in Settings that turns the app lock on and off.

import { useSelector } from 'react-redux'

import { appLockStrings } from '#strings/app-lock.js'
import { SwitchRow } from '#views/components/switch-row.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'

export function AppLockRow () {
  const { appLock } = useAccount()
  const { enabled, enrolled } = useSelector((state) => state.appLock)
  const change = useAction({ run: appLock.setEnabled })
  const available = enabled || enrolled

  return (
    <SwitchRow
      title={appLockStrings.row}
      detail={available ? appLockStrings.rowHint : appLockStrings.notEnrolled}
      value={enabled}
      disabled={!available || change.busy}
      onChange={change.start}
    />
  )
}
