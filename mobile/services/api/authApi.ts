import {
  COOKIE_TRANSPORT_HEADER,
  forgotReplySchema,
  linkInfoSchema,
  type Login,
  type SetPassword,
  signInReplySchema,
} from '@agent-deal/shared'
import type { TokenVault } from '../storage'
import { ApiError } from './ApiError'
import type { Requester } from './transport'

export type AuthApi = ReturnType<typeof createAuthApi>

export function createAuthApi(send: Requester, vault: TokenVault) {
  const { name, value } = COOKIE_TRANSPORT_HEADER
  const headers = vault.usesCookie ? { [name]: value } : {}
  const post = (path: string, data: object, signal?: AbortSignal) => ({
    method: 'POST',
    url: `/auth/${path}`,
    data,
    headers,
    signal,
  })

  return {
    login: (login: Login) => send(post('login', login), signInReplySchema),
    setPassword: (input: SetPassword) => send(post('set-password', input), signInReplySchema),
    forgot: (email: string) => send(post('forgot', { email }), forgotReplySchema),
    describeLink: (token: string) => send(post('link', { token }), linkInfoSchema),

    async refresh(signal: AbortSignal) {
      const refreshToken = await vault.read()
      if (!refreshToken && !vault.usesCookie) {
        throw new ApiError({ reason: 'unauthorized', message: 'Sign in again.' })
      }
      return send(post('refresh', { refreshToken }, signal), signInReplySchema)
    },

    logout: (refreshToken: string | undefined, signal: AbortSignal) =>
      send(post('logout', { refreshToken }, signal)),
  }
}
