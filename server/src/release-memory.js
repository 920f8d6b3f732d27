// Gives memory back to the system after a rush. Left alone the process would stay at its peak size:
// V8 may not collect while it is idle, and glibc keeps every freed page that lies below one in use.
// Node has no call for the second of these, so koffi calls glibc's own.

import { Session } from 'node:inspector/promises'

import { SECOND_MS } from '@khizana/common/time.js'
import koffi from 'koffi'

const LOOK_EVERY_MS = 10 * SECOND_MS
// A release stops the process for about a tenth of a second, so a busy one is left alone.
const QUIET_WORK_MS = 200
const SPARE_BYTES = 8 * 1024 * 1024
const MICROSECONDS_PER_MS = 1000

const hasGlibc = Boolean(process.report.getReport().header.glibcVersionRuntime)
const mallocTrim = hasGlibc ? koffi.load('libc.so.6').func('int malloc_trim(size_t pad)') : null

export function releaseMemoryWhenQuiet (log) {
  // The session stays inside this process, and opens no port.
  const inspector = new Session()
  inspector.connect()

  let lastWorkedMs = workedMs()
  let releasedToBytes = 0

  async function look () {
    const isQuiet = workedMs() - lastWorkedMs < QUIET_WORK_MS

    // Buffers that outlived the last release belonged to slow clients, who may have left since.
    const { rss, arrayBuffers } = process.memoryUsage()
    const mayShrink = rss > releasedToBytes + SPARE_BYTES || arrayBuffers > SPARE_BYTES

    if (isQuiet && mayShrink) await release()
    lastWorkedMs = workedMs()
  }

  async function release () {
    await inspector.post('HeapProfiler.collectGarbage')
    mallocTrim?.(0)

    releasedToBytes = process.memoryUsage.rss()
    log.info({ residentBytes: releasedToBytes }, 'released memory')
  }

  setInterval(look, LOOK_EVERY_MS).unref()
}

function workedMs () {
  const { user, system } = process.cpuUsage()

  return (user + system) / MICROSECONDS_PER_MS
}
