// Makes the random values that stand for a person, and the hashes under which they are stored.

import { hash, randomBytes, randomInt } from 'node:crypto'

const TOKEN_BYTES = 32

export function newToken () {
  return randomBytes(TOKEN_BYTES).toString('base64url')
}

// A token is too long to guess, so it needs neither a salt nor a slow hash.
export function hashSecret (token) {
  return hash('sha256', token)
}

export function randomText ({ alphabet, length }) {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('')
}
