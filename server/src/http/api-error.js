// A refusal that the client is told about, by one of the codes in common/errors.js.

import { ERRORS } from '@khizana/common/errors.js'

export class ApiError extends Error {
  /** `retryAfter` is in seconds. `cause` is only logged. Any other detail joins the JSON. */
  constructor (code, { message = ERRORS[code].message, cause, retryAfter, ...details } = {}) {
    super(message, { cause })
    this.name = 'ApiError'
    this.code = code
    this.status = ERRORS[code].status
    this.retryAfter = retryAfter
    this.details = details
  }
}
