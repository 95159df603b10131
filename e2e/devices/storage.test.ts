import { DISABLED_MESSAGE, moveStage, putDeal, putTask } from '@agent-deal/shared'
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import {
  ok,
  startTestServer,
  type TestBrokerage,
  type TestServer,
  type TestUser,
} from '../../backend/test/support'
import { TestDevice } from './support'

let server: TestServer
let brokerage: TestBrokerage
let agent: TestUser
let phone: TestDevice
let dealId: string

beforeAll(async () => {
  server = await startTestServer()
  brokerage = await server.createBrokerage()
})
afterAll(() => server.close())

beforeEach(async () => {
  agent = await brokerage.createAgent()
  phone = await TestDevice.signedIn(server.url, agent)
  dealId = await phone.addDeal({ address: '9 Private Lane' })
  await phone.sync()
})

const keyEndingIn = (end: string) =>
  [...phone.disk.entries.keys()].find((key) => key.endsWith(end))!
const setStatus = (status: string) => ok(brokerage.admin.api.patch(`/team/${agent.id}`, { status }))

describe('the device store', () => {
  test('opens offline with synced and unsent work, past deals included', async () => {
    const pastId = await phone.addDeal({ address: '1 Old Road' })
    await phone.save(moveStage(phone.file(pastId), 'withdrawn'))
    await phone.sync()
    phone.network.offline = true
    await phone.addTask(dealId)
    await phone.start()
    expect(phone.session).toMatchObject({ status: 'signedIn', brokerage: { franchiseFeePct: 5 } })
    expect(phone.state.files.active().map(({ id }) => id)).toEqual([dealId])
    expect(phone.state.files.all()).toHaveLength(2)
    expect(phone.file(dealId).tasks).toHaveLength(1)
  })

  test('a full disk gives a clear message and never a false save', async () => {
    phone.disk.full = true
    await expect(phone.addTask(dealId)).rejects.toThrow(/Not saved.*storage is full/)
    expect(phone.file(dealId).tasks).toEqual([])
    await phone.sync()
    expect((await ok(agent.api.get('/sync'))).tasks).toEqual([])
  })

  test('a pull that cannot be stored keeps the queue, and is stored once there is room', async () => {
    await phone.addTask(dealId)
    phone.disk.full = true
    await phone.sync()
    expect(phone.state.problem?.cause).toBe('storage')
    expect(keyEndingIn('/edit/0000000001')).toBeDefined()

    phone.disk.full = false
    await phone.sync()
    phone.network.offline = true
    await phone.start()
    expect(phone.state.unsentCount).toBe(0)
    expect(phone.file(dealId).tasks).toHaveLength(1)
  })

  test.each([
    ['a cut-off deal', () => keyEndingIn(dealId), '{"id":"'],
    ['a deal of the wrong shape', () => keyEndingIn(dealId), '{"tasks":7}'],
    ['a missing deal', () => keyEndingIn(dealId), undefined],
    ['a damaged cursor', () => keyEndingIn('/progress'), '\0\0'],
    ['a damaged list of active deals', () => keyEndingIn('/active'), 'null'],
  ])('%s costs a fresh pull at most, never the queue', async (_name, keyOf, text) => {
    await phone.addTask(dealId, { title: 'Still here' })
    if (text === undefined) phone.disk.entries.delete(keyOf())
    else phone.disk.entries.set(keyOf(), text)
    await phone.start()
    await phone.sync()
    expect(phone.file(dealId)).toMatchObject({
      deal: { address: '9 Private Lane' },
      tasks: [{ title: 'Still here' }],
    })
  })

  test('a damaged edit is reported, and those behind it still go', async () => {
    await phone.save(putDeal(dealId, { city: 'Salem' }))
    await phone.addTask(dealId)
    phone.disk.entries.set(keyEndingIn('/edit/0000000001'), '{"id"')
    await phone.start()
    await phone.sync()
    expect(phone.state.refused).toMatchObject([{ message: expect.stringContaining('damaged') }])
    expect((await ok(agent.api.get('/sync'))).tasks).toHaveLength(1)
  })

  test('a change that breaks a rule is refused before it is queued', async () => {
    const task = await phone.addTask(dealId)
    const changes = [putDeal(dealId, { city: 'Salem' }), putTask(task, { title: ' ' })]
    await expect(phone.save(...changes)).rejects.toThrow('Enter a title.')
    expect(phone.file(dealId).deal.city).toBe('')
    expect(phone.state.unsentCount).toBe(1)
  })
})

describe('signing out', () => {
  test('leaves nothing of the first agent for the next, even a reply in flight', async () => {
    await phone.addTask(dealId, { title: 'Private task' })
    phone.network.offline = true
    await phone.stores.session.signOut()
    phone.network.offline = false
    await phone.signIn(agent)

    phone.network.beforeReply = () => {
      phone.network.beforeReply = () => {}
      return phone.stores.session.signOut()
    }
    await ok(
      agent.api.put(`/deals/${dealId}`, { city: 'Salem', updatedAt: new Date().toISOString() }),
    )
    await phone.sync()
    expect(phone.disk.entries.size).toBe(0)
    expect(phone.disk.refreshToken).toBeUndefined()

    const next = await brokerage.createAgent()
    await phone.signIn(next)
    expect(phone.state.files.all()).toEqual([])
    expect(phone.disk.dump()).not.toMatch(/Private/)
    expect((await ok(agent.api.get('/sync'))).tasks).toEqual([])
  })

  test("a forced sign-out keeps unsent work for that agent's return, and for nobody else", async () => {
    await phone.addTask(dealId, { title: 'Unsent task' })
    await setStatus('disabled')
    await phone.sync()
    expect(phone.session).toMatchObject({ status: 'signedOut', message: DISABLED_MESSAGE })

    const other = await brokerage.createAgent()
    phone.network.requests.length = 0
    await phone.signIn(other)
    expect(phone.state).toMatchObject({ unsentCount: 0, refused: [] })
    expect(phone.network.requests.filter((line) => !line.includes('/auth/'))).toEqual(['GET /sync'])
    await phone.stores.session.signOut()

    await setStatus('active')
    await phone.signIn(agent)
    expect(phone.state.unsentCount).toBe(0)
    expect(phone.file(dealId).tasks).toMatchObject([{ title: 'Unsent task' }])
  })

  test.each(['lostReply', 'wifiPortal', 'serverError', 'rateLimited'] as const)(
    '%s during a token refresh signs nobody out',
    async (fault) => {
      await phone.start()
      phone.network.failNext(fault)
      await phone.sync()
      await phone.sync()
      expect(phone.session.status).toBe('signedIn')
      expect(phone.state.problem).toBeNull()
    },
  )
})
