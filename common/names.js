// The rules for the names of files and folders. `type` is 'file' or 'folder' throughout.

import { MAX_NAME_LENGTH } from './limits.js'
import { characterCount, firstCharacters, tidyText } from './text.js'

const FORBIDDEN = /[/\\:*?"<>|]/g
const RESERVED = ['.', '..']
const EXTENSION = /^(.+?)((?:\.tar)?\.[a-z0-9]{1,10})$/i
const UNNAMED = 'ملف'

/**
 * Why a typed name is refused, or null when `tidyText(name)` can be stored.
 * @returns {{ reason: 'empty'|'reserved'|'forbidden'|'tooLong', character?: string, limit?: number }|null}
 */
export function nameProblem ({ name, type }) {
  const tidy = tidyText(name)
  if (tidy === '') return { reason: 'empty' }
  if (RESERVED.includes(tidy)) return { reason: 'reserved' }

  const forbidden = tidy.match(FORBIDDEN)
  if (forbidden) return { reason: 'forbidden', character: forbidden[0] }

  const limit = MAX_NAME_LENGTH[type]
  if (characterCount(tidy) > limit) return { reason: 'tooLong', limit }

  return null
}

// A file name from the gallery or a picker was not typed here, so it is mended and never refused.
export function cleanName (name) {
  const allowed = tidyText(name ?? '').replace(FORBIDDEN, '_')
  if (allowed === '' || RESERVED.includes(allowed)) return UNNAMED

  const fitted = fitName({ name: allowed, type: 'file', suffix: '' }).trim()
  return RESERVED.includes(fitted) ? UNNAMED : fitted
}

// The name of a duplicate: "photo (2).jpg".
export function numberedName ({ name, type, number }) {
  return fitName({ name, type, suffix: ` (${number})` })
}

// Two names with the same key cannot stand in one folder. Going through upper case joins letters
// that have two lower-case forms, such as σ and ς.
export function nameKey (name) {
  return name.toUpperCase().toLowerCase()
}

/** The extension keeps its dot, and is '' where there is none. */
export function splitExtension (name) {
  const match = name.match(EXTENSION)
  if (!match) return { stem: name, extension: '' }

  return { stem: match[1], extension: match[2] }
}

function fitName ({ name, type, suffix }) {
  const { stem, extension } = type === 'file' ? splitExtension(name) : { stem: name, extension: '' }
  const room = MAX_NAME_LENGTH[type] - suffix.length - extension.length

  return firstCharacters(stem, room) + suffix + extension
}
