// A mailer that keeps each message in place of sending it.

import { tidyEmail } from '@khizana/common/email.js'
import { isCode } from '@khizana/common/sign-in-code.js'

export function createMailbox ({ onMail } = {}) {
  const messages = []

  return {
    messages,

    async send (mail) {
      const message = { ...mail, code: mail.text.split(/\s/).find(isCode) }
      messages.push(message)
      onMail?.(message)
    },

    /** The code that was last mailed to an address. */
    codeFor (email) {
      return messages.findLast((message) => message.to === tidyEmail(email) && message.code)?.code
    }
  }
}
