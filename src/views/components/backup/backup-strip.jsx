// The backup's state at the top of Photos. It opens the backup's screen.

import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { backupStrings } from '#strings/backup.js'
import { ProgressStrip } from '#views/components/progress-strip.jsx'
import { useBackupStatusText } from '#views/hooks/use-backup-status-text.js'

import { backupTone } from './phases.js'

export function BackupStrip () {
  const navigate = useNavigate()
  const { phase, doneCount, totalCount } = useSelector((state) => state.backup)
  const strip = { title: useBackupStatusText(), tone: backupTone(phase), onPress: () => navigate('/backup') }

  if (phase === 'off') return <ProgressStrip {...strip} detail={backupStrings.setUp} />
  if (phase === 'denied' || totalCount === 0) return <ProgressStrip {...strip} />

  return (
    <ProgressStrip
      {...strip}
      detail={backupStrings.doneOfTotal({ doneCount, totalCount })}
      fraction={doneCount < totalCount ? doneCount / totalCount : undefined}
    />
  )
}
