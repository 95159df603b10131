import { describe, expect, test } from 'vitest'
import { ATTEMPT_LIMITS } from '../src/services/attemptLimits'
import { mailServerForTest, serverForTest } from './perTest'
import { followLink, ok, TEST_PASSWORD, tokenIn } from './support'

const INVITE = { email: 'new@example.com', splitPct: 70, perDealFee: 500 }

describe('an invite', () => {
  test("is mailed with a working link, and the brokerage's name stays text", async () => {
    const mailServer = await mailServerForTest()
    const server = await serverForTest({ env: mailServer.env })
    const { admin } = await server.createBrokerage()
    await ok(admin.api.patch('/brokerage', { name: '<b>Peña</b>\r\nBcc: other@example.com' }))

    const reply = await ok(admin.api.post('/team/invite', INVITE))
    expect(reply.mail).toBe('sent')
    const mail = await mailServer.nextMailTo(INVITE.email)
    expect(mail).toMatchObject({
      to: [INVITE.email],
      subject: 'Join <b>Peña</b> Bcc: other@example.com on Agent Deal',
      parsed: { html: false },
    })
    expect(mail.text).toContain(reply.inviteUrl)
    expect((await followLink(server.url, mail.text)).user.status).toBe('active')
  })

  test.each([
    ['is down', 'failed'],
    ['never answers', 'failed'],
    ['refuses the password', 'failed'],
    ['is not set', 'off'],
  ])('still works when the mail server %s', async (fault, outcome) => {
    const mailServer = await mailServerForTest({ stalled: fault === 'never answers' })
    if (fault === 'is down') await mailServer.close()
    const env = { ...mailServer.env }
    if (fault === 'refuses the password') env.SMTP_URL = env.SMTP_URL.replace('word', 'wrong')
    if (fault === 'is not set') env.SMTP_URL = ''
    const server = await serverForTest({ env })
    const { admin } = await server.createBrokerage()

    const reply = await ok(admin.api.post('/team/invite', INVITE))
    expect(reply.mail).toBe(outcome)
    expect((await followLink(server.url, reply.inviteUrl)).email).toBe(INVITE.email)
    await mailServer.close()
    await server.close()
    expect(server.logs.join().includes('An invite was not mailed')).toBe(outcome === 'failed')
  })
})

describe('Forgot password', () => {
  test('answers alike for any email, and mails only an account that is in use', async () => {
    const mailServer = await mailServerForTest()
    const server = await serverForTest({ env: mailServer.env })
    const { admin, createAgent } = await server.createBrokerage()
    const disabled = await createAgent()
    await ok(admin.api.patch(`/team/${disabled.id}`, { status: 'disabled' }))

    for (const email of ['nobody@example.com', disabled.email, admin.email.toUpperCase()]) {
      const { status, body } = await server.api.post('/auth/forgot', { email })
      expect([status, body]).toEqual([202, { byMail: true }])
    }
    const { text } = await mailServer.nextMailTo(admin.email)
    expect((await followLink(server.url, text)).id).toBe(admin.id)
    await server.close()
    const resets = mailServer.received.filter(({ subject }) => subject.startsWith('Reset'))
    expect(resets.map(({ to }) => to)).toEqual([[admin.email]])
  })

  test('cannot flood an inbox, and a shutdown waits for the mail in hand', async () => {
    const mailServer = await mailServerForTest()
    const server = await serverForTest({ env: mailServer.env })
    const { admin } = await server.createBrokerage()
    for (let count = 0; count < 6; count++) await ok(server.api.post('/auth/forgot', admin))
    await server.close()
    expect(mailServer.received).toHaveLength(ATTEMPT_LIMITS.resetMails)
  })

  test('answers without waiting for the mail server', async () => {
    const mailServer = await mailServerForTest({ stalled: true })
    const server = await serverForTest({ env: mailServer.env })
    const { admin } = await server.createBrokerage()
    expect(await ok(server.api.post('/auth/forgot', admin))).toEqual({ byMail: true })
    expect(server.logs).toEqual([])
    await mailServer.close()
    await server.close()
    expect(server.logs.join()).toContain('A reset mail was not sent')
  })

  test('says when the server has no mail', async () => {
    const server = await serverForTest()
    expect(await ok(server.api.post('/auth/forgot', INVITE))).toEqual({ byMail: false })
  })
})

test('the fullest log holds no password, token or link', async () => {
  const mailServer = await mailServerForTest()
  const server = await serverForTest({ env: { ...mailServer.env, LOG_LEVEL: 'debug' } })
  const { admin } = await server.createBrokerage()
  const { inviteUrl } = await ok(admin.api.post('/team/invite', INVITE))
  for (const url of [inviteUrl, inviteUrl.replace('/set', '/%zz'), inviteUrl.replace('?', '')]) {
    await (await fetch(url)).arrayBuffer()
  }
  const agent = await followLink(server.url, inviteUrl)
  await ok(server.api.post('/auth/refresh', agent))
  await server.api.post('/auth/login', { email: agent.email, password: `${TEST_PASSWORD}!` })
  await server.api.post('/auth/login', Buffer.from(`{"password": ${TEST_PASSWORD}`))
  await ok(server.api.post('/auth/forgot', agent))
  const reset = await mailServer
    .nextMailTo(agent.email)
    .then(() => mailServer.nextMailTo(agent.email))
  await server.close()

  const log = server.logs.join()
  expect(log).toContain('/api/auth/login')
  const tokens = [tokenIn(inviteUrl), tokenIn(reset.text), agent.accessToken, agent.refreshToken]
  for (const secret of [...tokens, 'maple', 'p%40ss', 'p@ss']) expect(log).not.toContain(secret)
})
