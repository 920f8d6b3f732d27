// The API: every domain's routes, behind sign-in and one way of answering errors.

import { OpenAPIHono } from '@hono/zod-openapi'

import { accessRoutes } from './access/routes.js'
import { authenticate } from './accounts/authenticate.js'
import { accountRoutes } from './accounts/routes.js'
import { downloadRoutes } from './downloads/routes.js'
import { eventRoutes } from './events/routes.js'
import { fileRoutes } from './files/routes.js'
import { findingRoutes } from './finding/routes.js'
import { ApiError } from './http/api-error.js'
import { answerError, refuseInvalidInput } from './http/errors.js'
import { logRequests } from './http/log-requests.js'
import { refuseSockets } from './http/refuse-sockets.js'
import { serviceRoutes } from './http/service-routes.js'
import { linkRoutes } from './links/routes.js'
import { lockRoutes } from './locks/routes.js'
import { mediaRoutes } from './media/routes.js'
import { notificationRoutes } from './notifications/routes.js'
import { shareRoutes } from './shares/routes.js'
import { shortLinkRoutes } from './short-links/routes.js'
import { trashRoutes } from './trash/routes.js'
import { uploadRoutes } from './uploads/routes.js'

const DOMAINS = [
  accountRoutes,
  fileRoutes,
  findingRoutes,
  trashRoutes,
  uploadRoutes,
  downloadRoutes,
  mediaRoutes,
  accessRoutes,
  shareRoutes,
  notificationRoutes,
  lockRoutes,
  eventRoutes,
  linkRoutes,
  shortLinkRoutes
]

export function createApp (services) {
  const { log } = services
  const app = new OpenAPIHono({ defaultHook: refuseInvalidInput })

  app.use(logRequests(log), refuseSockets({ except: '/events' }), authenticate(services))

  for (const domainRoutes of DOMAINS) app.route('/', domainRoutes(services))
  app.route('/', serviceRoutes(services, app))

  app.onError((thrown, context) => answerError({ thrown, context, log }))
  app.notFound((context) => answerError({ thrown: new ApiError('not_found'), context, log }))

  return app
}
