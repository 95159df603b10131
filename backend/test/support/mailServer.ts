import { EventEmitter, once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { simpleParser, type ParsedMail } from 'mailparser'
import { SMTPServer } from 'smtp-server'

export interface ReceivedMail {
  /** The envelope's recipients: everyone who really gets it. */
  to: string[]
  subject: string
  text: string
  parsed: ParsedMail
}

export interface TestMailServer {
  /** The settings that point a server at this one. */
  env: { SMTP_URL: string; MAIL_FROM: string }
  received: ReceivedMail[]
  /** The oldest mail to that address that no earlier call returned. Waits for one if need be. */
  nextMailTo(email: string): Promise<ReceivedMail>
  close(): Promise<void>
}

const ACCOUNT = { username: 'deals@example.com', password: 'p@ss/word:1' }

/** A real SMTP server on loopback that asks for a password. A `stalled` one never greets. */
export async function startMailServer({ stalled = false } = {}): Promise<TestMailServer> {
  const received: ReceivedMail[] = []
  const taken = new Set<ReceivedMail>()
  const arrivals = new EventEmitter()

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, greet) => void (stalled || greet()),
    onAuth({ username, password }, _session, done) {
      const isRight = username === ACCOUNT.username && password === ACCOUNT.password
      done(isRight ? null : new Error('Wrong password'), { user: username })
    },
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address)
      simpleParser(stream).then((parsed) => {
        received.push({ to, subject: parsed.subject ?? '', text: parsed.text ?? '', parsed })
        arrivals.emit('mail')
        done()
      }, done)
    },
  })
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  const { port } = smtp.server.address() as AddressInfo
  const login = [ACCOUNT.username, ACCOUNT.password].map(encodeURIComponent).join(':')

  return {
    env: { SMTP_URL: `smtp://${login}@127.0.0.1:${port}`, MAIL_FROM: 'Deals <deals@example.com>' },
    received,
    async nextMailTo(email) {
      for (;;) {
        const mail = received.find((each) => each.to.includes(email) && !taken.has(each))
        if (mail) {
          taken.add(mail)
          return mail
        }
        await once(arrivals, 'mail')
      }
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  }
}
