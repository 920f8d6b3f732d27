// Every error that the server answers with. The app acts on the code and shows its own Arabic text.

export const ERRORS = {
  invalid_request: { status: 400, message: 'The request is not valid' },
  invalid_name: { status: 400, message: 'This name cannot be used' },
  invalid_url: { status: 400, message: 'Only http and https addresses of up to 2,048 characters' },
  wrong_code: { status: 400, message: 'The code is wrong or has expired' },
  size_mismatch: { status: 400, message: 'The bytes sent are not of the stated size' },
  hash_mismatch: { status: 400, message: 'The bytes sent do not have the stated hash' },
  self_share: { status: 400, message: 'You cannot share with yourself' },
  share_with_owner: { status: 400, message: 'This person owns the item' },
  not_media: { status: 400, message: 'Only photos and videos can have a public link' },
  signed_out: { status: 401, message: 'Sign in first' },
  no_access: { status: 403, message: 'No access' },
  wrong_password: { status: 403, message: 'Wrong password' },
  no_such_user: { status: 404, message: 'No user with this ID' },
  no_such_upload: { status: 404, message: 'No open upload with this id' },
  no_thumbnail: { status: 404, message: 'This file has no picture' },
  not_found: { status: 404, message: 'not found' },
  duplicate_content: { status: 409, message: 'This folder already holds a file with the same content' },
  parts_missing: { status: 409, message: 'An earlier part has not been sent' },
  move_into_itself: { status: 409, message: 'A folder cannot move into itself' },
  storage_full: { status: 413, message: 'Storage full (50 GB)' },
  folder_locked: { status: 423, message: 'This folder needs its password' },
  folder_blocked: { status: 429, message: 'Too many wrong passwords; try again later' },
  rate_limited: { status: 429, message: 'Too many requests; try again later' },
  internal_error: { status: 500, message: 'The server failed' },
  unavailable: { status: 503, message: 'The service is unavailable; try again later' }
}
