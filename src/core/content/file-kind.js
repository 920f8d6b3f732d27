// What a file is, as far as showing it goes.

import { mediaKind } from '@khizana/common/media-kind.js'
import { splitExtension } from '@khizana/common/names.js'

const MIB = 1024 * 1024

// The web view holds a whole document in memory.
const MAX_DOCUMENT_BYTES = { pdf: 100 * MIB, text: 5 * MIB }

// The server tells a type from a file's first bytes, and plain text has no such signature.
const TEXT_EXTENSIONS = [
  '.txt', '.text', '.md', '.csv', '.tsv', '.log', '.srt', '.vtt', '.vcf', '.ics', '.json', '.xml', '.svg',
  '.yaml', '.yml', '.toml', '.ini', '.conf', '.html', '.htm', '.css', '.js', '.py', '.sh', '.sql'
]

export function extensionOf (file) {
  return splitExtension(file.name).extension.toLowerCase()
}

/** @returns {'photo'|'video'|'pdf'|'text'|'other'} */
export function fileKind (file) {
  const media = mediaKind(file.mime)
  if (media) return media
  if (file.mime === 'application/pdf') return 'pdf'
  if (file.mime.startsWith('text/') || TEXT_EXTENSIONS.includes(extensionOf(file))) return 'text'

  return 'other'
}

export function isTooLargeToShow (file) {
  return file.sizeBytes > MAX_DOCUMENT_BYTES[fileKind(file)]
}
