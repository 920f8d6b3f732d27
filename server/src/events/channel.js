// The PostgreSQL channel that carries deliveries between server processes.

import { setTimeout as pause } from 'node:timers/promises'

import { SECOND_MS } from '@khizana/common/time.js'
import { sql } from 'drizzle-orm'
import pg from 'pg'

const CHANNEL = 'khizana_events'

// A notification holds under 8,000 bytes.
const ADDRESSES_PER_NOTIFICATION = 150

const RECONNECT_MS = SECOND_MS / 4
const PROBE_EVERY_MS = 25 * SECOND_MS
const ANSWER_WITHIN_MS = 10 * SECOND_MS

export async function publish (db, deliveries) {
  const payloads = deliveries.flatMap(toPayloads)
  if (payloads.length === 0) return

  await db.execute(sql`
    select pg_notify(${CHANNEL}, payload) from unnest(${sql.param(payloads)}::text[]) payload
  `)
}

function toPayloads ({ to, event }) {
  const addresses = [...new Set(to)]
  const payloads = []

  for (let start = 0; start < addresses.length; start += ADDRESSES_PER_NOTIFICATION) {
    const some = addresses.slice(start, start + ADDRESSES_PER_NOTIFICATION)
    payloads.push(JSON.stringify({ to: some, event }))
  }

  return payloads
}

/** Listens on a connection of its own. `onReconnect` says that deliveries may have been missed. */
export function createListener ({ databaseUrl, log, onDelivery, onReconnect }) {
  let client = null
  let reconnecting = null
  let probeTimer = null
  let stopped = false

  async function connect () {
    const next = new pg.Client({
      connectionString: databaseUrl,
      application_name: CHANNEL,
      connectionTimeoutMillis: ANSWER_WITHIN_MS,
      query_timeout: ANSWER_WITHIN_MS
    })
    next.on('notification', ({ payload }) => onDelivery(JSON.parse(payload)))
    next.on('error', (error) => replace(next, error))

    try {
      await next.connect()
      await next.query(`listen ${CHANNEL}`)
    } catch (error) {
      await next.end()
      throw error
    }

    client = next
  }

  // A broken connection can report several errors. Only the first one starts a reconnection.
  function replace (failed, error) {
    if (failed !== client) return

    log.warn({ error }, 'live events lost the database')
    client = null
    reconnecting = failed.end().then(reconnect)
  }

  async function reconnect () {
    while (true) {
      await pause(RECONNECT_MS)
      if (stopped) return

      try {
        await connect()
        break
      } catch (error) {
        log.debug({ error }, 'live events are waiting for the database')
      }
    }

    log.info('live events are back')
    await onReconnect()
  }

  // A connection that only listens would never notice that the other end has vanished.
  function probe () {
    const probed = client
    probed?.query('select 1').catch((error) => replace(probed, error))
  }

  return {
    async start () {
      await connect()
      probeTimer = setInterval(probe, PROBE_EVERY_MS)
    },

    async stop () {
      stopped = true
      clearInterval(probeTimer)
      await reconnecting
      await client?.end()
    }
  }
}
