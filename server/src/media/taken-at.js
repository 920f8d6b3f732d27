// Reads when a photo or video was taken: the time on the local clock, with its offset where known.

import readExif from 'exif-reader'

const DATE_AND_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:\.\d+)?(Z|[+-](?:0\d|1[0-4]):?[0-5]\d)?/
const XMP_DATES = ['exif:DateTimeOriginal', 'photoshop:DateCreated', 'xmp:CreateDate']

// What a clock that was never set writes, in any time zone: zero in QuickTime, Unix and EXIF.
const UNSET_CLOCK = /^(1903-12-31|1904|1969-12-31|1970|1899|0)/

/** Takes sharp's metadata, and gives ISO text or null. */
export function photoTakenAt ({ exif, xmp }) {
  return firstBelievable([...exifDates(exif), ...xmpDates(xmp)])
}

/** Takes a container's tags as ffprobe lists them. `creation_time` is UTC, and an edit resets it. */
export function videoTakenAt (tags = {}) {
  return firstBelievable([tags['com.apple.quicktime.creationdate'], tags.date, tags.creation_time])
}

function exifDates (exif) {
  if (!exif) return []

  try {
    const { Photo: tags = {} } = readExif(exif)

    return [
      localTime(tags.DateTimeOriginal, tags.OffsetTimeOriginal),
      localTime(tags.DateTimeDigitized, tags.OffsetTimeDigitized)
    ]
  } catch {
    // Broken tags cost a photo its date, not its thumbnail.
    return []
  }
}

// exif-reader gives the local clock's reading as if it were UTC.
function localTime (date, offset) {
  const reading = date instanceof Date && date.toJSON()

  return reading ? reading.replace('Z', offset ?? '') : null
}

// A property is written either as an attribute or as an element.
function xmpDates (xmp) {
  const text = xmp?.toString() ?? ''

  return XMP_DATES.map((name) => text.match(new RegExp(`${name}(?:=["']|>)([^"'<]+)`))?.[1])
}

function firstBelievable (dates) {
  return dates.map(believable).find(Boolean) ?? null
}

/** Gives the date in its stored form, or null if no clock that was set could have written it. */
export function believable (text) {
  const [, day, minute, second = ':00', zone = ''] = text?.match(DATE_AND_TIME) ?? []
  if (!day || UNSET_CLOCK.test(day)) return null

  const reading = `${day}T${minute}${second}`
  const isOnTheCalendar = new Date(`${reading}Z`).toJSON()?.startsWith(reading)

  return isOnTheCalendar ? reading + zone.replace(/(\d\d)(\d\d)/, '$1:$2') : null
}
