import { randomUUID } from 'node:crypto'
import { LIMITS, pullSchema } from '@agent-deal/shared'
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { ROWS_PER_PULL } from '../src/services/pull'
import { ok, startTestServer, testClock, type TestServer, type TestUser } from './support'

const clock = testClock('2027-03-01T12:00:00Z')
let server: TestServer
let agent: TestUser
let dealId: string

const at = (offsetMs = 0) => new Date(clock.now() + offsetMs).toISOString()
const put = (path: string, fields: object, headers?: Record<string, string>) =>
  agent.api.put(path, { updatedAt: at(), ...fields }, headers)
const pull = (since?: string) => ok(agent.api.get(since ? `/sync?since=${since}` : '/sync'))
const edit = (path: string, fields: object) => ({
  id: randomUUID(),
  method: 'PUT',
  path,
  body: { updatedAt: at(), ...fields },
})

async function create(kind: string, fields: object) {
  const id = randomUUID()
  await ok(put(`/${kind}/${id}`, fields))
  return id
}

beforeAll(async () => {
  server = await startTestServer({ clock })
})
afterAll(() => server.close())

beforeEach(async () => {
  clock.advance(60_000)
  agent = await server.createAgent()
  dealId = await create('deals', { address: '12 Alder Way' })
  clock.advance(1_000)
})

describe('PUT', () => {
  test('creates a row from the required fields, and cleans typed input', async () => {
    const id = randomUUID()
    const typed = { address: '  7  Birch St ', listPrice: '$410,000.00', commissionRatePct: '2.5%' }
    const { body } = await put(`/deals/${id.toUpperCase()}`, { ...typed, ownerId: 'someone' })
    expect(body).toMatchObject({
      id,
      ownerId: agent.id,
      address: '7 Birch St',
      stage: 'listing',
      listPrice: 410_000,
      commissionRatePct: 2.5,
      contractPrice: null,
    })
    expect(pullSchema.parse(await pull()).deals).toContainEqual(body)
  })

  test.each([
    [{ address: ' ' }, 'address', 'Enter the address.'],
    [{ listPrice: 100_000_001 }, 'listPrice', 'The list price must be from $0 to $100,000,000.'],
    [{ commissionRatePct: 11 }, 'commissionRatePct', 'The commission must be from 0 to 10%.'],
    [{ closingOn: '2027-02-30' }, 'closingOn', 'Enter a valid calendar date.'],
    [
      { acceptedOn: '2027-03-02', closingOn: '2027-03-01' },
      'closingOn',
      "The closing date can't be before the acceptance date.",
    ],
  ])('refuses %o and changes nothing', async (fields, field, message) => {
    const before = await pull()
    const { status, body } = await put(`/deals/${dealId}`, { city: 'Salem', ...fields })
    expect([status, body]).toEqual([
      400,
      { reason: 'invalid', message, fields: { [field]: message } },
    ])
    expect((await pull()).deals).toEqual(before.deals)
  })

  test('keeps the later write of each field, and the later arrival on a tie', async () => {
    await put(`/deals/${dealId}`, { city: 'Later' })
    const older = await put(`/deals/${dealId}`, {
      city: 'Earlier',
      note: 'Kept',
      updatedAt: at(-500),
    })
    expect(older.body).toMatchObject({ city: 'Later', note: 'Kept', updatedAt: at() })
    expect((await put(`/deals/${dealId}`, { city: 'Tie' })).body.city).toBe('Tie')
  })

  test('a stamp from the future does not block later edits', async () => {
    await put(`/deals/${dealId}`, { city: 'Fast clock', updatedAt: at(86_400_000) })
    clock.advance(1_000)
    expect((await put(`/deals/${dealId}`, { city: 'Salem' })).body.city).toBe('Salem')
  })

  test('a repeated id changes nothing and answers with the current row', async () => {
    const headers = { 'idempotency-key': randomUUID() }
    await put(`/deals/${dealId}`, { city: 'First' }, headers)
    await put(`/deals/${dealId}`, { city: 'Second' })
    expect((await put(`/deals/${dealId}`, { city: 'First' }, headers)).body.city).toBe('Second')
  })

  test('a refused edit stays refused when it is sent again', async () => {
    const stale = edit(`/deals/${dealId}`, { stage: 'closing', from: { stage: 'contract' } })
    const edits = [stale, edit(`/deals/${dealId}`, { stage: 'contract' })]
    for (let sent = 0; sent < 2; sent++) {
      const { results } = await ok(agent.api.post('/sync', { edits }))
      expect(results).toMatchObject([{ status: 409 }, { status: 200, body: { stage: 'contract' } }])
    }
  })

  test("a row's parent never changes", async () => {
    const taskId = await create('tasks', { dealId, title: 'Stay' })
    const otherId = await create('deals', { address: '7 Birch St' })
    expect((await put(`/tasks/${taskId}`, { dealId: otherId })).status).toBe(409)
    expect((await put(`/tasks/${randomUUID()}`, { dealId: taskId, title: 'x' })).status).toBe(404)
    expect((await put(`/deals/${taskId}`, { address: 'Not a deal' })).status).toBe(404)
  })

  test('two devices accepting different offers at once leave one accepted, with its price', async () => {
    const prices = [400_000, 410_000, 420_000]
    const offerIds = []
    for (const price of prices) offerIds.push(await create('offers', { dealId, price }))
    const from = { stage: 'listing', acceptedOfferId: null }
    const replies = await Promise.all(
      offerIds.map((id) =>
        put(`/offers/${id}`, { status: 'accepted', acceptedOn: '2027-03-01', from }),
      ),
    )
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409])
    const winner = replies.find(({ status }) => status === 200)!.body
    const { deals, offers } = pullSchema.parse(await pull())
    expect(deals).toMatchObject([{ stage: 'contract', contractPrice: winner.price }])
    expect(offers.map(({ status }) => status).sort()).toEqual([
      'accepted',
      'superseded',
      'superseded',
    ])
  })
})

