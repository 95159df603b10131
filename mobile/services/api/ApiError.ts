import { type Refusal, refusalSchema } from '@agent-deal/shared'
import { isAxiosError } from 'axios'

/**
 * `refused` is the API's own answer to this request. All the others are worth trying again:
 * `unavailable` covers a 5xx and any page from a proxy or a Wi-Fi portal.
 */
export type ApiFailure = 'offline' | 'timeout' | 'unavailable' | 'refused' | 'signedOut'

const MESSAGES = {
  offline: 'There is no connection. Connect and try again.',
  timeout: 'The server took too long to answer. Try again.',
  unavailable: "The server can't be reached right now. Try again in a moment.",
  signedOut: 'You were signed out. Sign in again.',
}

export class ApiError extends Error {
  readonly failure: ApiFailure
  readonly refusal?: Refusal

  constructor(cause: keyof typeof MESSAGES | Refusal, message?: string) {
    const refused = typeof cause !== 'string'
    super(message ?? (refused ? cause.message : MESSAGES[cause]))
    this.name = 'ApiError'
    this.failure = refused ? 'refused' : cause
    if (refused) this.refusal = cause
  }
}

const STORAGE_FULL = 507

export function refusalIn(status: number, body: unknown): Refusal | undefined {
  return status >= 400 && status < 500 ? refusalSchema.safeParse(body).data : undefined
}

export function toApiError(error: unknown, waitedMs: number): ApiError {
  if (error instanceof ApiError) return error
  if (!isAxiosError<{ message?: unknown } | undefined>(error)) throw error
  if (error.code === 'ERR_CANCELED') return new ApiError('signedOut')
  if (!error.response) {
    // React Native on Android reports a request that ran out of time as a network error.
    const timedOut = error.code === 'ETIMEDOUT' || waitedMs >= (error.config?.timeout || Infinity)
    return new ApiError(timedOut ? 'timeout' : 'offline')
  }

  const { status, data } = error.response
  const refusal = refusalIn(status, data)
  if (refusal) return new ApiError(refusal)
  const message = status === STORAGE_FULL ? data?.message : undefined
  return new ApiError('unavailable', typeof message === 'string' ? message : undefined)
}
