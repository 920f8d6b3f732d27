// Hands photos to child processes for decoding. In the server's own process sharp would fill the
// thread pool that uploads write through, HEIC would block the event loop, and one hostile file
// could bring everything down. The children run at low priority and hold none of our secrets.

import { fileURLToPath } from 'node:url'
import { MINUTE_MS, SECOND_MS } from '@khizana/common/time.js'
import { Tinypool } from 'tinypool'

import { UnreadableMedia } from './unreadable-media.js'

const IDLE_MS = 10 * SECOND_MS
const TIME_LIMIT_MS = 10 * MINUTE_MS

export function createDecoder ({ maxProcesses, log }) {
  const pool = new Tinypool({
    filename: new URL('./decoding/tasks.js', import.meta.url).href,
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: ['--require', fileURLToPath(new URL('./decoding/low-priority.cjs', import.meta.url))],
    env: {},
    minThreads: 0,
    maxThreads: maxProcesses,
    idleTimeout: IDLE_MS
  })

  pool.on('error', (error) => log.warn({ error }, 'an idle decoder ended'))

  async function run (name, { bytes, signal }) {
    signal.throwIfAborted()
    const ending = new AbortController()
    const timer = setTimeout(() => ending.abort(), TIME_LIMIT_MS)
    const end = () => ending.abort()
    signal.addEventListener('abort', end)

    try {
      return await pool.run(bytes, { name, signal: ending.signal })
    } catch (error) {
      // What a task threw arrives as a plain object. An Error is the pool's: the process ended.
      throw error instanceof Error ? error : new UnreadableMedia(error.message)
    } finally {
      clearTimeout(timer)
      signal.removeEventListener('abort', end)
    }
  }

  return {
    drawPictures: (photo) => run('drawPictures', photo),
    cleanPhoto: (photo) => run('cleanPhoto', photo),
    close: () => pool.destroy()
  }
}
