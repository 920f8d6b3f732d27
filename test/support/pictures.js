// Photos and clips made for tests. Upright, each has a red corner at its top left.

import { execFile } from 'node:child_process'
import { createCipheriv, createHash } from 'node:crypto'
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import sharp from 'sharp'

export const PLACE_NAME = 'Salalah'
export const CAMERA_SERIAL = 'SN-48151623'
export const COORDINATES = '+17.0151+054.0924/'

const run = promisify(execFile)

// How a camera would have stored an upright scene, for each EXIF orientation. sharp mirrors first.
const STORED_AS = {
  1: { mirror: false, turn: 0 },
  2: { mirror: true, turn: 0 },
  3: { mirror: false, turn: 180 },
  4: { mirror: true, turn: 180 },
  5: { mirror: true, turn: 270 },
  6: { mirror: false, turn: 270 },
  7: { mirror: true, turn: 90 },
  8: { mirror: false, turn: 90 }
}

/** `takenAt` is ISO text. `located` adds coordinates, a place's name and a camera's serial. */
export async function photo ({
  width = 600, height = 400, format = 'jpeg', seed = 1, orientation = 1, takenAt, located = false
} = {}) {
  const { mirror, turn } = STORED_AS[orientation]
  const image = sharp(scene({ width, height, seed })).removeAlpha().flop(mirror).rotate(turn)
    .withMetadata({ orientation })
    .withExifMerge({
      IFD2: { ...dateTags(takenAt), ...(located && { BodySerialNumber: CAMERA_SERIAL }) },
      IFD3: located ? { GPSLatitudeRef: 'N', GPSLatitude: '17/1 0/1 54/1' } : {}
    })

  if (located) image.withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/"><City>${PLACE_NAME}</City></x:xmpmeta>`)

  return image.toFormat(format).toBuffer()
}

/** Twelve megapixels and about 3 MB. Its grain makes it as slow to decode as a real one. */
export async function cameraPhoto ({ seed = 1 } = {}) {
  const side = 512
  const key = createHash('sha256').update(String(seed)).digest()
  const noise = createCipheriv('aes-256-ctr', key, Buffer.alloc(16)).update(Buffer.alloc(side * side))
  const grain = await sharp(noise, { raw: { width: side, height: side, channels: 1 } })
    .toColourspace('srgb').ensureAlpha(0.085).png().toBuffer()

  return sharp(scene({ width: 4032, height: 3024, seed }))
    .composite([{ input: grain, tile: true }])
    .jpeg({ quality: 90, optimiseCoding: false })
    .toBuffer()
}

export async function animation ({ frames = 3, format = 'gif' } = {}) {
  const scenes = Array.from({ length: frames }, (_, seed) => scene({ width: 60, height: 40, seed }))

  return sharp(scenes, { join: { animated: true } }).toFormat(format).toBuffer()
}

/** With `onItsSide` it is stored as a phone held upright stores it: turned, with a note to turn back. */
export async function clip ({
  seconds = 2, codec = 'libx264', container = 'mp4', seed = 1, onItsSide = false, metadata = {}, args = []
} = {}) {
  const still = await sharp(scene({ width: 160, height: 120, seed })).rotate(onItsSide ? 270 : 0).toBuffer()

  const bytes = await inScratchFolder(async (folder) => {
    await writeFile(join(folder, 'still.png'), still)
    await run('ffmpeg', [
      '-loop', '1', '-framerate', '10', '-i', 'still.png', '-f', 'lavfi', '-i', 'sine=sample_rate=8000',
      '-t', String(seconds), '-c:v', codec, '-pix_fmt', 'yuv420p', '-g', '10',
      ...Object.entries(metadata).flatMap(([name, value]) => ['-metadata', `${name}=${value}`]),
      ...args, `clip.${container}`
    ], { cwd: folder })

    return readFile(join(folder, `clip.${container}`))
  })

  return onItsSide ? noteQuarterTurn(bytes) : bytes
}

/** What ffprobe says of a video: `{ format, streams }`. */
export function describeClip (bytes) {
  return inScratchFolder(async (folder) => {
    await writeFile(join(folder, 'clip'), bytes)
    const args = ['-print_format', 'json', '-show_format', '-show_streams', 'clip']

    return JSON.parse((await run('ffprobe', args, { cwd: folder })).stdout)
  })
}

/** The size of a picture's pixels as stored, and whether its top left corner is the red one. */
export async function looksOf (bytes) {
  const { data: [red, green, blue], info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true })

  return { width: info.width, height: info.height, upright: red > 200 && green < 70 && blue < 70 }
}

function scene ({ width, height, seed }) {
  const [hue, sunAcross, sunDown, peak] = createHash('sha256').update(String(seed)).digest()

  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 256 256"
      preserveAspectRatio="none">
      <rect width="256" height="256" fill="hsl(${40 + hue}, 45%, 60%)"/>
      <circle cx="${sunAcross}" cy="${60 + sunDown / 4}" r="20" fill="wheat"/>
      <path d="M0 256V200L${peak} 130L256 210V256Z" fill="hsl(${40 + hue}, 35%, 25%)"/>
      <rect width="40" height="40" fill="red"/>
    </svg>`)
}

function dateTags (takenAt) {
  if (!takenAt) return {}

  const [, day, time, offset] = takenAt.match(/^(.{10})T(.{8})(.*)$/)
  return {
    DateTimeOriginal: `${day.replaceAll('-', ':')} ${time}`,
    ...(offset && { OffsetTimeOriginal: offset })
  }
}

// The option that sets a rotation differs between versions of ffmpeg, so the first track's
// display matrix is written directly.
function noteQuarterTurn (mp4) {
  const ONE = 0x10000
  const matrixAt = mp4.indexOf('tkhd') + 44

  for (const [index, value] of [0, ONE, 0, -ONE, 0].entries()) mp4.writeInt32BE(value, matrixAt + 4 * index)

  return mp4
}

async function inScratchFolder (task) {
  const folder = await mkdtemp(join(tmpdir(), 'khizana-clip-'))

  try {
    return await task(folder)
  } finally {
    await rm(folder, { recursive: true })
  }
}
