// Draws a picture of dunes and hills, as a stand-in for a photo. Each number gives another one.

import { createHash } from 'node:crypto'

import sharp from 'sharp'

const WIDTH = 1600
const HEIGHT = 1200
const MOODS = [
  { sky: '#3E6E9E', horizon: '#F2D3A0', ground: '#8A5426' },
  { sky: '#5C8FA8', horizon: '#DDEBDD', ground: '#1F5136' },
  { sky: '#432E5C', horizon: '#F08D5B', ground: '#2B1A2B' },
  { sky: '#2F7FA3', horizon: '#CDEAF0', ground: '#0F4660' },
  { sky: '#141B3A', horizon: '#66709F', ground: '#10132A' }
]

/** `takenAt` is a Date, and goes into the JPEG as a camera would write it. */
export function landscape ({ number, takenAt }) {
  const { sky, horizon, ground } = MOODS[number % MOODS.length]
  const [sunAcross, sunDown, ...bends] = createHash('sha256').update(String(number)).digest()
  const ridges = [0, 1, 2, 3].map((depth) => ridge({ depth, ground, bends: bends.slice(depth * 4) }))

  const drawing = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
      <linearGradient id="sky" x2="0" y2="0.7">
        <stop stop-color="${sky}"/><stop offset="1" stop-color="${horizon}"/>
      </linearGradient>
      <rect width="100%" height="100%" fill="url(#sky)"/>
      <circle cx="${400 + sunAcross * 3}" cy="${220 + sunDown}" r="80" fill="#FFF4DC"/>
      ${ridges.join('')}
    </svg>`

  const exifDate = takenAt.toISOString().slice(0, 19).replaceAll('-', ':').replace('T', ' ')

  return sharp(Buffer.from(drawing)).withExif({ IFD2: { DateTimeOriginal: exifDate } }).jpeg().toBuffer()
}

function ridge ({ depth, ground, bends }) {
  const [start, rise, fall, end] = bends.map((bend) => 520 + depth * 140 + bend)
  const outline = `M0 ${start} C500 ${rise - 180} 1000 ${fall + 120} ${WIDTH} ${end} V${HEIGHT} H0 Z`

  return `<path d="${outline}" fill="${ground}" opacity="0.45"/>`
}
