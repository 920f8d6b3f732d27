// The app's screens on a phone that also has the verbs of backup-phone.js.

import { openApp } from './app.jsx'
import { backupVerbs } from './backup-phone.js'

export async function openBackupApp ({ server, prepare }) {
  return openApp({
    server,
    prepare: (app) => {
      Object.assign(app, backupVerbs({ phone: app, server }))
      return prepare?.(app)
    }
  })
}

export async function goToBackup (app) {
  await app.press('الإعدادات')
  await app.press('نسخ المعرض احتياطيًا')
}

export async function turnBackupOn (app) {
  await goToBackup(app)
  await app.press('النسخ الاحتياطي التلقائي')
}
