// One folder that its owner and one other person work in, a step at a time, with a record of what
// the server has confirmed to them.

import { randomBytes, randomUUID } from 'node:crypto'

import { PART_BYTES } from '@khizana/common/limits.js'
import { expect } from 'expect'

import { bodyOf } from '#test/support/http-client.js'
import { photo } from '#test/support/pictures.js'
import { share } from '#test/support/sharing.js'
import { download, hashOf, partedUpload, upload } from '#test/support/uploads.js'

const SMALL_BYTES = 150_000
const PHOTO = await photo({ width: 640, height: 480 })

export function createDesk ({ owner, guest, folder, chance }) {
  const desk = { owner, guest, folder, files: [], given: null, step }

  // With `keepBoth`, a repeat that the server failed to recognise would show as a second file.
  const newFile = (bytes) => ({ bytes, folder, name: randomUUID(), keepBoth: true })
  const uploader = () => desk.given ? chance.oneOf([owner, guest]) : owner

  function record ({ id }, { name, bytes }) {
    desk.files.push({ id, name, contentHash: hashOf(bytes), sizeBytes: bytes.length })
  }

  async function sendWhole (bytes) {
    const file = newFile(bytes)
    record(await upload(uploader(), file), file)
  }

  async function sendParts (bytes) {
    const file = newFile(bytes)
    const parted = partedUpload(uploader(), file)

    await parted.openAndSendAll()
    record(bodyOf(await parted.complete()), file)
  }

  async function readBack () {
    if (desk.files.length === 0) return

    const file = chance.oneOf(desk.files)
    expect(hashOf((await download(owner, file)).bytes)).toBe(file.contentHash)
  }

  async function deleteFile () {
    if (desk.files.length === 0) return

    const [{ id }] = desk.files.splice(chance.below(desk.files.length), 1)
    await remove(`/files/${id}`)
    if (chance.below(2) === 0) await remove(`/trash/${id}`)
  }

  async function toggleShare () {
    if (desk.given) await remove(`/shares/${desk.given.id}`)

    desk.given = desk.given ? null : await share(owner, folder, guest, { upload: true })
  }

  // When only the answer to the first try was lost, the second finds nothing there.
  async function remove (path) {
    const response = await owner.delete(path)
    if (!(response.wasRepeated && response.code === 'no_access')) bodyOf(response)
  }

  const steps = [
    [25, () => sendWhole(randomBytes(chance.below(SMALL_BYTES)))],
    [10, () => sendWhole(Buffer.concat([PHOTO, randomBytes(16)]))],
    [5, () => sendWhole(PHOTO)],
    [20, () => sendParts(randomBytes(1 + chance.below(SMALL_BYTES)))],
    [4, () => sendParts(randomBytes(PART_BYTES + 1 + chance.below(SMALL_BYTES)))],
    [15, readBack],
    [17, deleteFile],
    [4, toggleShare]
  ].flatMap(([weight, take]) => Array(weight).fill(take))

  function step () {
    return chance.oneOf(steps)()
  }

  return desk
}
