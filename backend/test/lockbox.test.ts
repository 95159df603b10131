import { randomUUID } from 'node:crypto'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { NOT_A_CODE, VALIDITY_BACKWARDS } from '@agent-deal/shared'
import { describe, expect, test } from 'vitest'
import { HOUR_MS } from '../src/core/clock'
import { loadConfig } from '../src/core/config'
import { replaceAppSecret } from '../src/services/appSecret'
import { folderForTest, serverForTest } from './perTest'
import { ok, signIn, testClock, type TestServerOptions } from './support'

const DIGITS = '73915846'
const START = Date.parse('2027-03-10T12:00:00.000Z')
const at = (minutes: number) => new Date(START + minutes * 60_000).toISOString()

/** An agent with one deal under contract, and a code that is valid for five minutes each way. */
async function setUp(options: TestServerOptions = {}) {
  const clock = testClock(START)
  const server = await serverForTest({ clock, ...options })
  const brokerage = await server.createBrokerage()
  const agent = await brokerage.createAgent()
  const put = (path: string, fields: object) => agent.api.put(path, { updatedAt: at(0), ...fields })

  async function addDeal() {
    const deal = { address: '12 Oak St', stage: 'contract', contractPrice: 400_000 }
    return (await ok(put(`/deals/${randomUUID()}`, deal))).id as string
  }
  const dealId = await addDeal()
  const fields = { dealId, code: DIGITS, validFrom: at(-5), validUntil: at(5), updatedAt: at(-5) }
  const add = (changed: object = {}) => put(`/lockbox/${randomUUID()}`, { ...fields, ...changed })
  const { id } = await ok(add({ locationNote: 'Side gate' }))

  return {
    ...{ clock, server, brokerage, agent, dealId, id, fields, put, add, addDeal },
    edit: (changed: object) => put(`/lockbox/${id}`, changed),
    list: async (deal = dealId) => (await ok(agent.api.get(`/deals/${deal}/lockbox`))).codes,
    rows: () => server.context.db.selectFrom('lockboxCodes').selectAll().execute(),
  }
}

describe('reading and writing', () => {
  test('a code is listed on its own deal, and never cached', async () => {
    const { agent, dealId, id, list, addDeal } = await setUp()
    const reply = await agent.api.get(`/deals/${dealId}/lockbox`)
    const window = { validFrom: at(-5), validUntil: at(5) }
    const code = { id, dealId, code: DIGITS, locationNote: 'Side gate', ...window }
    expect(reply.body).toEqual({ codes: [{ ...code, lastSharedAt: null, updatedAt: at(-5) }] })
    expect(reply.headers.get('cache-control')).toBe('no-store')
    expect(await list(await addDeal())).toEqual([])
  })

  test('0042 keeps its zeros', async () => {
    const { edit, list } = await setUp()
    await ok(edit({ code: '0042' }))
    expect(await list()).toMatchObject([{ code: '0042' }])
  })

  test('the digits are left out before and after the window, and return when it is moved', async () => {
    const { clock, edit, list } = await setUp()
    expect(await ok(edit({ validFrom: at(1) }))).not.toHaveProperty('code')
    expect((await list())[0]).not.toHaveProperty('code')
    clock.advance(60_000)
    expect(await list()).toMatchObject([{ code: DIGITS }])
    clock.advance(4 * 60_000 + 1)
    expect((await list())[0]).not.toHaveProperty('code')
    expect(await ok(edit({ validUntil: at(60) }))).toMatchObject({ code: DIGITS })
  })

  test('bad input is refused by field, and changes nothing', async () => {
    const { add, edit, list } = await setUp()
    const before = await list()
    const refusals = [
      [add({ code: '123' }), { code: NOT_A_CODE }],
      [add({ code: 1234 }), { code: NOT_A_CODE }],
      [add({ code: undefined }), { code: NOT_A_CODE }],
      [add({ dealId: undefined }), { dealId: expect.stringContaining('must name its deal') }],
      [add({ validFrom: undefined }), { validFrom: expect.any(String) }],
      [add({ validUntil: undefined }), { validUntil: expect.any(String) }],
      [add({ locationNote: 'x'.repeat(201) }), { locationNote: expect.stringContaining('200') }],
      [edit({ validFrom: at(5) }), { validUntil: VALIDITY_BACKWARDS }],
      [edit({ updatedAt: undefined }), { updatedAt: expect.any(String) }],
    ] as const
    for (const [sent, fields] of refusals) {
      expect(await sent).toMatchObject({ status: 400, body: { reason: 'invalid', fields } })
    }
    expect(await list()).toEqual(before)
  })

  test('the later write wins each field, whichever arrives first', async () => {
    const { edit } = await setUp()
    await ok(edit({ code: '2222', updatedAt: at(-1) }))
    const merged = await ok(edit({ code: '1111', locationNote: 'Porch', updatedAt: at(-2) }))
    expect(merged).toMatchObject({ code: '2222', locationNote: 'Porch', updatedAt: at(-1) })
  })

  test('a clock set in the future does not lock later edits out', async () => {
    const { clock, edit } = await setUp()
    await ok(edit({ locationNote: 'Porch', updatedAt: new Date(START + HOUR_MS).toISOString() }))
    clock.advance(60_000)
    expect(await ok(edit({ locationNote: 'Garage', updatedAt: at(1) }))).toMatchObject({
      locationNote: 'Garage',
    })
  })

  test('writes at the same moment all count', async () => {
    const { edit, list } = await setUp()
    const changes = [{ code: '5555' }, { locationNote: 'Porch' }, { lastSharedAt: at(0) }]
    await Promise.all(changes.map((change) => ok(edit(change))))
    expect(await list()).toMatchObject([Object.assign({}, ...changes)])
  })

  test('a code stays on its deal, which must exist', async () => {
    const { add, addDeal, agent, edit } = await setUp()
    expect((await edit({ dealId: await addDeal() })).status).toBe(409)
    expect((await add({ dealId: randomUUID() })).status).toBe(404)
    expect((await agent.api.get(`/deals/${randomUUID()}/lockbox`)).status).toBe(404)
  })
})

