// Checks the backup against the server now, without waiting for the weekly check.

import { backupStrings } from '#strings/backup.js'
import { Icon } from '#views/components/icon.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useOnline } from '#views/hooks/use-online.js'

export function RecheckRow () {
  const { backup } = useAccount()
  const online = useOnline()
  const recheck = useAction({ run: backup.recheck, done: backupStrings.rechecked })

  return (
    <ListRow
      title={backupStrings.recheck}
      detail={recheck.busy ? backupStrings.rechecking : backupStrings.recheckDetail}
      mark={<Icon name='sync' />}
      disabled={recheck.busy || !online}
      onPress={() => recheck.start()}
    />
  )
}
