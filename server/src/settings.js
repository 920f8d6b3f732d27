// Reads the server's settings from environment variables, and names the first one that is wrong.

import { FREE_QUOTA_BYTES } from '@khizana/common/limits.js'
import { z } from 'zod'

const KEY_BYTES = 32
const MAX_PORT = 65535
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent']

const TEXT = { schema: z.string(), expected: 'text' }
const DATABASE_URL = { schema: z.url({ protocol: /^postgres(ql)?$/ }), expected: 'a postgres:// address' }
const SMTP_URL = { schema: z.url({ protocol: /^smtps?$/ }), expected: 'an smtp:// or smtps:// address' }
const SENDER = { schema: z.string().includes('@'), expected: 'an email address' }
const PORT = { schema: z.coerce.number().int().min(0).max(MAX_PORT), expected: 'a port number' }
const SWITCH = { schema: z.stringbool(), expected: 'true or false' }
const BYTES = { schema: z.coerce.number().int().positive(), expected: 'a whole number of bytes' }
const ROLE = { schema: z.enum(['all', 'api', 'worker']), expected: 'all, api or worker' }
const LOG_LEVEL = { schema: z.enum(LOG_LEVELS), expected: `one of ${LOG_LEVELS.join(', ')}` }
const WEB_URL = {
  schema: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  expected: 'an http:// or https:// address'
}
const KEY = {
  schema: z.base64().transform((key) => Buffer.from(key, 'base64')).refine((key) => key.length === KEY_BYTES),
  expected: `${KEY_BYTES} bytes in base64`
}

export class SettingError extends Error {
  constructor (setting, problem) {
    super(`${setting} ${problem}`)
    this.name = 'SettingError'
  }
}

export function readSettings (env) {
  function optional (name, { schema, expected }) {
    const value = env[name]?.trim()
    if (!value) return null

    const result = schema.safeParse(value)
    if (!result.success) throw new SettingError(name, `must be ${expected}`)

    return result.data
  }

  function required (name, kind) {
    const value = optional(name, kind)
    if (value === null) throw new SettingError(name, 'is not set')

    return value
  }

  const s3Url = optional('S3_URL', WEB_URL)

  return {
    databaseUrl: required('DATABASE_URL', DATABASE_URL),
    dataDir: s3Url ? optional('DATA_DIR', TEXT) : required('DATA_DIR', TEXT),
    s3: s3Url && {
      url: s3Url,
      region: required('S3_REGION', TEXT),
      accessKey: required('S3_ACCESS_KEY', TEXT),
      secretKey: required('S3_SECRET_KEY', TEXT)
    },
    masterKey: required('MASTER_KEY', KEY),
    oldMasterKey: optional('OLD_MASTER_KEY', KEY),
    publicUrl: required('PUBLIC_URL', WEB_URL),
    smtpUrl: required('SMTP_URL', SMTP_URL),
    mailFrom: required('MAIL_FROM', SENDER),
    host: optional('HOST', TEXT) ?? '127.0.0.1',
    port: optional('PORT', PORT) ?? 3000,
    trustProxy: optional('TRUST_PROXY', SWITCH) ?? false,
    quotaBytes: optional('QUOTA_BYTES', BYTES) ?? FREE_QUOTA_BYTES,
    role: optional('ROLE', ROLE) ?? 'all',
    logLevel: optional('LOG_LEVEL', LOG_LEVEL) ?? 'info'
  }
}
