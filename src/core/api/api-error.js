// A call to the server that did not succeed. `code` is one of the server's, or 'network' when
// nothing answered, or 'gateway' when a proxy or a Wi-Fi portal answered in the server's place.

const PASSING_CODES = ['network', 'gateway', 'unavailable']

export class ApiError extends Error {
  // The message is the code alone, so that no name or address can reach a crash report.
  constructor ({ code, status = null, folderId = null, retryAfter = null, triesLeft = null, cause }) {
    super(code, { cause })
    this.name = 'ApiError'
    this.code = code
    this.status = status
    this.folderId = folderId
    this.retryAfter = retryAfter
    this.triesLeft = triesLeft
  }
}

// The same call may well succeed a little later.
export function isPassingFailure (error) {
  return PASSING_CODES.includes(error?.code)
}
