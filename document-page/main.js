// The page that shows a PDF or a text file inside the app's web view. It can read no file and reach
// no server: the app posts the bytes to it. The other end is src/core/content/send-document.js.

import { fromBase64 } from '@exodus/bytes/base64.js'

import { onAppMessage, tellApp } from './app-link.js'
import { showPdf } from './show-pdf.js'
import { showText } from './show-text.js'
import './page.css'

const SHOW_BY_FORMAT = { pdf: showPdf, text: showText }

let bytes = null

onAppMessage('begin', ({ sizeBytes, look }) => {
  bytes = new Uint8Array(sizeBytes)
  Object.assign(document.documentElement.style, look)
})

onAppMessage('chunk', ({ start, base64 }) => bytes.set(fromBase64(base64), start))

onAppMessage('show', async ({ format }) => {
  try {
    await SHOW_BY_FORMAT[format](bytes)
    tellApp({ kind: 'shown' })
  } catch (error) {
    console.error(error)
    tellApp({ kind: 'unreadable' })
  }
})

tellApp({ kind: 'ready' })
