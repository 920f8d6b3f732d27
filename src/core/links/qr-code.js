// Works out the QR code that a text needs, and saves a drawn one to the gallery.

import qrcode from 'qrcode'

// Past this a code is so dense that larger squares help a camera more than error correction does.
const LONG_TEXT_LENGTH = 200

/** Gives `{ text, correction, squaresAcross }`, or null for a text that no code can hold. */
export function planQrCode (text) {
  const correction = text.length > LONG_TEXT_LENGTH ? 'L' : 'M'

  try {
    const { modules } = qrcode.create(text, { errorCorrectionLevel: correction })
    return { text, correction, squaresAcross: modules.size }
  } catch (error) {
    if (error.message.includes('too big')) return null
    throw error
  }
}

// The gallery takes only files.
export async function saveQrCode ({ device: { clock, fileSystem, gallery }, pngBase64 }) {
  const path = `${fileSystem.cacheDir}/QR-${clock.now()}.png`

  try {
    await fileSystem.writeBase64({ path, base64: pngBase64 })
    await gallery.saveToGallery({ path, isVideo: false })
  } finally {
    await fileSystem.remove(path)
  }
}
