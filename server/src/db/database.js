// The connections to PostgreSQL, and Drizzle over them.

import { SECOND_MS } from '@khizana/common/time.js'
import { drizzle } from 'drizzle-orm/node-postgres'
import pg from 'pg'

const QUERY_CONNECTIONS = 8
const TRANSACTION_CONNECTIONS = 12
const CONNECT_TIMEOUT_MS = 10 * SECOND_MS
const KEEP_ALIVE_AFTER_MS = 30 * SECOND_MS

const SESSION_SETTINGS = [
  // The planner overrates a walk of the tree, and would spend longer compiling it than running it.
  'jit=off',
  // A machine that vanishes in a transaction would otherwise hold its owner's lock for hours.
  'idle_in_transaction_session_timeout=60s'
]

/**
 * `db` runs single queries, and `pool` lends connections to transactions. They share none, so that a
 * listing never queues behind uploads that are waiting for a lock.
 */
export function openDatabase ({ url, log }) {
  const queryPool = openPool({ url, log, size: QUERY_CONNECTIONS })
  const pool = openPool({ url, log, size: TRANSACTION_CONNECTIONS })

  return { pool, db: drizzleOver(queryPool), close: () => Promise.all([queryPool.end(), pool.end()]) }
}

function openPool ({ url, log, size }) {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Lets a transaction send statements without waiting for the answers to earlier ones.
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_AFTER_MS,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' ')
  })

  // A cut connection emits 'error', which would end the process if nothing listened. The pool
  // listens only while a connection is idle, so each one needs a listener of its own too.
  pool.on('error', (error) => log.debug({ error }, 'idle database connection dropped'))
  pool.on('connect', (client) => {
    client.on('error', (error) => log.warn({ error }, 'database connection lost'))
  })

  return pool
}

export function drizzleOver (client) {
  return drizzle({ client, casing: 'snake_case' })
}
