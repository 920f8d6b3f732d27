// Makes PDFs for tests. It loads under Node and under Jest.

import { buffer } from 'node:stream/consumers'

import PdfDocument from 'pdfkit'

/** Each page reads "Page N" above a black block. */
export function pdf ({ pageCount = 1, password } = {}) {
  const document = new PdfDocument({ autoFirstPage: false, userPassword: password, pdfVersion: '1.7ext3' })

  for (let number = 1; number <= pageCount; number += 1) {
    document.addPage().fontSize(40).text(`Page ${number}`).rect(72, 160, 300, 200).fill('black')
  }
  document.end()

  return buffer(document)
}

/** One page that is a single JPEG 2000 picture, as many scanners write it. */
export function scannedPdf ({ picture, side }) {
  const document = new PdfDocument({ size: [side, side] })
  const scan = document.ref({ Type: 'XObject', Subtype: 'Image', Width: side, Height: side, Filter: 'JPXDecode' })

  scan.end(picture)
  document.page.xobjects.Scan = scan
  document.addContent(`${side} 0 0 ${side} 0 0 cm /Scan Do`)
  document.end()

  return buffer(document)
}
