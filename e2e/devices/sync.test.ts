import { randomUUID } from 'node:crypto'
import {
  acceptOffer,
  addOffer,
  deleteChild,
  deleteDeal,
  moveStage,
  putDeal,
  putTask,
  tickDeadline,
} from '@agent-deal/shared'
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { ok, startTestServer, type TestServer, type TestUser } from '../../backend/test/support'
import { FAULTS, TestDevice } from './support'

const DAY_MS = 86_400_000

let server: TestServer
let agent: TestUser
let phone: TestDevice
let tablet: TestDevice
let dealId: string
let task: { id: string; dealId: string }

beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())

beforeEach(async () => {
  agent = await server.createAgent()
  phone = await TestDevice.signedIn(server.url, agent)
  dealId = await phone.addDeal()
  task = await phone.addTask(dealId)
  await phone.sync()
  tablet = await TestDevice.signedIn(server.url, agent)
  phone.network.requests.length = 0
})

const onServer = () => ok(agent.api.get('/sync'))
const syncBoth = async () => {
  for (const device of [phone, tablet, phone]) await device.sync()
}

describe('sending', () => {
  test('one edit goes to its own route, and a backlog in one request', async () => {
    await phone.save(putTask(task, { done: true }))
    await phone.sync()
    expect(phone.network.requests.splice(0)).toEqual([`PUT /tasks/${task.id}`, 'GET /sync'])

    for (let count = 0; count < 200; count++) await phone.addTask(dealId)
    await phone.sync()
    expect(phone.network.requests).toEqual(['POST /sync'])
    expect(phone.state.unsentCount).toBe(0)
    expect((await onServer()).tasks).toHaveLength(201)
  })

  test('a backlog is cut by count and by size', async () => {
    for (let count = 0; count < 600; count++) await phone.save(putTask(task, { done: true }))
    for (let count = 0; count < 450; count++)
      await phone.addTask(dealId, { note: 'é'.repeat(5000) })
    await phone.sync()
    expect(phone.state).toMatchObject({ unsentCount: 0, refused: [], problem: null })
    expect((await onServer()).tasks).toHaveLength(451)
  })

  test('an edit shows before it is on disk, and starts a sync by itself', async () => {
    const saving = phone.save(putTask(task, { done: true }))
    expect(phone.file(dealId).tasks[0]?.done).toBe(true)
    await saving
    expect([...phone.timers.values()]).toEqual([0])
    phone.runTimers()
    await expect.poll(async () => (await onServer()).tasks[0].done).toBe(true)
  })

  test.each(FAULTS)('%s loses nothing, alone or in a batch, across a restart', async (fault) => {
    for (const count of [1, 2]) {
      for (let made = 0; made < count; made++) await phone.addTask(dealId)
      phone.network.failNext(fault)
      await phone.sync()
      await phone.start()
      await phone.sync()
    }
    expect(phone.state).toMatchObject({ unsentCount: 0, refused: [], problem: null })
    expect((await onServer()).tasks).toHaveLength(4)
    expect(phone.file(dealId).tasks).toHaveLength(4)
  })

  test('after a 503 and a restart, the edit arrives exactly once', async () => {
    await phone.save(putTask(task, { title: 'From the phone' }))
    phone.network.failNext('serverError', 'lostReply')
    await phone.sync()
    expect(phone.state).toMatchObject({ unsentCount: 1, problem: { cause: 'server' } })
    await phone.sync()

    // The same stamp as the phone's edit, which a second application would therefore overwrite.
    const { updatedAt } = (await onServer()).tasks[0]
    await ok(agent.api.put(`/tasks/${task.id}`, { title: 'Changed since', updatedAt }))
    await phone.start()
    await phone.sync()
    expect(phone.file(dealId).tasks).toMatchObject([{ title: 'Changed since' }])
  })

  test('failed syncs are tried again after longer and longer waits', async () => {
    phone.network.offline = true
    const waits = []
    for (let attempt = 0; attempt < 9; attempt++) {
      await phone.sync()
      waits.push(...phone.timers.values())
    }
    expect(phone.state.problem?.cause).toBe('offline')
    expect(waits).toHaveLength(9)
    expect(waits[3]).toBeGreaterThan(4 * waits[0]!)
    expect(Math.max(...waits)).toBeLessThanOrEqual(60_000)
  })
})

