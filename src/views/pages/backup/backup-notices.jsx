// What keeps part of the gallery out of the backup, each with the way to change it.

import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { reportUnexpected } from '#core/report-unexpected.js'
import { backupStrings } from '#strings/backup.js'
import { common } from '#strings/common.js'
import { Notice } from '#views/components/notice.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount, useDevice } from '#views/hooks/use-core.js'

export function BackupNotices () {
  const device = useDevice()
  const { backup } = useAccount()
  const hasScanFailed = useSelector((state) => state.backup.phase === 'scanFailed')
  const isLimited = useSelector((state) => state.backup.isLimited)
  const deletedCount = useSelector((state) => state.backup.deletedCount)
  const runAgain = useAction({ run: backup.run })
  const backUpAgain = useAction({ run: backup.backUpDeletedAgain })

  useEffect(() => {
    backup.countDeleted().catch(reportUnexpected(device))
  }, [backup, device])

  return (
    <>
      {hasScanFailed && (
        <Notice text={backupStrings.scanFailed} action={{ label: common.retry, onPress: runAgain.start }} />
      )}
      {isLimited && (
        <Notice
          icon='alert-outline'
          tone='accent'
          text={backupStrings.limited}
          action={{ label: backupStrings.allowAll, onPress: device.linking.openSettings }}
        />
      )}
      {deletedCount > 0 && (
        <Notice
          icon='cloud-off-outline'
          text={backupStrings.deleted(deletedCount)}
          action={{ label: backupStrings.backUpAgain, onPress: backUpAgain.start }}
        />
      )}
    </>
  )
}
