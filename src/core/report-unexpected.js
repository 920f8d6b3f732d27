// The last handler for work that no screen waits on. A failed server call is routine there, and is
// made again at the next contact. Anything else is a bug.

import { ApiError } from '#core/api/api-error.js'

export function reportUnexpected (device) {
  return (error) => {
    if (!(error instanceof ApiError)) device.crashReports.record(error)
  }
}
