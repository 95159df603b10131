import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { sql } from 'kysely'
import { describe, expect, test } from 'vitest'
import { DAY_MS } from '../src/core/clock'
import { resetLinkFor } from '../src/services/operator'
import { folderForTest, serverForTest, storageForTest } from './perTest'
import { apiClient, ok, startTestServer, testClock } from './support'

const SCRIPT = `/_expo/static/js/web/entry-${'a1'.repeat(16)}.js`

async function serverWithWebApp() {
  const folder = folderForTest()
  const files = {
    '/web/index.html': '<p>app</p>',
    [`/web${SCRIPT}`]: '// x\n'.repeat(999),
    '/private.txt': 'private',
  }
  for (const [path, text] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true })
    writeFileSync(join(folder, path), text)
  }
  return serverForTest({ webDir: join(folder, 'web') })
}

describe('the browser build', () => {
  test("is the answer on every screen's path, and is checked for updates", async () => {
    const { url } = await serverWithWebApp()
    for (const path of ['/', '/deals/123', '/set-password?token=a.b', '/apiary']) {
      const response = await fetch(url + path)
      expect([response.status, await response.text()]).toEqual([200, '<p>app</p>'])
      expect(response.headers.get('cache-control')).toBe('no-cache')
      expect(response.headers.get('referrer-policy')).toBe('no-referrer')
      expect(response.headers.get('content-security-policy')).toMatch(
        /^default-src 'self';(?!.*upgrade)/,
      )
    }
  })

  test('has its hashed files compressed and cached for good', async () => {
    const { headers } = await fetch((await serverWithWebApp()).url + SCRIPT)
    expect(headers.get('cache-control')).toContain('immutable')
    expect(headers.get('content-encoding')).toBe('gzip')
  })

  test('is not the answer for a missing file, a file outside it or an unknown route', async () => {
    const { url } = await serverWithWebApp()
    for (const path of ['/_expo/old.js', '/..%2fprivate.txt', '/api', '/api/nothing']) {
      const response = await fetch(url + path)
      expect([response.status, await response.json()]).toMatchObject([404, { reason: 'not_found' }])
    }
  })
})

test('health and the OpenAPI document need no sign-in', async () => {
  const { api } = await serverForTest()
  expect(await ok(api.get('/health'))).toEqual({ status: 'ok' })
  const { paths } = await ok(api.get('/openapi.json'))
  const { schema } = paths['/api/auth/login'].post.requestBody.content['application/json']
  expect(schema.required).toEqual(['email', 'password'])
})

test('a fault is a 500 that gives no detail and is no refusal', async () => {
  const server = await serverForTest()
  await sql`drop table attempts`.execute(server.db)
  const { status, body } = await server.api.post('/auth/login', { email: 'a@b.co', password: 'x' })
  expect([status, body]).toEqual([
    500,
    { message: 'Something went wrong on the server. Try again.' },
  ])
  expect(server.logs.join()).toContain('attempts')
})

describe('starting', () => {
  test('again keeps the generated secret, so sign-ins stand', async () => {
    const env = { ...(await storageForTest()), APP_SECRET: '' }
    const first = await serverForTest({ env })
    const { admin } = await first.createBrokerage()
    await first.close()
    const second = await serverForTest({ env })
    expect((await apiClient(second.url, admin.accessToken).get('/team')).status).toBe(200)
  })

  test.each(['', 'another secret that is long enough to use'])(
    'with APP_SECRET="%s" on a database set up with a different one is refused',
    async (APP_SECRET) => {
      const env = await storageForTest()
      await serverForTest({ env })
      await expect(startTestServer({ env: { ...env, APP_SECRET } })).rejects.toThrow(
        /^APP_SECRET is not the one/,
      )
    },
  )

  test("on a newer release's database is refused", async () => {
    const env = await storageForTest()
    const { db } = await serverForTest({ env })
    await sql`insert into kysely_migration values ('9999_later', '2199-01-01T00:00:00.000Z')`.execute(
      db,
    )
    await expect(startTestServer({ env })).rejects.toThrow(
      /^This database was last used by a newer/,
    )
  })

  test('on a port in use names the setting', async () => {
    const PORT = new URL((await serverForTest()).url).port
    await expect(startTestServer({ env: { PORT } })).rejects.toThrow(`PORT ${PORT}`)
  })

  test('removes expired sign-ins, links and attempts, and no others', async () => {
    const [env, clock] = [await storageForTest(), testClock()]
    const first = await serverForTest({ env, clock })
    const useAccount = async () => {
      const { admin } = await first.createBrokerage()
      await resetLinkFor(first.context, admin.email)
      await ok(first.api.post('/auth/login', admin))
    }
    await useAccount()
    clock.advance(60 * DAY_MS)
    await useAccount()

    const { db } = await serverForTest({ env, clock })
    const count = async (table: 'signIns' | 'links' | 'attempts') =>
      (await db.selectFrom(table).selectAll().execute()).length
    expect([await count('signIns'), await count('links'), await count('attempts')]).toEqual([
      2, 1, 1,
    ])
  })
})
