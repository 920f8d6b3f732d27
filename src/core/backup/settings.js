// What this account has chosen for the backup on this phone, and when it last ran.

import { openUploadRecords } from '#core/uploads/upload-records.js'

// `albums` is a list of titles, or null for the whole gallery.
export const DEFAULT_SETTINGS = {
  isOn: false,
  wifiOnly: true,
  albums: null,
  lastRunAt: null,
  checkedAt: null
}

export function createSettings (account, { onChange }) {
  const saved = openUploadRecords(account, 'backup-settings')
  let settings = DEFAULT_SETTINGS

  async function load () {
    settings = { ...DEFAULT_SETTINGS, ...(await saved.readAll()).settings }
  }

  function change (changes) {
    settings = { ...settings, ...changes }
    onChange()
    return saved.save([['settings', settings]])
  }

  return { load, change, current: () => settings, close: saved.close }
}
