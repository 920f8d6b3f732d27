// A call to the server that did not succeed. `code` is one of the server's, or 'network' when
// nothing answered, or 'gateway' when a proxy or a Wi-Fi portal answered in the server's place.

const PASSING_CODES = ['network', 'gateway', 'unavailable']

export class ApiError extends Error {
  /** The details are `status` and, where given, `folderId`, `reason`, `retryAfter` and `triesLeft`. */
  constructor ({ code, cause, ...details }) {
    // The message is the code alone, so that no name or address can reach a crash report.
    super(code, { cause })
    Object.assign(this, { name: 'ApiError', code, ...details })
  }
}

// The same call may well succeed a little later.
export function isPassingFailure (error) {
  return PASSING_CODES.includes(error?.code)
}
