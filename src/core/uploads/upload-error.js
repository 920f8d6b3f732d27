// A failure on the phone's side of an upload. Like an ApiError, it is told apart by its `code`.

export class UploadError extends Error {
  /** @param {'vanished'|'unreadable'|'no_space'|'changed'|'stalled'|'interrupted'} code */
  constructor (code, cause) {
    super(code, { cause })
    this.name = 'UploadError'
    this.code = code
  }
}
