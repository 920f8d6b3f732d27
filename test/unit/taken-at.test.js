// Reading when a photo or video was taken out of its tags.

import { test } from 'node:test'
import { expect } from 'expect'

import { photoTakenAt, videoTakenAt } from '#server/media/taken-at.js'

test('a video keeps its local time over its UTC creation time', () => {
  const tags = {
    creation_time: '2015-12-12T08:59:26.000000Z',
    'com.apple.quicktime.creationdate': '2015-01-19T12:45:11-0800'
  }

  expect(videoTakenAt(tags)).toBe('2015-01-19T12:45:11-08:00')
})

test('a date tag that holds only a year gives way to the creation time', () => {
  expect(videoTakenAt({ date: '2019', creation_time: '2019-05-01T10:00:00.000000Z' }))
    .toBe('2019-05-01T10:00:00Z')
})

for (const date of [
  '1904-01-01T00:00:00Z', '1970-01-01T03:00:00+0300', '1969-12-31T16:00:00-0800',
  '0000-00-00T00:00:00', '2023-02-30T10:00:00', '2023-01-01T25:00:00', 'yesterday'
]) {
  test(`${date} is no date`, () => {
    expect(videoTakenAt({ creation_time: date })).toBeNull()
  })
}

test('a scanned photo keeps a date before 1970', () => {
  const xmp = Buffer.from('<photoshop:DateCreated>1958-07-14T09:30</photoshop:DateCreated>')

  expect(photoTakenAt({ xmp })).toBe('1958-07-14T09:30:00')
})

test('broken EXIF gives way to XMP', () => {
  const xmp = Buffer.from('<rdf:Description xmp:CreateDate="2022-01-10T15:15:44.31+04:00"/>')

  expect(photoTakenAt({ exif: Buffer.from('Exif\0\0rubbish'), xmp })).toBe('2022-01-10T15:15:44+04:00')
})
