// Shows a PDF with pdf.js's own viewer, which draws only the pages in view.

// Importing the worker makes pdf.js run it inside the page. The viewer must be imported after pdf.mjs.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs'
import { AnnotationMode, getDocument, TouchManager } from 'pdfjs-dist/legacy/build/pdf.mjs'
import { EventBus, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs'
import 'pdfjs-dist/legacy/web/pdf_viewer.css'

import { tellApp } from './app-link.js'
import { askForPassword } from './ask-for-password.js'
import { BundledData } from './bundled-data.js'

const REDRAW_AFTER_PINCH_MS = 300

export async function showPdf (bytes) {
  const loading = getDocument({ data: bytes, isEvalSupported: false, BinaryDataFactory: BundledData })
  loading.onPassword = askForPassword
  const pdf = await loading.promise

  const viewer = createViewer()
  const tellPage = () => tellApp({ kind: 'page', number: viewer.currentPageNumber, count: pdf.numPages })
  viewer.eventBus.on('pagechanging', tellPage)
  viewer.setDocument(pdf)

  await viewer.firstPagePromise
  await viewer.onePageRendered
  tellPage()
}

function createViewer () {
  const container = document.getElementById('pdf')
  container.hidden = false

  // Forms are drawn as they were filled in, and cannot be edited.
  const viewer = new PDFViewer({
    container,
    eventBus: new EventBus(),
    annotationMode: AnnotationMode.ENABLE,
    enableAutoLinking: false,
    removePageBorders: true
  })
  const fitWidth = () => { viewer.currentScaleValue = 'page-width' }
  viewer.eventBus.on('pagesinit', fitWidth)
  window.addEventListener('resize', fitWidth)
  zoomByPinch({ viewer, fitWidth })

  return viewer
}

// The web view's own zoom would only enlarge the pixels already drawn.
function zoomByPinch ({ viewer, fitWidth }) {
  const { container } = viewer

  return new TouchManager({
    container,
    signal: new AbortController().signal,
    onPinching: (origin, lastDistance, distance) => viewer.updateScale({
      origin,
      scaleFactor: distance / lastDistance,
      drawingDelay: REDRAW_AFTER_PINCH_MS
    }),
    onPinchEnd: () => {
      if (container.scrollWidth <= container.clientWidth) fitWidth()
    }
  })
}
