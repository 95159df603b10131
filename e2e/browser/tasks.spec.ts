import type { DueRule } from '@agent-deal/shared'
import type { Page } from '@playwright/test'
import { expect, expectAccessible, type Seed, signIn, test } from './support'

test.use({ timezoneId: 'America/New_York' })

const CONTRACT = { stage: 'contract', acceptedOn: '2027-11-10', closingOn: '2027-11-30' } as const
const BEFORE_CLOSING: DueRule = { anchor: 'closingOn', days: -1, count: 'calendar', roll: false }

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true })
const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true })
const field = (page: Page, name: string) => page.getByLabel(name, { exact: true })
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true })
const checkboxNames = (page: Page) =>
  page.getByRole('checkbox').evaluateAll((boxes) => boxes.map((box) => box.ariaLabel))
const storedTasks = (seed: Seed) => expect.poll(async () => (await seed.pull()).tasks)
const agendaTab = (page: Page) => page.getByRole('tab', { name: /Agenda/ })

const openDeal = (page: Page) => button(page, /^12 Oak St/).click()

test.beforeEach(({ page }) => page.clock.install({ time: '2027-11-10T09:00:00-05:00' }))

test('open tasks are in date order, undated last, and a done one is never overdue', async ({
  page,
  seed,
  agent,
}) => {
  const deal = await seed.deal()
  await seed.task(deal, { title: 'Undated' })
  await seed.task(deal, { title: 'Holiday', dueOn: '2027-11-25' })
  await seed.task(deal, { title: 'Late', dueOn: '2027-11-08' })
  await seed.task(deal, { title: 'Finished', dueOn: '2027-11-01', done: true })
  await signIn(page, agent)
  await expect(agendaTab(page)).toHaveAccessibleName('Agenda, 1 due today or overdue')
  await openDeal(page)

  await expect.poll(() => checkboxNames(page)).toEqual(['Late', 'Holiday', 'Undated'])
  await expect(shown(page, '2 days overdue')).toHaveCSS('color', 'rgb(180, 35, 24)')
  await expect(shown(page, 'Thu, Nov 25 · Thanksgiving')).toBeVisible()
  await button(page, 'Done (1)').click()
  await expect(button(page, 'Finished, November 1, 2027')).toBeVisible()
  await expect(shown(page, 'Mon, Nov 1')).toHaveCSS('color', 'rgb(71, 85, 105)')
})

test('a task swiped away comes back with Undo after leaving the screen', async ({
  page,
  seed,
  agent,
}) => {
  await seed.task(await seed.deal(), { title: 'Order the sign' })
  await signIn(page, agent)
  await openDeal(page)
  await button(page, 'Order the sign').hover()
  const row = (await button(page, 'Order the sign').boundingBox())!
  await page.mouse.down()
  await page.mouse.move(row.x - 20, row.y + row.height / 2, { steps: 8 })
  await page.mouse.up()
  await expect(checkbox(page, 'Order the sign')).toBeHidden()

  await button(page, 'Back').click()
  await button(page, 'Undo').click()
  await expect(button(page, /^12 Oak St, Order the sign/)).toBeVisible()
  await storedTasks(seed).toHaveLength(1)
})

test('quick add stays ready for the next task, and keeps a title that it refuses', async ({
  page,
  seed,
  agent,
}) => {
  await seed.deal()
  await signIn(page, agent)
  await openDeal(page)
  await field(page, 'New task').fill('  Call   the lender ')
  await page.getByRole('radio', { name: 'Tomorrow' }).click()
  await page.keyboard.press('Enter')
  await page.keyboard.type('Buy flyers\n')
  await storedTasks(seed).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ title: 'Call the lender', dueOn: '2027-11-11' }),
      expect.objectContaining({ title: 'Buy flyers', dueOn: null }),
    ]),
  )

  await page.keyboard.insertText('x'.repeat(121))
  await page.keyboard.press('Enter')
  await expect(shown(page, 'The title can be at most 120 characters.')).toBeVisible()
  await expect(field(page, 'New task')).toHaveValue('x'.repeat(121))
})

test('Task edit previews a rule and saves it', async ({ page, seed, agent }) => {
  await seed.deal(CONTRACT)
  await signIn(page, agent)
  await page.getByRole('tab', { name: /Contracts/ }).click()
  await openDeal(page)
  await field(page, 'New task').fill('Walk-through')
  await button(page, 'Add with another date or a note').click()
  await page.getByRole('tab', { name: 'Relative to a key date' }).click()
  await field(page, 'Days').fill('400')
  await button(page, 'Save').click()
  await expect(shown(page, 'Enter a whole number of days, from 0 to 365.')).toBeVisible()

  await field(page, 'Days').fill('5')
  await expect(shown(page, 'Thu, Nov 25 · Thanksgiving')).toBeVisible()
  await checkbox(page, 'Move off a weekend or holiday').click()
  await expect(shown(page, 'Wed, Nov 24')).toBeVisible()
  await checkbox(page, 'Count business days only').click()
  await button(page, 'Save').click()
  await expect(
    button(page, 'Walk-through, November 22, 2027, 5 business days before closing'),
  ).toBeVisible()
})

