import { RefusalError } from '@agent-deal/shared'
import { MINUTE_MS } from '../core/clock'
import type { DataContext } from '../core/context'
import { hashToken } from '../core/secrets'
import type { Db } from '../db'
import { countAttempt, deleteAttempts, uncountAttempt } from '../repositories/attempts'

/**
 * Every limit is on one email, known or not, so an office behind one address is never locked out
 * together. The limit for one address is the lower, so a stranger's guesses stop there and the
 * agent can still sign in from elsewhere.
 */
export const ATTEMPT_LIMITS = {
  windowMs: 15 * MINUTE_MS,
  signInsFromOneAddress: 8,
  signInsFromAnywhere: 20,
  resetMails: 3,
}

const keyOf = (email: string, scope: string) => ({ emailHash: hashToken(email), scope })
const fromAddress = (email: string, address: string) => keyOf(email, `sign-in from ${address}`)
const fromAnywhere = (email: string) => keyOf(email, 'sign-in')

/** Counts before the password is checked, so that parallel guesses can't slip past the limit. */
export async function admitSignInAttempt(context: DataContext, email: string, address: string) {
  const now = context.clock.now()
  for (const [key, limit] of [
    [fromAddress(email, address), ATTEMPT_LIMITS.signInsFromOneAddress],
    [fromAnywhere(email), ATTEMPT_LIMITS.signInsFromAnywhere],
  ] as const) {
    const { count, expiresAt } = await countAttempt(context.db, key, now, ATTEMPT_LIMITS.windowMs)
    if (count <= limit) continue
    const minutes = Math.ceil((expiresAt - now) / MINUTE_MS)
    const wait = minutes === 1 ? '1 minute' : `${minutes} minutes`
    throw new RefusalError(
      'rate_limited',
      `Too many failed sign-ins. Try again in ${wait}, or reset your password.`,
    )
  }
}

export async function forgiveSignInAttempt(db: Db, email: string, address: string) {
  await deleteAttempts(db, fromAddress(email, address))
  await uncountAttempt(db, fromAnywhere(email))
}

export function forgiveAllAttempts(db: Db, email: string) {
  return deleteAttempts(db, { emailHash: hashToken(email) })
}

export async function mayMailReset({ db, clock }: DataContext, email: string): Promise<boolean> {
  const key = keyOf(email, 'reset mail')
  const { count } = await countAttempt(db, key, clock.now(), ATTEMPT_LIMITS.windowMs)
  return count <= ATTEMPT_LIMITS.resetMails
}
