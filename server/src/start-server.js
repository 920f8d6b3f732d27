// Runs the API, the job worker or both, as the ROLE setting says.

import { createApp } from './app.js'
import { listen } from './http/listen.js'
import { openServices } from './services.js'

/** Takes what `openServices` takes. A process that only runs the worker has no `url`. */
export async function startServer (parts) {
  const services = await openServices(parts)
  const { settings, events, log } = services
  const app = createApp(services)
  let api, worker

  // Requests and jobs in flight still need the database, so it closes last.
  async function stop () {
    await Promise.all([api?.close(), worker?.stop()])
    await services.close()
  }

  try {
    if (settings.role !== 'api') {
      // Loaded here so that a process that only serves the API never loads the picture libraries.
      const { startWorker } = await import('./jobs/worker.js')
      worker = await startWorker(services)
      log.info('working')
    }

    if (settings.role !== 'worker') {
      await events.start()
      api = await listen({ app, settings })
      log.info({ url: api.url }, 'listening')
    }
  } catch (error) {
    await stop()
    throw error
  }

  return { url: api?.url, app, services, stop }
}
