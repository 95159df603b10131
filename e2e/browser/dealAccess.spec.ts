import { expect, expectAccessible, test } from './support'
import { dealScreens, signInAt } from './support/dealScreens'

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme })

    test('the deal screens and their sheets meet WCAG 2.2 AA', async ({ page, agent, seed }) => {
      const dates = {
        acceptedOn: '2027-03-01',
        inspectionBy: '2027-03-08',
        closingOn: '2027-03-12',
      }
      const deal = await seed.deal({
        stage: 'contract',
        ...dates,
        city: 'Bend',
        note: 'Ask Oak Title',
      })
      const dueRule = { anchor: 'closingOn', days: -5, count: 'calendar', roll: false } as const
      await seed.task(deal, { title: 'Utilities', dueRule })
      await seed.task(deal, { title: 'Payoff', dueRule, done: true })
      await seed.task(deal, { title: 'Appraisal', dueRule: { ...dueRule, anchor: 'financingBy' } })
      await seed.deal({ address: '7 Elm Ct', stage: 'closed', contractPrice: 400_000 })
      const { button, choose, heading, inSheet, input, row, segment, text } = dealScreens(page)
      const check = async (shown: ReturnType<typeof text>) => {
        await expect(shown).toBeVisible()
        await expectAccessible(page)
      }

      await signInAt(page, agent)
      await check(text('No listings'))
      await button('Past deals').click()
      await check(row('7 Elm Ct'))
      await button('Back').click()
      await page.getByLabel('Search deals').fill('title')
      await check(text('Note: Ask Oak Title'))
      await button('Clear search').click()
      await segment('Contracts').click()
      await check(text('Dates missing'))
      await row('12 Oak St').click()
      await check(heading('12 Oak St'))
      await button('Deal menu').click()
      await check(inSheet('Withdraw'))
      await inSheet('Close').click()
      for (const action of ['Mark closed', 'Withdraw', 'Back on market', 'Delete']) {
        await choose(action)
        await check(inSheet('Cancel'))
        await inSheet('Cancel').click()
      }
      await button('Edit deal').click()
      await input('Contract acceptance').fill('2027-03-02')
      await input('Closing date').fill('2027-03-20')
      await input('Address').fill('')
      await button('Save').click()
      await check(text('Enter the address.'))
    })
  })
}
