import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { openItemsOf, pullSchema } from '@agent-deal/shared'
import { expect, onTestFinished, test } from 'vitest'
import { databaseFile } from '../../backend/src/db'
import { ok, signIn, startTestServer, testClock } from '../../backend/test/support'
import { version } from '../../package.json'
import { RECORDED_AT, type RecordedDevice, RELEASES, SAMPLE_EMAIL } from './releases/samples'
import { DeviceDisk, TestDevice } from './support'

const releases = readdirSync(RELEASES).filter((name) => /^\d/.test(name))

test('this release has a sample for later ones to open', () => {
  expect(releases).toContain(version)
})

test.each(releases)('what %s stored on the server and the device opens whole', async (release) => {
  const dataDir = mkdtempSync(join(tmpdir(), 'agent-deal-'))
  copyFileSync(join(RELEASES, release, 'server.sqlite'), databaseFile(dataDir))
  const clock = testClock(RECORDED_AT)
  clock.advance(86_400_000)
  const server = await startTestServer({ dataDir, clock })
  onTestFinished(async () => {
    await server.close()
    rmSync(dataDir, { recursive: true })
  })

  const phone = new TestDevice(server.url, { disk: diskOf(release), now: () => clock.now() })
  phone.network.offline = true
  await phone.start()
  await phone.stores.uploads.idle()
  const [file] = phone.state.files.active()
  expect(phone.state.files.all()).toHaveLength(2)
  expect(file).toMatchObject({
    deal: { address: '12 Alder Way', city: 'Salem' },
    tasks: [{ note: 'Unsent note' }],
    offers: [{ price: 395_000.5, status: 'countered' }],
    counters: [{ price: 410_000 }],
    documents: [{ type: 'contract', uploadState: 'done' }],
  })
  expect(openItemsOf(file!).map(({ dueOn }) => dueOn)).toEqual(['2027-03-09', '2027-03-12'])
  expect(phone.state.refused).toMatchObject([{ edits: [{ body: { note: 'Refused note' } }] }])
  expect(phone.stores.unsentWork()).toEqual({ edits: 4, pages: 2 })

  phone.network.offline = false
  await phone.sync()
  await phone.stores.uploads.idle()
  expect(phone.stores.unsentWork()).toEqual({ edits: 0, pages: 0 })

  const { api } = await signIn(server.url, SAMPLE_EMAIL)
  const pull = pullSchema.parse(await ok(api.get('/sync')))
  expect(pull.deals).toContainEqual(phone.file(file!.id).deal)
  expect(pull.deals).toContainEqual(expect.objectContaining({ closedOn: '2026-12-31' }))
  expect(pull.tasks).toMatchObject([{ title: 'Final walk-through', note: 'Unsent note' }])
  expect(pull.user.termsHistory.map(({ splitPct }) => splitPct)).toEqual([70, 80])
  const pageUrls = pull.documents.flatMap((document) => document.pageUrls)
  expect(pageUrls).toHaveLength(3)
  for (const url of pageUrls) expect((await api.get(url.replace('/api', ''))).status).toBe(200)
  expect(await ok(api.get(`/deals/${file!.id}/lockbox`))).toMatchObject({
    codes: [{ code: '0042' }],
  })
})

function diskOf(release: string) {
  const text = readFileSync(join(RELEASES, release, 'device.json'), 'utf8')
  const { entries, pages, refreshToken } = JSON.parse(text) as RecordedDevice
  const disk = new DeviceDisk()
  for (const [key, value] of entries) disk.entries.set(key, value)
  for (const [name, page] of pages) disk.pages.set(name, page)
  disk.refreshToken = refreshToken
  return disk
}
