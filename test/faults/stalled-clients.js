// Five hundred clients stop in the middle of an upload or a download. Others must be served, and the
// server must let go of everything that they held.

import { randomBytes } from 'node:crypto'
import { readdirSync } from 'node:fs'
import { get } from 'node:http'

import { PART_BYTES } from '@khizana/common/limits.js'
import { expect } from 'expect'

import { sendHalf } from '#test/support/half-request.js'
import { memoryOf } from '#test/support/peak-memory.js'
import { sendWhole, upload } from '#test/support/uploads.js'

const HANG_UPS = 200
const STALLED_UPLOADS = 250
const STALLED_DOWNLOADS = 50

// Idle database and client connections come and go.
const SPARE_FILES = 30
const SPARE_MEGABYTES = 20
const MAX_RESIDENT_MEGABYTES = 512

export const stalledClients = {
  async cause ({ cluster, workload, short }) {
    // This person talks to the first server alone.
    const [server] = cluster.apis()
    const person = await cluster.signUp()
    const video = await upload(person, { bytes: randomBytes(4 * PART_BYTES) })
    await workload.steps(200)
    const rest = await workload.pausedFor(() => comeToRest({ server, cluster, workload }))

    const halfSender = { put: (path, bytes) => sendHalf(person, path, bytes) }
    const file = { bytes: randomBytes(2_000_000) }
    const hangingUp = await times(HANG_UPS, () => sendWhole(halfSender, file))
    const stalled = [
      ...await times(STALLED_UPLOADS, () => sendWhole(halfSender, file)),
      ...await times(STALLED_DOWNLOADS, () => startDownload(person, video))
    ]

    await workload.steps(100)
    const peak = usageOf(server)
    expect(peak.files).toBeGreaterThan(rest.files + hangingUp.length + stalled.length)
    expect(peak.resident).toBeLessThan(MAX_RESIDENT_MEGABYTES)

    // The long form leaves it to the server to cut those that stall, which takes it a minute.
    for (const client of short ? [...hangingUp, ...stalled] : hangingUp) client.hangUp()
    const after = await workload.pausedFor(() => returnToRest({ rest, server, cluster, workload }))
    for (const client of stalled) client.hangUp()

    expect((await person.list()).map(({ id }) => id)).toEqual([video.id])
    return `${hangingUp.length + stalled.length} clients. At rest, at the peak and afterwards: ` +
      `${rest.files}, ${peak.files} and ${after.files} open files; ` +
      `${rest.resident}, ${peak.resident} and ${after.resident} MB resident.`
  }
}

async function comeToRest ({ server, cluster, workload }) {
  const released = []
  cluster.log.on('released memory', ({ pid }) => released.push(pid))
  await workload.until(() => expect(released).toContain(server.pid))

  return usageOf(server)
}

async function returnToRest ({ rest, server, cluster, workload }) {
  const halfWritten = () => readdirSync(cluster.env.DATA_DIR, { recursive: true })
    .filter((name) => name.endsWith('.tmp'))

  await workload.until(() => expect(usageOf(server).files).toBeLessThan(rest.files + SPARE_FILES))
  await workload.until(() => expect(halfWritten()).toEqual([]))
  await workload.until(() => expect(usageOf(server).resident).toBeLessThan(rest.resident + SPARE_MEGABYTES))

  return usageOf(server)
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

function usageOf ({ pid }) {
  return { files: readdirSync(`/proc/${pid}/fd`).length, resident: Math.round(memoryOf(pid).residentMb) }
}
