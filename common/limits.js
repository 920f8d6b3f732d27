// The sizes, lengths and counts that the app and the server both hold to.

const KIB = 1024
const MIB = 1024 * KIB
const GIB = 1024 * MIB

export const FREE_QUOTA_BYTES = 50 * GIB

export const PART_BYTES = 5 * MIB
export const MAX_WHOLE_UPLOAD_BYTES = 10 * MIB
export const MAX_UPLOAD_ATTEMPTS = 5
export const MAX_OPEN_UPLOADS = 100
export const MAX_HASHES_PER_CHECK = 1000

export const MAX_JSON_BYTES = 256 * KIB
export const DEFAULT_PAGE_SIZE = 100
export const MAX_PAGE_SIZE = 1000

export const MAX_FOLDER_DEPTH = 100
export const MAX_NAME_LENGTH = { file: 255, folder: 120 }
export const MAX_DISPLAY_NAME_LENGTH = 40

export const PUBLIC_ID_LENGTH = 7
export const SIGN_IN_CODE_LENGTH = 8

export const MIN_FOLDER_PASSWORD_LENGTH = 4
export const MAX_FOLDER_PASSWORD_LENGTH = 32
export const FOLDER_BLOCK_MINUTES = 5

export const MAX_URL_LENGTH = 2048
export const MAX_QR_TEXT_LENGTH = 1000

export const TRASH_DAYS = 30
export const ACCOUNT_RESTORE_DAYS = 7
