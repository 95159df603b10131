import { type AxiosRequestConfig, create, type CreateAxiosDefaults } from 'axios'
import type * as z from 'zod'
import { ApiError, toApiError } from './ApiError'

const TIMEOUT_MS = 15_000
const NO_CONTENT = 204

/** Sends a request under `/api`. It resolves only with a reply that fits `reply`. */
export interface Requester {
  (request: AxiosRequestConfig): Promise<void>
  <Reply>(request: AxiosRequestConfig, reply: z.ZodType<Reply>): Promise<Reply>
}

export function createTransport(defaults: CreateAxiosDefaults): Requester {
  const http = create({
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    ...defaults,
  })

  return async <Reply>(request: AxiosRequestConfig, reply?: z.ZodType<Reply>) => {
    const sentMs = Date.now()
    const response = await http.request<unknown>(request).catch((error: unknown) => {
      throw toApiError(error, Date.now() - sentMs)
    })
    // A Wi-Fi sign-in page answers 200 to anything, so a success has to look like ours.
    const parsed = reply?.safeParse(response.data)
    if (parsed ? !parsed.success : response.status !== NO_CONTENT) throw new ApiError('unavailable')
    return parsed?.data as Reply
  }
}
