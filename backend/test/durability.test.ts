import { sql } from 'kysely'
import { afterAll, expect, test } from 'vitest'
import { folderForTest, serverForTest, storageForTest } from './perTest'
import { apiClient, ok, TEST_APP_SECRET } from './support'
import { buildCli } from './support/cliProcess'
import { newDealBatch, startWriters, storedIds } from './writers'

const KILLS = process.env.LONG ? 20 : 3

const cli = await buildCli()
afterAll(cli.dispose)

test(
  `killing the server ${KILLS} times under writes loses no acknowledged edit`,
  { timeout: KILLS * 20_000 },
  async () => {
    const env = { ...(await storageForTest()), APP_SECRET: TEST_APP_SECRET }
    const setUp = await serverForTest({ env })
    const { accessToken } = await setUp.createAgent()
    await setUp.close()

    const acknowledged = new Set<string>()
    let server = await cli.serve(env)
    for (let kill = 0; kill < KILLS; kill++) {
      const writers = startWriters(apiClient(server.url, accessToken))
      const enough = 30 + 21 * kill
      await expect
        .poll(() => writers.acknowledged.length, { timeout: 15_000 })
        .toBeGreaterThan(enough)
      await server.stop('SIGKILL')
      await writers.stop()

      server = await cli.serve(env)
      const api = apiClient(server.url, accessToken)
      const stored = await storedIds(api)
      for (const id of writers.acknowledged) acknowledged.add(id)
      expect([...acknowledged].filter((id) => !stored.has(id))).toEqual([])

      // A batch cut off by the kill is stored whole or not at all, and can be sent again.
      for (const batch of writers.unanswered) {
        expect([0, 3]).toContain(batch.ids.filter((id) => stored.has(id)).length)
        await ok(api.post('/sync', batch))
        for (const id of batch.ids) acknowledged.add(id)
      }
    }
    expect(await storedIds(apiClient(server.url, accessToken))).toEqual(acknowledged)
    await server.stop()
  },
)

test('a full disk is said plainly, stores no part of an edit, and passes once there is room', async () => {
  const server = await serverForTest({ dataDir: folderForTest() })
  const { api } = await server.createAgent()
  const [saved, waiting] = [newDealBatch(), newDealBatch('A long note. '.repeat(380))]
  await ok(api.post('/sync', saved))

  // SQLite raises a limit below the file's size to that size.
  await sql`pragma max_page_count = 1`.execute(server.db)
  const [deal] = waiting.edits
  const headers = { 'idempotency-key': deal!.id }
  for (const reply of [
    await api.post('/sync', waiting),
    await api.put(deal!.path, deal!.body, headers),
  ]) {
    expect([reply.status, reply.body]).toEqual([
      507,
      { message: "The server's disk is full, so this was not saved. Tell your brokerage." },
    ])
  }
  expect(await storedIds(api)).toEqual(new Set(saved.ids))

  await sql`pragma max_page_count = 1000000`.execute(server.db)
  await ok(api.post('/sync', waiting))
  expect(await storedIds(api)).toEqual(new Set([...saved.ids, ...waiting.ids]))
})

test('the embedded database flushes each commit to disk', async () => {
  const { db } = await serverForTest({ dataDir: folderForTest() })
  const FULL = 2
  expect((await sql`pragma synchronous`.execute(db)).rows).toEqual([{ synchronous: FULL }])
})
