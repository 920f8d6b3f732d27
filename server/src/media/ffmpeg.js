// Runs the system's ffmpeg and ffprobe, at a lower priority and without our settings.

import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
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

/** Gives what `tool` printed. */
export async function runTool (tool, { args, signal, timeLimitMs = 10 * MINUTE_MS }) {
  const running = promisify(execFile)(tool, ['-loglevel', 'error', ...args], {
    env: { PATH: process.env.PATH },
    encoding: 'buffer',
    maxBuffer: MAX_OUTPUT_BYTES,
    timeout: timeLimitMs,
    killSignal: 'SIGKILL',
    signal
  })
  if (running.child.pid) lowerPriority(running.child.pid)

  try {
    return (await running).stdout
  } catch (error) {
    throw explain({ tool, error })
  }
}

export async function isFfmpegInstalled () {
  const checks = await Promise.allSettled(
    ['ffmpeg', 'ffprobe'].map((tool) => runTool(tool, { args: ['-version'] }))
  )

  return checks.every((check) => check.status === 'fulfilled')
}

function explain ({ tool, error }) {
  const refused = typeof error.code === 'number' && error.code !== TOLD_TO_STOP
  if (!refused) return new Error(`${tool} did not finish: ${error.signal ?? error.code}`)

  const complaint = `${tool}: ${error.stderr.toString().trim().slice(-MAX_COMPLAINT_LENGTH)}`

  return NOT_THE_VIDEOS_FAULT.test(complaint) ? new Error(complaint) : new UnreadableMedia(complaint)
}
