import { randomUUID } from 'node:crypto'
import type { Pull } from '@agent-deal/shared'
import { expect, onTestFinished, test } from 'vitest'
import { apiClient, createTestDatabase, ok, startTestServer, TEST_DATABASE_URL } from './support'

const WRITERS = 8
const WRITES_EACH = 30

test.runIf(TEST_DATABASE_URL)(
  'a puller misses no change while two servers write to one PostgreSQL',
  async () => {
    const database = await createTestDatabase()
    const env = { DATABASE_URL: database.url }
    const behind = { now: () => Date.now() - 5_000 }
    const servers = await Promise.all([
      startTestServer({ env }),
      startTestServer({ env, clock: behind }),
    ])
    onTestFinished(async () => {
      await Promise.all(servers.map((server) => server.close()))
      await database.drop()
    })
    const agent = await servers[0].createAgent()
    const apiFor = (turn: number) => apiClient(servers[turn % 2]!.url, agent.accessToken)
    const put = (turn: number, path: string, fields: object) =>
      ok(apiFor(turn).put(path, { ...fields, updatedAt: new Date().toISOString() }))
    const dealId = randomUUID()
    await put(0, `/deals/${dealId}`, { address: '12 Alder Way' })

    const written = new Map<string, string>()
    let writing = true
    const writers = Promise.all(
      Array.from({ length: WRITERS }, async (_unused, writer) => {
        for (let turn = writer; turn < writer + WRITES_EACH; turn++) {
          const id = randomUUID()
          await put(turn, `/tasks/${id}`, { dealId, title: 'Created' })
          await put(turn + 1, `/tasks/${id}`, { title: `Renamed by ${writer}` })
          written.set(id, `Renamed by ${writer}`)
        }
      }),
    ).finally(() => (writing = false))

    const pulled = new Map<string, string>()
    let query = ''
    for (let turn = 0, last = false; !last; turn++) {
      last = !writing
      const { tasks, cursor } = await ok<Pull>(apiFor(turn).get(`/sync${query}`))
      for (const { id, title } of tasks) pulled.set(id, title)
      query = `?since=${cursor}`
    }
    await writers
    expect(pulled.size).toBe(WRITERS * WRITES_EACH)
    expect(pulled).toEqual(written)
  },
)
