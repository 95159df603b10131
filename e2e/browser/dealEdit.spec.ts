import { expect, goOffline, goOnline, signIn, test } from './support'
import { dealScreens, signInAt } from './support/dealScreens'

test.describe('in Los Angeles at 20:30', () => {
  test.use({ timezoneId: 'America/Los_Angeles' })

  test('the date that is picked is the date that is stored', async ({ page, agent, seed }) => {
    const { button, input } = dealScreens(page)
    await signInAt(page, agent, '2027-03-10T20:30:00-08:00')
    await button('Add deal').click()
    await input('Address').fill('12 Oak St')
    await input('Listing date').fill('2027-03-10')
    await button('Save').click()
    await expect.poll(async () => (await seed.pull()).deals[0]?.listedOn).toBe('2027-03-10')
  })
})

test('prices are read as typed, and an unclear one gets a message', async ({
  page,
  agent,
  seed,
}) => {
  const { button, input, text } = dealScreens(page)
  const unclear = text('Enter the list price in dollars, like 410,000 or 1,250.50.')
  await signIn(page, agent)
  await button('Add deal').click()
  await button('Save').click()
  await expect(text('Enter the address.')).toBeVisible()
  await input('Address').fill('12 Oak St')
  for (const typed of ['410,00', '4e5']) {
    await input('List price').fill(typed)
    await button('Save').click()
    await expect(unclear).toBeVisible()
    await input('List price').fill('$410,000')
    await expect(unclear).toBeHidden()
  }
  await input("Your side's commission %").fill('2.5%')
  await input('Contract acceptance').fill('2027-03-10')
  await input('Closing date').fill('2027-03-09')
  await button('Save').click()
  await expect(text("The closing date can't be before the acceptance date.")).toBeVisible()
  await input('Days from acceptance to closing').fill('3o')
  await button('Save').click()
  await expect(text('Enter a whole number of days from 0 to 365.')).toBeVisible()
  await input('Days from acceptance to closing').fill('30')
  await button('Save').click()
  await expect
    .poll(async () => (await seed.pull()).deals)
    .toMatchObject([{ listPrice: 410_000, commissionRatePct: 2.5, closingOn: '2027-04-09' }])
})

test('correcting acceptance offers to shift the deadlines, and names days off', async ({
  page,
  agent,
  seed,
}) => {
  const dates = { acceptedOn: '2027-03-08', inspectionBy: '2027-03-18', financingBy: '2027-03-29' }
  const { id } = await seed.deal({ stage: 'contract', ...dates, closingOn: '2027-05-31' })
  const { button, input, text } = dealScreens(page)
  await signInAt(page, agent)
  await page.goto(`/deals/${id}/edit`)
  await expect(text('Falls on Memorial Day')).toBeVisible()
  await input('Contract acceptance').fill('2027-03-10')
  await expect(input('Inspection deadline')).toHaveValue('2027-03-18')
  await button('Shift').click()
  await expect(text('Falls on a Saturday')).toBeVisible()
  await expect(button('Shift')).toBeHidden()
  await button('Save').click()
  await expect
    .poll(async () => (await seed.pull()).deals)
    .toMatchObject([
      { inspectionBy: '2027-03-20', financingBy: '2027-03-31', closingOn: '2027-05-31' },
    ])
})

test('a sync that arrives while the form is open loses neither edit', async ({
  page,
  agent,
  seed,
}) => {
  const { id } = await seed.deal({ city: 'Bend', listPrice: 400_000 })
  const { button, heading, input, row, text } = dealScreens(page)
  await signIn(page, agent)
  await row('12 Oak St').click()
  await button('Edit deal').click()
  await input('List price').fill('390,000')
  await goOffline(page)
  await expect(text('Offline – changes will sync')).toBeVisible()
  await seed.put('deals', { city: 'Sisters', stage: 'contract' }, id)
  await goOnline(page)
  await expect(text('Offline – changes will sync')).toBeHidden()
  await expect(input('List price')).toHaveValue('390,000')
  await button('Save').click()
  await expect(heading('12 Oak St')).toBeVisible()
  await expect
    .poll(async () => (await seed.pull()).deals)
    .toMatchObject([{ city: 'Sisters', stage: 'contract', listPrice: 390_000 }])
})

test('leaving a changed form asks first, and so does Delete', async ({ page, agent, seed }) => {
  await seed.task(await seed.deal(), { title: 'Call' })
  const { button, inSheet, input, row, text } = dealScreens(page)
  await signIn(page, agent)
  await row('12 Oak St').click()
  await button('Edit deal').click()
  await input('City').fill('Bend')
  await button('Back').click()
  await inSheet('Keep editing').click()
  await expect(input('City')).toHaveValue('Bend')
  await button('Delete deal').click()
  await inSheet('Delete').click()
  await expect(text('No deals yet. Add your first listing.')).toBeVisible()
  await expect.poll(seed.pull).toMatchObject({ deals: [], tasks: [] })
})

test('closing from the form confirms as the menu does, and the date can be corrected', async ({
  page,
  agent,
  seed,
}) => {
  const deal = await seed.deal({ stage: 'closing' })
  await seed.task(deal, { title: 'Hand over keys', dueOn: '2027-03-09' })
  await seed.task(deal, { title: 'Send a gift', dueOn: '2027-03-15' })
  const { button, inSheet, input, radio, row, segment, text, toggle } = dealScreens(page)
  await signInAt(page, agent)
  await segment('Closings').click()
  await row('12 Oak St').click()
  await button('Edit deal').click()
  await input('City').fill('Bend')
  await radio('Closed').click()
  await button('Save').click()
  await expect(input('Closed on')).toHaveValue('2027-03-10')
  await inSheet('Mark closed').click()
  await expect(text('A closed deal needs a contract price.')).toBeVisible()
  await page.getByRole('dialog').getByLabel('Contract price').fill('400000')
  await expect(toggle(/^Also tick 1 task as done/)).not.toBeChecked()
  await toggle(/^Also tick/).click()
  await inSheet('Mark closed').click()

  await button('Edit deal').click()
  await input('Closed on').fill('2027-03-09')
  await button('Save').click()
  await expect
    .poll(async () => (await seed.pull()).deals)
    .toMatchObject([
      { stage: 'closed', closedOn: '2027-03-09', contractPrice: 400_000, city: 'Bend' },
    ])
  const { tasks } = await seed.pull()
  expect(tasks.filter(({ done }) => done).map(({ title }) => title)).toEqual(['Hand over keys'])
})

test('what was typed stays on screen when another device deletes the deal', async ({
  page,
  agent,
  seed,
}) => {
  const { id } = await seed.deal()
  const { button, input, row, text } = dealScreens(page)
  await signIn(page, agent)
  await row('12 Oak St').click()
  await button('Edit deal').click()
  await input('Note').fill('Lender: Pat')
  await goOffline(page)
  await expect(text('Offline – changes will sync')).toBeVisible()
  await agent.api.delete(`/deals/${id}`)
  await goOnline(page)
  await expect(text(/^This deal was deleted/)).toBeVisible()
  await button('Save').click()
  await expect(text('That deal was not found.')).toBeVisible()
  await expect(input('Note')).toHaveValue('Lender: Pat')
})
