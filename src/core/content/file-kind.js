// What a file is, as far as showing it goes.

import { mediaKind } from '@khizana/common/media-kind.js'
import { splitExtension } from '@khizana/common/names.js'

const MIB = 1024 * 1024

// The web view holds a whole document in memory.
const MAX_DOCUMENT_BYTES = { pdf: 100 * MIB, text: 5 * MIB }

// The server tells a type from a file's bytes. It does not take UTF-16 without a byte order mark for
// text, nor a file with control characters, so these names count too.
const TEXT_EXTENSIONS = ['.txt', '.csv', '.tsv', '.log', '.srt']
const TEXT_TYPE = /^text\/|[/+]xml$/

export function extensionOf (file) {
  return splitExtension(file.name).extension.toLowerCase()
}

/** @returns {'photo'|'video'|'pdf'|'text'|'other'} */
export function fileKind (file) {
  const media = mediaKind(file.mime)
  if (media) return media
  if (file.mime === 'application/pdf') return 'pdf'
  if (TEXT_TYPE.test(file.mime) || TEXT_EXTENSIONS.includes(extensionOf(file))) return 'text'

  return 'other'
}

export function isTooLargeToShow (file) {
  return file.sizeBytes > MAX_DOCUMENT_BYTES[fileKind(file)]
}
