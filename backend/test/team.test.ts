import type { UserProfile } from '@agent-deal/shared'
import { describe, expect, test } from 'vitest'
import { HOUR_MS } from '../src/core/clock'
import { serverForTest } from './perTest'
import { ok, signIn, testClock } from './support'

const FIRST_TERMS = { effectiveOn: null, splitPct: 70, perDealFee: 500 }

async function setUp() {
  // 09:00 on the server's own calendar, whatever zone the tests run in.
  const clock = testClock('2027-06-15T09:00')
  const server = await serverForTest({ clock })
  const { admin, createAgent } = await server.createBrokerage()
  const agent = await createAgent()
  const change = (patch: object) => admin.api.patch(`/team/${agent.id}`, patch)
  return { clock, server, admin, agent, change }
}

test("Team lists one brokerage's members by name, with their status", async () => {
  const { server, admin, change } = await setUp()
  await server.createAgent()
  await ok(change({ status: 'disabled' }))
  await ok(
    admin.api.post('/team/invite', { email: 'casey@x.com', splitPct: 0, perDealFee: '$1,250' }),
  )
  const { members } = await ok(admin.api.get<{ members: UserProfile[] }>('/team'))
  expect(members).toMatchObject([
    { displayName: 'Avery Agent', status: 'disabled' },
    { displayName: 'Blair Broker', status: 'active', role: 'admin' },
    { email: 'casey@x.com', status: 'invited', splitPct: 0, perDealFee: 1250 },
  ])
})

test('an invited agent who is disabled and enabled is still only invited', async () => {
  const { admin } = await setUp()
  const { user } = await ok(admin.api.post('/team/invite', { ...FIRST_TERMS, email: 'c@x.com' }))
  await ok(admin.api.patch(`/team/${user.id}`, { status: 'disabled' }))
  expect(await ok(admin.api.patch(`/team/${user.id}`, { status: 'active' }))).toEqual(user)
})

test('saving an active agent as active keeps them signed in', async () => {
  const { server, agent, change } = await setUp()
  expect(await ok(change({ status: 'active' }))).toEqual(agent.user)
  expect((await server.api.post('/auth/refresh', agent)).status).toBe(200)
})

test('an admin cannot disable themselves', async () => {
  const { admin } = await setUp()
  expect((await admin.api.patch(`/team/${admin.id}`, { status: 'disabled' })).status).toBe(403)
  expect((await admin.api.get('/team')).status).toBe(200)
})

describe("an agent's terms", () => {
  test('change from today, and keep what applied before', async () => {
    const { change } = await setUp()
    expect(await ok(change({ splitPct: 80 }))).toMatchObject({
      splitPct: 80,
      perDealFee: 500,
      termsHistory: [FIRST_TERMS, { effectiveOn: '2027-06-15', splitPct: 80, perDealFee: 500 }],
    })
  })

  test('dated back, keep the fee in force on that date and replace later changes', async () => {
    const { change } = await setUp()
    await ok(change({ perDealFee: 400, effectiveOn: '2027-02-01' }))
    await ok(change({ perDealFee: 300, effectiveOn: '2027-05-01' }))
    expect((await ok(change({ splitPct: 75, effectiveOn: '2027-03-01' }))).termsHistory).toEqual([
      FIRST_TERMS,
      { effectiveOn: '2027-02-01', splitPct: 70, perDealFee: 400 },
      { effectiveOn: '2027-03-01', splitPct: 75, perDealFee: 400 },
    ])
  })

  test('changed by two admins at once keep both changes', async () => {
    const { change } = await setUp()
    await Promise.all([change({ splitPct: 90 }), change({ perDealFee: 0 })])
    expect(await ok(change({}))).toMatchObject({ splitPct: 90, perDealFee: 0 })
  })

  test('cannot start on a date that is in the future everywhere', async () => {
    const { clock, server, admin, agent } = await setUp()
    clock.advance(Date.parse('2027-06-20T09:30Z') - clock.now())
    const patch = { splitPct: 80, status: 'disabled', effectiveOn: '2027-06-21' }
    const send = async () =>
      (await signIn(server.url, admin.email)).api.patch(`/team/${agent.id}`, patch)

    expect((await send()).body.fields).toEqual({
      effectiveOn: "New terms can't start in the future.",
    })
    expect((await server.api.post('/auth/refresh', agent)).body.user).toEqual(agent.user)
    clock.advance(HOUR_MS)
    expect((await send()).status).toBe(200)
  })

  test("out of range get the form's messages", async () => {
    const { change } = await setUp()
    expect((await change({ splitPct: 101, perDealFee: -1 })).body.fields).toEqual({
      splitPct: 'The split must be from 0 to 100%.',
      perDealFee: 'The per-deal fee must be from $0 to $100,000,000.',
    })
  })
})

test("the brokerage's franchise fee keeps its history, which a new name leaves alone", async () => {
  const { admin } = await setUp()
  await ok(admin.api.patch('/brokerage', { franchiseFeePct: '6.5%', effectiveOn: '2027-01-01' }))
  for (const refused of [
    { franchiseFeePct: 21 },
    { franchiseFeePct: 7, effectiveOn: '2028-01-01' },
  ]) {
    expect((await admin.api.patch('/brokerage', refused)).status).toBe(400)
  }
  expect(await ok(admin.api.patch('/brokerage', { name: " O'Hara  & Sons " }))).toMatchObject({
    name: "O'Hara & Sons",
    franchiseFeePct: 6.5,
    termsHistory: [
      { effectiveOn: null, franchiseFeePct: 5 },
      { effectiveOn: '2027-01-01', franchiseFeePct: 6.5 },
    ],
  })
})
