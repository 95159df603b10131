import { DISABLED_MESSAGE, RefusalError } from '@agent-deal/shared'
import { DAY_MS, HOUR_MS } from '../core/clock'
import type { DataContext } from '../core/context'
import { hashToken, randomToken } from '../core/secrets'
import { findLinkUser, insertLink } from '../repositories/links'
import type { UserRow } from '../repositories/users'

export interface Link {
  url: string
  /** How long it works, in words. */
  lifetime: string
}

const INVITE = { ms: 7 * DAY_MS, lifetime: '7 days' }
/** Shorter, because this account has deals in it. */
const RESET = { ms: HOUR_MS, lifetime: '1 hour' }

export async function issueLink(context: DataContext, user: UserRow): Promise<Link> {
  const { ms, lifetime } = user.passwordHash ? RESET : INVITE
  const token = randomToken()
  const expiresAt = context.clock.now() + ms
  await insertLink(context.db, { tokenHash: hashToken(token), userId: user.id, expiresAt })
  return { url: `${context.publicUrl}/set-password?token=${token}`, lifetime }
}

export async function userOfLink({ db, clock }: DataContext, token: string): Promise<UserRow> {
  const user = await findLinkUser(db, hashToken(token), clock.now())
  if (!user) {
    throw new RefusalError(
      'invalid',
      'This link has expired, was already used, or was replaced by a newer one. Ask for a new link.',
    )
  }
  if (user.disabled) throw new RefusalError('disabled', DISABLED_MESSAGE)
  return user
}
