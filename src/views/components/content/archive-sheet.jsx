// Downloads a folder as a zip.

export function ArchiveSheet () {
  return null
}
