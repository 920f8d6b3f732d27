// The page that a browser gets in place of an error's JSON.

import { html } from 'hono/html'

import { frame } from './frame.js'

const NOT_FOUND = { title: 'غير موجود', detail: html`<span lang="en">not found</span>` }
const TOO_MANY = { title: 'طلبات كثيرة', detail: 'انتظر دقيقة، ثم افتح الرابط من جديد.' }
const PREPARING = { title: 'الرابط قيد التجهيز', detail: 'ستُحدَّث هذه الصفحة تلقائيًا حين يصبح جاهزًا.' }
const UNAVAILABLE = { title: 'الخدمة غير متاحة الآن', detail: 'أعد المحاولة بعد قليل.' }

export function errorPage ({ code, retryAfter }) {
  const notice = noticeFor({ code, retryAfter })

  return frame({
    title: notice.title,
    head: notice === PREPARING && html`<meta http-equiv="refresh" content="${retryAfter}">`,
    body: html`<main class="notice"><h1>${notice.title}</h1><p>${notice.detail}</p></main>`
  })
}

function noticeFor ({ code, retryAfter }) {
  if (code === 'not_found') return NOT_FOUND
  if (code === 'rate_limited') return TOO_MANY

  return retryAfter ? PREPARING : UNAVAILABLE
}
