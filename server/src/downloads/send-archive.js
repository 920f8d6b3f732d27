// Streams a folder as a zip, one file at a time. Photos and video do not shrink, so nothing is
// compressed, which also makes the zip's length known before its first byte.

import { Readable } from 'node:stream'

import { ZipFile } from 'yazl'

import { requireAccess } from '#server/access/gate.js'
import { requireSignedIn } from '#server/accounts/devices.js'
import { ApiError } from '#server/http/api-error.js'
import { findContent, readContent } from '#server/storage/content.js'
import { planArchive } from './plan-archive.js'
import { fileHeaders } from './send-content.js'
import { streamBody } from './stream-body.js'

const ZIP64_DIRECTORY_BYTES = 0xffff
const MAX_DIRECTORY_RECORD_BYTES = 100

export async function sendArchive (context, services, target) {
  const plan = await planArchive(services, target)

  async function * readFile ({ blobId }) {
    // A large zip takes hours, and a sign-out or a revoke must end it.
    await requireSignedIn(services.db, target.caller)
    if (!plan.isOwner) await requireAccess(services, { ...target, need: 'view', ignoreLocks: true })

    const content = await findContent(services, { blobId })
    if (!content) throw new ApiError('unavailable')

    yield * readContent(services, content)
  }

  const { output, length } = await startZip({ plan, readFile })
  const headers = {
    ...fileHeaders({ mime: 'application/zip', length, fileName: `${plan.name}.zip`, disposition: 'attachment' }),
    'Cache-Control': 'no-store'
  }

  if (context.req.method === 'HEAD') {
    output.destroy()
    return context.body(null, 200, headers)
  }

  return context.body(await streamBody(context, services, output), 200, headers)
}

async function startZip ({ plan, readFile }) {
  const zip = new ZipFile()
  const output = zip.outputStream
  let reading

  // yazl passes neither a file's error on to its output, nor its output's end back to the file.
  const fail = (error) => output.destroy(error)
  zip.on('error', fail)
  output.on('close', () => reading?.destroy())

  // Folders go first: yazl writes those that follow a file by recursion, one stack frame each.
  for (const path of plan.folders) zip.addEmptyDirectory(path)

  for (const file of plan.files) {
    const options = { size: file.sizeBytes, mtime: file.createdAt, compress: false }

    zip.addReadStreamLazy(file.path, options, (handOver) => {
      if (output.destroyed) return

      reading = Readable.from(readFile(file), { objectMode: false }).on('error', fail)
      handOver(null, reading)
    })
  }

  const length = await new Promise((resolve) => zip.end({ forceZip64Format: isLongList(plan) }, resolve))
  return { output, length }
}

// From this size of directory on, yazl counts a zip64 ending into the length without writing one.
// Asking for that ending keeps the length exact.
function isLongList ({ folders, files }) {
  const paths = [...folders, ...files.map((file) => file.path)]
  const bytes = paths.reduce((total, path) => total + MAX_DIRECTORY_RECORD_BYTES + Buffer.byteLength(path), 0)

  return bytes >= ZIP64_DIRECTORY_BYTES
}
