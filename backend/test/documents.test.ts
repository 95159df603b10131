import { randomUUID } from 'node:crypto'
import { LIMITS } from '@agent-deal/shared'
import sharp from 'sharp'
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'
import { ok, startTestServer, type TestServer, type TestUser } from './support'

let server: TestServer
let agent: TestUser
let created: { id: string; dealId: string; type: string; pageCount: number }

const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const
const image = () =>
  sharp({ create: { width: 120, height: 80, channels: 3, background: 'white', noise } })
const photo = await image().jpeg().toBuffer()

const pagePath = (page: number) => `/documents/${created.id}/pages/${page}`
const putPage = (page: number, body: Uint8Array = photo, api = agent.api) =>
  api.put(pagePath(page), body, { 'content-type': 'image/jpeg' })
const storedPages = () =>
  server.context.db
    .selectFrom('pages')
    .select('number')
    .where('documentId', '=', created.id)
    .execute()

beforeAll(async () => {
  server = await startTestServer()
  agent = await server.createAgent()
})
afterAll(() => server.close())

beforeEach(async () => {
  created = { id: randomUUID(), dealId: randomUUID(), type: 'addendum', pageCount: 2 }
  const deal = { address: '12 Oak St', updatedAt: new Date().toISOString() }
  await ok(agent.api.put(`/deals/${created.dealId}`, deal))
  expect(await ok(agent.api.post('/documents', created))).toMatchObject({ uploadState: 'queued' })
})

test('a document is done once every page is in, in any order and however often sent', async () => {
  await ok(putPage(2))
  expect(await ok(putPage(2))).toMatchObject({ uploadState: 'uploading' })
  expect((await agent.api.get(pagePath(1))).status).toBe(404)
  const done = await ok(putPage(1))
  expect(done).toMatchObject({
    uploadState: 'done',
    pageUrls: [1, 2].map((n) => `/api${pagePath(n)}`),
  })
  expect(await ok(agent.api.post('/documents', created))).toEqual(done)
  expect((await ok(agent.api.get('/sync'))).documents).toContainEqual(done)
  expect(await storedPages()).toHaveLength(2)
})

test('pages sent at the same moment are all counted', async () => {
  await Promise.all([ok(putPage(1)), ok(putPage(2))])
  expect(await ok(agent.api.post('/documents', created))).toMatchObject({ uploadState: 'done' })
})

test('a page is kept upright, without its location, and is never cached', async () => {
  const located = image().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
  await ok(putPage(1, await located.withMetadata({ orientation: 6 }).jpeg().toBuffer()))
  const { body, headers } = await agent.api.get(pagePath(1))
  expect(headers.get('content-type')).toBe('image/jpeg')
  expect(headers.get('cache-control')).toBe('no-store')
  const { width, height, exif } = await sharp(body).metadata()
  expect({ width, height, exif }).toEqual({ width: 80, height: 120, exif: undefined })
})

test('only a whole JPEG within the limits is taken', async () => {
  const cutShort = photo.subarray(0, photo.length - 500)
  for (const body of [cutShort, await image().png().toBuffer(), Buffer.from('text')]) {
    expect((await putPage(1, body)).body.message).toBe('A page must be a whole JPEG image.')
  }
  const huge = Buffer.from(photo)
  huge.writeUInt32BE(30_000 * 0x10001, huge.indexOf(Buffer.from([0xff, 0xc0, 0x00, 0x11])) + 5)
  expect((await putPage(1, huge)).body.message).toMatch(/70 megapixels/)
  const tooLong = await server.app.inject({
    method: 'PUT',
    url: `/api${pagePath(1)}`,
    headers: { authorization: `Bearer ${agent.accessToken}`, 'content-type': 'image/jpeg' },
    payload: Buffer.alloc(LIMITS.pageBytes + 1),
  })
  expect(tooLong.json()).toMatchObject({
    reason: 'too_large',
    message: expect.stringMatching(/10 MB/),
  })
  expect((await putPage(3)).body.message).toBe('This document has only 2 pages.')
  expect((await agent.api.put(pagePath(1), {})).status).toBe(400)
  expect(await storedPages()).toEqual([])
})

test('a document has at most ten pages, a stored deal and an id of its own', async () => {
  const post = async (fields: object) =>
    (await agent.api.post('/documents', { ...created, ...fields })).status
  expect(await post({ id: randomUUID(), pageCount: 11 })).toBe(400)
  expect(await post({ id: randomUUID(), dealId: randomUUID() })).toBe(404)
  expect(await post({ pageCount: 3 })).toBe(409)
})

test('pages are for their owner only', async () => {
  await ok(putPage(1))
  const { api } = await server.createAgent()
  expect((await api.get(pagePath(1))).status).toBe(404)
  expect((await putPage(1, photo, api)).status).toBe(404)
  expect((await server.api.get(pagePath(1))).status).toBe(401)
})

test.each(['documents', 'deals'])('a delete under /%s takes the pages for good', async (kind) => {
  await ok(putPage(1))
  await ok(agent.api.delete(`/${kind}/${kind === 'deals' ? created.dealId : created.id}`))
  expect((await putPage(2)).status).toBe(410)
  expect((await agent.api.post('/documents', created)).status).toBe(410)
  expect(await storedPages()).toEqual([])
})
