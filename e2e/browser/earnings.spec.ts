import type { Page } from '@playwright/test'
import { ok } from '../../backend/test/support'
import { daysFromToday, expect, expectAccessible, signIn, test } from './support'
import { button } from './support/controls'

const YEAR = Number(daysFromToday(0).slice(0, 4))
const SALE = { contractPrice: 400_000, commissionRatePct: 3 }

const openEarnings = (page: Page) => page.getByRole('tab', { name: 'Earnings' }).click()

async function expectFigures(page: Page, earned: string, pending: string) {
  for (const name of [`Earned: ${earned}`, `Pending: ${pending}`]) {
    await expect(page.getByRole('group', { name, exact: true })).toBeVisible()
  }
}

test('Acceptance 7: Earnings', async ({ page, agent, seed }) => {
  await seed.deal({ stage: 'closing', ...SALE })
  await signIn(page, agent)
  await page.getByRole('tab', { name: 'Closings, 1' }).click()
  await button(page, /^12 Oak St/).click()
  await button(page, 'Deal menu').click()
  await button(page, 'Mark closed').click()
  await page
    .getByRole('dialog', { name: 'Mark this deal closed?' })
    .getByRole('button', { name: 'Mark closed' })
    .click()
  await button(page, 'Back').click()
  await openEarnings(page)
  await expectFigures(page, '$7,300', '$0')
  await expect(button(page, /^12 Oak St/)).toHaveText(
    /Gross\$12,00070% split\$8,400Fees\$1,100Net\$7,300/,
  )
})

test('Acceptance 8: Pending earnings', async ({ page, agent, seed }) => {
  await seed.deal({ stage: 'contract', closingOn: `${YEAR}-12-31`, ...SALE })
  await signIn(page, agent)
  await openEarnings(page)
  await expectFigures(page, '$0', '$7,300')
})

test('a December 31 closing recorded after a new split counts in the old year on the old terms', async ({
  page,
  agent,
  brokerage,
  seed,
}) => {
  await ok(
    brokerage.admin.api.patch(`/team/${agent.id}`, { splitPct: 80, effectiveOn: `${YEAR}-01-01` }),
  )
  await seed.deal({ stage: 'closed', closedOn: `${YEAR - 1}-12-31`, ...SALE })
  await seed.deal({ address: '7 Birch St', stage: 'contract', ...SALE })
  await signIn(page, agent)
  await openEarnings(page)
  await expectFigures(page, '$0', '$8,500')
  await page.getByRole('tab', { name: `${YEAR - 1}` }).click()
  await expect(page.getByRole('group', { name: 'Earned: $7,300' })).toBeVisible()
})

test('earnings say what is missing, and keep a closing that slips past New Year', async ({
  page,
  agent,
  seed,
}) => {
  await signIn(page, agent)
  await openEarnings(page)
  await expect(
    page.getByText('Close or go under contract on a deal to see earnings.'),
  ).toBeVisible()
  await expect(page.getByRole('tablist', { name: 'Year' }).getByRole('tab')).toHaveCount(5)

  await seed.deal({ stage: 'contract' })
  await seed.deal({
    address: '7 Birch St',
    stage: 'closing',
    closingOn: `${YEAR + 1}-01-04`,
    ...SALE,
  })
  await page.reload()
  await expect(button(page, /^12 Oak St/)).toHaveText(/No closing date.*Add the contract price/)
  await expect(page.getByText('Closing in another year')).toBeVisible()
  await expect(button(page, /^7 Birch St/)).toContainText('$7,300')
  await expectFigures(page, '$0', '$0')
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    await expectAccessible(page)
  }
})
