// Tells a failure that will pass, such as a lost database or a full disk, from a bug.

import { DamagedObject, StoreUnavailable } from '#server/storage/errors.js'

const SYSTEM_CODES = new Set([
  'EAI_AGAIN', 'ECONNREFUSED', 'ECONNRESET', 'EDQUOT', 'EHOSTUNREACH', 'EIO', 'EMFILE', 'ENETUNREACH',
  'ENFILE', 'ENOSPC', 'ENOTFOUND', 'EPIPE', 'EROFS', 'ETIMEDOUT'
])

// PostgreSQL's classes for a broken connection, a rolled-back transaction, exhausted resources, a
// shutdown and a failing disk, and its codes for a database that takes no connections, or no writes
// as during a failover.
const DATABASE_CODES = /^((08|40|53|57|58)...|55000|25006)$/

// node-postgres gives these no code.
const DRIVER_MESSAGES = /^(Connection terminated|timeout exceeded when trying|Client .* not queryable)/

export function isOutage (error) {
  if (!error) return false

  return error instanceof StoreUnavailable ||
    error instanceof DamagedObject ||
    SYSTEM_CODES.has(error.code) ||
    DATABASE_CODES.test(error.code) ||
    DRIVER_MESSAGES.test(error.message) ||
    isOutage(error.cause)
}
