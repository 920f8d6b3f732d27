// The answer that ends an upload.

import { itemJson } from '#server/files/item-json.js'
import { readItem } from '#server/files/read-item.js'

const HIDING_CODES = ['no_access', 'folder_locked']

/** The file, or only its id when it lies under a closed lock or has since left the caller's sight. */
export async function uploadedFileJson (services, { caller, fileId, row, can }) {
  if (row && !row.underLock) return itemJson(row, { can })

  try {
    return await readItem(services, { caller, itemId: fileId, type: 'file' })
  } catch (error) {
    if (!HIDING_CODES.includes(error.code)) throw error
    return { id: fileId }
  }
}