describe('removal', () => {
  const marker = { dealId: null, sealedCode: null, details: null }

  test('a delete wins over any edit, and can be repeated', async () => {
    const { agent, edit, fields, id, list, rows } = await setUp()
    expect((await agent.api.delete(`/lockbox/${id}`)).status).toBe(204)
    expect((await agent.api.delete(`/lockbox/${id}`)).status).toBe(204)
    expect(await edit({ ...fields, updatedAt: at(9) })).toMatchObject({ status: 410 })
    expect(await list()).toEqual([])
    expect(await rows()).toMatchObject([marker])
  })

  test('closing a deal removes its codes alone, also in a batch, and it takes no more', async () => {
    const { add, addDeal, agent, dealId, edit, list } = await setUp()
    const otherDeal = await addDeal()
    await ok(add({ dealId: otherDeal }))
    const body = { stage: 'closed', closedOn: '2027-03-10', updatedAt: at(-9) }
    const close = { id: randomUUID(), method: 'PUT', path: `/deals/${dealId}`, body }
    const { results } = await ok(agent.api.post('/sync', { edits: [close] }))
    expect(results).toMatchObject([{ status: 200 }])

    expect(await list()).toEqual([])
    expect(await list(otherDeal)).toHaveLength(1)
    expect((await edit({ locationNote: 'Porch' })).status).toBe(410)
    expect(await add()).toMatchObject({ status: 409, body: { reason: 'conflict' } })
  })

  test('a refused close, and withdrawing, keep the codes', async () => {
    const { dealId, list, put } = await setUp()
    expect((await put(`/deals/${dealId}`, { stage: 'closed' })).status).toBe(400)
    await ok(put(`/deals/${dealId}`, { stage: 'withdrawn' }))
    expect(await list()).toHaveLength(1)
  })

  test('deleting a deal removes its codes', async () => {
    const { add, agent, dealId, edit, rows } = await setUp()
    await ok(agent.api.delete(`/deals/${dealId}`))
    expect(await rows()).toMatchObject([marker])
    expect((await agent.api.get(`/deals/${dealId}/lockbox`)).status).toBe(410)
    expect((await edit({ locationNote: 'Porch' })).status).toBe(410)
    expect((await add()).status).toBe(410)
  })
})

