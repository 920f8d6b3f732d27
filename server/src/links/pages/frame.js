// What every public page shares: its head, our mark, and a policy under which no script can run.

import { hash } from 'node:crypto'
import { readFileSync } from 'node:fs'

import { html, raw } from 'hono/html'

export const SITE_NAME = 'خِزانة'

const STYLE = readFileSync(new URL('./style.css', import.meta.url), 'utf8')

const POLICY = [
  "default-src 'none'",
  "img-src 'self' data:",
  "media-src 'self'",
  `style-src 'sha256-${hash('sha256', STYLE, 'base64')}'`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'"
].join('; ')

export const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy': POLICY
}

export function wantsPage (request) {
  return request.header('Accept')?.includes('text/html') ?? false
}

export function frame ({ title, head, body }) {
  return html`<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · ${SITE_NAME}</title>
    <link rel="icon" href="data:,">
    ${head}
    <style>${raw(STYLE)}</style>
  </head>
  <body>
    <header>
      <svg viewBox="0 0 72 72" stroke-linejoin="round" aria-hidden="true">
        <path d="M12 67V32C12 19 23 12 36 5C49 12 60 19 60 32V67ZM36 5V67"/>
        <circle cx="29" cy="42" r="1.5"/><circle cx="43" cy="42" r="1.5"/>
      </svg>
      ${SITE_NAME}
    </header>
    ${body}
  </body>
</html>`.toString()
}
