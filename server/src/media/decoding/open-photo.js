// Opens a photo with sharp, upright, whatever its format.

import sharp from 'sharp'

import { MAX_PIXELS } from '../picture-sizes.js'
import { heicToJpeg } from './heic.js'

// No photo is opened twice, and several decoders already share the processor.
sharp.cache(false)
sharp.concurrency(1)

/** Gives the sharp pipeline and the metadata of the original. What sharp writes carries none. */
export async function openPhoto (bytes, { keepMotion = false } = {}) {
  // Many phones write JPEGs that draw a warning and show perfectly well.
  const options = { failOn: 'error', limitInputPixels: MAX_PIXELS }
  const metadata = await sharp(bytes, options).metadata()

  const readable = metadata.compression === 'hevc' ? await heicToJpeg(bytes, metadata) : bytes
  const animated = keepMotion && metadata.delay?.length > 1

  return { image: sharp(readable, { ...options, animated, autoOrient: true }), metadata }
}
