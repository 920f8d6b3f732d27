// Streams a folder as a zip, one file at a time. Photos and video do not shrink, so nothing is
// compressed, which also makes the zip's length known before its first byte.

import { Readable, finished } from 'node:stream'

import { ZipFile } from 'yazl'

import { requireAccess } from '#server/access/gate.js'
import { requireSignedIn } from '#server/accounts/devices.js'
import { ApiError } from '#server/http/api-error.js'
import { findContent, readContent } from '#server/storage/content.js'
import { listArchive } from './plan-archive.js'
import { fileHeaders } from './send-content.js'
import { streamBody } from './stream-body.js'

const ZIP64_DIRECTORY_BYTES = 0xffff
const MAX_DIRECTORY_RECORD_BYTES = 100

export async function sendArchive (context, services, { takeRoom, ...target }) {
  function admit (list) {
    const freeRoom = takeRoom(list)
    finished(context.env.outgoing, freeRoom)
  }

  const { entries, name, isOwner } = await listArchive(services, { ...target, admit })

  async function * readFile (blobId) {
    // A large zip takes hours, and a sign-out or a revoke must end it.
    await requireSignedIn(services.db, target.caller)
    if (!isOwner) await requireAccess(services, { ...target, need: 'view', ignoreLocks: true })

    const content = await findContent(services, { blobId })
    if (!content) throw new ApiError('unavailable')

    yield * readContent(services, content)
  }

  const { output, length } = await startZip({ entries, readFile })
  const headers = {
    ...fileHeaders({ mime: 'application/zip', length, fileName: `${name}.zip`, disposition: 'attachment' }),
    'Cache-Control': 'no-store'
  }

  if (context.req.method === 'HEAD') {
    output.destroy()
    return context.body(null, 200, headers)
  }

  return context.body(await streamBody(context, services, output), 200, headers)
}

async function startZip ({ entries, readFile }) {
  const zip = new ZipFile()
  const output = zip.outputStream
  let reading

  // yazl passes neither a file's error on to its output, nor its output's end back to the file.
  const fail = (error) => output.destroy(error)
  zip.on('error', fail)
  output.on('close', () => reading?.destroy())

  function addFile ({ path, blobId, sizeBytes, createdAt }) {
    const options = { size: sizeBytes, mtime: new Date(createdAt), compress: false }

    zip.addReadStreamLazy(path, options, (handOver) => {
      if (output.destroyed) return

      reading = Readable.from(readFile(blobId), { objectMode: false }).on('error', fail)
      handOver(null, reading)
    })
  }

  // Folders come first: yazl writes those that follow a file by recursion, one stack frame each.
  for (const entry of entries) {
    if (entry.blobId) addFile(entry)
    else zip.addEmptyDirectory(entry.path)
  }

  const length = await new Promise((resolve) => zip.end({ forceZip64Format: isLongList(entries) }, resolve))
  return { output, length }
}

// From this size of directory on, yazl counts a zip64 ending into the length without writing one.
// Asking for that ending keeps the length exact.
function isLongList (entries) {
  const pathBytes = entries.reduce((total, { path }) => total + Buffer.byteLength(path), 0)

  return pathBytes + entries.length * MAX_DIRECTORY_RECORD_BYTES >= ZIP64_DIRECTORY_BYTES
}
