import type { Page } from '@playwright/test'
import { ok } from '../../backend/test/support'
import { expect, expectAccessible, goOffline, goOnline, type Seed, signIn, test } from './support'
import { button, field } from './support/controls'

const HOUR_MS = 3_600_000
const hoursFromNow = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString()

test.use({ permissions: ['clipboard-read', 'clipboard-write'] })

async function seedCode(seed: Seed, [from, until]: [number, number], dealFields = {}) {
  const deal = await seed.deal(dealFields)
  const validity = { validFrom: hoursFromNow(from), validUntil: hoursFromNow(until) }
  await seed.put('lockbox', { dealId: deal.id, code: '0042', ...validity })
  return deal
}

async function addCode(page: Page, digits: string) {
  await button(page, '+ Code').click()
  await field(page, 'Code').fill(digits)
  await field(page, 'Location note').fill('Side gate')
  await button(page, 'Save').click()
}

test('Acceptance 11: Lockbox validity', async ({ page, agent, seed }) => {
  await seedCode(seed, [-48, -24])
  await signIn(page, agent)
  await button(page, /^12 Oak St/).click()
  await button(page, 'Reveal code').click()
  await expect(button(page, 'Expired, hide code')).toBeVisible()
  await expect(button(page, 'Share code')).toBeDisabled()
  await expect(page.getByText('0042')).toBeHidden()
})

test('an expired code is extended without retyping it, and shows for 30 seconds', async ({
  page,
  agent,
  seed,
}) => {
  await seedCode(seed, [-48, -24])
  await page.clock.install()
  await signIn(page, agent)
  await button(page, /^12 Oak St/).click()
  await button(page, 'Edit code').click()
  await page.getByLabel('Valid until', { exact: true }).fill('2199-01-01T12:00')
  await button(page, 'Save').click()
  await expect(page.getByText(/^Valid until .*2199/)).toBeVisible()
  await button(page, 'Reveal code').click()
  await expect(page.getByText('0042', { exact: true })).toBeVisible()
  await page.clock.fastForward(30_000)
  await expect(button(page, 'Reveal code')).toBeVisible()
})

test('a revealed and shared code is in neither the device, /sync, the log nor the database', async ({
  page,
  agent,
  seed,
  server,
}) => {
  const digits = '73914628'
  await seed.deal({ city: 'Salem' })
  await signIn(page, agent)
  await button(page, /^12 Oak St/).click()
  await addCode(page, '7391 4628')
  await button(page, 'Reveal code').click()
  await expect(page.getByText(digits, { exact: true })).toBeVisible()
  await button(page, 'Share code').click()
  await expect(page.getByText('Last shared')).toBeVisible()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^12 Oak St, Salem\nLockbox code: 73914628\nLocation: Side gate\nValid from .+ until .+$/,
  )

  const onDevice = JSON.stringify(await page.context().storageState({ indexedDB: true }))
  const stored = await server.db.selectFrom('lockboxCodes').selectAll().execute()
  expect(onDevice).toContain('12 Oak St')
  expect(JSON.stringify([onDevice, await seed.pull(), server.logs, stored])).not.toContain(digits)
})

test('offline it asks for a connection, and a Mark closed queued then removes the codes', async ({
  page,
  agent,
  seed,
}) => {
  const deal = await seedCode(seed, [-1, 24], { stage: 'closing', contractPrice: 400_000 })
  await signIn(page, agent)
  await page.goto(`/deals/${deal.id}`)
  await expect(button(page, 'Reveal code')).toBeVisible()
  await goOffline(page)
  await expect(page.getByText('Lockbox codes need a connection.')).toBeVisible()

  await button(page, 'Deal menu').click()
  await button(page, 'Mark closed').click()
  const sheet = page.getByRole('dialog', { name: 'Mark this deal closed?' })
  await expect(sheet).toContainText('its lockbox codes are removed')
  await sheet.getByRole('button', { name: 'Mark closed' }).click()
  await goOnline(page)
  await expect.poll(() => ok(agent.api.get(`/deals/${deal.id}/lockbox`))).toEqual({ codes: [] })
})

test('a code says when it starts, refuses bad digits, and can be deleted', async ({
  page,
  agent,
  seed,
}) => {
  await seedCode(seed, [24, 48])
  await signIn(page, agent)
  await button(page, /^12 Oak St/).click()
  await expect(page.getByText(/^Valid from /)).toBeVisible()
  await expect(button(page, 'Share code')).toBeDisabled()
  await expectAccessible(page)

  await button(page, 'Edit code').click()
  await field(page, 'Code').fill('123')
  await button(page, 'Save').click()
  await expect(page.getByText('Enter a code of 4 to 8 digits.')).toBeVisible()
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    await expectAccessible(page)
  }
  await button(page, 'Delete code').click()
  await button(page, 'Delete').click()
  await expect(page.getByText('No lockbox codes yet.')).toBeVisible()
})
