import { randomUUID } from 'node:crypto'
import { subscribe } from 'node:diagnostics_channel'
import { FIRST_CURSOR } from '@agent-deal/shared'
import type { FastifyInstance } from 'fastify'
import { afterAll, describe, expect, test } from 'vitest'
import { newDeal, newOffer, newTask, ROUTES, stamped, type Audience } from './routeTable'
import { ok, startTestServer, uniqueEmail } from './support'

const registered: string[] = []
subscribe('fastify.initialization', (message) => {
  ;(message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    // A HEAD route is its GET route without the body.
    const methods = [method].flat().filter((each) => each !== 'HEAD')
    registered.push(...methods.map((each) => `${each} ${url.replace(/^\/api/, '')}`))
  })
})

const server = await startTestServer()
afterAll(server.close)
const { admin, createAgent } = await server.createBrokerage()
const [owner, colleague, disabled] = [await createAgent(), await createAgent(), await createAgent()]
await ok(admin.api.patch(`/team/${disabled.id}`, { status: 'disabled' }))

const CALLERS = {
  'signed out': server.api,
  disabled: disabled.api,
  'another agent': colleague.api,
  "another brokerage's admin": (await server.createBrokerage()).admin.api,
  'own admin': admin.api,
  owner: owner.api,
}

const OK = 'ok'
const SIGN_IN = '401 unauthorized'
const DISABLED = '403 disabled'
const ROLE = '403 forbidden'
const HIDDEN = '404 not_found'

/** What each of CALLERS gets, in order. */
const EXPECTED: Record<Audience, string[]> = {
  anyone: [OK, OK, OK, OK, OK, OK],
  signedIn: [SIGN_IN, DISABLED, OK, OK, OK, OK],
  agents: [SIGN_IN, DISABLED, OK, ROLE, ROLE, OK],
  owner: [SIGN_IN, DISABLED, HIDDEN, ROLE, ROLE, OK],
  admins: [SIGN_IN, DISABLED, ROLE, OK, OK, ROLE],
  ownAdmin: [SIGN_IN, DISABLED, ROLE, HIDDEN, OK, ROLE],
}

const ownersWorld = async () => ({ ...(await ok(owner.api.get('/sync'))), serverTime: undefined })

test('every route has a row in routeTable.ts', () => {
  expect(ROUTES.map(({ route }) => route).sort()).toEqual(registered.sort())
})

describe.each(ROUTES)('$route', (row) => {
  const cases = Object.entries(CALLERS).map(([caller, api], index) => {
    return { caller, api, expected: EXPECTED[row.audience][index] }
  })

  test.each(cases)('$caller: $expected', async ({ caller, api, expected }) => {
    const call = await row.call({ server, owner })
    const before = await ownersWorld()
    const { status, body } = await api.request(row.method, call.path, call.body, call.headers)
    expect(status < 300 ? OK : `${status} ${body.reason}`).toBe(expected)

    if (caller !== 'owner') expect(JSON.stringify(body ?? '')).not.toContain('Private')
    const mayChangeIt = expected === OK && (caller === 'owner' || caller === 'own admin')
    if (!mayChangeIt) expect(await ownersWorld()).toEqual(before)
  })
})

describe('a body cannot reach past its sender', () => {
  test("by moving a record onto someone else's deal, or adding one there, alone or in a batch", async () => {
    const [dealId, offerId] = [await newDeal(owner), await newOffer(owner)]
    const edits = [
      { path: `/tasks/${await newTask(colleague)}`, body: stamped({ dealId }) },
      { path: `/offers/${await newOffer(colleague)}`, body: stamped({ dealId }) },
      { path: `/tasks/${randomUUID()}`, body: stamped({ dealId, title: 'Planted' }) },
      { path: `/offers/${randomUUID()}`, body: stamped({ dealId, buyerLabel: 'B', price: 1 }) },
      { path: `/counters/${randomUUID()}`, body: stamped({ offerId, price: 1 }) },
      { path: `/deals/${dealId}`, body: stamped({ address: 'Taken over' }) },
      { path: `/deals/${offerId}`, body: stamped({ address: 'Same id, another kind' }) },
    ].map((edit) => ({ ...edit, id: randomUUID(), method: 'PUT' }))
    const before = await ownersWorld()

    for (const { path, body } of edits)
      expect((await colleague.api.put(path, body)).status).toBe(404)
    const batch = await ok(colleague.api.post('/sync', { edits, since: FIRST_CURSOR }))
    expect(batch.results).toMatchObject(edits.map(() => ({ status: 404 })))
    expect(JSON.stringify(batch)).not.toContain(dealId)
    expect(await ownersWorld()).toEqual(before)
  })

  test('by naming an ownerId', async () => {
    const before = await ownersWorld()
    const body = stamped({ address: '1 Gift Street', ownerId: owner.id })
    for (const id of [randomUUID(), await newDeal(colleague)]) {
      expect((await ok(colleague.api.put(`/deals/${id}`, body))).ownerId).toBe(colleague.id)
    }
    expect(await ownersWorld()).toEqual(before)
  })

  test('by naming a role, a brokerage or an email', async () => {
    const other = await server.createBrokerage()
    const terms = { email: uniqueEmail('new'), splitPct: 70, perDealFee: 0 }
    const claims = { role: 'admin', brokerageId: other.brokerage.id, id: other.brokerage.id }
    const asInvited = { role: 'agent', brokerageId: admin.user.brokerageId, ...terms }

    const invite = await ok(admin.api.post('/team/invite', { ...terms, ...claims }))
    const more = { ...claims, email: admin.email, password: 'a long enough password' }
    expect(await ok(admin.api.patch(`/team/${invite.user.id}`, more))).toEqual(invite.user)
    const token = new URL(invite.inviteUrl).searchParams.get('token')
    const signedIn = await ok(
      server.api.post('/auth/set-password', { ...more, token, splitPct: 100 }),
    )
    expect(signedIn.user).toMatchObject(asInvited)

    await ok(admin.api.patch('/brokerage', { ...claims, name: 'Renamed' }))
    expect((await ok(other.admin.api.get('/sync'))).brokerage).toEqual(other.brokerage)
  })
})
