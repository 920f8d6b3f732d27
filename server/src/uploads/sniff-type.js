// Tells a file's type from its first bytes. Its name and the client's word count for nothing.

import { fileTypeFromBuffer } from 'file-type'

export const SNIFFED_BYTES = 16 * 1024

// The WHATWG sniffing rule for text: a UTF-16 byte order mark, or none of these control bytes.
// eslint-disable-next-line no-control-regex
const TEXT = /^(\xFF\xFE|\xFE\xFF|[^\x00-\x08\x0B\x0E-\x1A\x1C-\x1F]*$)/
// Signatures so short that a note beginning "BMW", "GIFT" or with that mark has one.
const WEAKLY_SIGNED = ['bmp', 'gif', 'exe', 'mts', 'mp1', 'mp3']

export async function sniffType (head) {
  // It throws on a broken container, which is a file to keep like any other.
  const type = await fileTypeFromBuffer(head).catch(() => undefined)
  if (type && !WEAKLY_SIGNED.includes(type.ext)) return type.mime
  if (TEXT.test(head.toString('latin1'))) return 'text/plain'

  return type?.mime ?? 'application/octet-stream'
}
