// Files that are handed out of the app: their names, and the copies that they leave.

import { after, test } from 'node:test'

import { MINUTE_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { openReader } from '#core/content/sources.js'
import { eventually } from '#test/support/eventually.js'
import { phoneAndComputer } from '#test/support/owner-phone.js'
import { folderWithPhoto, photoUnderOpenLock } from '#test/support/phone-with-photo.js'
import { startTestServer } from '#test/support/server.js'
import { addFile } from '#test/support/sharing.js'

const server = await startTestServer()
after(server.stop)

test('a locked file that is saved to the phone leaves no copy in the app', async (context) => {
  const { phone, file } = await photoUnderOpenLock({ server, context })

  const copy = await phone.account().outbox.prepareFile({ file })
  await Promise.all([copy.deliver('files'), copy.discard()])

  expect(phone.controls.picker.saved[0].bytes).toHaveLength(file.sizeBytes)
  expect(phone.controls.files.paths()).toEqual([])
})

test('a document that was opened once can be saved with no network', async (context) => {
  const { phone, computer } = await phoneAndComputer({ server, context })
  const file = await addFile(computer)
  await openReader(phone.account(), { file })
  phone.controls.network.set('offline')

  const copy = await phone.account().outbox.prepareFile({ file })
  await copy.deliver('files')

  expect(phone.controls.picker.saved[0].bytes).toHaveLength(file.sizeBytes)
})

test('a file sent to another app stays long enough to be read, and then goes', async (context) => {
  const { phone, file } = await folderWithPhoto({ server, context })
  const copy = await phone.account().outbox.prepareFile({ file })

  await Promise.all([copy.deliver('app'), copy.discard()])
  expect(phone.controls.files.paths()).toEqual([expect.stringMatching(/\/صورة\.jpg$/)])

  phone.controls.clock.advance(5 * MINUTE_MS)
  await eventually(() => expect(phone.controls.files.paths()).toEqual([]))
})

test("the longest Arabic name is cut to what a phone's disk takes, with its extension", async (context) => {
  const { phone, computer } = await phoneAndComputer({ server, context })
  const file = await addFile(computer, null, { name: `${'ع'.repeat(251)}.txt` })

  const copy = await phone.account().outbox.prepareFile({ file })
  await copy.deliver('files')

  expect(phone.controls.picker.saved[0].name).toBe(`${'ع'.repeat(125)}.txt`)
})

for (const [name, savedName] of [['صورة.JPG', 'صورة.JPG'], ['صورة 2.5', 'صورة 2.5.jpg']]) {
  test(`a photo named ${name} reaches the gallery as ${savedName}`, async (context) => {
    const { phone, file } = await folderWithPhoto({ server, context })

    const copy = await phone.account().outbox.prepareFile({ file: { ...file, name } })
    await copy.deliver('gallery')

    expect(phone.controls.gallery.saved).toMatchObject([{ name: savedName }])
  })
}
