// Hands photos to child processes for decoding. In the server's own process sharp would fill the
// thread pool that uploads write through, HEIC would block the event loop, and one hostile file
// could bring everything down. The children run at a lower priority, without our settings.

import { fileURLToPath } from 'node:url'
import { MINUTE_MS, SECOND_MS } from '@khizana/common/time.js'
import { Tinypool } from 'tinypool'

import { isOutage } from '#server/http/outage.js'
import { UnreadableMedia } from './unreadable-media.js'

const IDLE_MS = 10 * SECOND_MS
const TIME_LIMIT_MS = 10 * MINUTE_MS

export function createDecoder ({ maxProcesses, log }) {
  const pool = new Tinypool({
    filename: new URL('./decoding/tasks.js', import.meta.url).href,
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: ['--require', fileURLToPath(new URL('./decoding/preload.cjs', import.meta.url))],
    env: {},
    minThreads: 0,
    maxThreads: maxProcesses,
    idleTimeout: IDLE_MS
  })

  const runs = new Set()

  // When a process dies as it starts, the pool leaves its task waiting for ever. Which task that
  // is cannot be told, so all are ended, and their jobs are tried again.
  pool.on('error', (error) => {
    log.warn({ error }, 'a decoder ended between tasks')
    if (pool.queueSize > 0) for (const ending of runs) ending.abort()
  })

  async function run (name, { signal, ...input }) {
    signal.throwIfAborted()
    const ending = new AbortController()
    const timer = setTimeout(() => ending.abort(), TIME_LIMIT_MS)
    const end = () => ending.abort()
    signal.addEventListener('abort', end)
    runs.add(ending)

    try {
      return await pool.run(input, { name, signal: ending.signal })
    } catch (error) {
      // What a task threw arrives as a plain object. An Error is the pool's: the process ended.
      if (error instanceof Error) throw error
      if (isOutage(error)) throw new Error('The decoder could not fetch the photo', { cause: error })

      throw new UnreadableMedia(error.message)
    } finally {
      runs.delete(ending)
      clearTimeout(timer)
      signal.removeEventListener('abort', end)
    }
  }

  return {
    picturesOfFrame: (request) => run('picturesOfFrame', request),
    picturesOfPhoto: (request) => run('picturesOfPhoto', request),
    cleanCopyOfPhoto: (request) => run('cleanCopyOfPhoto', request),
    close: () => pool.destroy()
  }
}
