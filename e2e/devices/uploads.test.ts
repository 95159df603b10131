import { randomUUID } from 'node:crypto'
import { deleteChild, deleteDeal, documentsOf } from '@agent-deal/shared'
import sharp from 'sharp'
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

/** Told apart by their widths. */
const WIDTHS = [10, 20]
const photos = await Promise.all(
  WIDTHS.map(async (width) => {
    const image = sharp({ create: { width, height: 8, channels: 3, background: 'white' } })
    return `data:image/jpeg;base64,${(await image.jpeg().toBuffer()).toString('base64')}`
  }),
)

const filing = (id = dealId) => ({ deal: phone.file(id).deal, type: 'addendum' as const })
const capture = () => phone.stores.uploads.file(photos, filing())
const local = () => phone.stores.uploads.store.getState().documents
const pull = () => ok(agent.api.get('/sync'))
const pagePuts = () => phone.network.requests.filter((line) => /^PUT .*pages/.test(line))

async function settle() {
  await phone.sync()
  await phone.stores.uploads.idle()
}

async function expectFiledOnce(to = dealId) {
  await settle()
  const documents = (await pull()).documents.filter((row: { dealId: string }) => row.dealId === to)
  expect(documents).toMatchObject([{ pageCount: 2, uploadState: 'done' }])
  for (const [index, width] of WIDTHS.entries()) {
    const page = await ok(agent.api.get(`/documents/${documents[0].id}/pages/${index + 1}`))
    expect((await sharp(page).metadata()).width).toBe(width)
  }
  expect(phone.file(to).documents).toEqual(documents)
  expect([...local(), ...phone.disk.pages.keys()]).toEqual([])
}

beforeAll(async () => {
  server = await startTestServer()
  brokerage = await server.createBrokerage()
})
afterAll(() => server.close())

beforeEach(async () => {
  agent = await brokerage.createAgent()
  phone = await TestDevice.signedIn(server.url, agent)
  dealId = await phone.addDeal()
  await phone.sync()
})

