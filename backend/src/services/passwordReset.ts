import type { LinkInfo, SetPassword } from '@agent-deal/shared'
import type { AppContext } from '../core/context'
import { hashPassword } from '../core/passwords'
import { deleteLinksOf } from '../repositories/links'
import { deleteSignInsOf } from '../repositories/signIns'
import { findUserByEmail, lockUser, updateUser } from '../repositories/users'
import { resetMail } from './accountMail'
import { forgiveAllAttempts, mayMailReset } from './attemptLimits'
import { issueLink, userOfLink } from './links'
import { startSignIn } from './signIns'

export async function describeLink(context: AppContext, token: string): Promise<LinkInfo> {
  const { email, displayName } = await userOfLink(context, token)
  return { email, needsName: displayName === '' }
}

export async function setPassword(context: AppContext, input: SetPassword) {
  const { id } = await userOfLink(context, input.token)
  const passwordHash = await hashPassword(input.password)

  return context.db.transaction().execute(async (trx) => {
    await lockUser(trx, { id })
    // Read again under the lock: of two requests with one link, only the first finds it.
    const { email } = await userOfLink({ ...context, db: trx }, input.token)
    await deleteLinksOf(trx, id)
    await deleteSignInsOf(trx, id)
    await forgiveAllAttempts(trx, email)
    const user = await updateUser(trx, id, { passwordHash, displayName: input.displayName })
    return startSignIn(context, trx, user)
  })
}

/** Earlier links keep working, or a stranger could void one before its owner opens it. */
export async function mailResetLink(context: AppContext, email: string): Promise<void> {
  if (!context.mailer) return
  const user = await findUserByEmail(context.db, email)
  if (!user || user.disabled || !(await mayMailReset(context, email))) return
  await context.mailer.send(resetMail(email, await issueLink(context, user)))
}
