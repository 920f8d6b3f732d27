// Gregorian dates in Western digits and the phone's time zone. Intl is no use here: on iOS it
// ignores the numbering system that it is asked for.

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@khizana/common/time.js'

import { twoDigits } from './format.js'
import { plural } from './plural.js'

export const MONTHS = [
  'يناير', 'فبراير', 'مارس', 'أبريل', 'مايو', 'يونيو',
  'يوليو', 'أغسطس', 'سبتمبر', 'أكتوبر', 'نوفمبر', 'ديسمبر'
]
const NOON = 12

const MINUTES = { one: 'دقيقة', two: 'دقيقتين', few: '# دقائق', many: '# دقيقة', other: '# دقيقة' }
const HOURS = { one: 'ساعة', two: 'ساعتين', few: '# ساعات', many: '# ساعة', other: '# ساعة' }
const DAYS = { one: 'يوم', two: 'يومين', few: '# أيام', many: '# يومًا', other: '# يوم' }

export function formatDate ({ date, now }) {
  const day = new Date(date)
  const today = new Date(now)
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1)

  if (day.toDateString() === today.toDateString()) return 'اليوم'
  if (day.toDateString() === yesterday.toDateString()) return 'أمس'

  const dayAndMonth = `${day.getDate()} ${MONTHS[day.getMonth()]}`
  return day.getFullYear() === today.getFullYear() ? dayAndMonth : `${dayAndMonth} ${day.getFullYear()}`
}

export function formatDateTime ({ date, now }) {
  const time = new Date(date)
  const hour = time.getHours() % NOON || NOON
  const half = time.getHours() < NOON ? 'ص' : 'م'

  return `${formatDate({ date, now })}، ${hour}:${twoDigits(time.getMinutes())} ${half}`
}

/** @param {string} yearAndMonth Such as '2027-01'. */
export function formatMonth (yearAndMonth) {
  const [year, month] = yearAndMonth.split('-')

  return `${MONTHS[Number(month) - 1]} ${year}`
}

// In the genitive, to follow a word such as نحو, بعد or خلال.
export function formatTimeSpan (ms) {
  const minutes = Math.max(1, Math.ceil(ms / MINUTE_MS))
  if (minutes * MINUTE_MS < HOUR_MS) return plural(minutes, MINUTES)

  const hours = Math.round(ms / HOUR_MS)
  if (hours * HOUR_MS < DAY_MS) return plural(hours, HOURS)

  return plural(Math.round(ms / DAY_MS), DAYS)
}