describe('DELETE', () => {
  test('takes the children, leaves markers with no content, and beats any edit', async () => {
    const taskId = await create('tasks', { dealId, title: 'A private title' })
    const offerId = await create('offers', { dealId, price: 400_000 })
    const counterId = await create('counters', { offerId, price: 410_000 })
    const { cursor } = await pull()

    expect((await agent.api.delete(`/deals/${dealId}`)).status).toBe(204)
    expect((await agent.api.delete(`/deals/${dealId}`)).status).toBe(204)
    const changes = await pull(cursor)
    expect(changes).toMatchObject({ deals: [], tasks: [], offers: [], counters: [] })
    expect(new Set(changes.deleted)).toEqual(
      new Set([
        { kind: 'deals', id: dealId },
        { kind: 'tasks', id: taskId },
        { kind: 'offers', id: offerId },
        { kind: 'counters', id: counterId },
      ]),
    )
    const stored = server.db.selectFrom('records').selectAll().where('ownerId', '=', agent.id)
    expect(JSON.stringify(await stored.execute())).not.toMatch(/private|Alder/)

    for (const path of [`/tasks/${taskId}`, `/tasks/${randomUUID()}`]) {
      const revived = await put(path, { dealId, title: 'Back', updatedAt: at(60_000) })
      expect([revived.status, revived.body.reason]).toEqual([410, 'deleted'])
    }
  })
})

describe("another agent's records", () => {
  test('are 404 by every route, before markers and repeated ids, and never pulled', async () => {
    const taskId = await create('tasks', { dealId, title: 'Mine' })
    const offerId = await create('offers', { dealId, price: 400_000 })
    const counterId = await create('counters', { offerId, price: 410_000 })
    const deletedId = await create('tasks', { dealId, title: 'Gone' })
    await agent.api.delete(`/tasks/${deletedId}`)
    const before = await pull()

    const other = await server.createAgent()
    const fields = { dealId, offerId, address: 'Theirs', title: 'Theirs', price: 1 }
    const paths = [
      `/deals/${dealId}`,
      `/offers/${offerId}`,
      `/counters/${counterId}`,
      ...[taskId, deletedId].map((id) => `/tasks/${id}`),
      ...['tasks', 'offers', 'counters'].map((kind) => `/${kind}/${randomUUID()}`),
    ]
    const edits = paths.flatMap((path) => [
      edit(path, fields),
      { id: randomUUID(), method: 'DELETE', path, body: undefined },
    ])
    const { results } = await ok(other.api.post('/sync', { edits }))
    for (const { method, path, body } of edits)
      results.push(await other.api.request(method, path, body))

    expect(new Set(results.map(({ status }: { status: number }) => status))).toEqual(new Set([404]))
    expect(await ok(other.api.get('/sync'))).toMatchObject({ deals: [], tasks: [], deleted: [] })
    expect(await pull()).toEqual(before)
  })
})

describe('/sync', () => {
  test("follows the server's stamps, even when its clock stands still or goes back", async () => {
    let { cursor } = await pull()
    for (const step of [0, 0, -5_000]) {
      clock.advance(step)
      const id = await create('tasks', { dealId, title: 'Old', updatedAt: '2020-01-01T00:00:00Z' })
      const changes = await pull(cursor)
      expect(changes.tasks).toMatchObject([{ id }])
      cursor = changes.cursor
    }
    expect(await pull(cursor)).toMatchObject({ tasks: [], cursor, user: { id: agent.id } })
  })

  test('answers each edit of a batch in order, and a refusal stops none of the rest', async () => {
    const { cursor } = await pull()
    const taskPath = `/tasks/${randomUUID()}`
    const edits = [
      edit(taskPath, { dealId, title: 'New' }),
      edit(taskPath, { title: '' }),
      edit('/team/invite', {}),
      edit(taskPath, { done: true }),
    ]
    const reply = await ok(agent.api.post('/sync', { edits, since: cursor }))
    expect(reply.results.map(({ status }: { status: number }) => status)).toEqual([
      200, 400, 404, 200,
    ])
    expect(reply.pull.tasks).toMatchObject([{ title: 'New', done: true }])
  })

  test('refuses a batch over the limit, naming it', async () => {
    const edits = Array.from({ length: LIMITS.editsPerBatch + 1 }, () =>
      edit(`/deals/${dealId}`, {}),
    )
    const { status, body } = await agent.api.post('/sync', { edits })
    expect([status, body.message]).toEqual([400, 'Send at most 500 edits at once.'])
  })

  test('a page never splits one stamp', async () => {
    const size = 490
    const batches = Math.ceil(ROWS_PER_PULL / size) + 1
    for (let batch = 0; batch < batches; batch++) {
      const edits = Array.from({ length: size }, () =>
        edit(`/tasks/${randomUUID()}`, { dealId, title: 'x' }),
      )
      await ok(agent.api.post('/sync', { edits }))
    }
    const first = await pull()
    const second = await pull(first.cursor)
    expect([first.hasMore, first.tasks.length]).toEqual([true, (batches - 1) * size])
    expect([second.hasMore, second.tasks.length]).toEqual([false, size])
  })
})
