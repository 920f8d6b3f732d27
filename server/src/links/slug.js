// The random last part of a link's address.

import { randomText } from '#server/accounts/secrets.js'

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789'

/** Calls `insert(slug)` with fresh slugs until it gives a row, which it must not for a taken slug. */
export async function withFreeSlug (length, insert) {
  while (true) {
    const row = await insert(randomText({ alphabet: ALPHABET, length }))
    if (row) return row
  }
}

export function isSlug (text) {
  return /^[A-Za-z0-9]+$/.test(text)
}
