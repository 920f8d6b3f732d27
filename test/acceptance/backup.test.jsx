// The gallery backup stores each photo once, and an upload outlives the app.

import { serverForThisFile } from '#test/support/app.jsx'
import { goToBackup, openBackupApp, turnBackupOn } from '#test/support/backup-app.jsx'
import { A_PART, partNumber, SOME_BYTES } from '#test/support/backup-phone.js'

const FIFTY_MB = 50 * 1024 * 1024

const server = serverForThisFile()

test('check 3: twenty photos are backed up, and a second run uploads nothing', async () => {
  const app = await openBackupApp({ server })
  app.addPhotos(20)

  await turnBackupOn(app)
  await app.see('اكتمل النسخ الاحتياطي')
  expect(app.screen.getByLabelText('تم نسخ 20 من 20')).toBeVisible()
  expect(await app.storedHashes()).toEqual(await app.galleryHashes())

  await app.restart()
  await app.press('الصور')
  await app.see('اكتمل النسخ الاحتياطي')

  expect(await app.see('20 من 20')).toBeVisible()
  expect(await app.backedUpFiles()).toHaveLength(20)
  expect(app.sent(SOME_BYTES)).toHaveLength(20)
})

test('check 4: a 50 MB video goes on from its last confirmed part after a kill', async () => {
  const app = await openBackupApp({ server })
  app.addVideo(FIFTY_MB)
  const halfway = app.holdNextRequest(partNumber(6))
  await turnBackupOn(app)
  await halfway

  const resumed = app.holdNextRequest(A_PART)
  await app.restart()
  await goToBackup(app)
  expect(await app.see('25 MB / 50 MB')).toBeVisible()
  await resumed.then((letGo) => letGo())
  await app.see('اكتمل النسخ الاحتياطي')

  expect(await app.storedHashes()).toEqual(await app.galleryHashes())
  expect(app.sent(A_PART)).toHaveLength(10)
})
