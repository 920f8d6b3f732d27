// What the screens make of the backup's phase.

const NEEDS_A_PERSON = ['denied', 'scanFailed', 'storageFull', 'incomplete']

export function isSetUp (phase) {
  return phase !== 'off' && phase !== 'denied'
}

export function backupTone (phase) {
  return NEEDS_A_PERSON.includes(phase) ? 'error' : 'text'
}
