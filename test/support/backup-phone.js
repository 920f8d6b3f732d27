// A signed-in phone whose clock moves only by hand, with the verbs that upload tests need.

import { MAX_WHOLE_UPLOAD_BYTES } from '@khizana/common/limits.js'
import { SECOND_MS } from '@khizana/common/time.js'

import { createMovableClock } from '#dev/stand-ins/clock.js'
import { virtualContent } from '#dev/stand-ins/content.js'

import { bodyOf, createHttpClient } from './http-client.js'
import { startPhone } from './phone.js'

export const THREE_PARTS_BYTES = MAX_WHOLE_UPLOAD_BYTES + 1000
export const A_PART = /^PUT \/uploads\/.+\/parts\//
export const SOME_BYTES = /^PUT \/uploads\//

const PHOTO_BYTES = 1000
const A_MOMENT_MS = 3 * SECOND_MS
const LONGEST_BACKOFF_MS = 16 * SECOND_MS
const MAX_ROUNDS = 30

let lastSeed = 0

export const newContent = (sizeBytes = PHOTO_BYTES) => virtualContent({ sizeBytes, seed: ++lastSeed })
export const partNumber = (number) => new RegExp(`/parts/${number}$`)
export const callOf = (request) => `${request.method} ${request.path}`

export async function startBackupPhone ({ server, email, ...options }) {
  const phone = await startPhone({ server, clock: createMovableClock({ frozen: true }), ...options })
  phone.user = await phone.signIn(email)

  return Object.assign(phone, backupVerbs({ phone, server }))
}

export function backupVerbs ({ phone, server }) {
  const { gallery, network, clock } = phone.controls
  const cloud = () => createHttpClient({ url: server.url, token: phone.account().token })
  const backup = () => phone.account().backup

  function addPhotos (count, traits) {
    const ids = Array.from({ length: count }, () => gallery.add({ content: newContent(), ...traits }))
    clock.advance(A_MOMENT_MS)

    return ids
  }

  function addVideo (sizeBytes = THREE_PARTS_BYTES) {
    return addPhotos(1, { isVideo: true, content: newContent(sizeBytes) })[0]
  }

  function pickDocuments (files, folder) {
    phone.controls.picker.willPick(files)

    return phone.account().uploads.pickDocuments({ folderId: folder?.id ?? null })
  }

  /** Runs the backup, and lets time pass for as long as a file waits to be tried again. */
  async function runToTheEnd () {
    for (let round = 0; round < MAX_ROUNDS; round++) {
      await backup().run()

      const isRetrying = phone.state().uploads.transfers.some(({ status }) => status === 'pending')
      if (phone.state().backup.phase !== 'running' && !isRetrying) return
      clock.advance(LONGEST_BACKOFF_MS)
    }

    throw new Error('The uploads never came to an end')
  }

  async function backedUpFiles () {
    const { galleryFolderId } = bodyOf(await cloud().get('/me'))

    return galleryFolderId ? cloud().list({ id: galleryFolderId }) : []
  }

  /** Answers the requests that match with `handler(request, send)`, until the result is called. */
  function onRequests (pattern, handler) {
    return network.intercept((request, send) => {
      return pattern.test(callOf(request)) ? handler(request, send) : send()
    })
  }

  function onNextRequest (pattern, handler) {
    const stop = onRequests(pattern, async (request, send) => {
      stop()
      return handler(request, send)
    })
  }

  /** Resolves when a matching request is about to leave, with the function that lets it go. */
  function holdNextRequest (pattern) {
    const holdUntilLetGo = (handOver) => (request, send) => new Promise(handOver).then(send)

    return new Promise((resolve) => onNextRequest(pattern, holdUntilLetGo(resolve)))
  }

  return {
    cloud,
    backup,
    addPhotos,
    addVideo,
    pickDocuments,
    runToTheEnd,
    backedUpFiles,
    onRequests,
    onNextRequest,
    holdNextRequest,
    progress: () => phone.state().backup,
    sent: (pattern) => network.requests.filter((request) => pattern.test(callOf(request))),
    galleryHashes: async () => (await Promise.all(gallery.ids().map(gallery.hashOf))).sort(),
    storedHashes: async () => (await backedUpFiles()).map((file) => file.contentHash).sort()
  }
}
