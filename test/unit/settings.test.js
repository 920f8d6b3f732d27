// Reading the server's settings from environment variables.

import { test } from 'node:test'

import { expect } from 'expect'

import { readSettings } from '#server/settings.js'

const REQUIRED = {
  DATABASE_URL: 'postgres://khizana:secret@127.0.0.1/khizana',
  DATA_DIR: 'store',
  MASTER_KEY: Buffer.alloc(32, 7).toString('base64'),
  PUBLIC_URL: 'https://khizana.example',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'خِزانة <no-reply@khizana.example>'
}

const S3 = { S3_URL: 'https://s3.example/files', S3_REGION: 'me', S3_ACCESS_KEY: 'id', S3_SECRET_KEY: 'key' }

test('by default one process does everything, on loopback, and trusts no proxy', () => {
  expect(readSettings(REQUIRED))
    .toMatchObject({ role: 'all', host: '127.0.0.1', port: 3000, trustProxy: false })
})

test('each required setting is named when it is missing', () => {
  for (const name of Object.keys(REQUIRED)) {
    expect(() => readSettings({ ...REQUIRED, [name]: '' })).toThrow(`${name} is not set`)
  }
})

test('a wrong setting is named', () => {
  const wrong = {
    DATABASE_URL: 'mysql://127.0.0.1/khizana',
    MASTER_KEY: Buffer.alloc(16).toString('base64'),
    PUBLIC_URL: 'khizana.example',
    SMTP_URL: 'mail.example:25',
    PORT: '70000',
    TRUST_PROXY: 'perhaps',
    QUOTA_BYTES: '50GB',
    ROLE: 'both'
  }

  for (const [name, value] of Object.entries(wrong)) {
    expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(`${name} must be`)
  }
})

test('the database can be reached through a local socket', () => {
  const url = 'postgresql:///khizana?host=/run/postgresql'

  expect(readSettings({ ...REQUIRED, DATABASE_URL: url }).databaseUrl).toBe(url)
})

test('a key pasted with its line break is the same key', () => {
  const { masterKey } = readSettings({ ...REQUIRED, MASTER_KEY: `${REQUIRED.MASTER_KEY}\n` })

  expect(masterKey).toEqual(Buffer.alloc(32, 7))
})

test('a slash at the end of the public address is dropped', () => {
  const { publicUrl } = readSettings({ ...REQUIRED, PUBLIC_URL: 'https://khizana.example/' })

  expect(publicUrl).toBe('https://khizana.example')
})

test('TRUST_PROXY=0 is off', () => {
  expect(readSettings({ ...REQUIRED, TRUST_PROXY: '0' }).trustProxy).toBe(false)
})

test('a bucket stands in place of the data folder', () => {
  expect(readSettings({ ...REQUIRED, ...S3, DATA_DIR: '' }).s3.url).toBe(S3.S3_URL)
})

test('a bucket needs its keys', () => {
  expect(() => readSettings({ ...REQUIRED, ...S3, S3_SECRET_KEY: '' })).toThrow('S3_SECRET_KEY is not set')
})
