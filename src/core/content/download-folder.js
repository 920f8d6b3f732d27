// A folder on the phone that holds only whole downloads. Each arrives under a temporary name, is
// checked, and only then takes its own, so a file that is there can be trusted.

import { ApiError } from '#core/api/api-error.js'

import { partName } from './part-name.js'
import { receive } from './receive.js'
import { createUnfinishedDownloads } from './unfinished-downloads.js'

// A phone that is full to the last byte cannot take a photo or save the backup's state.
const SPARE_BYTES = 100 * 1024 * 1024

// A file up to this size comes in one request, and starts again if that is cut.
export const MAX_WHOLE_DOWNLOAD_BYTES = 10 * 1024 * 1024

export function createDownloadFolder ({ api, device, dir }) {
  const { clock, fileSystem } = device
  // Beside the folder, where no download can have their names.
  const partialDir = `${dir}-partial`
  const unfinished = createUnfinishedDownloads({ device, dir: `${dir}-unfinished` })
  const running = new Set()
  let partialCount = 0
  let leftoversRemoved = null
  let closed = false

  const pathOf = (name) => `${dir}/${name}`

  async function find (name) {
    return await fileSystem.stat(pathOf(name)) ? pathOf(name) : null
  }

  function downloadPart ({ file, part, name = partName({ file, part }), withGrants, ...options }) {
    const send = (transfer) => api.content.download({ fileId: file.id, part, withGrants, ...transfer })
    if (part !== 'content') return download({ name, send, expected: {}, ...options })
    if (file.sizeBytes > MAX_WHOLE_DOWNLOAD_BYTES) return downloadLarge({ name, send, file, ...options })

    return download({ name, send, expected: file, ...options })
  }

  async function downloadLarge ({ name, send, file: { sizeBytes, contentHash }, signal, onProgress }) {
    const expected = { contentHash, sizeBytes: sizeBytes - await unfinished.receivedBytes(name) }
    const finish = (target) => unfinished.finish({ name, send, sizeBytes, onProgress, ...target })

    return add({ name, expected, signal }, finish)
  }

  function download ({ send, onProgress, ...options }) {
    return add(options, ({ path, signal }) => {
      return receive({ clock, signal, onProgress }, (transfer) => send({ file: path, ...transfer }))
    })
  }

  /** `write({ path, signal })` makes the file. `expected` may give its `sizeBytes` and `contentHash`. */
  async function add ({ name, expected, signal }, write) {
    const job = { name, controller: new AbortController() }
    const abort = () => job.controller.abort()
    const partialPath = `${partialDir}/${partialCount++}`
    if (closed || signal?.aborted) throw new ApiError({ code: 'network' })

    signal?.addEventListener('abort', abort)
    running.add(job)
    try {
      await makeRoom(expected)
      await write({ path: partialPath, signal: job.controller.signal })
      await verify(partialPath, expected)
      if (job.controller.signal.aborted) throw new ApiError({ code: 'network' })

      await fileSystem.move({ from: partialPath, to: pathOf(name) })
      return pathOf(name)
    } catch (error) {
      await fileSystem.remove(partialPath)
      throw error
    } finally {
      running.delete(job)
      signal?.removeEventListener('abort', abort)
    }
  }

  async function makeRoom ({ sizeBytes }) {
    await removeLeftovers()
    if (sizeBytes && await fileSystem.freeBytes() < sizeBytes + SPARE_BYTES) {
      throw new ApiError({ code: 'no_space' })
    }

    // Every time, since the system may empty its cache folder while the app runs.
    await Promise.all([fileSystem.makeDir(dir), fileSystem.makeDir(partialDir)])
  }

  async function verify (path, { contentHash }) {
    if (contentHash && await fileSystem.hash(path) !== contentHash) throw new ApiError({ code: 'hash_mismatch' })
  }

  // What a killed app left half written.
  function removeLeftovers () {
    leftoversRemoved ??= fileSystem.remove(partialDir)

    return leftoversRemoved
  }

  async function remove (names) {
    for (const job of running) {
      if (names.includes(job.name)) job.controller.abort()
    }
    for (const name of names) await fileSystem.remove(pathOf(name))
    await unfinished.removeWhere((name) => names.includes(name))
  }

  /** Of the files that are whole, arriving or waiting to go on. */
  async function names () {
    const arriving = [...running].map((job) => job.name)
    const waiting = await unfinished.names()
    const whole = await fileSystem.list(dir)

    return [...arriving, ...waiting, ...whole.map((entry) => entry.name)]
  }

  function close () {
    closed = true
    for (const job of running) job.controller.abort()
  }

  return {
    find,
    list: () => fileSystem.list(dir),
    names,
    add,
    download,
    downloadPart,
    removeLeftovers,
    unfinishedNames: unfinished.names,
    removeUnfinished: unfinished.wipe,
    remove,
    close,
    wipe: () => Promise.all([fileSystem.remove(dir), fileSystem.remove(partialDir), unfinished.wipe()])
  }
}