test('typing a date ends a rule, and Undo restores the rule but keeps the new title', async ({
  page,
  seed,
  agent,
}) => {
  const task = await seed.task(await seed.deal(CONTRACT), {
    title: 'Keys',
    dueRule: BEFORE_CLOSING,
  })
  await signIn(page, agent)
  await page.goto(`/deals/${task.dealId}/tasks/${task.id}`)
  await field(page, 'Title').fill('Spare keys')
  await page.getByRole('tab', { name: 'On a date' }).click()
  await expect(field(page, 'Due date')).toHaveValue('2027-11-29')
  await field(page, 'Due date').fill('2027-11-19')
  await button(page, 'Back').click()
  await button(page, 'Keep editing').click()
  await button(page, 'Save').click()

  await expect(shown(page, 'Moved to Fri, Nov 19. No longer follows closing.')).toBeVisible()
  await button(page, 'Undo').click()
  await expect(button(page, /^Spare keys, November 29/)).toBeVisible()
  await storedTasks(seed).toMatchObject([{ title: 'Spare keys', dueRule: BEFORE_CLOSING }])
})

test('a new contract is offered its checklist, and one button adds it', async ({
  page,
  seed,
  agent,
}) => {
  const deal = await seed.deal({ ...CONTRACT, acceptedOn: '2027-11-05' })
  await signIn(page, agent)
  await page.goto(`/deals/${deal.id}`)
  await button(page, 'Choose tasks').click()
  await page.getByRole('tab', { name: 'Buyer' }).click()
  await expect(checkbox(page, 'Book the home inspection')).not.toBeChecked()
  await expect(checkbox(page, 'Book the home inspection')).toContainText('Date has passed')
  await checkbox(page, 'Send the closing gift').click()
  await button(page, 'Add 12 tasks').click()

  await expect(button(page, /^Do the final walk-through, November 29/)).toBeVisible()
  await expect(shown(page, /overdue/)).toHaveCount(0)
  await expect(button(page, 'Choose tasks')).toBeHidden()
  await storedTasks(seed).toHaveLength(12)
  await button(page, 'Add usual tasks').click()
  await expect(button(page, 'Add 1 task')).toBeVisible()
})

test('the Agenda groups every open item, and a tick can be undone', async ({
  page,
  seed,
  agent,
}) => {
  const contract = await seed.deal({ ...CONTRACT, inspectionBy: '2027-11-10' })
  const past = await seed.deal({ address: '7 Elm Ct', stage: 'withdrawn' })
  await seed.task(past, { title: 'Fetch the sign', dueOn: '2027-11-09' })
  await seed.task(contract, { title: 'Call title', dueOn: '2027-11-11' })
  await seed.task(contract, { title: 'Appraisal', dueOn: '2027-11-17' })
  await seed.task(contract, { title: 'Gift' })
  await signIn(page, agent)
  await agendaTab(page).click()
  const groups = ['Overdue', 'Today', 'Tomorrow', 'Next 7 days', 'Later', 'No date']
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(groups.map((g) => `${g} · 1`))
  await expect(agendaTab(page)).toHaveAccessibleName('Agenda, 2 due today or overdue')

  await checkbox(page, 'Fetch the sign').click()
  await expect(agendaTab(page)).toHaveAccessibleName('Agenda, 1 due today or overdue')
  await button(page, 'Undo').click()
  await expect(button(page, /^Fetch the sign.*1 day overdue, 7 Elm Ct/)).toBeVisible()

  await checkbox(page, 'Inspection deadline').click()
  await expect
    .poll(async () => (await seed.pull()).deals.some((deal) => deal.inspectionMet))
    .toBe(true)
  await checkbox(page, 'Closing').click()
  await expect(page.getByRole('heading', { name: 'Mark this deal closed?' })).toBeVisible()
})

test('the Agenda moves a task in two taps', async ({ page, seed, agent }) => {
  await seed.task(await seed.deal(CONTRACT), { title: 'Keys', dueRule: BEFORE_CLOSING })
  await signIn(page, agent)
  await agendaTab(page).click()
  await button(page, 'Move Keys').click()
  await button(page, /^Next week/).click()
  await expect(shown(page, 'Moved to Wed, Nov 17. No longer follows closing.')).toBeVisible()

  await button(page, 'Move Keys').click()
  await field(page, 'Another date').fill('2027-12-10')
  await field(page, 'Another date').fill('2027-12-03')
  await button(page, 'Move to Fri, Dec 3').click()
  await storedTasks(seed).toMatchObject([{ dueOn: '2027-12-03', dueRule: null }])
})

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the task screens are accessible in the ${colorScheme} theme`, async ({
    page,
    seed,
    agent,
  }) => {
    await page.emulateMedia({ colorScheme })
    const address = '1847 North Rancho Santa Margarita Boulevard, Unit 2204'
    const deal = await seed.deal({ ...CONTRACT, address, inspectionBy: '2027-11-12' })
    await seed.task(deal, { title: 'Call the lender', dueOn: '2027-11-08', note: 'Ask for Dana' })
    await seed.task(deal, { title: 'Keys', dueRule: { ...BEFORE_CLOSING, days: -5 } })
    await seed.task(deal, { title: 'Loan', dueRule: { ...BEFORE_CLOSING, anchor: 'financingBy' } })
    await seed.task(deal, { title: 'Sign', dueOn: '2027-11-01', done: true })
    await signIn(page, agent)

    const steps = [
      agendaTab(page),
      button(page, 'Move Keys'),
      button(page, 'Close'),
      button(page, /^Keys, /),
      button(page, 'Done (1)'),
      field(page, 'New task'),
      button(page, 'Add usual tasks'),
      button(page, 'Close'),
      button(page, /^Keys, /),
      page.getByRole('tab', { name: 'On a date' }),
    ]
    for (const control of steps) {
      await control.click()
      await expectAccessible(page)
    }
  })
}
