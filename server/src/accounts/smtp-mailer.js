// Sends mail through the server at SMTP_URL.

import { SECOND_MS } from '@khizana/common/time.js'
import nodemailer from 'nodemailer'

const TIMEOUT_MS = 15 * SECOND_MS
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]']

export function createSmtpMailer ({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    ...(mustUseTls(smtpUrl) && { requireTLS: true }),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS
  })

  return {
    async send ({ to, subject, text, html }) {
      try {
        // Left to itself nodemailer sends Arabic as base64, where a raw view hides the code.
        await transport.sendMail({ from: mailFrom, to, subject, text, html, textEncoding: 'quoted-printable' })
      } catch (error) {
        throw withoutRecipient(error)
      }
    }
  }
}

// Anyone on the way can strike STARTTLS from a server's offer, and nodemailer would then send the
// password as it is.
export function mustUseTls (smtpUrl) {
  const { password, hostname } = new URL(smtpUrl)

  return password !== '' && !THIS_MACHINE.includes(hostname)
}

// A mail server's own words often quote the recipient, who must stay out of the log. A socket's
// never do, and are all that tells a refused connection from a bad certificate.
function withoutRecipient ({ code, command, message, responseCode = 'no reply' }) {
  return new Error(`SMTP failed at ${command}: ${code}, ${code === 'ESOCKET' ? message : responseCode}`)
}
