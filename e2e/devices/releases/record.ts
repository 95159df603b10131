// Writes this release's sample database and device store. Run it once for each release:
//   npx tsx e2e/devices/releases/record.ts
import { randomUUID } from 'node:crypto'
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import {
  addOffer,
  counterOffer,
  deleteChild,
  moveStage,
  putDeal,
  putTask,
} from '@agent-deal/shared'
import sharp from 'sharp'
import { backUp } from '../../../backend/src/db/backup'
import { ok, startTestServer, testClock } from '../../../backend/test/support'
import { version } from '../../../package.json'
import { TestDevice } from '../support'
import { RECORDED_AT, type RecordedDevice, RELEASES, SAMPLE_EMAIL } from './samples'

const folder = join(RELEASES, version)
// Fails if the folder is there: a released sample never changes.
mkdirSync(folder)
const dataDir = mkdtempSync(join(tmpdir(), 'agent-deal-'))
const clock = testClock(RECORDED_AT)
const server = await startTestServer({ dataDir, clock })
const brokerage = await server.createBrokerage({ adminEmail: 'admin@example.com' })
const agent = await brokerage.createAgent({ email: SAMPLE_EMAIL })
await ok(
  brokerage.admin.api.patch(`/team/${agent.id}`, { splitPct: 80, effectiveOn: '2027-01-01' }),
)

const phone = await TestDevice.signedIn(server.url, agent, { now: () => clock.now() })
const blank = { width: 8, height: 8, channels: 3, background: 'white' } as const
const jpeg = await sharp({ create: blank }).jpeg().toBuffer()
const photo = `data:image/jpeg;base64,${jpeg.toString('base64')}`

const pastId = await phone.addDeal({ address: '1 Old Road', stage: 'closing' })
await phone.save(
  moveStage(phone.file(pastId), 'closed', { closedOn: '2026-12-31', contractPrice: 400_000 }),
)
const dealId = await phone.addDeal({ address: '12 Alder Way', closingOn: '2027-03-12' })
const dueRule = { anchor: 'closingOn', days: -3, count: 'business', roll: false } as const
const task = await phone.addTask(dealId, { title: 'Final walk-through', dueRule })
const deleted = await phone.addTask(dealId)
const offerId = randomUUID()
await phone.save(addOffer({ id: offerId, dealId }, { price: 395_000.5 }))
await phone.save(counterOffer(phone.file(dealId), randomUUID(), { offerId, price: 410_000 }))
await phone.sync()
const { deal } = phone.file(dealId)
await phone.stores.uploads.file([photo], { deal, type: 'contract' })
await phone.stores.uploads.idle()
const validity = { validFrom: RECORDED_AT, validUntil: '2028-01-01T00:00:00Z' }
const code = { dealId, code: '0042', ...validity, updatedAt: RECORDED_AT }
await ok(agent.api.put(`/lockbox/${randomUUID()}`, code))

await ok(agent.api.delete(`/tasks/${deleted.id}`))
await phone.save(putTask(deleted, { note: 'Refused note' }))
await phone.sync()

phone.network.offline = true
await phone.save(putTask(task, { note: 'Unsent note' }), putDeal(dealId, { city: 'Salem' }))
await phone.save(deleteChild('tasks', await phone.addTask(dealId)))
await phone.sync()
await phone.stores.uploads.file([photo, photo], { deal, type: 'addendum' })

const { entries, pages, refreshToken } = phone.disk
const device: RecordedDevice = { entries: [...entries], pages: [...pages], refreshToken }
writeFileSync(join(folder, 'device.json'), `${JSON.stringify(device, null, 2)}\n`)
await server.close()
backUp(dataDir, join(folder, 'server.sqlite'))
rmSync(dataDir, { recursive: true })