describe('two devices', () => {
  test("an edit sent with yesterday's time still reaches the other device", async () => {
    const yesterday = new Date(Date.now() - DAY_MS).toISOString()
    await ok(agent.api.put(`/tasks/${task.id}`, { note: 'Made offline', updatedAt: yesterday }))
    await tablet.sync()
    expect(tablet.file(dealId).tasks[0]?.note).toBe('Made offline')
  })

  test('edits to different fields both stand; on one field the later does', async () => {
    await phone.save(putTask(task, { title: 'Earlier', note: 'Phone note' }))
    await new Promise((resolve) => setTimeout(resolve, 300))
    await tablet.save(putTask(task, { title: 'Later', dueOn: '2027-03-10' }))
    await tablet.sync()
    await syncBoth()
    for (const device of [phone, tablet]) {
      expect(device.file(dealId).tasks).toMatchObject([
        { title: 'Later', note: 'Phone note', dueOn: '2027-03-10' },
      ])
    }
  })

  test('a clock that is set back cannot make an edit lose to what it replaced', async () => {
    let skew = 0
    const slow = await TestDevice.signedIn(server.url, agent, { now: () => Date.now() + skew })
    skew = -DAY_MS
    await slow.save(putTask(task, { title: 'Renamed' }))
    await slow.sync()
    expect((await onServer()).tasks[0].title).toBe('Renamed')
  })

  test('a reply that is read hours late, on waking, does not date later edits back', async () => {
    let asleepMs = 0
    const sleeper = await TestDevice.signedIn(server.url, agent, {
      now: () => Date.now() + asleepMs,
    })
    sleeper.network.beforeReply = () => void (asleepMs = DAY_MS)
    await sleeper.sync()
    const lagMs = Date.now() + asleepMs - Date.parse(sleeper.stores.records.stamp())
    expect(lagMs).toBeLessThan(DAY_MS / 2)
  })

  test('a task deleted on one while the other edits it offline stays deleted on both', async () => {
    await phone.save(deleteChild('tasks', task))
    await tablet.save(putTask(task, { note: 'Gate code is with the seller' }))
    await syncBoth()
    expect(phone.file(dealId).tasks).toEqual([])
    expect(tablet.file(dealId).tasks).toEqual([])
    expect(tablet.state.refused).toMatchObject([
      {
        message: 'That task was deleted.',
        edits: [{ subject: 'Order the survey', body: { note: 'Gate code is with the seller' } }],
      },
    ])
  })

  test('a refused create takes its later edits into one notice, kept until dismissed', async () => {
    await phone.save(deleteDeal(dealId))
    const added = await tablet.addTask(dealId, { title: 'Call the lender' })
    await tablet.save(putTask(added, { note: 'Ask about the rate lock' }))
    await syncBoth()
    await tablet.start()
    const [notice, ...others] = tablet.state.refused
    expect(others).toEqual([])
    expect(notice?.edits.map(({ body }) => body)).toMatchObject([
      { title: 'Call the lender' },
      { note: 'Ask about the rate lock' },
    ])
    expect(tablet.state.files.all()).toEqual([])

    await tablet.stores.records.dismissRefused(notice!.id)
    await tablet.start()
    expect(tablet.state).toMatchObject({ refused: [], unsentCount: 0 })
  })

  test('creating and deleting a task, sent twice, raises no notice', async () => {
    await phone.save(deleteChild('tasks', await phone.addTask(dealId)))
    phone.network.failNext('lostReply')
    await phone.sync()
    await phone.sync()
    expect(phone.state).toMatchObject({ refused: [], unsentCount: 0 })
  })

  test('a stage change made on an outdated deal is refused and shown', async () => {
    await phone.save(moveStage(phone.file(dealId), 'contract'))
    await tablet.save(moveStage(tablet.file(dealId), 'withdrawn'))
    await syncBoth()
    expect(tablet.file(dealId).deal.stage).toBe('contract')
    expect(tablet.state.refused[0]?.message).toContain('already moved to Contract')
  })

  test('a backlog that brings the first pull with it gets the time that a first pull needs', async () => {
    await phone.save(putTask(task, { title: 'Renamed' }), putTask(task, { note: 'Noted' }))
    for (const key of phone.disk.entries.keys()) {
      if (key.includes('/synced/')) phone.disk.entries.delete(key)
    }
    await phone.start()
    phone.network.faultFor = ({ url, timeout = 0 }) =>
      url === '/sync' && timeout < 60_000 ? 'timeout' : undefined
    await phone.sync()
    expect(phone.state).toMatchObject({ problem: null, unsentCount: 0 })
    expect(phone.file(dealId).tasks).toMatchObject([{ title: 'Renamed', note: 'Noted' }])
  })

  test('a tick made offline does not hide a deadline that was extended meanwhile', async () => {
    await phone.save(putDeal(dealId, { inspectionBy: '2027-03-10' }))
    await syncBoth()
    await phone.save(putDeal(dealId, { inspectionBy: '2027-03-17' }))
    await tablet.save(tickDeadline(tablet.file(dealId).deal, 'inspectionBy', true))
    await syncBoth()
    expect(phone.file(dealId).deal).toMatchObject({
      inspectionBy: '2027-03-17',
      inspectionMet: false,
    })
    expect(tablet.state.refused[0]?.message).toContain('moved to March 17, 2027')
  })

  test('a first pull of several pages arrives whole', async () => {
    const updatedAt = new Date().toISOString()
    for (let batch = 0; batch < 11; batch++) {
      const edits = Array.from({ length: 500 }, () => ({
        id: randomUUID(),
        method: 'PUT',
        path: `/tasks/${randomUUID()}`,
        body: { dealId, title: 'One of many', updatedAt },
      }))
      await ok(agent.api.post('/sync', { edits }))
    }
    // The deal now changed last, so its tasks arrive a page ahead of it.
    await ok(agent.api.put(`/deals/${dealId}`, { city: 'Salem', updatedAt }))
    const fresh = await TestDevice.signedIn(server.url, agent)
    expect(fresh.network.requests.filter((line) => line === 'GET /sync')).toHaveLength(2)
    expect(fresh.file(dealId).tasks).toHaveLength(5_501)
  })
})

