import { once } from 'node:events'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'
import { LIMITS, REFUSAL_STATUS, refusalSchema } from '@agent-deal/shared'
import fc from 'fast-check'
import { afterAll, describe, expect, test } from 'vitest'
import { newDeal, ROUTES, type Call } from './routeTable'
import { ok, startTestServer, type ApiReply } from './support'

const RUNS = { seed: 2027, numRuns: process.env.LONG ? 300 : 30 }

const server = await startTestServer()
afterAll(server.close)
const { paths: documented } = await ok(server.api.get('/openapi.json'))

const awkwardValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constantFrom<unknown>(
    ...[undefined, null, true, 0, -1, 0.1 + 0.2, 1e21, 2 ** 53, 1e308, [], [[]], [null], {}],
    ...['', ' ', '\0', 'a\0b', '\ud800', "'; drop table users; --", 'x'.repeat(100_000)],
    ...['constructor', '__proto__', '2027-02-30', '0000-01-01', '+275760-09-13T00:00:00.000Z'],
    ...['2200-12-31T23:59:59-23:59', '00000000-0000-0000-0000-000000000000'],
  ),
)

const notJson = fc.oneof(
  fc.uint8Array().map((bytes) => Buffer.concat([Buffer.from('{'), bytes, Buffer.from(',')])),
  fc
    .constantFrom(
      '{"a":',
      "{'a':1}",
      'undefined',
      '{"__proto__":{"role":"admin"}}',
      '['.repeat(1e5),
    )
    .map((text) => Buffer.from(text)),
)

function expectRefusal({ status, body }: Pick<ApiReply, 'status' | 'body'>) {
  expect(body).toEqual(refusalSchema.safeParse(body).data)
  expect(status).toBe(REFUSAL_STATUS[refusalSchema.parse(body).reason])
}

/** Some odd inputs are valid, such as an empty note. */
function expectSuccessOrRefusal(reply: ApiReply) {
  if (reply.status >= 300) expectRefusal(reply)
}

function fieldsOf(method: string, pattern: string): string[] {
  const operation = documented[`/api${pattern.replace(/:(\w+)/g, '{$1}')}`][method.toLowerCase()]
  const schema = operation.requestBody?.content['application/json']?.schema
  return Object.keys((schema?.anyOf?.[0] ?? schema)?.properties ?? {})
}

describe.each(ROUTES)('$route', ({ method, pattern, ...row }) => {
  async function setUp() {
    const { admin, createAgent } = await server.createBrokerage()
    const owner = await createAgent()
    const caller = ['admins', 'ownAdmin'].includes(row.audience) ? admin : owner
    const valid = await row.call({ server, owner })
    const send = ({ path = valid.path, body = valid.body, headers }: Partial<Call>) =>
      caller.api.request(method, path, body, { ...valid.headers, ...headers })
    return { valid, send, caller }
  }
  const check = <Value>(values: fc.Arbitrary<Value>, holds: (value: Value) => Promise<void>) =>
    fc.assert(fc.asyncProperty(values, holds), RUNS)

  test('answers odd addresses, headers and bodies without a fault', async () => {
    const { valid, send, caller } = await setUp()

    const oddText = fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 3 }).map(encodeURIComponent),
      fc.constantFrom('%00', '%zz', '%ff', '-1', '1e9', 'x'.repeat(500)),
    )
    await check(fc.tuple(oddText, fc.nat(3)), async ([text, place]) => {
      const parts = valid.path.split('/')
      if (pattern.split('/')[place + 1]?.startsWith(':')) parts[place + 1] = text
      const headers = { 'idempotency-key': text, cookie: `refresh_token=${text}` }
      const path = `${parts.join('/')}?since=${text}`
      expectSuccessOrRefusal(await send({ path, headers: place === 0 ? headers : {} }))
    })
    if (method === 'GET') return

    await check(notJson, async (body) => expectRefusal(await send({ body })))
    for (const type of ['text/plain', 'application/xml', 'multipart/form-data', ';;']) {
      expectRefusal(await send({ body: Buffer.from('{}'), headers: { 'content-type': type } }))
    }

    // The server refuses by the declared length, without waiting for the body.
    const oversized = request(`${server.url}/api${valid.path}`, {
      method,
      headers: {
        authorization: `Bearer ${caller.accessToken}`,
        'content-type': 'application/json',
        ...valid.headers,
        'content-length': 1 + (valid.headers ? LIMITS.pageBytes : LIMITS.jsonBodyBytes),
      },
    })
    oversized.flushHeaders()
    const [response] = await once(oversized, 'response')
    expect([response.statusCode, await json(response)]).toEqual([
      413,
      { reason: 'too_large', message: expect.stringContaining(valid.headers ? '10 MB' : '2 MB') },
    ])
    oversized.destroy()
  })

  const fields = fieldsOf(method, pattern)
  if (fields.length === 0) return
  test('answers any value in any field without a fault', async () => {
    const { valid, send } = await setUp()
    await check(awkwardValue, async (body) => expectSuccessOrRefusal(await send({ body })))
    for (const field of fields) {
      await check(awkwardValue, async (value) => {
        expectSuccessOrRefusal(await send({ body: { ...(valid.body as object), [field]: value } }))
      })
    }
  })
})

test('a batch answers each odd edit on its own, without a fault', async () => {
  const owner = await server.createAgent()
  for (const row of ROUTES.filter(({ route }) => /^PUT .*:id$/.test(route))) {
    const { path, body } = await row.call({ server, owner })
    const oddField = fc
      .tuple(fc.constantFrom(...fieldsOf(row.method, row.pattern)), awkwardValue)
      .map(([field, value]) => ({ ...(body as object), [field]: value }))
    const edit = fc.record({
      id: fc.uuid(),
      method: fc.constant('PUT'),
      path: fc.oneof({ weight: 5, arbitrary: fc.constant(path) }, fc.string({ unit: 'binary' })),
      body: fc.oneof(oddField, awkwardValue),
    })
    await fc.assert(
      fc.asyncProperty(fc.array(edit), async (edits) => {
        const { results } = await ok(owner.api.post('/sync', { edits }))
        expect(results).toHaveLength(edits.length)
        results.forEach(expectSuccessOrRefusal)
      }),
      RUNS,
    )
  }
})

test('a DELETE may name JSON and send no body', async () => {
  const owner = await server.createAgent()
  const path = `/deals/${await newDeal(owner)}`
  expect((await owner.api.delete(path, { 'content-type': 'application/json' })).status).toBe(204)
})
