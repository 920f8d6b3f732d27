// Sends mail through the server at SMTP_URL.

import { SECOND_MS } from '@khizana/common/time.js'
import nodemailer from 'nodemailer'

const TIMEOUT_MS = 15 * SECOND_MS
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]']

// A syntax error, or a status for no such mailbox or domain. Other refusals of a recipient, such as
// "relay access denied", are about our own settings.
const BAD_ADDRESS_REPLY = /^(501|5\d\d[ -]5\.1\.(1|2|3|6|10))\b/

/** `send` fails with an error whose `badAddress` says whether the recipient's address is at fault. */
export function createSmtpMailer ({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    ...tlsOptions(smtpUrl),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS
  })

  return {
    async send (mail) {
      try {
        // Left to itself nodemailer sends Arabic as base64, where a raw view hides the code.
        await transport.sendMail({ ...mail, from: mailFrom, textEncoding: 'quoted-printable' })
      } catch (error) {
        throw Object.assign(withoutRecipient(error), { badAddress: blamesAddress(error) })
      }
    }
  }
}

export function tlsOptions (smtpUrl) {
  const { password, hostname } = new URL(smtpUrl)
  const isOnThisMachine = THIS_MACHINE.includes(hostname)

  // Anyone on the way can strike STARTTLS from a server's offer, and nodemailer would then send the
  // password as it is.
  if (password && !isOnThisMachine) return { requireTLS: true }

  // A local relay offers STARTTLS under a certificate that does not name "localhost". Nobody is on
  // the way to it, so any certificate will do.
  if (!password && isOnThisMachine) return { tls: { rejectUnauthorized: false } }

  return {}
}

function blamesAddress ({ command, response }) {
  return command === 'RCPT TO' && BAD_ADDRESS_REPLY.test(response)
}

// A mail server's own words often quote the recipient, who must stay out of the log. A socket's
// never do, and are all that tells a refused connection from a bad certificate.
function withoutRecipient ({ code, command, message, responseCode = 'no reply' }) {
  return new Error(`SMTP failed at ${command}: ${code}, ${code === 'ESOCKET' ? message : responseCode}`)
}
