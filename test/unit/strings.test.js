// Sizes, dates, plurals and error texts, as they are written in Arabic.

import { test } from 'node:test'

import { ERRORS } from '@khizana/common/errors.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { formatDate, formatDateTime, formatMonth, formatTimeSpan } from '#strings/dates.js'
import { errorText } from '#strings/errors.js'
import { passwordErrorText } from '#strings/folder-locks.js'
import {
  formatDuration, formatPercent, formatSize, formatSizeOf, isolate, isolateLtr
} from '#strings/format.js'
import { plural } from '#strings/plural.js'

const MIB = 1024 ** 2
const GIB = 1024 ** 3

const now = new Date(2027, 0, 7, 0, 30).getTime()

test('a count takes each of the six plural forms', () => {
  const forms = {
    zero: 'لا ملفات', one: 'ملف واحد', two: 'ملفان', few: '# ملفات', many: '# ملفًا', other: '# ملف'
  }

  const texts = [0, 1, 2, 3, 11, 100, 1204].map((count) => plural(count, forms))

  expect(texts).toEqual(['لا ملفات', 'ملف واحد', 'ملفان', '3 ملفات', '11 ملفًا', '100 ملف', '1,204 ملفات'])
})

test('used and total space stand in one left-to-right isolate', () => {
  expect(formatSizeOf({ part: 0, whole: 50 * GIB })).toBe('\u20660 B / 50 GB\u2069')
})

test('an Arabic name runs from the right even when it opens with a Latin word', () => {
  expect(isolate('Q4 تقرير.pdf')).toBe('\u2067Q4 تقرير.pdf\u2069')
})

test('a size has a decimal only below 100', () => {
  const sizes = [2048, 1.24 * MIB, 412.4 * MIB, 12.44 * GIB].map(formatSize)

  expect(sizes).toEqual(['2 KB', '1.2 MB', '412 MB', '12.4 GB'].map(isolateLtr))
})

test('a size that rounds up to 1,024 takes the next unit', () => {
  expect(formatSize(MIB - 1)).toBe(isolateLtr('1 MB'))
})

test('unfinished work never reads 100%', () => {
  expect(formatPercent(0.9999)).toBe(isolateLtr('99%'))
})

test('a duration shows hours only when it has them', () => {
  expect([42, 59.6, 3725].map(formatDuration)).toEqual(['0:42', '1:00', '1:02:05'])
})

test('yesterday begins at midnight, not a day ago', () => {
  expect(formatDate({ date: now - HOUR_MS, now })).toBe('أمس')
})

test('a date names its year only when that is not this one', () => {
  const dates = [new Date(2027, 0, 3), new Date(2026, 11, 28)].map((date) => formatDate({ date, now }))

  expect(dates).toEqual(['3 يناير', '28 ديسمبر 2026'])
})

test('the hours after midnight and after noon are both 12', () => {
  const times = [now, now + 12 * HOUR_MS].map((date) => formatDateTime({ date, now }))

  expect(times).toEqual(['اليوم، 12:30 ص', 'اليوم، 12:30 م'])
})

test('a month is written by its name', () => {
  expect(formatMonth('2026-12')).toBe('ديسمبر 2026')
})

test('a length of time takes its largest unit', () => {
  const spans = [-1, 2 * MINUTE_MS, 59.5 * MINUTE_MS, 3 * HOUR_MS, 23.9 * HOUR_MS, 30 * DAY_MS]

  expect(spans.map(formatTimeSpan)).toEqual(['دقيقة', 'دقيقتين', 'ساعة', '3 ساعات', 'يوم', '30 يومًا'])
})

test('every error code of the server has a text of its own', () => {
  const unexpected = errorText(new Error('anything'))

  const unnamed = Object.keys(ERRORS).filter((code) => errorText({ code }) === unexpected)

  expect(unnamed).toEqual([])
})

test('a refusal that will pass says how long to wait', () => {
  expect(errorText({ code: 'folder_blocked', retryAfter: 300 })).toContain('أعد المحاولة بعد 5 دقائق')
})

test('a wrong password that cost no try gives no count of tries', () => {
  expect(passwordErrorText({ code: 'wrong_password' })).toBe('كلمة المرور غير صحيحة')
})
