// The few failures that the app tells apart, under the same code on both platforms.

// Android names ENOSPC in its message. iOS has Cocoa's "out of space" and the POSIX error number.
const NO_SPACE = /ENOSPC|NSCocoaErrorDomain:640\b|NSPOSIXErrorDomain:28\b/

export function rethrowNamingFullDisk (error) {
  if (!NO_SPACE.test(`${error.code} ${error.message}`)) throw error

  throw Object.assign(new Error('The phone has no space left', { cause: error }), { code: 'no_space' })
}

export function deniedError () {
  return Object.assign(new Error('The permission was denied'), { code: 'denied' })
}

export function abortError () {
  return Object.assign(new Error('Aborted'), { name: 'AbortError' })
}
