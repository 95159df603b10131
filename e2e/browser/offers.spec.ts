import type { Page } from '@playwright/test'
import {
  daysFromToday,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  signIn,
  test,
} from './support'
import { button, field } from './support/controls'

const cards = (page: Page) => page.getByRole('group', { name: /^Offer from/ })
const card = (page: Page, buyer: string) => page.getByRole('group', { name: `Offer from ${buyer}` })
const answer = (page: Page, buyer: string, name: string) =>
  card(page, buyer).getByRole('button', { name, exact: true })
const openDeal = (page: Page) => button(page, /^12 Oak St/).click()

async function addOffer(page: Page, buyer: string, price: string, financing: string, less = '') {
  await button(page, '+ Offer').click()
  await field(page, 'Buyer').fill(buyer)
  await field(page, 'Price').fill(price)
  await field(page, 'Seller concessions').fill(less)
  await page.getByRole('radio', { name: financing }).click()
  await button(page, 'Save').click()
  await expect(card(page, buyer)).toBeVisible()
}

test('Acceptance 3: Offer ranking', async ({ page, agent, seed }) => {
  await seed.deal()
  await signIn(page, agent)
  await openDeal(page)
  await addOffer(page, 'Lee', '400,000', 'Conventional', '$10,000')
  await addOffer(page, 'Ortiz', '395000', 'Cash')
  await expect(cards(page)).toHaveText([
    /Ortiz.*\$395,000.*Net to seller \$395,000.*Cash/,
    /Lee.*\$400,000.*Net to seller \$390,000/,
  ])
})

test('Acceptance 4: Tie-break', async ({ page, agent, seed }) => {
  await seed.deal()
  await signIn(page, agent)
  await openDeal(page)
  await addOffer(page, 'Lee', '405,000', 'FHA', '5,000')
  await addOffer(page, 'Ortiz', '400,000', 'Cash')
  await expect(cards(page)).toHaveText([/Ortiz.*Cash/, /Lee.*FHA/])
})

test('Acceptance 5: Accept', async ({ page, agent, seed }) => {
  const deal = await seed.deal()
  await seed.offer(deal, { buyerLabel: 'Lee', price: 410_000, proposedCloseOn: daysFromToday(30) })
  await seed.offer(deal, { buyerLabel: 'Ortiz', price: 400_000 })
  const dueRule = { anchor: 'acceptedOn', days: 1, count: 'calendar', roll: false } as const
  await seed.task(deal, { title: 'Deposit the earnest money', dueRule })
  await signIn(page, agent)
  await openDeal(page)
  await answer(page, 'Lee', 'Accept').click()
  await expect(cards(page)).toHaveText([/Lee.*Accepted/, /Ortiz.*Superseded/])
  await expect(page.getByText("Check the contract's dates.")).toBeInViewport()

  await button(page, 'Back').click()
  await page.getByRole('tab', { name: 'Contracts, 1' }).click()
  await expect(button(page, /^12 Oak St, \$410,000, Deposit the earnest money/)).toContainText(
    'Tomorrow',
  )
  await expect
    .poll(async () => (await seed.pull()).deals)
    .toMatchObject([{ stage: 'contract', contractPrice: 410_000, closingOn: daysFromToday(30) }])
})

test('Acceptance 6: Counter', async ({ page, agent, seed }) => {
  await seed.offer(await seed.deal(), { buyerLabel: 'Lee', price: 400_000 })
  await signIn(page, agent)
  await openDeal(page)
  await answer(page, 'Lee', 'Counter').click()
  await button(page, 'Save counter').click()
  await expect(page.getByText('Enter the counter price.')).toBeVisible()
  await field(page, 'Counter price').fill('0')
  await expect(page.getByText('The counter price must be more than $0.')).toBeVisible()

  await field(page, 'Counter price').fill('410,000')
  await button(page, 'Save counter').click()
  await expect(card(page, 'Lee')).toHaveText(/Countered.*Countered at \$410,000/)
  await answer(page, 'Lee', 'Accept at $410,000').click()
  await expect.poll(async () => (await seed.pull()).deals[0]?.contractPrice).toBe(410_000)
})

