// What a public link serves: a copy that shows the same, and tells nothing else.

import { after, test } from 'node:test'
import { expect } from 'expect'
import sharp from 'sharp'

import { publish } from '#test/support/links.js'
import {
  animation, CAMERA_SERIAL, clip, COORDINATES, describeClip, looksOf, photo, PLACE_NAME
} from '#test/support/pictures.js'
import { NEEDS_SAMPLES, sample } from '#test/support/samples.js'
import { startTestServer } from '#test/support/server.js'
import { upload } from '#test/support/uploads.js'

const server = await startTestServer({ worker: true })
after(() => server.stop())

async function publishAndFetch (bytes, name = 'رحلة') {
  const owner = await server.signUp()
  const file = await upload(owner, { bytes, name })
  const link = await publish(owner, file)

  return { owner, file, link, copy: await server.stranger.get(link.path) }
}

async function tagsIn (bytes) {
  const metadata = await sharp(bytes).metadata()

  return ['exif', 'xmp', 'iptc', 'comments'].filter((kind) => metadata[kind])
}

function secretsIn (bytes) {
  return [PLACE_NAME, CAMERA_SERIAL, COORDINATES].filter((secret) => bytes.includes(secret))
}

for (const format of ['jpeg', 'png', 'webp']) {
  test(`a ${format} is served with no coordinates, place name or camera serial`, async () => {
    const original = await photo({ format, located: true })

    const { copy } = await publishAndFetch(original)

    expect(await tagsIn(original)).toEqual(['exif', 'xmp'])
    expect([...await tagsIn(copy.bytes), ...secretsIn(copy.bytes)]).toEqual([])
    expect(copy.headers.get('Content-Type')).toBe(`image/${format}`)
  })
}

test('the poster that chat apps fetch has no tags either', async () => {
  const { link } = await publishAndFetch(await photo({ located: true }))

  const poster = await server.stranger.get(`${link.path}/poster`)

  expect(await tagsIn(poster.bytes)).toEqual([])
})

test('a photo is served upright and at full size', async () => {
  const { copy } = await publishAndFetch(await photo({ width: 2400, height: 600, orientation: 6 }))

  expect(await looksOf(copy.bytes)).toEqual({ width: 2400, height: 600, upright: true })
})

test('the clip hidden in a motion photo is left out', async () => {
  const motionPhoto = Buffer.concat([await photo(), await clip()])

  const { copy } = await publishAndFetch(motionPhoto)

  expect([motionPhoto.includes('ftyp'), copy.bytes.includes('ftyp'), copy.status]).toEqual([true, false, 200])
})

test('the original stays untouched', async () => {
  const original = await photo({ located: true })

  const { owner, file } = await publishAndFetch(original)

  expect((await owner.get(`/files/${file.id}/content`)).bytes.equals(original)).toBe(true)
})

for (const format of ['gif', 'webp']) {
  test(`an animated ${format} still moves`, async () => {
    const { copy } = await publishAndFetch(await animation({ frames: 3, format }))

    expect(await sharp(copy.bytes).metadata()).toMatchObject({ format, pages: 3 })
  })
}

test('a video loses its location, whether in its tags, a track\'s name or between its frames', async () => {
  const betweenFrames = `h264_metadata=sei_user_data=086f3693-b7b3-4f2c-9653-21492feee5b8+${CAMERA_SERIAL}`
  const original = await clip({
    container: 'mov',
    metadata: { location: COORDINATES },
    args: ['-metadata:s:v', `handler_name=${PLACE_NAME}`, '-bsf:v', betweenFrames]
  })

  const { copy } = await publishAndFetch(original)

  expect(secretsIn(original)).toHaveLength(3)
  expect([copy.status, ...secretsIn(copy.bytes)]).toEqual([200])
})

test('H.264 is not converted, keeps its turn, and starts playing before it has all arrived', async () => {
  const original = await clip({ container: 'mov', onItsSide: true, args: ['-profile:v', 'main'] })

  const { copy } = await publishAndFetch(original)

  const { streams: [picture] } = await describeClip(copy.bytes)
  expect(picture).toMatchObject({ profile: 'Main', side_data_list: [{ rotation: -90 }] })
  expect(copy.bytes.indexOf('moov')).toBeLessThan(copy.bytes.indexOf('mdat'))
})

