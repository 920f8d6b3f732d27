// What keeps part of the gallery out of the backup, each with the way to change it.

import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { reportUnexpected } from '#core/report-unexpected.js'
import { backupStrings } from '#strings/backup.js'
import { Notice } from '#views/components/notice.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount, useDevice } from '#views/hooks/use-core.js'

export function LimitedNotice () {
  const { linking } = useDevice()
  const isLimited = useSelector((state) => state.backup.isLimited)
  if (!isLimited) return null

  const allowAll = { label: backupStrings.allowAll, onPress: linking.openSettings }
  return <Notice icon='alert-outline' tone='accent' text={backupStrings.limited} action={allowAll} />
}

export function DeletedNotice () {
  const { backup, device } = useAccount()
  const deletedCount = useSelector((state) => state.backup.deletedCount)
  const backUpAgain = useAction({ run: backup.backUpDeletedAgain })

  useEffect(() => {
    backup.countDeleted().catch(reportUnexpected(device))
  }, [backup, device])

  if (deletedCount === 0) return null

  const action = { label: backupStrings.backUpAgain, onPress: backUpAgain.start }
  return <Notice icon='cloud-off-outline' text={backupStrings.deleted(deletedCount)} action={action} />
}
