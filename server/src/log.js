// The server's log: one JSON line an event, with no tokens, codes, addresses or file names.

import { DrizzleQueryError } from 'drizzle-orm'
import pino from 'pino'

// Pino's own writer would hang the process when its disk is full.
export function createLog ({ level, destination = process.stdout }) {
  return pino({ level, serializers: { error: describeError, err: describeError } }, destination)
}

// Only these fields are kept, because libraries hang rows, recipients and requests on their errors.
function describeError (error) {
  if (!(error instanceof Error)) return error

  // Drizzle's message lists the query's values, and a stack opens with the message.
  const message = error instanceof DrizzleQueryError ? `Failed query: ${error.query}` : error.message

  return {
    type: error.name,
    code: error.code,
    message,
    stack: error.stack?.replace(error.message, ''),
    cause: describeError(error.cause)
  }
}
