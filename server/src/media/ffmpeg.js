// Runs the system's ffmpeg and ffprobe, at a lower priority and without our settings.

import { execFile } from 'node:child_process'

import { MINUTE_MS } from '@khizana/common/time.js'

import { lowerPriority } from './lower-priority.cjs'
import { MAX_PIXELS } from './picture-sizes.js'
import { UnreadableMedia } from './unreadable-media.js'

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024
const MAX_COMPLAINT_LENGTH = 300
// ffmpeg catches SIGINT and SIGTERM, and leaves with this code.
const TOLD_TO_STOP = 255
const NOT_THE_VIDEOS_FAULT = /No space left|Cannot allocate memory|Connection (refused|reset)/

// Only plain containers: a playlist posing as a video would have ffmpeg fetch what it names.
export function inputFrom (url) {
  return [
    '-format_whitelist', 'mov,matroska,avi',
    '-protocol_whitelist', 'http,tcp',
    '-max_pixels', String(MAX_PIXELS),
    '-i', url
  ]
}

/** Gives what `tool` printed. Whether it succeeds or fails, the process has ended by then. */
export async function runTool (tool, { args, signal, timeLimitMs = 10 * MINUTE_MS }) {
  signal?.throwIfAborted()
  const { error, stdout, stderr } = await runToItsEnd(tool, { args, signal, timeLimitMs })
  const complaint = `${tool}: ${stderr.toString().trim().slice(-MAX_COMPLAINT_LENGTH)}`

  // This comes first, because ffmpeg exits with 0 when the disk fills as it writes a file's end.
  if (NOT_THE_VIDEOS_FAULT.test(complaint)) throw new Error(complaint)
  if (!error) return stdout

  const refused = typeof error.code === 'number' && error.code !== TOLD_TO_STOP
  if (refused) throw new UnreadableMedia(complaint)

  throw new Error(`${tool} did not finish: ${error.signal ?? error.code}`)
}

export async function isFfmpegInstalled () {
  const checks = await Promise.allSettled(
    ['ffmpeg', 'ffprobe'].map((tool) => runTool(tool, { args: ['-version'] }))
  )

  return checks.every((check) => check.status === 'fulfilled')
}

function runToItsEnd (tool, { args, signal, timeLimitMs }) {
  const options = {
    env: { PATH: process.env.PATH },
    encoding: 'buffer',
    maxBuffer: MAX_OUTPUT_BYTES,
    timeout: timeLimitMs,
    killSignal: 'SIGKILL'
  }

  return new Promise((resolve) => {
    const child = execFile(tool, ['-loglevel', 'error', ...args], options, (error, stdout, stderr) => {
      signal?.removeEventListener('abort', kill)
      resolve({ error, stdout, stderr })
    })
    if (child.pid) lowerPriority(child.pid)

    // Given the signal, execFile would send SIGTERM and answer at once, while ffmpeg went on writing.
    const kill = () => child.kill('SIGKILL')
    signal?.addEventListener('abort', kill)
  })
}
