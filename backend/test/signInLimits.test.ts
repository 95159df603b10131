import { expect, test } from 'vitest'
import { ATTEMPT_LIMITS } from '../src/services/attemptLimits'
import { resetLinkFor } from '../src/services/operator'
import { serverForTest, storageForTest } from './perTest'
import { followLink, TEST_PASSWORD, testClock, type TestServer } from './support'

const { signInsFromOneAddress, signInsFromAnywhere, windowMs } = ATTEMPT_LIMITS
const BEHIND_PROXY = { TRUST_PROXY: 'loopback' }

function logIn(server: TestServer, email: string, from = '192.0.2.1', password = TEST_PASSWORD) {
  return server.api.post('/auth/login', { email, password }, { 'x-forwarded-for': from })
}

/** Sends wrong passwords all at once, and counts how many were checked. */
async function guess(
  server: TestServer,
  email: string,
  count: number,
  from?: (n: number) => string,
) {
  const replies = await Promise.all(
    Array.from({ length: count }, (_, n) => logIn(server, email, from?.(n), 'wrong')),
  )
  return replies.filter(({ status }) => status === 401).length
}

const manyAddresses = (n: number) => `198.51.100.${n}`

test('guesses are limited alike for known and unknown emails, until the window ends', async () => {
  const clock = testClock()
  const server = await serverForTest({ clock })
  const agent = await server.createAgent()
  for (const email of [agent.email, 'nobody@example.com']) {
    expect(await guess(server, email, 12)).toBe(signInsFromOneAddress)
    expect(await logIn(server, email)).toMatchObject({
      status: 429,
      body: { reason: 'rate_limited', message: expect.stringContaining('in 15 minutes') },
    })
  }
  clock.advance(windowMs)
  expect((await logIn(server, agent.email)).status).toBe(200)
})

test("one address's guesses lock out neither a colleague there nor the agent elsewhere", async () => {
  const server = await serverForTest({ env: BEHIND_PROXY })
  const { admin, createAgent } = await server.createBrokerage()
  const agent = await createAgent()
  await guess(server, agent.email, 2 * signInsFromAnywhere)
  expect((await logIn(server, admin.email)).status).toBe(200)
  expect((await logIn(server, agent.email, '192.0.2.2')).status).toBe(200)
})

test('guesses from many addresses meet the limit for the account, which a reset lifts', async () => {
  const server = await serverForTest({ env: BEHIND_PROXY })
  const { email } = await server.createAgent()
  expect(await guess(server, email, 25, manyAddresses)).toBe(signInsFromAnywhere)
  expect((await logIn(server, email)).status).toBe(429)
  await followLink(server.url, (await resetLinkFor(server.context, email)).url)
  expect((await logIn(server, email)).status).toBe(200)
})

test('a forwarded address is ignored unless TRUST_PROXY names the proxy', async () => {
  const server = await serverForTest()
  expect(await guess(server, 'a@example.com', 12, manyAddresses)).toBe(signInsFromOneAddress)
})

test('successful sign-ins are not counted', async () => {
  const server = await serverForTest()
  const { email } = await server.createAgent()
  for (let count = 0; count <= signInsFromAnywhere; count++) {
    expect((await logIn(server, email)).status).toBe(200)
  }
})

test('servers on one database share the count', async () => {
  const env = await storageForTest()
  const [first, second] = [await serverForTest({ env }), await serverForTest({ env })]
  expect(await guess(first, 'a@example.com', 5)).toBe(5)
  expect(await guess(second, 'a@example.com', 5)).toBe(signInsFromOneAddress - 5)
})
