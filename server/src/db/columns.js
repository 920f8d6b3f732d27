// Column types that the schema files share.

import { bigint, customType, timestamp } from 'drizzle-orm/pg-core'

// Whole milliseconds, as in a Date, so that a time survives the trip through a page's cursor.
export const moment = () => timestamp({ withTimezone: true, precision: 3 })

export const byteCount = () => bigint({ mode: 'number' })

// Hashes, tokens and ISO dates compare byte by byte, whatever the database's locale.
export const asciiText = customType({ dataType: () => 'text COLLATE "C"' })

// Sorts in Arabic alphabetical order, with "2" before "10".
export const sortedText = customType({ dataType: () => 'text COLLATE arabic_natural' })
