// Takes the README's screenshots: the seeded account in the browser preview.

import { join, relative } from 'node:path'

import { itemStrings } from '#strings/items.js'
import { startBrowserPreview } from '#test/support/preview.js'

import { landscape } from './seed/landscape.js'
import { seed } from './seed/seed.js'

const FOLDER = join(import.meta.dirname, '../docs/screenshots')
const NEW_PHOTO_NUMBERS = [41, 42, 43, 44, 45, 46, 47, 48]
const PHOTOS_ON_SCREEN = 24

async function save (phone, name) {
  const path = join(FOLDER, `${name}.png`)

  await phone.screenshot(path)
  console.log(relative(process.cwd(), path))
}

function picturesShown (phone, count) {
  return phone.page.locator('img').nth(count - 1).waitFor({ state: 'attached' })
}

async function showFiles (phone) {
  await phone.press('العائلة')
  await picturesShown(phone, 1)
  await save(phone, 'files')
}

async function showSharing (phone, recipient) {
  await phone.press(itemStrings.actionsOf('رحلة صلالة'))
  await phone.press('مشاركة')
  await phone.type('معرّف المستلم', recipient.user.publicId)
  await phone.see(recipient.user.displayName)
  await phone.press('رفع الملفات')
  await save(phone, 'sharing')
}

async function showPhotos (phone) {
  await phone.press('الصور')
  await picturesShown(phone, PHOTOS_ON_SCREEN)
  await save(phone, 'photos')
}

async function showBackup (phone) {
  for (const number of NEW_PHOTO_NUMBERS) {
    const content = new Uint8Array(await landscape({ number, takenAt: new Date() }))
    await phone.page.evaluate((asset) => window.phone.controls.gallery.add(asset), { content })
  }

  await phone.press('الإعدادات')
  await phone.press('نسخ المعرض احتياطيًا')
  await phone.press('النسخ الاحتياطي التلقائي')
  await phone.see('اكتمل النسخ الاحتياطي')
  await save(phone, 'backup')
  await phone.press('رجوع')
}

const preview = await startBrowserPreview()

try {
  const { owner } = await seed(preview.server)
  const openPhone = () => preview.openPhone({ email: owner.email, scale: 2 })

  const firstPhone = await openPhone()
  await showFiles(firstPhone)
  await showSharing(firstPhone, await preview.server.signUp({ displayName: 'ليلى' }))

  const secondPhone = await openPhone()
  await showBackup(secondPhone)
  await showPhotos(secondPhone)
} finally {
  await preview.stop()
}
