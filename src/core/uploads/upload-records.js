// The saved records of uploads and the backup. A write that fails is reported and stops nothing: a
// full phone is when a backup matters most, and the server recognises whatever is offered again.

import { createSavedRecords } from '#core/saved-records.js'

export function openUploadRecords (account, name) {
  const saved = createSavedRecords(account.openStorage(name))
  const report = account.device.crashReports.record

  return {
    ...saved,
    save: (entries) => saved.save(entries).catch(report),
    remove: (keys) => saved.remove(keys).catch(report)
  }
}
