// Logs each request by its route's pattern. The address itself can hold a file name, a search or
// a link's slug, so it is left out.

import { matchedRoutes } from 'hono/route'

export function logRequests (log) {
  return async (context, next) => {
    const startedAt = performance.now()

    await next()

    log.info({
      method: context.req.method,
      route: matchedRoutes(context).find(({ method }) => method !== 'ALL')?.path,
      status: context.res.status,
      code: context.error?.code,
      uid: context.get('caller')?.uid,
      ms: Math.round(performance.now() - startedAt)
    }, 'request')
  }
}
