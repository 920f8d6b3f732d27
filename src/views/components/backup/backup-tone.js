// The colour of the backup's state: an error where a person has to act.

const NEEDS_A_PERSON = ['denied', 'scanFailed', 'storageFull', 'incomplete']

export function backupTone (phase) {
  return NEEDS_A_PERSON.includes(phase) ? 'error' : 'text'
}
