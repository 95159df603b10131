import type { Mail } from '../core/mailer'
import type { Link } from './links'

// Plain text only, so that nothing an admin typed can become markup.

const linkParagraphs = ({ url, lifetime }: Link) => [url, `The link works once, for ${lifetime}.`]

export function inviteMail(to: string, brokerageName: string, link: Link): Mail {
  const paragraphs = [
    `${brokerageName} has made you an Agent Deal account. Set your password to get started:`,
    ...linkParagraphs(link),
  ]
  return { to, subject: `Join ${brokerageName} on Agent Deal`, text: paragraphs.join('\n\n') }
}

export function resetMail(to: string, link: Link): Mail {
  const paragraphs = [
    'Set a new password for your Agent Deal account:',
    ...linkParagraphs(link),
    "If you didn't ask for this, ignore it. Your password has not changed.",
  ]
  return { to, subject: 'Reset your Agent Deal password', text: paragraphs.join('\n\n') }
}
