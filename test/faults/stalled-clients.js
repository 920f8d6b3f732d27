// Five hundred clients stop in the middle of an upload or a download. Others must be served, and the
// server must let go of everything that they held.

import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { readFileSync, readdirSync } from 'node:fs'
import { get } from 'node:http'

import { PART_BYTES } from '@khizana/common/limits.js'
import { expect } from 'expect'

import { sendHalf } from '#test/support/half-request.js'
import { sendWhole, upload } from '#test/support/uploads.js'
import { eventually } from './eventually.js'

const HANG_UPS = 200
const STALLED_UPLOADS = 250
const STALLED_DOWNLOADS = 50

// Idle database and client connections come and go.
const SPARE_FILES = 30
const SPARE_MEGABYTES = 8
const MAX_RESIDENT_MEGABYTES = 512

export const stalledClients = {
  env: { NODE_OPTIONS: `--expose-gc --import=${import.meta.resolve('./memory-probe.js')}` },

  async cause ({ cluster, workload, short }) {
    const person = await cluster.signUp()
    const video = await upload(person, { bytes: randomBytes(4 * PART_BYTES) })
    await workload.steps(200)
    const rest = await workload.pausedFor(() => usageOf(cluster))

    const halfSender = { put: (path, bytes) => sendHalf(person, path, bytes) }
    const file = { bytes: randomBytes(2_000_000) }
    const hangingUp = await times(HANG_UPS, () => sendWhole(halfSender, file))
    const stalled = [
      ...await times(STALLED_UPLOADS, () => sendWhole(halfSender, file)),
      ...await times(STALLED_DOWNLOADS, () => startDownload(person, video))
    ]

    await workload.steps(100)
    const peak = await usageOf(cluster)
    expect(peak.files).toBeGreaterThan(rest.files + hangingUp.length + stalled.length)
    expect(peak.resident).toBeLessThan(MAX_RESIDENT_MEGABYTES)

    // The long form leaves it to the server to cut those that stall, which takes it a minute.
    for (const client of short ? [...hangingUp, ...stalled] : hangingUp) client.hangUp()
    const after = await workload.pausedFor(() => returnToRest({ rest, cluster }))
    for (const client of stalled) client.hangUp()

    expect((await person.list()).map(({ id }) => id)).toEqual([video.id])
    return `${hangingUp.length + stalled.length} clients. At rest, at the peak and afterwards: ` +
      `${rest.files}, ${peak.files} and ${after.files} open files; ` +
      `${rest.inUse}, ${peak.inUse} and ${after.inUse} MB in use; ` +
      `${rest.resident}, ${peak.resident} and ${after.resident} MB resident.`
  }
}

async function returnToRest ({ rest, cluster }) {
  const halfWritten = () => readdirSync(cluster.env.DATA_DIR, { recursive: true })
    .filter((name) => name.endsWith('.tmp'))

  // Files are counted before any collection, which would close those that had been forgotten.
  await eventually('open files were at rest', () => openFilesOf(cluster) <= rest.files + SPARE_FILES)
  await eventually('no half-written object was left', () => halfWritten().length === 0)
  await eventually('memory was at rest', async () =>
    (await usageOf(cluster)).inUse <= rest.inUse + SPARE_MEGABYTES)

  return usageOf(cluster)
}

function times (count, start) {
  return Promise.all(Array.from({ length: count }, start))
}

// The response is never read, so the server's writes soon block.
function startDownload ({ url, token }, file) {
  const options = { headers: { Authorization: `Bearer ${token}` }, agent: false }

  return new Promise((resolve, reject) => {
    const request = get(`${url}/files/${file.id}/content`, options).on('error', reject)
    request.on('response', () => resolve({ hangUp: () => request.destroy() }))
  })
}

// The first server is the one that the stalling clients talk to.
async function usageOf (cluster) {
  const [{ pid }] = cluster.apis()

  process.kill(pid, 'SIGUSR2')
  const [{ bytesInUse }] = await once(cluster.log, 'memory')
  const [, kilobytes] = readFileSync(`/proc/${pid}/status`, 'utf8').match(/VmRSS:\s+(\d+)/)

  return {
    files: openFilesOf(cluster),
    inUse: Math.round(bytesInUse / 2 ** 20),
    resident: Math.round(kilobytes / 2 ** 10)
  }
}

function openFilesOf (cluster) {
  return readdirSync(`/proc/${cluster.apis()[0].pid}/fd`).length
}
