// The pool of connections to PostgreSQL, and Drizzle over it.

import { SECOND_MS } from '@khizana/common/time.js'
import { drizzle } from 'drizzle-orm/node-postgres'
import pg from 'pg'

const POOL_SIZE = 20
const CONNECT_TIMEOUT_MS = 10 * SECOND_MS

export function openDatabase ({ url, log }) {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // The planner overrates a walk of the tree, and would spend longer compiling it than running it.
    options: '-c jit=off'
  })

  // A cut connection emits 'error', which would end the process if nothing listened. The pool
  // listens only while a connection is idle, so each one needs a listener of its own too.
  pool.on('error', (error) => log.debug({ error }, 'idle database connection dropped'))
  pool.on('connect', (client) => {
    client.on('error', (error) => log.warn({ error }, 'database connection lost'))
  })

  return { pool, db: drizzleOver(pool) }
}

export function drizzleOver (client) {
  return drizzle({ client, casing: 'snake_case' })
}
