import { existsSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import {
  type DealFile,
  emptyFile,
  localNoonOf,
  offerStatusAt,
  openItemsOf,
  type Pull,
  STAGES,
  summarizeDeal,
  urgencyOf,
  yearOf,
} from '@agent-deal/shared'
import { expect, onTestFinished, test } from 'vitest'
import type { Env } from '../src/core/config'
import { startDemo } from '../src/demo/startDemo'
import { apiClient, ok, testClock } from './support'

async function demoOn(today: string, env: Env = {}) {
  const clock = testClock(localNoonOf(today).getTime())
  const demo = await startDemo({ ...env, PORT: '0' }, { clock })
  onTestFinished(demo.close)
  return demo
}

const logIn = (url: string, { email, password }: { email: string; password: string }) =>
  ok(apiClient(url).post('/auth/login', { email, password }))

// New Year, a weekend, a leap day, a change of the clocks, holidays and a plain Tuesday.
test.each([
  '2027-01-01',
  '2028-01-02',
  '2028-02-29',
  '2027-03-14',
  '2027-08-17',
  '2027-11-25',
  '2027-12-31',
])('on %s the sample shows every state that an agent meets', async (today) => {
  const { url, agent } = await demoOn(today)
  const { accessToken } = await logIn(url, agent)
  const pull = await ok(apiClient(url, accessToken).get<Pull>('/sync'))
  const files = pull.deals.map((deal): DealFile => {
    const tasks = pull.tasks.filter(({ dealId }) => dealId === deal.id)
    return { ...emptyFile(deal.id), deal, tasks }
  })
  const summaries = files.map((file) => summarizeDeal(file, today))
  const items = files.flatMap(openItemsOf)
  const closedDates = pull.deals.flatMap(({ closedOn }) => closedOn ?? [])

  expect(new Set(pull.deals.map(({ stage }) => stage))).toEqual(new Set(STAGES))
  expect(new Set(items.map((item) => urgencyOf(item, today))).size).toBe(5)
  expect(items.filter((item) => urgencyOf(item, today) === 'overdue')).toHaveLength(2)
  expect(summaries.filter(({ datesMissing }) => datesMissing)).toHaveLength(1)
  expect(summaries.map(({ alsoDue }) => alsoDue[0]?.title)).toContain('Inspection deadline')
  expect(items.filter(({ deal }) => deal.stage === 'closed')).toHaveLength(1)
  expect(new Set(closedDates.map(yearOf))).toEqual(new Set([yearOf(today), yearOf(today) - 1]))
  expect(closedDates.filter((closedOn) => closedOn > today)).toEqual([])
  expect(new Set(pull.offers.map((offer) => offerStatusAt(offer, pull.serverTime)))).toEqual(
    new Set(['pending', 'countered', 'accepted', 'declined', 'superseded']),
  )
})

test("the demo keeps away from the real server's data and mail, and has new passwords each time", async () => {
  const folder = mkdtempSync(join(tmpdir(), 'demo-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const real = {
    DATA_DIR: join(folder, 'data'),
    DATABASE_URL: 'not even an address',
    SMTP_URL: 'not even an address',
    PUBLIC_URL: 'not even an address',
  }
  const [first, second] = [await demoOn('2027-03-10', real), await demoOn('2027-03-10', real)]

  expect((await logIn(first.url, first.admin)).user.role).toBe('admin')
  expect(first.context.mailer).toBeUndefined()
  expect(existsSync(real.DATA_DIR)).toBe(false)
  expect(
    new Set([first, second].flatMap(({ agent, admin }) => [agent.password, admin.password])).size,
  ).toBe(4)
})
