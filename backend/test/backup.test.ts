import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import Sqlite from 'better-sqlite3'
import { afterAll, expect, test } from 'vitest'
import { databaseFile } from '../src/db'
import { folderForTest, serverForTest } from './perTest'
import { apiClient, ok, signIn, TEST_APP_SECRET } from './support'
import { buildCli } from './support/cliProcess'
import { newDealBatch, startWriters, storedIds } from './writers'

const cli = await buildCli()
afterAll(cli.dispose)

const failure = (message: string) => ({ code: 1, stderr: expect.stringContaining(message) })

async function setUp() {
  const env = { DATA_DIR: folderForTest(), APP_SECRET: TEST_APP_SECRET }
  const server = await serverForTest({ env })
  const agent = await server.createAgent()
  const batch = newDealBatch()
  await ok(agent.api.post('/sync', batch))
  const idsAfterRestart = async (settings = env) =>
    storedIds((await signIn((await serverForTest({ env: settings })).url, agent.email)).api)
  const file = join(folderForTest(), 'my backups', "monday's.sqlite")
  return { env, server, agent, ids: new Set(batch.ids), file, idsAfterRestart }
}

test('a backup taken under writes restores with everything acknowledged before it', async () => {
  const { env, server, agent, file } = await setUp()
  const writers = startWriters(agent.api)
  await expect.poll(() => writers.acknowledged.length, { timeout: 15_000 }).toBeGreaterThan(30)
  const before = [...writers.acknowledged]
  expect(await cli.run(['backup', file], env)).toMatchObject({ code: 0, stderr: '' })
  await writers.stop()
  const later = newDealBatch()
  await ok(agent.api.post('/sync', later))
  await server.close()

  const { stdout } = await cli.run(['restore', file], env)
  expect(stdout).toContain('Work synced since the backup is lost')
  const restored = await serverForTest({ env })
  expect((await apiClient(restored.url, agent.accessToken).get('/sync')).status).toBe(401)
  expect((await restored.api.post('/auth/refresh', agent)).status).toBe(401)
  const stored = await storedIds((await signIn(restored.url, agent.email)).api)
  expect(before.filter((id) => !stored.has(id))).toEqual([])
  expect(later.ids.filter((id) => stored.has(id))).toEqual([])
  await restored.close()

  // The replaced database is itself a backup, so a mistaken restore can be undone.
  const [, kept = ''] = /is kept as (.+)/.exec(stdout) ?? []
  expect((await cli.run(['restore', kept], env)).code).toBe(0)
  const undone = await signIn((await serverForTest({ env })).url, agent.email)
  expect([...(await storedIds(undone.api))]).toEqual(expect.arrayContaining(later.ids))
})

test('a backup restores on a new machine, and over a ruined database', async () => {
  const { env, server, ids, idsAfterRestart } = await setUp()
  const [, file = ''] = /Backed up to (.+)/.exec((await cli.run(['backup'], env)).stdout) ?? []
  await server.close()
  writeFileSync(databaseFile(env.DATA_DIR), 'ruined'.repeat(1_000))
  expect(await cli.run(['serve'], env)).toMatchObject(
    failure("Can't open the database in DATA_DIR"),
  )

  for (const settings of [env, { ...env, DATA_DIR: join(folderForTest(), 'new') }]) {
    expect(await cli.run(['restore', file], settings)).toMatchObject({ code: 0, stderr: '' })
    expect(await idsAfterRestart(settings)).toEqual(ids)
  }
})

test('restore is refused while a server runs, but not after one was killed', async () => {
  const { env, server, ids, file, idsAfterRestart } = await setUp()
  await server.close()
  const running = await cli.serve(env)
  await cli.run(['backup', file], env)
  expect(await cli.run(['restore', file], env)).toMatchObject(failure('Stop the server'))
  await running.stop('SIGKILL')
  expect((await cli.run(['restore', file], env)).code).toBe(0)
  expect(await idsAfterRestart()).toEqual(ids)
})

test('restore refuses a bad file and changes nothing', async () => {
  const { env, server, ids, file, idsAfterRestart } = await setUp()
  await cli.run(['backup', file], env)
  await server.close()
  const refusal = () => cli.run(['restore', file], env)
  expect(await cli.run(['restore', `${file}.gone`], env)).toMatchObject(failure('There is no file'))

  const good = readFileSync(file)
  new Sqlite(file).exec("insert into kysely_migration values ('9999', '2199-01-01')").close()
  expect(await refusal()).toMatchObject(failure('a newer release'))

  const zeroedPage = Buffer.from(good).fill(0, good.length - 4096)
  for (const content of ['', 'not a database', good.subarray(0, good.length / 2), zeroedPage]) {
    writeFileSync(file, content)
    expect(await refusal()).toMatchObject(failure('is damaged, or is not an Agent Deal backup'))
  }
  expect(readdirSync(env.DATA_DIR)).toEqual(['agent-deal.sqlite'])
  expect(await idsAfterRestart()).toEqual(ids)
})

test('backup never overwrites a file, invents a database or pretends to cover PostgreSQL', async () => {
  const { env, file } = await setUp()
  const live = databaseFile(env.DATA_DIR)
  expect(await cli.run(['backup', live], env)).toMatchObject(failure('already exists'))
  const elsewhere = { DATA_DIR: folderForTest() }
  expect(await cli.run(['backup', file], elsewhere)).toMatchObject(failure('There is no database'))
  const onPostgres = { ...env, DATABASE_URL: 'postgres://unused' }
  expect(await cli.run(['backup', file], onPostgres)).toMatchObject(failure('pg_dump'))
})
