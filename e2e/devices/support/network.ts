import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  getAdapter,
  type InternalAxiosRequestConfig as Request,
} from 'axios'

export const FAULTS = [
  'lostRequest',
  'lostReply',
  'timeout',
  'serverError',
  'errorAfterWork',
  'rateLimited',
  'wifiPortal',
  'expiredToken',
] as const

export type Fault = (typeof FAULTS)[number]

const PORTAL_PAGE = '<html><body>Accept the terms to use this Wi-Fi</body></html>'

function answer(config: Request, status: number, data: unknown): AxiosResponse {
  const response = { status, statusText: '', data, headers: {}, config }
  if (status < 300) return response
  throw new AxiosError(`Status ${status}`, 'ERR_BAD_RESPONSE', config, null, response)
}

/** The link between one device and the real server, which can fail in the ways that links do. */
export class Network {
  offline = false
  /** Every request that the app made, as "PUT /tasks/<id>". */
  readonly requests: string[] = []
  /** Picks what goes wrong with a request, if anything. It may wait first. */
  faultFor: (request: Request) => Fault | undefined | Promise<Fault | undefined> = () => undefined
  /** Awaited once the server has answered, before the app sees the answer. */
  beforeReply: (request: Request) => void | Promise<void> = () => {}

  constructor(private readonly deliver: AxiosAdapter = getAdapter('http')) {}

  /** Makes the next requests fail in these ways, in order. */
  failNext(...faults: (Fault | undefined)[]): void {
    this.faultFor = () => faults.shift()
  }

  adapter(isAlive: () => boolean): AxiosAdapter {
    return async (request) => {
      const lost = new AxiosError('Network Error', 'ERR_NETWORK', request)
      if (this.offline || !isAlive()) throw lost
      this.requests.push(`${request.method?.toUpperCase()} ${request.url}`)
      const fault = await this.faultFor(request)
      if (fault === 'lostRequest') throw lost
      if (fault === 'serverError') return answer(request, 503, 'Service Unavailable')
      if (fault === 'wifiPortal') return answer(request, 200, PORTAL_PAGE)
      if (fault === 'rateLimited') {
        return answer(request, 429, { reason: 'rate_limited', message: 'Too many requests.' })
      }
      if (fault === 'expiredToken') request.headers.set('authorization', 'Bearer expired')

      const delivered = this.deliver(request)
      await delivered.catch(() => undefined)
      await this.beforeReply(request)
      if (fault === 'lostReply' || !isAlive()) throw lost
      if (fault === 'timeout') throw new AxiosError('Timed out', 'ETIMEDOUT', request)
      if (fault === 'errorAfterWork') return answer(request, 502, '<h1>Bad Gateway</h1>')
      return delivered
    }
  }
}