describe('undo', () => {
  test('nothing behind a held edit is sent, and undoing removes only that edit', async () => {
    const held = phone.stores.records.hold([deleteChild('tasks', task)], () => {})
    await phone.save(putDeal(dealId, { city: 'Salem' }))
    await phone.sync()
    expect(phone.file(dealId).tasks).toEqual([])
    expect(await onServer()).toMatchObject({ deals: [{ city: '' }], tasks: [{ id: task.id }] })

    expect(await held.undo()).toBe(true)
    await phone.start()
    await phone.sync()
    expect(await onServer()).toMatchObject({ deals: [{ city: 'Salem' }], tasks: [{ id: task.id }] })
  })

  test('closing the app ends the hold, and the edit stands', async () => {
    await phone.stores.records.hold([deleteChild('tasks', task)], () => {}).saved
    await phone.start()
    await phone.sync()
    expect((await onServer()).tasks).toEqual([])
  })

  test('a further decision on the deal ends the hold', async () => {
    await phone.save(addOffer({ id: randomUUID(), dealId }, { price: 400_000 }))
    const file = phone.file(dealId)
    let ended = 0
    const held = phone.stores.records.hold(
      [acceptOffer(file, file.offers[0]!, '2027-03-01')],
      () => ended++,
    )
    await phone.save(moveStage(phone.file(dealId), 'closing'))
    expect(ended).toBe(1)
    expect(await held.undo()).toBe(false)
    await phone.sync()
    expect((await onServer()).deals).toMatchObject([{ stage: 'closing', contractPrice: 400_000 }])
  })
})
