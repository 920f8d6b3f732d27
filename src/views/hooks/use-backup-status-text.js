// The backup's state in a few words.

import { useSelector } from 'react-redux'

import { backupStrings } from '#strings/backup.js'

export function useBackupStatusText () {
  return useSelector(({ backup: { phase, isLimited } }) => {
    return phase === 'done' && isLimited ? backupStrings.doneWithSelected : backupStrings.phases[phase]
  })
}
