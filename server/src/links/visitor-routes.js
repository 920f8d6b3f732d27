// The addresses of a public link, open to anyone who has it.

import { OpenAPIHono } from '@hono/zod-openapi'
import { splitExtension } from '@khizana/common/names.js'

import { sendContent } from '#server/downloads/send-content.js'
import { ApiError } from '#server/http/api-error.js'
import { route } from '#server/http/route.js'
import { pictureOf } from '#server/media/find-picture.js'
import { forVisitors } from './for-visitors.js'
import { linkUrl } from './own-links.js'
import { PAGE_HEADERS, wantsPage } from './pages/frame.js'
import { mediaPage } from './pages/media-page.js'
import { SlugParams } from './schemas.js'
import { countView, openLink } from './visit.js'

export function visitorRoutes (services) {
  const routes = new OpenAPIHono()
  routes.use('/p/*', forVisitors)

  function serve ({ path, summary }, answer) {
    const responses = { 200: { description: summary } }

    routes.openapi(
      route({ method: 'get', path, summary, params: SlugParams, responses }),
      async (context) => answer(context, await openLink(services, context))
    )
  }

  function sendCopy (context, { link, disposition }) {
    return sendContent(context, services, { content: link.copy, fileName: copyName(link), disposition })
  }

  serve({ path: '/p/{slug}', summary: 'A page for a browser, else the media' }, async (context, link) => {
    await countView(services, { link, request: context.req })
    if (!wantsPage(context.req)) return sendCopy(context, { link, disposition: 'inline' })

    const url = linkUrl(services.settings, link.slug)
    const isVideo = link.copy.mime.startsWith('video/')

    return context.body(mediaPage({ url, slug: link.slug, name: link.name, isVideo }), 200, PAGE_HEADERS)
  })

  serve({ path: '/p/{slug}/media', summary: 'The cleaned media' }, (context, link) =>
    sendCopy(context, { link, disposition: 'inline' }))

  serve({ path: '/p/{slug}/download', summary: 'The cleaned media, as a file to save' }, (context, link) =>
    sendCopy(context, { link, disposition: 'attachment' }))

  serve({ path: '/p/{slug}/poster', summary: 'A JPEG for players and chat apps' }, async (context, link) => {
    const content = await pictureOf(services, { blobId: link.blobId, kind: 'preview' })
    if (!content) throw new ApiError('not_found')

    return sendContent(context, services, { content })
  })

  return routes
}

// The copy of a HEIC is a JPEG and that of a MOV an MP4, and its name must say so.
function copyName ({ name, copy }) {
  const [, subtype] = copy.mime.split('/')

  return `${splitExtension(name).stem}.${subtype === 'jpeg' ? 'jpg' : subtype}`
}
