// Saves a file to the phone or sends it to another app.

export function ExportSheet () {
  return null
}
