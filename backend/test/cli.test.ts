import { once } from 'node:events'
import { rmSync, statSync } from 'node:fs'
import { request } from 'node:http'
import { join } from 'node:path'
import { afterAll, expect, test } from 'vitest'
import { serverForTest, storageForTest } from './perTest'
import { apiClient, followLink, ok, tokenIn } from './support'
import { buildCli } from './support/cliProcess'

const cli = await buildCli()
afterAll(cli.dispose)

const create = (name: string, email: string, ...more: string[]) =>
  ['create-brokerage', '--name', name, '--admin-email', email].concat(more)
const failure = (message: string) => ({ code: 1, stderr: expect.stringContaining(message) })

test('an operator starts a server, creates a brokerage beside it, and stops it', async () => {
  const env = await storageForTest()
  const server = await cli.serve(env)
  const created = await cli.run(create('Harbor', ' Pat@Example.com', '--franchise-fee', '5%'), env)
  expect(created.stdout).toContain(`${server.url}/set-password?token=`)

  const admin = await followLink(server.url, created.stdout, 'Pat')
  expect(admin.user).toMatchObject({ role: 'admin', email: 'pat@example.com' })
  expect(await ok(admin.api.patch('/brokerage', {}))).toMatchObject({ franchiseFeePct: 5 })
  for (const file of ['app-secret', ...(env.DATABASE_URL ? [] : ['agent-deal.sqlite'])]) {
    const othersAccess = statSync(join(env.DATA_DIR, file)).mode & 0o077
    if (process.platform !== 'win32') expect(othersAccess).toBe(0)
  }

  const stopped = await server.stop()
  expect(stopped).toMatchObject({ code: 0, stderr: '' })
  expect(stopped.stdout).toContain('create-brokerage --name')
})

test('a shutdown finishes the request in hand', async () => {
  const server = await cli.serve(await storageForTest())
  const headers = { 'content-type': 'application/json', expect: '100-continue' }
  const login = request(`${server.url}/api/auth/login`, { method: 'POST', headers })
  await once(login, 'continue')

  const stopped = server.stop('SIGINT')
  const health = () => apiClient(server.url).get('/health')
  await expect.poll(() => health().catch(() => 'refused'), { timeout: 9_000 }).toBe('refused')
  login.end(JSON.stringify({ email: 'a@example.com', password: 'wrong' }))
  const [response] = await once(login, 'response')
  expect(response.resume().statusCode).toBe(401)
  expect((await stopped).code).toBe(0)
})

test('processes that start at once on an empty database all succeed', async () => {
  const env = await storageForTest()
  const runs = ['a', 'b', 'c', 'd'].map((name) => cli.run(create(name, `${name}@example.com`), env))
  for (const run of await Promise.all(runs)) expect(run).toMatchObject({ code: 0, stderr: '' })
})

test('bad settings and options get one clear line, and change nothing', async () => {
  const env = await storageForTest()
  expect(await cli.run(['serve'], { ...env, PORT: 'eighty' })).toMatchObject({
    code: 1,
    stderr: 'error: PORT must be a whole number from 0 to 65535.\n',
  })
  const badFee = create('A', 'a@example.com', '--franchise-fee', '25')
  expect(await cli.run(badFee, env)).toMatchObject(failure('must be from 0 to 20%'))
  await cli.run(create('A', 'a@example.com'), env)
  expect(await cli.run(create('B', 'a@example.com'), env)).toMatchObject(failure('already has'))
  const added = await cli.run(['add-admin', '--email', 'b@example.com'], env)
  expect(added.stdout).toContain('Added an admin to A.')
})

test('add-admin asks which brokerage when there are several', async () => {
  const env = await storageForTest()
  const server = await serverForTest({ env })
  await server.createBrokerage({ name: 'Harbor' })
  const { brokerage } = await server.createBrokerage({ name: 'Summit' })
  const command = ['add-admin', '--email', 'sam@example.com']
  expect(await cli.run(command, env)).toMatchObject(failure(`${brokerage.id}  Summit`))
  const { stdout } = await cli.run([...command, '--brokerage', 'summit'], env)
  const { user } = await followLink(server.url, stdout)
  expect(user).toMatchObject({ role: 'admin', brokerageId: brokerage.id })
})

test('reset-link opens an account, and sign-out-all ends every sign-in and link', async () => {
  const env = await storageForTest()
  const server = await serverForTest({ env })
  const { admin } = await server.createBrokerage()
  const resetLink = (email: string) => cli.run(['reset-link', '--email', email], env)
  expect(await resetLink('nobody@example.com')).toMatchObject(failure('No account has the email'))
  const { api } = await followLink(server.url, (await resetLink(admin.email)).stdout)
  const token = tokenIn((await resetLink(admin.email)).stdout)

  expect((await cli.run(['sign-out-all'], env)).stdout).toContain('Ended 1 sign-in,')
  expect((await api.get('/team')).status).toBe(401)
  expect((await server.api.post('/auth/link', { token })).status).toBe(400)
})

test('replace-secret lets a server start again after its secret is lost', async () => {
  const env = { ...(await storageForTest()), APP_SECRET: '' }
  const first = await serverForTest({ env })
  const agent = await first.createAgent()
  await first.close()
  const replace = () => cli.run(['replace-secret', '--delete-lockbox-codes'], env)
  expect(await replace()).toMatchObject(failure('already uses this secret'))

  rmSync(join(env.DATA_DIR, 'app-secret'))
  expect(await cli.run(['serve'], { ...env, PORT: '0' })).toMatchObject(failure('replace-secret'))
  expect((await replace()).code).toBe(0)
  const second = await serverForTest({ env })
  await ok(second.api.post('/auth/login', agent))
})
