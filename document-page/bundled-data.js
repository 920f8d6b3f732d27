// Hands pdf.js the files that it would otherwise fetch: the decoders that scanned pages need, the two
// symbol fonts that phones lack, and character maps.

import { fromBase64 } from '@exodus/bytes/base64.js'

const DATA_URLS = import.meta.glob([
  '../node_modules/pdfjs-dist/wasm/{jbig2,openjpeg}.wasm',
  '../node_modules/pdfjs-dist/standard_fonts/Foxit{Symbol,Dingbats}.pfb',
  '../node_modules/pdfjs-dist/cmaps/*.bcmap'
], { query: '?url&inline', import: 'default', eager: true, exhaustive: true })

// pdf.js takes a class here.
export class BundledData {
  async fetch ({ filename }) {
    const path = Object.keys(DATA_URLS).find((candidate) => candidate.endsWith(`/${filename}`))
    if (!path) throw new Error(`${filename} is not bundled`)

    return fromBase64(DATA_URLS[path].split(',')[1])
  }
}
