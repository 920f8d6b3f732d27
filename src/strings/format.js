// Numbers, sizes and names as they stand inside an Arabic sentence. Without isolates, the
// right-to-left line around them would scramble "0 B / 50 GB".

const LEFT_TO_RIGHT_ISOLATE = '\u2066'
const RIGHT_TO_LEFT_ISOLATE = '\u2067'
const FIRST_STRONG_ISOLATE = '\u2068'
const END_OF_ISOLATE = '\u2069'
const ARABIC_LETTER = /[\u0621-\u064A]/

// Made once: on Hermes each `toLocaleString` builds a formatter on the native side.
const WESTERN_NUMBERS = new Intl.NumberFormat('en-US')

const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB']
const UNIT_STEP = 1024
const WHOLE_NUMBERS_FROM = 100
const SECONDS_IN_MINUTE = 60
const SECONDS_IN_HOUR = 3600

// For a name. One with any Arabic in it runs from the right, even if it opens with a Latin word,
// or a line would show its last words first and cut off its beginning.
export function isolate (text) {
  const opening = ARABIC_LETTER.test(text) ? RIGHT_TO_LEFT_ISOLATE : FIRST_STRONG_ISOLATE

  return opening + text + END_OF_ISOLATE
}

export function isolateLtr (text) {
  return LEFT_TO_RIGHT_ISOLATE + text + END_OF_ISOLATE
}

export function quoted (name) {
  return `«${isolate(name)}»`
}

export function joinDetails (details) {
  return details.filter(Boolean).join(' · ')
}

export function formatNumber (number) {
  return WESTERN_NUMBERS.format(number)
}

export function formatSize (bytes) {
  return isolateLtr(sizeText(bytes))
}

export function formatSizeOf ({ part, whole }) {
  return isolateLtr(`${sizeText(part)} / ${sizeText(whole)}`)
}

// Rounded down, so that unfinished work never reads 100%.
export function formatPercent (fraction) {
  return isolateLtr(`${Math.floor(fraction * 100)}%`)
}

export function formatDuration (totalSeconds) {
  const rounded = Math.round(totalSeconds)
  const hours = Math.floor(rounded / SECONDS_IN_HOUR)
  const minutes = Math.floor((rounded % SECONDS_IN_HOUR) / SECONDS_IN_MINUTE)
  const seconds = twoDigits(rounded % SECONDS_IN_MINUTE)

  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`
}

export function twoDigits (number) {
  return String(number).padStart(2, '0')
}

function sizeText (bytes) {
  let amount = bytes
  let unit = 0
  while (Math.round(amount) >= UNIT_STEP && unit < SIZE_UNITS.length - 1) {
    amount /= UNIT_STEP
    unit += 1
  }

  const decimals = amount < WHOLE_NUMBERS_FROM ? 1 : 0
  return `${Number(amount.toFixed(decimals))} ${SIZE_UNITS[unit]}`
}
