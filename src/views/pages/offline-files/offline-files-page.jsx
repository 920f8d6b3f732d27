// What is kept offline.

export function OfflineFilesPage () {
  return null
}
