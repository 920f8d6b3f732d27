// sharp's build has no HEVC decoder, so a HEIC reaches it as a JPEG of nearly lossless quality.

import sharp from 'sharp'

const START_OF_IMAGE_BYTES = 2
const PROFILE_MARKER = 0xffe2
// The label, then "chunk 1 of 1".
const PROFILE_HEADING = Buffer.from('ICC_PROFILE\0\x01\x01')
const LENGTH_BYTES = 2
const MAX_SEGMENT_BYTES = 0xffff

// libheif turns the picture as the file says. The EXIF orientation repeats that turn, and is
// left behind here, or it would be applied twice.
export async function heicToJpeg (bytes, { icc }) {
  const { default: decodeHeic } = await import('heic-decode')
  const { width, height, data } = await decodeHeic({ buffer: bytes })

  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer()

  return icc ? withColourProfile(jpeg, icc) : jpeg
}

// sharp cannot be told the colour space of raw pixels, and an iPhone's look dull taken as sRGB.
function withColourProfile (jpeg, profile) {
  const length = LENGTH_BYTES + PROFILE_HEADING.length + profile.length
  if (length > MAX_SEGMENT_BYTES) return jpeg

  const header = Buffer.alloc(4)
  header.writeUInt16BE(PROFILE_MARKER, 0)
  header.writeUInt16BE(length, 2)

  return Buffer.concat([
    jpeg.subarray(0, START_OF_IMAGE_BYTES),
    header, PROFILE_HEADING, profile,
    jpeg.subarray(START_OF_IMAGE_BYTES)
  ])
}
