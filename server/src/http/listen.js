// Puts the app on a port, and takes it off again without cutting the requests in flight.

import { once } from 'node:events'
import { isIPv6 } from 'node:net'

import { createAdaptorServer } from '@hono/node-server'
import { SECOND_MS } from '@khizana/common/time.js'

import { createSocketServer } from '#server/events/routes.js'
import { SettingError } from '#server/settings.js'
import { refuseUnrouted } from './refuse-unrouted.js'

const STOP_GRACE_MS = 8 * SECOND_MS
const IDLE_CHECK_MS = 20
const GOING_AWAY = 1001

const SERVER_OPTIONS = {
  // A part may take many minutes on a slow link. The routes cut the bodies that stall.
  requestTimeout: 0,
  headersTimeout: 30 * SECOND_MS,
  connectionsCheckingInterval: 5 * SECOND_MS,
  // Longer than a proxy keeps an idle connection, so that it never reuses one as we close it.
  keepAliveTimeout: 75 * SECOND_MS
}

export async function listen ({ app, settings: { host, port } }) {
  const sockets = createSocketServer()
  const server = createAdaptorServer({
    fetch: app.fetch,
    websocket: { server: sockets },
    serverOptions: SERVER_OPTIONS
  })
  refuseUnrouted(server)

  try {
    await once(server.listen(port, host), 'listening')
  } catch (error) {
    const setting = ['EADDRINUSE', 'EACCES'].includes(error.code) ? 'PORT' : 'HOST'
    throw new SettingError(setting, `cannot be listened on (${error.message})`)
  }

  async function close () {
    const closed = once(server.close(), 'close')
    for (const socket of sockets.clients) socket.close(GOING_AWAY)

    // Node closes only the connections that are idle now, and not those that finish later.
    const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS)
    const deadline = setTimeout(() => {
      server.closeAllConnections()
      for (const socket of sockets.clients) socket.terminate()
    }, STOP_GRACE_MS)

    await closed
    clearInterval(idleCheck)
    clearTimeout(deadline)
  }

  return { url: `http://${isIPv6(host) ? `[${host}]` : host}:${server.address().port}`, close }
}