test('codecs that browsers cannot play become upright H.264 and AAC', async () => {
  const args = ['-c:a', 'pcm_s16le']
  const original = await clip({ codec: 'mpeg4', container: 'mov', onItsSide: true, args })

  const { copy } = await publishAndFetch(original)

  expect((await describeClip(copy.bytes)).streams)
    .toMatchObject([{ codec_name: 'h264', width: 160, height: 120 }, { codec_name: 'aac' }])
})

test('a video filmed at an uneven rate is converted with the same frames', async () => {
  const args = ['-vf', 'setpts=N*N', '-fps_mode', 'passthrough']
  const original = await clip({ codec: 'mpeg4', seconds: 4, args })

  const { copy } = await publishAndFetch(original)

  const [before, converted] = await Promise.all([original, copy.bytes].map(describeClip))
  expect(converted.streams[0].nb_frames).toBe(before.streams[0].nb_frames)
})

test('H.264 with reordered frames is converted when it comes in an AVI', async () => {
  const { copy } = await publishAndFetch(await clip({ container: 'avi', args: ['-bf', '2'] }))

  expect((await describeClip(copy.bytes)).streams[0].has_b_frames).toBe(0)
})

test('the HDR that iPhones film is converted to ordinary colours', async () => {
  const args = ['-pix_fmt', 'yuv420p10le', '-color_trc', 'arib-std-b67', '-color_primaries', 'bt2020']

  const { copy } = await publishAndFetch(await clip({ args }))

  expect((await describeClip(copy.bytes)).streams[0])
    .toMatchObject({ pix_fmt: 'yuv420p', color_primaries: 'bt709' })
})

test('a download is named after the file, with the extension of the copy', async () => {
  const { link } = await publishAndFetch(await clip({ container: 'mov' }), 'رحلة.MOV')

  const { headers } = await server.stranger.get(`${link.path}/download`)

  expect(decodeURIComponent(headers.get('Content-Disposition'))).toMatch(/^attachment;.*رحلة\.mp4$/)
})

test('a photo that cannot be cleaned is never served, and its owner is told', async () => {
  const cutShort = (await photo({ located: true })).subarray(0, 900)

  const { link, copy } = await publishAndFetch(cutShort)

  expect([link.status, copy.status]).toEqual(['failed', 404])
})

for (const [name, width, height, takenAt] of [
  ['orientation-6.jpg', 1800, 1200],
  ['animated.gif', 14, 25],
  ['gps-small.jpg', 150, 103, '2022-01-10T15:15:44'],
  ['iphone-a.heic', 4032, 3024, '2019-03-21T11:04:22'],
  ['iphone-b.heic', 3024, 4032, '2022-02-16T12:55:41+01:00']
]) {
  test(`the real ${name}`, NEEDS_SAMPLES, async (context) => {
    const { owner, file, copy } = await publishAndFetch(await sample(name), name)
    const preview = await looksOf((await owner.get(`/files/${file.id}/preview`)).bytes)

    await context.test('is served at its upright size, with no tags', async () => {
      const format = name.endsWith('.gif') ? 'gif' : 'jpeg'

      expect(await sharp(copy.bytes).metadata()).toMatchObject({ format, width, height })
      expect(await tagsIn(copy.bytes)).toEqual([])
    })

    await context.test('has a preview of the same shape', () => {
      expect(preview.width / preview.height).toBeCloseTo(width / height)
    })

    await context.test('has its own date, or else keeps the upload\'s', async () => {
      expect((await owner.get(`/files/${file.id}`)).body.takenAt).toBe(takenAt ?? file.takenAt)
    })
  })
}

test('the real iphone-location.mov', NEEDS_SAMPLES, async (context) => {
  const { owner, file, copy } = await publishAndFetch(await sample('iphone-location.mov'))

  await context.test('is served at full size, with no location or model', async () => {
    expect((await describeClip(copy.bytes)).streams[0]).toMatchObject({ width: 1920, height: 1080 })
    expect(['+38.1893', 'loci', 'iPhone'].filter((secret) => copy.bytes.includes(secret))).toEqual([])
  })

  await context.test('has a poster and its local date', async () => {
    expect((await owner.get(`/files/${file.id}/thumbnail`)).status).toBe(200)
    expect((await owner.get(`/files/${file.id}`)).body.takenAt).toBe('2015-01-19T12:45:11-08:00')
  })
})
