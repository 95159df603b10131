import { setTimeout as delay } from 'node:timers/promises'
import { RefusalError, type Invite, type InviteReply } from '@agent-deal/shared'
import type { DataContext } from '../core/context'
import { deleteLinksOf } from '../repositories/links'
import { insertUser, lockUser, toProfile, updateUser } from '../repositories/users'
import { issueLink } from './links'
import { newUser } from './newUser'

/** Well inside the 15 seconds that the app waits for a reply. */
const MAIL_WAIT_MS = 6_000

/** A repeat starts the invite afresh: its terms and link replace the earlier ones. */
export function inviteAgent(context: DataContext, brokerageId: string, invite: Invite) {
  return context.db.transaction().execute(async (trx) => {
    const fresh = newUser(brokerageId, 'agent', invite)
    await insertUser(trx, fresh)
    const existing = await lockUser(trx, { email: invite.email, brokerageId })
    // The admin sees this link, so it must never open an account that anyone has used.
    if (!existing || existing.passwordHash || existing.role !== 'agent') {
      const message = 'That email already has an account.'
      throw new RefusalError('conflict', message, { email: message })
    }
    await deleteLinksOf(trx, existing.id)
    const user = await updateUser(trx, existing.id, {
      termsHistory: fresh.termsHistory,
      disabled: 0,
    })
    return { user: toProfile(user), link: await issueLink({ ...context, db: trx }, user) }
  })
}

/** A slow mail server counts as failed, so that the admin passes the link on. */
export function mailOutcome(sending: Promise<boolean>): Promise<InviteReply['mail']> {
  const sent = Promise.race([sending, delay(MAIL_WAIT_MS, false, { ref: false })])
  return sent.then((wasSent) => (wasSent ? 'sent' : 'failed'))
}
