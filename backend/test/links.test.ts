import { describe, expect, test } from 'vitest'
import { DAY_MS, HOUR_MS } from '../src/core/clock'
import { addAdmin, resetLinkFor } from '../src/services/operator'
import { serverForTest } from './perTest'
import { followLink, ok, testClock, tokenIn, type TestServer, type TestUser } from './support'

const INVITE = { email: 'new@example.com', splitPct: 70, perDealFee: 500 }
const PASSWORD = 'a new long password'

const invite = async (admin: TestUser, changes = {}): Promise<string> =>
  (await ok(admin.api.post('/team/invite', { ...INVITE, ...changes }))).inviteUrl
const resetLink = async (server: TestServer, { email }: TestUser) =>
  (await resetLinkFor(server.context, email)).url
const describeLink = (server: TestServer, link: string) =>
  server.api.post('/auth/link', { token: tokenIn(link) })
const setPassword = (server: TestServer, link: string, password = PASSWORD) =>
  server.api.post('/auth/set-password', { token: tokenIn(link), password })

describe('a link', () => {
  test('starts with PUBLIC_URL whatever the request claims', async () => {
    const env = { PUBLIC_URL: 'https://deals.example.com/', TRUST_PROXY: 'loopback' }
    const { admin } = await (await serverForTest({ env })).createBrokerage()
    const headers = { 'x-forwarded-host': 'elsewhere.example', origin: 'https://elsewhere.example' }
    const { inviteUrl } = await ok(admin.api.post('/team/invite', INVITE, headers))
    expect(inviteUrl).toMatch(/^https:\/\/deals\.example\.com\/set-password\?token=[\w-]{43}$/)
  })

  test('is not used up by a look or a short password, and then works once', async () => {
    const server = await serverForTest()
    const link = await invite((await server.createBrokerage()).admin)
    expect(await ok(describeLink(server, link))).toEqual({ email: INVITE.email, needsName: true })
    expect((await setPassword(server, link, 'too short')).body.fields).toEqual({
      password: 'Use at least 10 characters.',
    })
    const replies = await Promise.all([1, 2, 3].map(() => setPassword(server, link)))
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400])
  })

  test('lasts an hour for a reset and 7 days for an invite', async () => {
    const clock = testClock()
    const server = await serverForTest({ clock })
    const { admin } = await server.createBrokerage()
    const links = [await resetLink(server, admin), await invite(admin)]
    const statusesAfter = (ms: number) => {
      clock.advance(ms)
      return Promise.all(links.map(async (link) => (await describeLink(server, link)).status))
    }
    expect(await statusesAfter(HOUR_MS - 1)).toEqual([200, 200])
    expect(await statusesAfter(1)).toEqual([400, 200])
    expect(await statusesAfter(7 * DAY_MS - HOUR_MS)).toEqual([400, 400])
  })

  test('stops when its account is disabled, and does not return with it', async () => {
    const server = await serverForTest()
    const { admin, createAgent } = await server.createBrokerage()
    const agent = await createAgent()
    const link = await resetLink(server, agent)
    await ok(admin.api.patch(`/team/${agent.id}`, { status: 'disabled' }))
    expect((await setPassword(server, link)).body.reason).toBe('disabled')
    await ok(admin.api.patch(`/team/${agent.id}`, { status: 'active' }))
    expect((await setPassword(server, link)).body.reason).toBe('invalid')
  })
})

describe('setting a password', () => {
  test("voids the account's old password, links and sign-ins, and keeps its name", async () => {
    const server = await serverForTest()
    const { admin } = await server.createBrokerage()
    const [used, spare] = [await resetLink(server, admin), await resetLink(server, admin)]
    expect((await ok(describeLink(server, used))).needsName).toBe(false)
    expect((await ok(setPassword(server, used))).user).toEqual(admin.user)

    expect((await setPassword(server, spare)).status).toBe(400)
    expect((await admin.api.get('/team')).status).toBe(401)
    expect((await server.api.post('/auth/refresh', admin)).status).toBe(401)
    expect((await server.api.post('/auth/login', admin)).status).toBe(401)
    await ok(server.api.post('/auth/login', { email: admin.email, password: PASSWORD }))
  })

  test('leaves no sign-in that raced it with the old password', async () => {
    const server = await serverForTest()
    const agent = await server.createAgent()
    const reset = setPassword(server, await resetLink(server, agent))
    await Promise.all([
      reset,
      ...[1, 2, 3, 4, 5, 6].map(() => server.api.post('/auth/login', agent)),
    ])
    const signIns = server.db.selectFrom('signIns').select('id').where('userId', '=', agent.id)
    expect(await signIns.execute()).toHaveLength(1)
  })

  test('takes accents however a keyboard encodes them, and keeps spaces', async () => {
    const server = await serverForTest()
    const password = ' café crème brûlée '
    await ok(setPassword(server, await invite((await server.createBrokerage()).admin), password))
    const logIn = (typed: string) => server.api.post('/auth/login', { ...INVITE, password: typed })
    expect((await logIn(password.normalize('NFD'))).status).toBe(200)
    expect((await logIn(password.trim())).status).toBe(401)
  })
})

describe('inviting again', () => {
  test('replaces the link and the terms', async () => {
    const server = await serverForTest()
    const { admin } = await server.createBrokerage()
    const first = await invite(admin)
    const second = await invite(admin, { email: ' NEW@example.com', splitPct: '80%' })
    expect((await setPassword(server, first)).status).toBe(400)
    expect((await ok(setPassword(server, second))).user.termsHistory).toEqual([
      { effectiveOn: null, splitPct: 80, perDealFee: 500 },
    ])
  })

  test("never opens a used account, an admin's or another brokerage's", async () => {
    const server = await serverForTest()
    const { admin, brokerage, createAgent } = await server.createBrokerage()
    const [active, disabled] = [await createAgent(), await createAgent()]
    await ok(admin.api.patch(`/team/${disabled.id}`, { status: 'disabled' }))
    await addAdmin(server.context, brokerage.id, 'second-admin@example.com')
    await invite((await server.createBrokerage()).admin)

    for (const email of [active.email, disabled.email, 'second-admin@example.com', INVITE.email]) {
      const { status, body } = await admin.api.post('/team/invite', { ...INVITE, email })
      expect([status, body.message]).toEqual([409, 'That email already has an account.'])
    }
  })

  test('while the agent sets their password leaves the admin no way in', async () => {
    const server = await serverForTest()
    const { admin } = await server.createBrokerage()
    const link = await invite(admin)
    let isSettled = false
    const accepting = setPassword(server, link).finally(() => (isSettled = true))
    let held = link
    while (!isSettled) held = (await admin.api.post('/team/invite', INVITE)).body.inviteUrl ?? held
    const outcomes = [(await accepting).status, (await describeLink(server, held)).status]
    expect(outcomes.sort()).toEqual([200, 400])
  })

  test('twice at once makes one account', async () => {
    const server = await serverForTest()
    const { admin } = await server.createBrokerage()
    await Promise.all([invite(admin), invite(admin)])
    await followLink(server.url, await invite(admin))
    expect((await ok(admin.api.get('/team'))).members).toHaveLength(2)
  })
})
