// What becomes of an upload after a failure that was not the connection's fault.

import { MAX_UPLOAD_ATTEMPTS } from '@khizana/common/limits.js'
import { SECOND_MS } from '@khizana/common/time.js'

const FIRST_RETRY_MS = 2 * SECOND_MS
const LONGEST_RETRY_MS = FIRST_RETRY_MS * 2 ** MAX_UPLOAD_ATTEMPTS

// Trying again changes nothing until a person has acted.
const FINAL = ['no_access', 'storage_full', 'folder_locked', 'signed_out', 'no_space', 'vanished']
const NOT_WHAT_WAS_HASHED = ['hash_mismatch', 'size_mismatch']
const ABOUT_THE_FILE = [...FINAL, ...NOT_WHAT_WAS_HASHED, 'duplicate_content', 'unreadable', 'changed']

export function isAboutTheFile (error) {
  return ABOUT_THE_FILE.includes(error.code)
}

function retryOrFail ({ failures, now }) {
  if (failures >= MAX_UPLOAD_ATTEMPTS) return { status: 'failed' }

  return { status: 'pending', retryAt: now + FIRST_RETRY_MS * 2 ** (failures - 1) }
}

export function changesAfterFailure ({ upload, error, now }) {
  const lastError = error.code ?? 'unknown'
  if (lastError === 'duplicate_content') return { status: 'duplicate' }
  if (FINAL.includes(lastError)) return { status: 'failed', lastError, lockedFolderId: error.folderId }

  // Counted apart: confirmed parts reset `attempts`, and would let a bad file go round for ever.
  if (NOT_WHAT_WAS_HASHED.includes(lastError)) {
    const mismatches = upload.mismatches + 1
    return { ...retryOrFail({ failures: mismatches, now }), mismatches, lastError, contentHash: null }
  }

  const attempts = upload.attempts + 1
  return { ...retryOrFail({ failures: attempts, now }), attempts, lastError }
}

// A wait longer than any that we set means that the phone's clock was put back.
export function retryWaitMs ({ upload, now }) {
  const waitMs = upload.retryAt - now
  return waitMs > 0 && waitMs <= LONGEST_RETRY_MS ? waitMs : 0
}
