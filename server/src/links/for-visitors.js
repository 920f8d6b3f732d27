// Finishes every answer to a visitor's link. No cache may keep one, so that disabling takes effect
// at once, and a browser gets an error as a page.

import { errorPage } from './pages/error-page.js'
import { PAGE_HEADERS, wantsPage } from './pages/frame.js'

const HEADERS = {
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
  Vary: 'Accept'
}

export async function forVisitors (context, next) {
  for (const [name, value] of Object.entries(HEADERS)) context.header(name, value)

  await next()

  const { headers, status } = context.res
  const code = headers.get('Error-Code')
  if (!code || !wantsPage(context.req)) return

  context.res = new Response(errorPage({ code, retryAfter: headers.get('Retry-After') }), { status })
  for (const [name, value] of Object.entries(PAGE_HEADERS)) context.header(name, value)
}
