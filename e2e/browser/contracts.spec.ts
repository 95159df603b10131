import type { DueRule } from '@agent-deal/shared'
import type { Locator } from '@playwright/test'
import { expect, goOffline, goOnline, test } from './support'
import { dealScreens, signInAt } from './support/dealScreens'

const following = (anchor: DueRule['anchor'], days: number) => ({
  dueRule: { anchor, days, count: 'calendar' as const, roll: false },
})

const CONTRACT = {
  stage: 'contract',
  contractPrice: 400_000,
  acceptedOn: '2027-03-01',
  inspectionBy: '2027-03-08',
  inspectionMet: true,
  closingOn: '2027-03-26',
} as const

test('offline, a new contract is scheduled in at most 10 taps', async ({ page, agent, seed }) => {
  const { button, group, inSheet, input, segment, text } = dealScreens(page)
  await signInAt(page, agent)
  await expect(text('No deals yet. Add your first listing.')).toBeVisible()
  await goOffline(page)
  let taps = 0
  async function tap(control: Locator, typed = '') {
    taps++
    await control.click({ position: { x: 16, y: 20 } })
    await page.keyboard.type(typed)
  }

  await tap(segment('Contracts'))
  await tap(button('Add deal'))
  await expect(input('Address')).toBeFocused()
  await page.keyboard.type('12 Oak St')
  await tap(input('Contract acceptance'), '03102027')
  await tap(input('Days from acceptance to inspection deadline'), '10')
  await tap(input('Days from acceptance to financing deadline'), '21')
  await tap(input('Closing date'), '04092027')
  await tap(button('Save'))
  await tap(button('Choose tasks'))
  await tap(inSheet('Add 15 tasks'))
  expect(taps).toBeLessThanOrEqual(10)

  await expect(group('Tasks done: 0 of 15')).toBeVisible()
  await expect(group('Closes in: 30 days')).toBeVisible()
  await expect(text(/not set/i)).toHaveCount(0)
  await goOnline(page)
  await expect.poll(async () => (await seed.pull()).tasks).toHaveLength(15)
  expect((await seed.pull()).deals).toMatchObject([
    {
      stage: 'contract',
      inspectionBy: '2027-03-20',
      financingBy: '2027-03-31',
      closingOn: '2027-04-09',
    },
  ])
})

test('moving the closing by a week moves its undone tasks, as one edit', async ({
  page,
  agent,
  seed,
  openBrowser,
}) => {
  const deal = await seed.deal(CONTRACT)
  await seed.task(deal, { title: 'Utilities', ...following('closingOn', -7) })
  await seed.task(deal, { title: 'Payoff', ...following('closingOn', -20), done: true })
  await seed.task(deal, { title: 'Survey', ...following('acceptedOn', 30) })
  await seed.task(deal, { title: 'Movers', dueOn: '2027-03-29' })
  await seed.deal({ address: '7 Elm Ct', stage: 'contract', closingOn: '2027-03-23' })
  const { addresses, agendaTitles, button, group, input, row, segment } = dealScreens(page)
  const openTab = (name: RegExp) => page.getByRole('tab', { name }).click()
  await signInAt(page, agent)
  await segment('Contracts').click()
  await expect.poll(addresses).toEqual(['12 Oak St', '7 Elm Ct'])
  await openTab(/Agenda/)
  await expect.poll(agendaTitles).toEqual(['Utilities', 'Closing', 'Closing', 'Movers', 'Survey'])
  await openTab(/Deals/)
  await goOffline(page)

  await row('12 Oak St').click()
  await button('Edit deal').click()
  await input('Closing date').fill('2027-04-02')
  await expect(group('1 task will move')).toHaveText(/Utilities.*Fri, Mar 19 → Fri, Mar 26$/)
  await expect(group('1 task with a fixed date will stay')).toHaveText(/Movers.*Mon, Mar 29$/)
  await button('Save').click()
  await button('Done (1)').click()
  for (const dated of [
    'Utilities, March 26',
    'Payoff, March 6',
    'Survey, March 31',
    'Movers, March 29',
  ]) {
    await expect(button(new RegExp(`^${dated}, 2027`))).toBeVisible()
  }
  await button('Back').click()
  await expect.poll(addresses).toEqual(['7 Elm Ct', '12 Oak St'])
  await openTab(/Agenda/)
  await expect.poll(agendaTitles).toEqual(['Closing', 'Utilities', 'Movers', 'Survey', 'Closing'])

  const sent: unknown[] = []
  page.on('request', (request) => {
    if (/\/api\/(deals|tasks|sync)/.test(request.url()) && request.method() !== 'GET') {
      sent.push(request.postDataJSON())
    }
  })
  await goOnline(page)
  await expect
    .poll(async () => (await seed.pull()).deals.map((d) => d.closingOn))
    .toContain('2027-04-02')
  expect(sent.at(-1)).toEqual({ closingOn: '2027-04-02', updatedAt: expect.any(String) })

  const second = await openBrowser()
  await signInAt(second, agent)
  await dealScreens(second).segment('Contracts').click()
  await expect(dealScreens(second).row('12 Oak St')).toHaveAccessibleName(
    '12 Oak St, $400,000, Utilities, March 26, 2027',
  )
})

