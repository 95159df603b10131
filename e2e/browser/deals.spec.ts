import { expect, goOffline, goOnline, signIn, test } from './support'
import { dealScreens, signInAt } from './support/dealScreens'

test('Acceptance 2: Create a deal', async ({ page, agent }) => {
  const { button, heading, input, row, segment, text } = dealScreens(page)
  await signIn(page, agent)
  await expect(text('No deals yet. Add your first listing.')).toBeVisible()
  await button('Add deal').click()
  await input('Address').fill('12 Oak St')
  await button('Save').click()
  await expect(heading('12 Oak St')).toBeVisible()
  await button('Back').click()
  await expect(segment('Listings')).toHaveAccessibleName('Listings, 1')
  await expect(row('12 Oak St')).toHaveAccessibleName('12 Oak St')
})

test('an overdue deal leads in red, and a tick made offline reaches a second browser', async ({
  page,
  agent,
  seed,
  openBrowser,
}) => {
  await seed.task(await seed.deal({ address: '1 Ash Ct' }), { title: 'Call', dueOn: '2027-03-11' })
  const { addresses, button, checkbox, input, row, segment, text } = dealScreens(page)
  await signInAt(page, agent)
  await button('Add deal').click()
  await input('Address').fill('7 Elm Ct')
  await input('List price').fill('410000')
  await button('Save').click()
  for (const [title, dueOn] of Object.entries({ Photos: '2027-03-08', Sign: '2027-03-19' })) {
    await input('New task').fill(title)
    await button('Add with another date or a note').click()
    await input('Due date').fill(dueOn)
    await button('Save').click()
  }
  await expect(checkbox('Sign')).toBeVisible()
  await button('Back').click()
  await expect.poll(addresses).toEqual(['7 Elm Ct', '1 Ash Ct'])
  await expect(row('7 Elm Ct')).toHaveAccessibleName(
    '7 Elm Ct, $410,000, Photos, March 8, 2027, 2 days overdue',
  )
  await expect(text('2 days overdue')).toHaveCSS('color', 'rgb(180, 35, 24)')
  await expect(segment('Listings')).toHaveAccessibleName('Listings, 2, has overdue items')

  await goOffline(page)
  await row('7 Elm Ct').click()
  await checkbox('Photos').click()
  await expect(text('Offline – changes will sync')).toBeVisible()
  await goOnline(page)
  await expect.poll(async () => (await seed.pull()).tasks.some(({ done }) => done)).toBe(true)

  const second = await openBrowser()
  await signInAt(second, agent)
  await expect(dealScreens(second).row('7 Elm Ct')).toHaveAccessibleName(
    '7 Elm Ct, $410,000, Sign, March 19, 2027',
  )
  await expect.poll(dealScreens(second).addresses).toEqual(['1 Ash Ct', '7 Elm Ct'])
})

test('a row shows a deadline behind a stale chore, and missing dates', async ({
  page,
  agent,
  seed,
}) => {
  const deal = await seed.deal({ stage: 'contract', inspectionBy: '2027-03-11' })
  await seed.task(deal, { title: 'Return the sign', dueOn: '2027-03-01' })
  await seed.task(deal, {
    title: 'Walk-through',
    dueRule: { anchor: 'closingOn', days: -1, count: 'calendar', roll: false },
  })
  const { row, segment } = dealScreens(page)
  await signInAt(page, agent)
  await segment('Contracts').click()
  await expect(row('12 Oak St')).toHaveText(
    /Return the sign.*9 days overdue.*Inspection deadline.*Tomorrow.*Dates missing/,
  )
})

test('search finds past deals, ignores case and accents, and says why', async ({
  page,
  agent,
  seed,
}) => {
  await seed.deal({ address: '9 Cañón Rd', city: 'San José', stage: 'closed', contractPrice: 5 })
  await seed.task(await seed.deal(), { title: 'Call José' })
  await seed.deal({ address: '7 Elm Ct' })
  const { addresses, button, heading, text, row } = dealScreens(page)
  await signIn(page, agent)
  const search = page.getByLabel('Search deals')
  await search.fill('JOSE')
  await expect.poll(addresses).toEqual(['9 Cañón Rd', '12 Oak St'])
  await expect(text('Task: Call José')).toBeVisible()
  await search.fill('nowhere')
  await expect(text('No deals match')).toBeVisible()
  await button('Clear search').click()
  await expect.poll(addresses).toEqual(['12 Oak St', '7 Elm Ct'])
  await button('Past deals').click()
  await row('9 Cañón Rd').click()
  await expect(heading('9 Cañón Rd')).toBeVisible()
})

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' })

  test('a task is due today until midnight, then overdue with no reload', async ({
    page,
    agent,
    seed,
  }) => {
    await seed.task(await seed.deal(), { title: 'Call', dueOn: '2027-03-10' })
    const { row, segment, text } = dealScreens(page)
    await signInAt(page, agent, '2027-03-10T23:59:00-05:00')
    await expect(text('Today')).toHaveCSS('color', 'rgb(146, 64, 14)')
    await expect(segment('Listings')).toHaveAccessibleName('Listings, 1')
    await page.clock.setFixedTime('2027-03-11T00:00:01-05:00')
    await expect(row('12 Oak St')).toHaveAccessibleName(
      '12 Oak St, Call, March 10, 2027, 1 day overdue',
    )
    await expect(segment('Listings')).toHaveAccessibleName('Listings, 1, has overdue items')
  })

  test('days overdue are counted right across a clock change', async ({ page, agent, seed }) => {
    await seed.task(await seed.deal(), { title: 'Call', dueOn: '2027-03-13' })
    await signInAt(page, agent, '2027-03-15T00:10:00-04:00')
    await expect(dealScreens(page).text('2 days overdue')).toBeVisible()
  })
})

test('a date reads the same in New York, Honolulu and Guam', async ({
  agent,
  seed,
  openBrowser,
}) => {
  await seed.task(await seed.deal(), { title: 'Call', dueOn: '2027-07-20' })
  for (const timezoneId of ['America/New_York', 'Pacific/Honolulu', 'Pacific/Guam']) {
    const page = await openBrowser({ timezoneId })
    await signInAt(page, agent)
    const row = dealScreens(page).row('12 Oak St')
    await expect(row).toHaveAccessibleName('12 Oak St, Call, July 20, 2027')
    await expect(row).toContainText('Tue, Jul 20')
  }
})
