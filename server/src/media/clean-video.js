// Writes a video out again as an MP4 that browsers play, with its picture and sound and nothing else.

import { HOUR_MS } from '@khizana/common/time.js'

import { inputFrom, runTool } from './ffmpeg.js'
import { plainPictureFilters, probeVideo } from './video.js'

const TIME_LIMIT_MS = 6 * HOUR_MS
const PLAYABLE_PIXEL_FORMATS = ['yuv420p', 'yuvj420p']

// Camcorders and dash cameras write their position between the frames, in H.264's SEI units.
const WITHOUT_SEI = 'filter_units=remove_types=6'

// Phones and screen recorders film at an uneven rate, which ffmpeg would even out by repeating and
// dropping frames. With uneven times, B-frames make it write a track's length too short.
const SAME_FRAME_TIMES = ['-fps_mode', 'vfr', '-enc_time_base:v', '1:90000', '-bf', '0']

export async function cleanVideo ({ url, path, signal }) {
  const { container, picture, sound } = await probeVideo({ url, signal })

  const args = [
    ...inputFrom(url),
    ...pictureArgs({ container, picture }),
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

function pictureArgs ({ container, picture }) {
  const chosen = ['-map', `0:${picture.index}`]
  const plays = picture.codec_name === 'h264' && PLAYABLE_PIXEL_FORMATS.includes(picture.pix_fmt)

  // AVI does not record when each frame is shown, so reordered frames would be copied out of order.
  const lacksTimes = container === 'avi' && picture.has_b_frames > 0
  if (plays && !lacksTimes) return [...chosen, '-c:v', 'copy']

  return [
    ...chosen, '-vf', plainPictureFilters(picture), '-pix_fmt', 'yuv420p',
    '-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23', ...SAME_FRAME_TIMES,
    // Left to itself, a detailed 4K scene comes out too heavy for a visitor to stream.
    '-maxrate', '20M', '-bufsize', '40M'
  ]
}

function soundArgs (sound) {
  if (!sound) return []

  return ['-map', `0:${sound.index}`, '-c:a', sound.codec_name === 'aac' ? 'copy' : 'aac']
}
