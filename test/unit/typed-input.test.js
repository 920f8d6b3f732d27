// Emails, codes, IDs and passwords, as people type and paste them.

import { test } from 'node:test'

import { isEmail, tidyEmail } from '@khizana/common/email.js'
import { hasPasswordLength, tidyPassword } from '@khizana/common/folder-password.js'
import { tidyPublicId } from '@khizana/common/public-id.js'
import { tidyCode } from '@khizana/common/sign-in-code.js'
import { expect } from 'expect'

test('an email pasted from an Arabic message is the same address', () => {
  expect(tidyEmail('\u200E Name@Example.com\u200F ')).toBe('name@example.com')
})

test('a list of addresses is not an email', () => {
  expect(isEmail('one@example.com,two@example.com')).toBe(false)
})

test('a code typed in Arabic and Persian digits, in two groups, is the same code', () => {
  expect(tidyCode('١٢٣٤ ۵۶۷۸')).toBe('12345678')
})

test('an ID is forgiven lower case, spaces and Arabic digits', () => {
  expect(tidyPublicId(' k٧m ٢qx9')).toBe('K7M2QX9')
})

test('a code is forgiven the dash that a word processor puts between its groups', () => {
  expect(tidyCode('1234\u20135678')).toBe('12345678')
})

test('an ID is forgiven the unseen characters that are pasted with it', () => {
  expect(tidyPublicId('\u200CK7M\u00AD2QX9\u200D')).toBe('K7M2QX9')
})

test('a zero or a one in an ID is read as the letter it looks like', () => {
  expect(tidyPublicId('0K1٠K١K')).toBe('OKIOKIK')
})

test('a folder password is the same in either script of digits', () => {
  expect(tidyPassword('١٢٣٤')).toBe('1234')
})

test('a folder password is 4 to 32 characters long', () => {
  const lengths = [3, 4, 32, 33]

  expect(lengths.filter((length) => hasPasswordLength('🔑'.repeat(length)))).toEqual([4, 32])
})