test('a document goes from queued to done, shown exactly once throughout', async () => {
  const shown: string[] = []
  const look = () => {
    const states = documentsOf(phone.file(dealId), local())
      .map((each) => each.uploadState)
      .join()
    if (states !== (shown.at(-1) ?? '')) shown.push(states)
  }
  phone.stores.uploads.store.subscribe(look)
  phone.stores.records.store.subscribe(look)
  const id = await capture()
  await expectFiledOnce()
  expect(shown).toEqual(['queued', 'uploading', 'done'])
  phone.network.failNext('expiredToken')
  expect(await phone.stores.uploads.pageUri(id, 2)).toMatch(/^data:image\/jpeg;base64,\/9j\//)
})

test('offline, pages wait through a restart for a deal that was itself made offline', async () => {
  phone.network.offline = true
  dealId = await phone.addDeal()
  await capture()
  await phone.start()
  for (let round = 0; round < 6; round++) await settle().then(() => phone.runTimers())
  expect(local()).toMatchObject([{ uploadState: 'queued', problem: null, unfiled: false }])
  expect(phone.stores.unsentWork()).toEqual({ edits: 1, pages: 2 })
  await settle()
  phone.network.offline = false
  await expectFiledOnce()
})

test('closing the app at any step of an upload loses no page and doubles none', async () => {
  for (let closeAt = 0, steps = Infinity; closeAt < steps; closeAt++) {
    dealId = await phone.addDeal()
    await phone.sync()
    steps = 0
    const step = () => void (steps++ === closeAt && phone.kill())
    phone.disk.beforeChange = phone.network.beforeReply = phone.network.faultFor = step
    const filed = await capture().then(Boolean, () => false)
    await phone.stores.uploads.idle()
    phone.disk.beforeChange = phone.network.beforeReply = phone.network.faultFor = () => undefined
    if (steps > closeAt) steps = Infinity
    await phone.start()
    if (!filed) await capture()
    await expectFiledOnce()
  }
})

test.each(['serverError', 'lostRequest', 'wifiPortal'] as const)(
  'after %s it retries three times with backoff, then waits for Retry',
  async (fault) => {
    phone.network.faultFor = ({ url }) => (url?.includes('pages') ? fault : undefined)
    const id = await capture()
    for (const delay of [2_000, 10_000, 30_000]) {
      await settle()
      expect([...phone.timers.values()]).toEqual([delay])
      phone.runTimers()
    }
    await settle()
    await phone.start()
    await settle()
    expect(local()).toMatchObject([{ uploadState: 'failed', problem: expect.any(String) }])
    expect(pagePuts()).toHaveLength(4)
    phone.network.failNext()
    await phone.stores.uploads.retry(id)
    await expectFiledOnce()
  },
)

test('pages whose deal was deleted elsewhere can be filed to another', async () => {
  const otherId = await phone.addDeal()
  await phone.sync()
  await ok(agent.api.delete(`/deals/${dealId}`))
  const id = await capture()
  await settle()
  await phone.start()
  await settle()
  expect(local()).toMatchObject([{ unfiled: true, address: '12 Alder Way' }])
  await phone.stores.uploads.refile(id, filing(otherId))
  await expectFiledOnce(otherId)
})

test('deleting a deal removes all that is on it, on the server and on the device', async () => {
  const [offerId, updatedAt] = [randomUUID(), new Date().toISOString()]
  const terms = {
    buyerLabel: 'Lee',
    price: 1,
    proposedCloseOn: '2099-01-01',
    expiresAt: '2099-01-01T00:00:00Z',
  }
  await ok(agent.api.put(`/offers/${offerId}`, { dealId, ...terms, updatedAt }))
  await ok(agent.api.put(`/counters/${randomUUID()}`, { offerId, price: 2, updatedAt }))
  const id = await capture()
  await expectFiledOnce()
  phone.network.offline = true
  await capture()
  await phone.save(deleteDeal(dealId))
  await settle()
  phone.network.offline = false
  await settle()
  expect(await pull()).toMatchObject({ deals: [], offers: [], counters: [], documents: [] })
  const pages = server.context.db.selectFrom('pages').select('number').where('documentId', '=', id)
  expect([...(await pages.execute()), ...local(), ...phone.disk.pages.keys()]).toEqual([])
  expect(phone.disk.dump()).not.toContain(dealId)
})

test('a document deleted while it is being announced does not come back', async () => {
  phone.network.faultFor = async ({ url }) => {
    if (url !== '/documents') return undefined
    await phone.save(deleteChild('documents', local()[0]!))
    await phone.sync()
  }
  await capture()
  await settle().then(settle)
  expect([...(await pull()).documents, ...local(), ...phone.state.refused]).toEqual([])
})

test('a full disk gives a clear message and keeps no half of a document', async () => {
  phone.disk.beforeChange = () => void (phone.disk.full ||= phone.disk.pages.size === 1)
  await expect(capture()).rejects.toThrow(/Not saved.*storage is full/)
  expect([...local(), ...phone.disk.pages.keys()]).toEqual([])
})

describe('damage on the device', () => {
  /** Files a document with no signal, and starts the app again after `damage`. */
  async function captureThen(damage: (id: string) => void) {
    phone.network.offline = true
    const id = await capture()
    await settle()
    damage(id)
    phone.network.offline = false
    await phone.start()
    await settle()
    return id
  }
  const garbleEntry = (id: string) =>
    phone.disk.entries.set(`v1/unsent/${agent.id}/upload/${id}`, '{"key":')
  const loseFirstPage = (id: string) => phone.disk.pages.delete(`${agent.id}/${id}-1.jpg`)

  test("a damaged entry's pages are offered for filing again", async () => {
    const id = await captureThen(garbleEntry)
    expect(local()).toMatchObject([{ id, unfiled: true, pageCount: 2 }])
    await phone.stores.uploads.refile(id, filing())
    await expectFiledOnce()
  })

  test('a missing page is named, the others stay readable, and later documents go', async () => {
    const id = await captureThen(loseFirstPage)
    while (phone.timers.size > 0) {
      phone.runTimers()
      await settle()
    }
    const nextId = await capture()
    await settle()
    const problem = expect.stringContaining('Page 1 is missing')
    expect(local()).toMatchObject([{ id, uploadState: 'failed', problem }])
    expect(await phone.stores.uploads.pageUri(id, 2)).toBe(photos[1])
    const done = phone.file(dealId).documents.filter(({ uploadState }) => uploadState === 'done')
    expect(done).toMatchObject([{ id: nextId }])
  })

  test('with both, the page that is left is not taken for a leftover', async () => {
    const id = await captureThen((id) => [garbleEntry(id), loseFirstPage(id)])
    expect([...phone.disk.pages.values()]).toEqual([photos[1]])
    expect(await phone.stores.uploads.pageUri(id, 2)).toBe(photos[1])
  })
})

test('a forced sign-out keeps pages for their owner alone, and a chosen one clears them', async () => {
  const setStatus = (status: string) =>
    ok(brokerage.admin.api.patch(`/team/${agent.id}`, { status }))
  await setStatus('disabled')
  await capture()
  await phone.stores.uploads.idle()
  expect(phone.session.status).toBe('signedOut')
  await phone.signIn(await brokerage.createAgent())
  await settle()
  expect([...local(), ...pagePuts()]).toEqual([])
  await phone.stores.session.signOut()

  await setStatus('active')
  await phone.signIn(agent)
  await settle()
  expect(phone.file(dealId).documents).toMatchObject([{ uploadState: 'done' }])
  phone.network.offline = true
  await capture()
  await phone.stores.session.signOut()
  expect(phone.disk.pages.size).toBe(0)
})
