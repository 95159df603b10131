// Tests assert on a reply's shape, so it is not typed unless they ask.
// eslint-disable-next-line @typescript-eslint/no-explicit-any
type Json = any

export interface ApiReply<Body = Json> {
  status: number
  headers: Headers
  /** Parsed when it is JSON, a Buffer when it is anything else, undefined when empty. */
  body: Body
}

type HeaderValues = Record<string, string>

/** Calls paths under `/api`. A Uint8Array body is sent as it is, anything else as JSON. */
export function apiClient(serverUrl: string, accessToken?: string) {
  async function request<Body = Json>(
    method: string,
    path: string,
    body?: unknown,
    headers: HeaderValues = {},
  ): Promise<ApiReply<Body>> {
    const response = await fetch(`${serverUrl}/api${path}`, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body instanceof Uint8Array ? new Uint8Array(body) : JSON.stringify(body),
    })
    const bytes = Buffer.from(await response.arrayBuffer())
    const isJson = response.headers.get('content-type')?.includes('json')
    const content = bytes.length === 0 ? undefined : isJson ? JSON.parse(bytes.toString()) : bytes
    return { status: response.status, headers: response.headers, body: content }
  }

  const withBody =
    (method: string) =>
    <Body = Json>(path: string, body?: unknown, headers?: HeaderValues) =>
      request<Body>(method, path, body, headers)
  const withoutBody =
    (method: string) =>
    <Body = Json>(path: string, headers?: HeaderValues) =>
      request<Body>(method, path, undefined, headers)

  return {
    request,
    get: withoutBody('GET'),
    delete: withoutBody('DELETE'),
    post: withBody('POST'),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
  }
}

export type ApiClient = ReturnType<typeof apiClient>

/** For set-up steps: the body of a reply that has to succeed. */
export async function ok<Body = Json>(sent: Promise<ApiReply<Body>>): Promise<Body> {
  const { status, body } = await sent
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`)
  return body
}
