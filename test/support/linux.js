// For the tests that read /proc or write to /dev/full.

export const NEEDS_LINUX = { skip: process.platform !== 'linux' && 'this is not Linux' }
