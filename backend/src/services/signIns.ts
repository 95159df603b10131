import { randomUUID } from 'node:crypto'
import { DISABLED_MESSAGE, RefusalError, type Login, type SignInReply } from '@agent-deal/shared'
import { DAY_MS } from '../core/clock'
import type { AppContext } from '../core/context'
import { isRightPassword } from '../core/passwords'
import { hashToken, randomToken } from '../core/secrets'
import type { Db } from '../db'
import { deleteSignIn, extendSignIn, findSignIn, insertSignIn } from '../repositories/signIns'
import { findUserByEmail, lockUser, toProfile, type UserRow } from '../repositories/users'
import { issueAccessToken, signInIdOf } from './accessTokens'
import { admitSignInAttempt, forgiveSignInAttempt } from './attemptLimits'

export const SIGN_IN_LIFE_MS = 60 * DAY_MS

export type SignInTokens = Required<SignInReply>

const wrongPassword = () => new RefusalError('unauthorized', 'That email or password is not right.')

export async function startSignIn(
  context: AppContext,
  trx: Db,
  user: UserRow,
): Promise<SignInTokens> {
  const id = randomUUID()
  const refreshToken = randomToken()
  const expiresAt = context.clock.now() + SIGN_IN_LIFE_MS
  await insertSignIn(trx, { id, userId: user.id, tokenHash: hashToken(refreshToken), expiresAt })
  return { accessToken: await issueAccessToken(context, id), refreshToken, user: toProfile(user) }
}

export async function logIn(context: AppContext, { email, password }: Login, address: string) {
  await admitSignInAttempt(context, email, address)
  const checkedHash = (await findUserByEmail(context.db, email))?.passwordHash
  if (!(await isRightPassword(password, checkedHash))) throw wrongPassword()
  await forgiveSignInAttempt(context.db, email, address)

  return context.db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, { email })
    // A reset may have finished while the old password was being checked.
    if (!user || user.passwordHash !== checkedHash) throw wrongPassword()
    if (user.disabled) throw new RefusalError('disabled', DISABLED_MESSAGE)
    return startSignIn(context, trx, user)
  })
}

async function standingSignIn(context: AppContext, by: 'id' | 'tokenHash', value?: string) {
  const signIn = value && (await findSignIn(context.db, by, value, context.clock.now()))
  if (!signIn) throw new RefusalError('unauthorized', 'Your sign-in has ended. Sign in again.')
  if (signIn.user.status === 'disabled') throw new RefusalError('disabled', DISABLED_MESSAGE)
  return signIn
}

export async function authenticate(context: AppContext, accessToken: string) {
  return standingSignIn(context, 'id', await signInIdOf(context, accessToken))
}

/** The token stays the same, so a reply lost on a bad connection signs nobody out. */
export async function refreshSignIn(context: AppContext, refreshToken = ''): Promise<SignInTokens> {
  const { id, user } = await standingSignIn(context, 'tokenHash', hashToken(refreshToken))
  await extendSignIn(context.db, id, context.clock.now() + SIGN_IN_LIFE_MS)
  return { accessToken: await issueAccessToken(context, id), refreshToken, user }
}

export function logOut(context: AppContext, refreshToken = '') {
  return deleteSignIn(context.db, hashToken(refreshToken))
}
