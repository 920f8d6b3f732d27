// The page that shows one photo or video, with the tags that chat apps draw its card from.

import { html } from 'hono/html'

import { frame, SITE_NAME } from './frame.js'

export function mediaPage ({ url, slug, name, isVideo }) {
  const head = html`
    <meta property="og:site_name" content="${SITE_NAME}">
    <meta property="og:locale" content="ar_AR">
    <meta property="og:type" content="${isVideo ? 'video.other' : 'website'}">
    <meta property="og:title" content="${name}">
    <meta property="og:description" content="${isVideo ? 'مقطع فيديو' : 'صورة'} في ${SITE_NAME}">
    <meta property="og:url" content="${url}">
    <meta property="og:image" content="${url}/poster">
    <meta name="twitter:card" content="summary_large_image">
    ${isVideo && html`
    <meta property="og:video" content="${url}/media">
    <meta property="og:video:type" content="video/mp4">`}`

  const media = isVideo
    ? html`<video src="${slug}/media" poster="${slug}/poster" controls playsinline preload="metadata"></video>`
    : html`<img src="${slug}/media" alt="${name}">`

  const body = html`
    <main>${media}</main>
    <footer>
      <h1><bdi>${name}</bdi></h1>
      <a href="${slug}/download">تنزيل</a>
    </footer>`

  return frame({ title: name, head, body })
}
