// Reads the QR code on a screen from its pixels, with a library that shares nothing with the encoder.

import { readFileSync } from 'node:fs'
import sharp from 'sharp'
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'

import { colors } from '#styles/tokens.js'

// A small phone: 328 points at two pixels each.
const CODE_PIXELS = 656
const SURROUNDING_PIXELS = 32

// Left to itself, the library would download its WebAssembly.
const wasmBinary = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'))
prepareZXingModule({ overrides: { wasmBinary } })

/** Paints what the screen asks the phone to draw, as a PNG. */
export async function paintQrCode (app) {
  const picture = await app.screen.findByLabelText('صورة رمز QR')
  const [view, paper, ink] = ['RNSVGSvgView', 'RNSVGRect', 'RNSVGPath']
    .map((name) => picture.find(({ type }) => typeof type === 'string' && type.startsWith(name)).props)

  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${CODE_PIXELS}" height="${CODE_PIXELS}"
      viewBox="${view.minX} ${view.minY} ${view.vbWidth} ${view.vbHeight}">
      <rect x="${paper.x}" y="${paper.y}" width="${paper.width}" height="${paper.height}"
        fill="${hex(paper.fill)}"/>
      <path d="${ink.d}" stroke-width="${ink.strokeWidth}" stroke="${hex(ink.stroke)}"/>
    </svg>`

  return sharp(Buffer.from(svg)).png().toBuffer()
}

/** Decodes a PNG as a camera would see it, with the app's dark screen around it. */
export async function decodeQrCode (png) {
  const margin = SURROUNDING_PIXELS
  const framed = await sharp(Buffer.from(png))
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: colors.surface })
    .toBuffer()

  const [code] = await readBarcodes(new Uint8Array(framed), { formats: ['QRCode'], tryInvert: false })
  return code?.text
}

// react-native-svg hands a colour to the phone as an ARGB number.
function hex ({ payload }) {
  return `#${(payload & 0xffffff).toString(16).padStart(6, '0')}`
}
