// A small HTTP stand-in for the server, which keeps everything in memory and fails on demand.

import { once } from 'node:events'

import { serve } from '@hono/node-server'
import { Hono } from 'hono'

import { accountRoutes, linkRoutes, refuse, uploadRoutes } from './routes.js'

export async function startMemoryServer () {
  const files = new Map()
  const faults = []

  async function applyFaults (context, next) {
    const call = `${context.req.method} ${context.req.path}`
    const fault = faults.find(({ on, times }) => times > 0 && on.test(call))
    if (!fault) return next()

    fault.times -= 1
    await context.req.arrayBuffer()
    if (fault.code) return refuse(context, fault.code)

    context.env.incoming.socket.destroy()
    return context.body(null)
  }

  const app = new Hono()
    .use(applyFaults)
    .route('/', accountRoutes())
    .route('/', uploadRoutes({ files }))
    .route('/', linkRoutes({ files }))
    .notFound((context) => refuse(context, 'not_found'))

  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 })
  await once(server, 'listening')

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    // Any code signs in.
    codeFor: () => '00000000',
    files: () => [...files.values()].map(({ file }) => file),

    /** Answers calls that match `on` ("PUT /path") with the error `code`, or with none hangs up. */
    fail ({ on, code, times = Infinity }) {
      faults.push({ on, code, times })
    },

    async stop () {
      server.close()
      server.closeAllConnections()
      await once(server, 'close')
    }
  }
}
