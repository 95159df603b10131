import { errors, jwtVerify, SignJWT } from 'jose'
import { MINUTE_MS } from '../core/clock'
import type { AppContext } from '../core/context'
import { deriveKey } from '../core/secrets'

export const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE_MS

const keys = new WeakMap<AppContext, ReturnType<typeof crypto.subtle.importKey>>()

function signingKey(context: AppContext) {
  let key = keys.get(context)
  if (!key) {
    const bytes = deriveKey(context.appSecret, 'access tokens')
    const algorithm = { name: 'HMAC', hash: 'SHA-256' }
    key = crypto.subtle.importKey('raw', new Uint8Array(bytes), algorithm, false, [
      'sign',
      'verify',
    ])
    keys.set(context, key)
  }
  return key
}

/** The token names only its sign-in. Role and status are read afresh on each request. */
export async function issueAccessToken(context: AppContext, signInId: string): Promise<string> {
  return new SignJWT({ sid: signInId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(new Date(context.clock.now() + ACCESS_TOKEN_LIFE_MS))
    .sign(await signingKey(context))
}

/** Undefined when the token is malformed, forged or expired. */
export async function signInIdOf(context: AppContext, token: string): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(token, await signingKey(context), {
      algorithms: ['HS256'],
      currentDate: new Date(context.clock.now()),
    })
    return payload.sid
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined
    throw error
  }
}