describe('secrecy', () => {
  test("a colleague's code is not found, before or after it is deleted", async () => {
    const { agent, brokerage, dealId, fields, id, list } = await setUp()
    const { api } = await brokerage.createAgent()
    const own = await ok(api.put(`/deals/${randomUUID()}`, { address: '9 Elm', updatedAt: at(0) }))
    const statuses = async () =>
      [
        await api.get(`/deals/${dealId}/lockbox`),
        await api.put(`/lockbox/${id}`, { locationNote: 'Porch', updatedAt: at(0) }),
        await api.put(`/lockbox/${id}`, { ...fields, dealId: own.id }),
        await api.put(`/lockbox/${randomUUID()}`, fields),
        await api.delete(`/lockbox/${id}`),
      ].map(({ status }) => status)

    expect(await statuses()).toEqual([404, 404, 404, 404, 404])
    expect(await list()).toMatchObject([{ locationNote: 'Side gate' }])
    await ok(agent.api.delete(`/deals/${dealId}`))
    expect(await statuses()).toEqual([404, 404, 404, 404, 404])
  })

  test('the digits are not in a pull, the log or the table', async () => {
    const { add, agent, edit, list, rows, server } = await setUp({ env: { LOG_LEVEL: 'debug' } })
    await ok(edit({ lastSharedAt: at(0) }))
    const refused = await add({ code: `${DIGITS}0` })
    expect(await list()).toMatchObject([{ code: DIGITS, lastSharedAt: at(0) }])
    expect(server.logs.join()).toContain('/lockbox/:id')
    const pull = await ok(agent.api.get('/sync'))
    expect(JSON.stringify([pull, server.logs, await rows(), refused.body])).not.toContain(DIGITS)
  })

  test("the digits are not in the database's files", async () => {
    const dataDir = folderForTest()
    await setUp({ dataDir })
    const files = readdirSync(dataDir).map((name) => readFileSync(join(dataDir, name), 'latin1'))
    expect(files.join()).toContain('Side gate')
    expect(files.join()).not.toContain(DIGITS)
  })

  test('the stored text shows neither that two codes are equal nor how long one is', async () => {
    const { add, rows } = await setUp()
    await ok(add())
    await ok(add({ code: '0042' }))
    const sealed = (await rows()).map(({ sealedCode }) => sealedCode)
    expect(new Set(sealed).size).toBe(3)
    expect(new Set(sealed.map((text) => text?.length)).size).toBe(1)
  })

  test('digits moved to another row, or damaged, do not open', async () => {
    const { add, id, list, rows, server } = await setUp()
    const [first] = await rows()
    const other = await ok(add({ code: '0042', validUntil: at(4) }))
    for (const sealedCode of [first?.sealedCode, 'damaged']) {
      const table = server.context.db.updateTable('lockboxCodes')
      await table.set({ sealedCode }).where('id', '=', other.id).execute()
      const [intact, broken] = await list()
      expect(intact).toMatchObject({ id, code: DIGITS })
      expect([broken.code, broken.unreadable]).toEqual([undefined, true])
    }
  })

  test('after the secret is replaced, a code keeps its note and can be entered again', async () => {
    const dataDir = folderForTest()
    const { agent, clock, dealId, id, rows, server } = await setUp({ dataDir })
    const env = { APP_SECRET: 'another secret, which is just as long as the first' }
    await replaceAppSecret(loadConfig({ ...env, DATA_DIR: dataDir }), server.context.db)
    expect(await rows()).toMatchObject([{ sealedCode: null }])
    await server.close()

    const restarted = await serverForTest({ clock, dataDir, env })
    const { api } = await signIn(restarted.url, agent.email)
    const { codes } = await ok(api.get(`/deals/${dealId}/lockbox`))
    expect(codes).toMatchObject([{ unreadable: true, locationNote: 'Side gate' }])
    const entered = await ok(api.put(`/lockbox/${id}`, { code: '0042', updatedAt: at(0) }))
    expect([entered.code, entered.unreadable]).toEqual(['0042', undefined])
  })
})
