// The backup's state in a few words.

import { useSelector } from 'react-redux'

import { backupStrings } from '#strings/backup.js'

export function useBackupStatusText () {
  return useSelector((state) => statusText(state.backup))
}

function statusText ({ phase, isLimited, totalCount, failedCount }) {
  if (phase === 'incomplete') return backupStrings.failed(failedCount)
  if (phase === 'done' && totalCount === 0) return backupStrings.nothingToCopy
  if (phase === 'done' && isLimited) return backupStrings.doneWithSelected

  return backupStrings.phases[phase]
}
