import { isIP } from 'node:net'
import { createTransport } from 'nodemailer'
import type { Config } from './config'

export interface Mail {
  to: string
  subject: string
  text: string
}

export interface Mailer {
  send(mail: Mail): Promise<void>
}

const STEP_TIMEOUT_MS = 10_000

function isOnThisMachine(smtpUrl: string) {
  const { hostname } = new URL(smtpUrl)
  return isIP(hostname) ? hostname.startsWith('127.') : ['localhost', '[::1]'].includes(hostname)
}

export function createMailer({ smtpUrl, from }: NonNullable<Config['mail']>): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // A link opens an account, so it never crosses a network unencrypted.
    requireTLS: !isOnThisMachine(smtpUrl),
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  })
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text })
    },
  }
}