test('a contract that falls through and is sold again has all its deadlines', async ({
  page,
  agent,
  seed,
}) => {
  const deal = await seed.deal(CONTRACT)
  await seed.task(deal, { title: 'Earnest money', ...following('acceptedOn', 2), done: true })
  await seed.task(deal, { title: 'Utilities', ...following('closingOn', -7) })
  const { button, checkbox, choose, inSheet, input, row, segment, text, toggle } = dealScreens(page)
  await signInAt(page, agent)
  await segment('Contracts').click()
  await row('12 Oak St').click()
  await choose('Back on market')
  await expect(text('Contract price, $400,000')).toBeVisible()
  await expect(text('Representing the buyer? Withdraw instead.')).toBeVisible()
  await expect(toggle(/^Reopen 1 task for the next buyer/)).toBeChecked()
  await inSheet('Back on market').click()
  await expect(text('2 days after acceptance · acceptance date not set')).toBeVisible()

  await choose('Move to Contract')
  await expect(button('Choose tasks')).toBeVisible()
  await expect(button('Undo')).toBeVisible()
  await button(/^Add dates/).click()
  await expect(input('Contract price')).toHaveValue('')
  await input('Contract acceptance').fill('2027-03-10')
  await input('Days from acceptance to inspection deadline').fill('7')
  await input('Days from acceptance to financing deadline').fill('21')
  await input('Days from acceptance to closing').fill('30')
  await button('Save').click()
  for (const open of [
    'Inspection deadline',
    'Financing deadline',
    'Closing date',
    'Earnest money',
  ]) {
    await expect(checkbox(open)).not.toBeChecked()
  }
  await expect(button(/^Earnest money, March 12, 2027/)).toBeVisible()
  await expect(button(/^Utilities, April 2, 2027/)).toBeVisible()
})

test('a deal entered in mid-flight has nothing falsely overdue', async ({ page, agent }) => {
  const { button, checkbox, inSheet, input, radio, row, segment, text } = dealScreens(page)
  await signInAt(page, agent)
  await button('Add deal').click()
  await input('Address').fill('12 Oak St')
  await radio('Contract').click()
  await input('Contract acceptance').fill('2027-02-15')
  await input('Inspection deadline').fill('2027-02-25')
  await input('Financing deadline').fill('2027-03-17')
  await input('Closing date').fill('2027-03-31')
  await checkbox('Already met').click()
  await button('Save').click()
  await button('Choose tasks').click()
  await inSheet(/^Add \d+ tasks$/).click()
  await expect(checkbox('Inspection deadline')).toBeChecked()
  await expect(checkbox('Collect repair receipts')).toBeVisible()
  await expect(text(/overdue/)).toHaveCount(0)
  await button('Back').click()
  await expect(segment('Contracts')).toHaveAccessibleName('Contracts, 1')
  await expect(row('12 Oak St')).not.toHaveAccessibleName(/overdue|missing/)
})

test('key dates are ticked, shared and closed from the timeline', async ({ page, agent, seed }) => {
  await seed.deal({ ...CONTRACT, inspectionMet: false, note: 'Seller will take 390' })
  const { button, checkbox, inSheet, row, segment, text } = dealScreens(page)
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write'])
  await page.addInitScript(() => Object.assign(Navigator.prototype, { share: undefined }))
  await signInAt(page, agent)
  await segment('Contracts').click()
  await row('12 Oak St').click()
  await expect(text('2 days overdue')).toBeVisible()
  await checkbox('Inspection deadline').click()
  await expect(text('2 days overdue')).toBeHidden()
  await button('Share dates').click()
  await expect(text('Dates copied')).toBeVisible()
  const shared = await page.evaluate(() => navigator.clipboard.readText())
  expect(shared).toContain('Inspection deadline: March 8, 2027 (met)')
  expect(shared).not.toMatch(/390|400/)

  await checkbox('Closing date').click()
  await inSheet('Mark closed').click()
  await button('Back').click()
  await expect(segment('Contracts')).toHaveAccessibleName('Contracts, 0')
  await button('Past deals').click()
  await expect(row('12 Oak St')).toHaveAccessibleName('12 Oak St, $400,000, Closed, March 10, 2027')
})

test('an accepted offer asks for its dates and offers the checklist beside its undo', async ({
  page,
  agent,
  seed,
}) => {
  const deal = await seed.deal()
  await seed.task(deal, { title: 'Open house' })
  await seed.offer(deal, { price: 400_000 })
  const { button, input, row } = dealScreens(page)
  await signInAt(page, agent)
  await row('12 Oak St').click()
  await button(/^Accept/).click()
  await button('Undo').click()
  await expect(button('Check dates')).toBeHidden()
  await expect(button('Choose tasks')).toBeHidden()
  await button(/^Accept/).click()
  await expect(button('Choose tasks')).toBeInViewport()
  await button('Check dates').click()
  await expect(input('Inspection deadline')).toBeInViewport()
  await expect(input('Contract acceptance')).toHaveValue('2027-03-10')
})

test('a withdrawn deal no longer asks for its contract dates', async ({ page, agent, seed }) => {
  await seed.offer(await seed.deal(), { price: 400_000 })
  const { button, choose, inSheet, row } = dealScreens(page)
  await signInAt(page, agent)
  await row('12 Oak St').click()
  await button(/^Accept/).click()
  await expect(button('Check dates')).toBeVisible()
  await choose('Withdraw')
  await inSheet('Withdraw').click()
  await expect(button('Check dates')).toBeHidden()
})

test('a count of days typed the moment its box is tapped keeps every digit', async ({
  page,
  agent,
  seed,
}) => {
  const deal = await seed.deal({ stage: 'contract', acceptedOn: '2027-03-10' })
  const { input } = dealScreens(page)
  await signInAt(page, agent)
  await page.goto(`/deals/${deal.id}/edit`)
  const days = input('Days from acceptance to inspection deadline')
  await days.evaluate(async (box: HTMLInputElement) => {
    box.focus()
    document.execCommand('insertText', false, '1')
    await new Promise((resolve) => setTimeout(resolve, 50))
    document.execCommand('insertText', false, '0')
  })
  await expect(input('Inspection deadline')).toHaveValue('2027-03-20')
})
