// Reads a video: what it holds, and a frame for its poster.

import { inputFrom, runTool } from './ffmpeg.js'
import { PREVIEW_SIDE } from './picture-sizes.js'
import { videoTakenAt } from './taken-at.js'
import { UnreadableMedia } from './unreadable-media.js'

// A little way in, since many videos open on black.
const POSTER_AT_SECONDS = 1

const HLG = 'arib-std-b67'

/** `picture` and `sound` are streams as ffprobe describes them. `sound` may be missing. */
export async function probeVideo ({ url, signal }) {
  const args = ['-print_format', 'json', '-show_format', '-show_streams', ...inputFrom(url)]
  const { format, streams } = JSON.parse(await runTool('ffprobe', { args, signal }))

  const picture = streams.find((stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic)
  if (!picture) throw new UnreadableMedia('The video has no picture')

  return {
    container: format.format_name,
    picture,
    sound: streams.find((stream) => stream.codec_type === 'audio' && stream.codec_name),
    takenAt: videoTakenAt(format.tags),
    durationSeconds: Number(format.duration) || null
  }
}

/** The filters that give a picture even sides, which H.264 needs, and ordinary colours. */
export function plainPictureFilters (picture) {
  const evenSides = 'scale=trunc(iw/2)*2:trunc(ih/2)*2'

  // The HDR that iPhones film reads as ordinary brightness, but looks pale in ordinary colours.
  return picture.color_transfer === HLG ? `${evenSides},colorspace=iall=bt2020:all=bt709` : evenSides
}

/** Gives an upright PNG. */
export async function posterFrame ({ url, picture, signal }) {
  // Seeking past the last frame gives no bytes and no error.
  for (const atSeconds of [POSTER_AT_SECONDS, 0]) {
    const frame = await frameAt({ url, picture, atSeconds, signal })
    if (frame.length > 0) return frame
  }

  throw new UnreadableMedia('The video has no frame that can be decoded')
}

function frameAt ({ url, picture, atSeconds, signal }) {
  const squarePixels = 'scale=iw*sar:ih'
  const fitPreview =
    `scale='min(iw,${PREVIEW_SIDE})':'min(ih,${PREVIEW_SIDE})':force_original_aspect_ratio=decrease`

  const args = [
    '-ss', String(atSeconds), ...inputFrom(url),
    '-map', `0:${picture.index}`, '-frames:v', '1',
    '-vf', `${plainPictureFilters(picture)},${squarePixels},${fitPreview}`,
    '-pix_fmt', 'rgb24', '-c:v', 'png', '-compression_level', '0', '-f', 'image2pipe', 'pipe:1'
  ]

  return runTool('ffmpeg', { args, signal })
}