test('offline, undoing an accept restores the deal and every other offer', async ({
  page,
  agent,
  seed,
}) => {
  const deal = await seed.deal()
  await seed.offer(deal, { buyerLabel: 'Lee', price: 410_000 })
  await seed.counter(await seed.offer(deal, { buyerLabel: 'Ortiz', price: 400_000 }), {
    price: 420_000,
  })
  await seed.offer(deal, { buyerLabel: 'Shah', price: 390_000 })
  const before = await seed.pull()
  await signIn(page, agent)
  await openDeal(page)
  await goOffline(page)
  await answer(page, 'Lee', 'Accept').click()
  await button(page, 'Undo').click()
  await expect(cards(page)).toHaveText([/Lee.*Pending/, /Shah.*Pending/, /Ortiz.*Countered/])

  await answer(page, 'Shah', 'Decline').click()
  await goOnline(page)
  const statuses = async () => (await seed.pull()).offers.map(({ status }) => status).sort()
  await expect.poll(statuses).toEqual(['countered', 'declined', 'pending'])
  expect((await seed.pull()).deals).toEqual(before.deals)
})

test('a double tap on Decline declines one offer', async ({ page, agent, seed }) => {
  const deal = await seed.deal()
  await seed.offer(deal, { buyerLabel: 'Lee', price: 410_000 })
  await seed.offer(deal, { buyerLabel: 'Ortiz', price: 400_000 })
  await page.clock.install()
  await signIn(page, agent)
  await openDeal(page)
  await answer(page, 'Lee', 'Decline').click({ trial: true })
  await page.clock.pauseAt(Date.now() + 60_000)
  await answer(page, 'Lee', 'Decline').dblclick({ delay: 30 })
  await expect(cards(page)).toHaveText([/Ortiz.*Pending/, /Lee.*Declined/])
})

test('an offer expires on screen, and a later expiry revives it', async ({ page, agent, seed }) => {
  const expiresAt = new Date(Date.now() + 600_000).toISOString()
  await seed.offer(await seed.deal(), { buyerLabel: 'Lee', price: 400_000, expiresAt })
  await page.clock.install()
  await signIn(page, agent)
  await openDeal(page)
  await expect(answer(page, 'Lee', 'Accept')).toBeVisible()
  await page.clock.fastForward('11:00')
  await expect(card(page, 'Lee')).toContainText('Expired')
  await expect(card(page, 'Lee').getByRole('button')).toHaveCount(1)

  await card(page, 'Lee').getByRole('button').click()
  await page.getByLabel('Expires', { exact: true }).fill(`${daysFromToday(3)}T17:00`)
  await button(page, 'Save').click()
  await expect(answer(page, 'Lee', 'Accept')).toBeVisible()
})

test('a backup offer waits, and a superseded one reopens after Back on market', async ({
  page,
  agent,
  seed,
}) => {
  const deal = await seed.deal()
  const first = await seed.offer(deal, { buyerLabel: 'Lee', price: 410_000 })
  await seed.offer(deal, { buyerLabel: 'Ortiz', price: 400_000 })
  await seed.put('offers', { status: 'accepted', acceptedOn: daysFromToday(0) }, first.id)
  await seed.offer(deal, { buyerLabel: 'Shah', price: 390_000 })
  await signIn(page, agent)
  await page.goto(`/deals/${deal.id}`)
  await expect(card(page, 'Shah')).toContainText('Backup')
  await expect(answer(page, 'Shah', 'Accept')).toBeHidden()

  await seed.put('deals', { stage: 'listing' }, deal.id)
  await page.reload()
  await answer(page, 'Ortiz', 'Reopen').click()
  await expect(cards(page)).toHaveText([/Ortiz.*Pending/, /Shah.*Pending/, /Lee.*Superseded/])
})

for (const colorScheme of ['dark', 'light'] as const) {
  test(`offers are accessible, and say what is wrong (${colorScheme})`, async ({
    page,
    agent,
    seed,
  }) => {
    await seed.offer(await seed.deal(), { buyerLabel: 'Lee', price: 400_000 })
    await page.emulateMedia({ colorScheme })
    await signIn(page, agent)
    await openDeal(page)
    await answer(page, 'Lee', 'Counter').click()
    await expectAccessible(page)
    await button(page, 'Close').click()
    await expectAccessible(page)

    await card(page, 'Lee').getByRole('button').first().click()
    await field(page, 'Seller concessions').fill('500,000')
    await button(page, 'Save').click()
    await expect(page.getByText("Concessions can't be more than the price.")).toBeVisible()
    await expectAccessible(page)

    await button(page, 'Delete offer').click()
    await button(page, 'Delete').click()
    await expect(page.getByText('No offers yet.')).toBeVisible()
  })
}
