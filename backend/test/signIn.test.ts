import { COOKIE_TRANSPORT_HEADER, DISABLED_MESSAGE } from '@agent-deal/shared'
import { describe, expect, test } from 'vitest'
import { DAY_MS, MINUTE_MS } from '../src/core/clock'
import { serverForTest } from './perTest'
import { apiClient, ok, signIn, testClock, type TestServer, type TestUser } from './support'

const refresh = (server: TestServer, { refreshToken }: TestUser) =>
  server.api.post('/auth/refresh', { refreshToken })

describe('signing in', () => {
  test('takes the email as people type it', async () => {
    const server = await serverForTest()
    const { password, user } = await server.createAgent({ email: 'dana@example.com' })
    const reply = await server.api.post('/auth/login', { email: ' Dana@Example.COM ', password })
    expect(reply.body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user,
    })
    expect(reply.headers.get('cache-control')).toBe('no-store')
  })

  test('answers a wrong password alike for known, unknown, invited and disabled emails', async () => {
    const server = await serverForTest()
    const { admin, createAgent } = await server.createBrokerage()
    const disabled = await createAgent()
    await ok(admin.api.patch(`/team/${disabled.id}`, { status: 'disabled' }))
    const invited = { email: 'invited@example.com', splitPct: 70, perDealFee: 0 }
    await ok(admin.api.post('/team/invite', invited))

    for (const email of [admin.email, 'nobody@example.com', invited.email, disabled.email]) {
      const { status, body } = await server.api.post('/auth/login', { email, password: 'guess' })
      expect([status, body]).toEqual([
        401,
        { reason: 'unauthorized', message: 'That email or password is not right.' },
      ])
    }
  })

  test('keeps no password, token or link in the database', async () => {
    const server = await serverForTest()
    const { admin } = await server.createBrokerage()
    const invite = { email: 'new@example.com', splitPct: 70, perDealFee: 0 }
    const { inviteUrl } = await ok(admin.api.post('/team/invite', invite))
    const tables = ['users', 'signIns', 'links', 'serverFacts'] as const
    const stored = JSON.stringify(
      await Promise.all(tables.map((table) => server.db.selectFrom(table).selectAll().execute())),
    )
    expect(stored).toContain('$argon2id$')
    const { appSecret } = server.context
    for (const secret of [admin.password, admin.refreshToken, inviteUrl.split('=')[1], appSecret]) {
      expect(stored).not.toContain(secret)
    }
  })
})

describe('a sign-in', () => {
  test('needs a new access token every 15 minutes, and survives a lost refresh reply', async () => {
    const clock = testClock()
    const server = await serverForTest({ clock })
    const { admin } = await server.createBrokerage()
    clock.advance(14 * MINUTE_MS)
    expect((await admin.api.get('/team')).status).toBe(200)
    clock.advance(MINUTE_MS)
    expect((await admin.api.get('/team')).status).toBe(401)

    await ok(refresh(server, admin))
    const { accessToken } = await ok(refresh(server, admin))
    expect((await apiClient(server.url, accessToken).get('/team')).status).toBe(200)
  })

  test('lasts while it is used, and ends after 60 days without use', async () => {
    const clock = testClock()
    const server = await serverForTest({ clock })
    const agent = await server.createAgent()
    const statuses = []
    for (const days of [59, 59, 60]) {
      clock.advance(days * DAY_MS)
      statuses.push((await refresh(server, agent)).status)
    }
    expect(statuses).toEqual([200, 200, 401])
  })

  test('ends at once on sign-out, leaving other devices signed in', async () => {
    const server = await serverForTest()
    const { admin } = await server.createBrokerage()
    const tablet = await signIn(server.url, admin.email)
    const logOut = () => server.api.post('/auth/logout', { refreshToken: admin.refreshToken })
    expect([(await logOut()).status, (await logOut()).status]).toEqual([204, 204])
    expect((await admin.api.get('/team')).status).toBe(401)
    expect((await refresh(server, admin)).status).toBe(401)
    expect((await tablet.api.get('/team')).status).toBe(200)
  })

  test('takes only its own access token', async () => {
    const server = await serverForTest()
    const { admin } = await server.createBrokerage()
    const [header, payload] = admin.accessToken.split('.')
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${payload}.`
    const badSignature = `${header}.${payload}.${'A'.repeat(43)}`
    for (const token of [admin.refreshToken, unsigned, badSignature, 'a.b.c', 'x']) {
      expect((await apiClient(server.url, token).get('/team')).status).toBe(401)
    }
  })

  test('is told at once that its account is disabled, and does not return with it', async () => {
    const server = await serverForTest()
    const { admin, createAgent } = await server.createBrokerage()
    const agent = await createAgent()
    const logIn = () => server.api.post('/auth/login', agent)

    await ok(admin.api.patch(`/team/${agent.id}`, { status: 'disabled' }))
    for (const reply of [
      await agent.api.get('/team'),
      await refresh(server, agent),
      await logIn(),
    ]) {
      expect(reply).toMatchObject({
        status: 403,
        body: { reason: 'disabled', message: DISABLED_MESSAGE },
      })
    }

    await ok(admin.api.patch(`/team/${agent.id}`, { status: 'active' }))
    expect((await agent.api.get('/team')).status).toBe(401)
    expect((await refresh(server, agent)).status).toBe(401)
    expect((await logIn()).status).toBe(200)
  })
})

describe('in a browser', () => {
  const byCookie = { [COOKIE_TRANSPORT_HEADER.name]: COOKIE_TRANSPORT_HEADER.value }

  test('the refresh token travels only as a cookie, which is useless without the header', async () => {
    const server = await serverForTest({ env: { PUBLIC_URL: 'https://deals.example.com' } })
    const login = await server.api.post('/auth/login', await server.createAgent(), byCookie)
    expect(login.body).not.toHaveProperty('refreshToken')
    const [cookie = '', ...attributes] = login.headers.get('set-cookie')?.split('; ') ?? []
    expect(attributes).toEqual(
      expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict', 'Path=/api/auth']),
    )

    const headers = { ...byCookie, cookie }
    expect((await server.api.post('/auth/refresh', {}, { cookie })).status).toBe(401)
    const refreshed = await ok(server.api.post('/auth/refresh', undefined, headers))
    expect(Object.keys(refreshed)).toEqual(['accessToken', 'user'])

    const logout = await server.api.post('/auth/logout', {}, headers)
    expect(logout.headers.get('set-cookie')).toMatch(/^refresh_token=;/)
    expect((await server.api.post('/auth/refresh', {}, headers)).status).toBe(401)
  })

  test('the cookie works on a server without HTTPS', async () => {
    const server = await serverForTest()
    const login = await server.api.post('/auth/login', await server.createAgent(), byCookie)
    expect(login.headers.get('set-cookie')).toMatch(/^refresh_token=(?!.*Secure)/)
  })
})
