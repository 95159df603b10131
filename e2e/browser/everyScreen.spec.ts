import { join } from 'node:path'
import type { Page } from '@playwright/test'
import {
  daysFromToday,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  type Seed,
  signIn,
  test,
} from './support'
import { button, field } from './support/controls'
import { doubleTextSize, layoutFaults } from './support/layout'

const ADDRESS = '12845 Northwest Rancho de los Peñasquitos Boulevard, Building C, Apartment 1204'

const VIEWS = [
  { width: 320, height: 568, colorScheme: 'dark', largeText: false },
  { width: 390, height: 844, colorScheme: 'light', largeText: false },
  { width: 390, height: 844, colorScheme: 'dark', largeText: true },
  { width: 1280, height: 800, colorScheme: 'light', largeText: false },
] as const

const tab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name }).click()
const closeSheet = (page: Page) => button(page, 'Close').click()

async function seedBusyDeal(seed: Seed) {
  const deal = await seed.deal({
    address: ADDRESS,
    city: 'San Buenaventura',
    listPrice: 12_450_000,
    listedOn: daysFromToday(-20),
    inspectionBy: daysFromToday(2),
    closingOn: daysFromToday(30),
    note: 'Lender: first.last@a-very-long-mortgage-company-name.example.com',
  })
  const dueRule = { anchor: 'closingOn', days: -3, count: 'business', roll: false } as const
  await seed.task(deal, {
    title: 'Send the homeowners association documents',
    dueOn: daysFromToday(-12),
  })
  await seed.task(deal, { title: 'Final walk-through', dueRule })
  await seed.task(deal, { title: 'Order photos', done: true })
  const offer = { buyerLabel: 'The Featherstonehaugh-Villanueva family trust', price: 12_300_000 }
  await seed.counter(await seed.offer(deal, offer), { price: 12_400_000, note: 'Keeps the piano' })
  await seed.offer(deal, { price: 12_000_000, expiresAt: `${daysFromToday(3)}T17:00:00Z` })
  const validity = { validFrom: '2020-01-01T00:00:00Z', validUntil: '2199-01-01T00:00:00Z' }
  await seed.put('lockbox', {
    dealId: deal.id,
    code: '73914628',
    locationNote: 'Side gate',
    ...validity,
  })
  await seed.deal({ address: `1${ADDRESS}`, stage: 'closed', contractPrice: 99_000_000 })
  await seed.deal({ address: `2${ADDRESS}`, stage: 'contract', contractPrice: 99_000_000 })
  return deal
}

