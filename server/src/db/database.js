// The connections to PostgreSQL, and Drizzle over them.

import { SECOND_MS } from '@khizana/common/time.js'
import { drizzle } from 'drizzle-orm/node-postgres'
import pg from 'pg'

const QUERY_CONNECTIONS = 8
const TRANSACTION_CONNECTIONS = 12
const CONNECT_TIMEOUT_MS = 10 * SECOND_MS
const KEEP_ALIVE_AFTER_MS = 30 * SECOND_MS

// What the server relies on, whatever the database's own defaults are.
const SESSION_SETTINGS = [
  // A confirmed upload must survive a power cut.
  'set synchronous_commit = on',
  // After waiting for an owner's lock, the gate must see what the lock's last holder changed.
  "set default_transaction_isolation = 'read committed'",
  // Drizzle hands a time's text to `new Date`, which would read 08/01 as the first of August.
  'set datestyle = iso',
  // The planner overrates a walk of the tree, and would spend longer compiling it than running it.
  'set jit = off',
  // A machine that vanishes in a transaction would otherwise hold its owner's lock for hours.
  "set idle_in_transaction_session_timeout = '60s'"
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
    // Not `options`, which an `options` in the address would replace.
    onConnect: (client) => client.query(SESSION_SETTINGS.join('; '))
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
