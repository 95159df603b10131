import { DISABLED_MESSAGE } from '@agent-deal/shared'
import type { AxiosRequestConfig } from 'axios'
import type * as z from 'zod'
import { ApiError } from './ApiError'
import type { AuthApi } from './authApi'
import type { Requester } from './transport'

const EXPIRED_MESSAGE = 'Your sign-in has ended. Sign in again.'

interface SignIn {
  userId: string
  /** Absent when the app starts already signed in. */
  accessToken?: string
  /** Aborted on sign-out, which discards every reply still in flight. */
  signal: AbortSignal
  onEnded(message: string): void
}

const reasonOf = (error: unknown) => (error instanceof ApiError ? error.refusal?.reason : undefined)

/** Requests as one user for one sign-in, so that nothing of theirs can go out as anyone else. */
export function createSignedInApi(send: Requester, auth: AuthApi, signIn: SignIn): Requester {
  const { signal } = signIn
  let accessToken = signIn.accessToken
  let refreshing: Promise<string> | undefined

  function end(message: string): never {
    if (!signal.aborted) signIn.onEnded(message)
    throw new ApiError('signedOut', message)
  }

  function refresh() {
    refreshing ??= auth
      .refresh(signal)
      .then((reply) => {
        // Browser tabs share one cookie, so it may be someone else's by now.
        if (reply.user.id !== signIn.userId) end(EXPIRED_MESSAGE)
        return (accessToken = reply.accessToken)
      })
      .catch((error: unknown) => {
        if (reasonOf(error) === 'unauthorized') end(EXPIRED_MESSAGE)
        throw error
      })
      .finally(() => (refreshing = undefined))
    return refreshing
  }

  return async <Reply>(request: AxiosRequestConfig, reply?: z.ZodType<Reply>) => {
    const sendWith = (token: string) => {
      const headers = { ...request.headers, authorization: `Bearer ${token}` }
      return send({ ...request, headers, signal }, reply as z.ZodType<Reply>)
    }
    try {
      const answer = await sendWith(accessToken ?? (await refresh())).catch(
        async (error: unknown) => {
          if (reasonOf(error) !== 'unauthorized') throw error
          return sendWith(await refresh())
        },
      )
      if (signal.aborted) throw new ApiError('signedOut')
      return answer
    } catch (error) {
      if (reasonOf(error) === 'disabled') end(DISABLED_MESSAGE)
      if (reasonOf(error) === 'unauthorized') end(EXPIRED_MESSAGE)
      throw error
    }
  }
}
