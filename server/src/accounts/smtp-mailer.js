// Sends mail through the server at SMTP_URL.

import { SECOND_MS } from '@khizana/common/time.js'
import nodemailer from 'nodemailer'

const TIMEOUT_MS = 15 * SECOND_MS

export function createSmtpMailer ({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS
  })

  return {
    async send ({ to, subject, text, html }) {
      try {
        await transport.sendMail({ from: mailFrom, to, subject, text, html })
      } catch ({ code, command, responseCode = 'no reply' }) {
        // A mail server's own words often quote the recipient, who must stay out of the log.
        throw new Error(`SMTP failed at ${command}: ${code}, ${responseCode}`)
      }
    }
  }
}
