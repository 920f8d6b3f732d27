// Writes a video out again as an MP4 that browsers play, with its picture and sound and nothing else.

import { HOUR_MS } from '@khizana/common/time.js'

import { inputFrom, runTool } from './ffmpeg.js'
import { plainPictureFilters, probeVideo } from './video.js'

const TIME_LIMIT_MS = 6 * HOUR_MS
const PLAYABLE_PIXEL_FORMATS = ['yuv420p', 'yuvj420p']

// Camcorders and dash cameras write their position between the frames, in H.264's SEI units.
const WITHOUT_SEI = 'filter_units=remove_types=6'

export async function cleanVideo ({ url, path, signal }) {
  const { picture, sound } = await probeVideo({ url, signal })

  const args = [
    ...inputFrom(url),
    ...pictureArgs(picture),
    ...soundArgs(sound),
    '-bsf:v', WITHOUT_SEI,
    '-map_metadata', '-1',
    '-map_chapters', '-1',
    // The index goes first, so that playing starts before the end has arrived.
    '-movflags', '+faststart',
    '-f', 'mp4', '-y', path
  ]

  await runTool('ffmpeg', { args, signal, timeLimitMs: TIME_LIMIT_MS })
}

function pictureArgs (picture) {
  const chosen = ['-map', `0:${picture.index}`]
  const plays = picture.codec_name === 'h264' && PLAYABLE_PIXEL_FORMATS.includes(picture.pix_fmt)
  if (plays) return [...chosen, '-c:v', 'copy']

  return [
    ...chosen, '-vf', plainPictureFilters(picture), '-pix_fmt', 'yuv420p',
    '-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23',
    // Left to itself, a detailed 4K scene comes out too heavy for a visitor to stream.
    '-maxrate', '20M', '-bufsize', '40M'
  ]
}

function soundArgs (sound) {
  if (!sound) return []

  return ['-map', `0:${sound.index}`, '-c:a', sound.codec_name === 'aac' ? 'copy' : 'aac']
}
