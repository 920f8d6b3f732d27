// The push sender that needs no vendor: it reaches the phones that have our own socket open.
// A vendor's sender has the same `send`, and addresses the `tokens` in place of the `uid`.

export function createSocketPushSender (events) {
  return {
    /** @param {{ uid: string, tokens: string[], message: object }} push */
    async send ({ uid, message }) {
      events.toUser(uid, message)
    }
  }
}
