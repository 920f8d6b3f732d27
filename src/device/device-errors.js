// The few failures that the app tells apart, under the same code on both platforms.

// Android names ENOSPC in its message. On iOS, Cocoa, POSIX and Photos each have a number for it.
const NO_SPACE = /ENOSPC|(NSCocoaErrorDomain:640|NSPOSIXErrorDomain:28|PHPhotosErrorDomain:3305)\b/

export function rethrowNamingFullDisk (error) {
  throw NO_SPACE.test(`${error.code} ${error.message}`) ? noSpaceError(error) : error
}

export function noSpaceError (cause) {
  return Object.assign(new Error('The phone has no space left', { cause }), { code: 'no_space' })
}

export function deniedError () {
  return Object.assign(new Error('The permission was denied'), { code: 'denied' })
}

export function abortError () {
  return Object.assign(new Error('Aborted'), { name: 'AbortError' })
}

export function networkError () {
  return new TypeError('Network request failed')
}