for (const { width, height, colorScheme, largeText } of VIEWS) {
  const view = `${width} wide, ${colorScheme}${largeText ? ', text at 200%' : ''}`

  /** Set SCREENSHOTS_DIR to keep a picture of each screen. */
  async function check(page: Page, screen: string) {
    if (largeText) await doubleTextSize(page)
    await expectAccessible(page)
    const folder = process.env.SCREENSHOTS_DIR
    if (folder)
      await page.screenshot({ path: join(folder, `${width}-${colorScheme}`, `${screen}.png`) })
    await expect
      .configure({ soft: true })
      .poll(() => layoutFaults(page), { message: screen, timeout: 5_000 })
      .toEqual([])
  }

  test.describe(view, () => {
    test.use({ viewport: { width, height }, colorScheme })
    test.slow()

    test('the tabs fit and are accessible', async ({ page, agent, seed }) => {
      const deal = await seedBusyDeal(seed)
      await signIn(page, agent)
      await expect(button(page, /^12845/)).toBeVisible()
      await check(page, 'deals')
      await button(page, 'Past deals').click()
      await check(page, 'past deals')
      await button(page, 'Back').click()
      await tab(page, /Agenda/)
      await check(page, 'agenda')
      await button(page, /^Move .*homeowners/).click()
      await check(page, 'move a task')
      await closeSheet(page)
      await tab(page, /Earnings/)
      await check(page, 'earnings')
      await tab(page, /Capture/)
      await button(page, 'Take photo').click()
      await expect(button(page, 'Check page 1')).toBeVisible()
      await check(page, 'capture')
      await button(page, 'Next').click()
      await check(page, 'file to deal')
      await button(page, 'Save').click()
      await tab(page, /Settings/)
      await check(page, 'settings')

      await goOffline(page)
      await tab(page, /Agenda/)
      await page.getByRole('checkbox', { name: /homeowners/ }).click()
      await check(page, 'offline')
      await agent.api.delete(`/deals/${deal.id}`)
      await goOnline(page)
      await button(page, 'Review').click()
      await check(page, 'refused changes')
    })

    test("a deal's screens fit and are accessible", async ({ page, agent, seed }) => {
      await seedBusyDeal(seed)
      await signIn(page, agent)
      await button(page, /^12845/).click()
      await check(page, 'deal')
      for (const [name, screen] of [
        [/^Final walk-through/, 'task edit'],
        ['+ Offer', 'offer edit'],
        ['Edit deal', 'deal edit'],
      ] as const) {
        await button(page, name).click()
        await check(page, screen)
        await button(page, 'Back').click()
      }
      for (const [name, screen] of [
        ['Deal menu', 'deal menu'],
        ['Add usual tasks', 'checklist'],
        ['Counter', 'counter'],
        ['Edit code', 'code edit'],
      ] as const) {
        await button(page, name).first().click()
        await check(page, screen)
        await closeSheet(page)
      }
      await button(page, 'Reveal code').click()
      await check(page, 'lockbox')
      await button(page, /^Accept at/).scrollIntoViewIfNeeded()
      await check(page, 'offers')
      await button(page, /^Accept at/).click()
      await check(page, 'accepted')
      await button(page, 'Deal menu').click()
      await button(page, 'Mark closed').click()
      await check(page, 'mark closed')
    })

    test('signing in and Team fit and are accessible', async ({ page, brokerage }) => {
      await brokerage.createAgent({ displayName: 'Maria de los Angeles Featherstonehaugh' })
      await page.goto('/forgot-password')
      await expect(button(page, 'Send link')).toBeVisible()
      await check(page, 'forgot password')
      await page.goto('/')
      await button(page, 'Sign in').click()
      await check(page, 'sign in')
      await signIn(page, brokerage.admin)
      await expect(page.getByText('Maria de los Angeles')).toBeVisible()
      await check(page, 'team')
      await button(page, 'Invite an agent').click()
      await field(page, 'Email').fill('not an email')
      await field(page, 'Email').press('Enter')
      await check(page, 'invite')
      await page.goto('/settings')
      await expect(button(page, 'Sign out')).toBeVisible()
      await check(page, 'admin settings')
    })
  })
}

test('the keyboard alone works a list, in the order that it shows', async ({
  page,
  agent,
  seed,
}) => {
  const deal = await seed.deal()
  for (const days of [2, 3])
    await seed.task(deal, { title: `In ${days}`, dueOn: daysFromToday(days) })
  await signIn(page, agent)
  await page.getByRole('tab', { name: /Agenda/ }).press('Enter')
  await expect(page.getByRole('checkbox', { name: 'In 3' })).toBeVisible()
  // These arrive after the others, but belong above them.
  for (const days of [0, 1])
    await seed.task(deal, { title: `In ${days}`, dueOn: daysFromToday(days) })
  await goOffline(page)
  await goOnline(page)

  await page.getByRole('checkbox', { name: 'In 0' }).focus()
  for (const days of [1, 2, 3]) {
    for (let control = 0; control < 3; control++) await page.keyboard.press('Tab')
    await expect(page.getByRole('checkbox', { name: `In ${days}` })).toBeFocused()
  }
  await page.keyboard.press('Space')
  await expect(page.getByRole('status')).toContainText('Done: In 3')
})
