import type { Locator } from '@playwright/test'
import { expect, goOffline, goOnline, signIn, test } from './support'
import { dealScreens } from './support/dealScreens'

/** Two presses on one spot. The page's timers stand still, so a slow computer can't part them. */
async function doubleTap(target: Locator, afterFirst: () => Promise<void>) {
  const page = target.page()
  await target.click({ trial: true })
  const { x, y, width, height } = (await target.boundingBox())!
  const tap = () => page.mouse.click(x + width / 2, y + height / 2)
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000)
  await tap()
  await afterFirst()
  await tap()
  await page.clock.resume()
}

test.beforeEach(({ page }) => page.clock.install())

for (const place of ['a deal', 'the Agenda']) {
  test(`a double tap in ${place} ticks one task, not the next one too`, async ({
    page,
    agent,
    seed,
  }) => {
    const deal = await seed.deal()
    await seed.task(deal, { title: 'Call', dueOn: '2020-01-06' })
    await seed.task(deal, { title: 'Sign', dueOn: '2020-01-07' })
    const { button, checkbox, row, text } = dealScreens(page)
    await signIn(page, agent)
    await (
      place === 'a deal' ? row('12 Oak St') : page.getByRole('tab', { name: /^Agenda/ })
    ).click()
    await doubleTap(checkbox('Call'), () => expect(text('Done: Call')).toBeVisible())
    await button('Undo').click()
    await expect(checkbox('Call')).not.toBeChecked()
    await expect(checkbox('Sign')).not.toBeChecked()
  })
}

test('a double tap in the menu does not also confirm', async ({ page, agent, seed }) => {
  await seed.deal({ stage: 'contract' })
  const { button, heading, inSheet, row, segment, text } = dealScreens(page)
  await signIn(page, agent)
  await segment('Contracts').click()
  await row('12 Oak St').click()
  await button('Deal menu').click()
  await doubleTap(inSheet('Withdraw'), () => expect(heading('Withdraw this deal?')).toBeVisible())
  await inSheet('Cancel').click()
  await expect(text('Contract')).toBeVisible()
})

test('a double tap dismisses one refused change', async ({ page, agent, seed }) => {
  const deal = await seed.deal()
  const { button, inSheet, input, row, text } = dealScreens(page)
  await signIn(page, agent)
  await row('12 Oak St').click()
  await goOffline(page)
  for (const title of ['Call', 'Sign']) {
    await input('New task').fill(title)
    await input('New task').press('Enter')
  }
  await agent.api.delete(`/deals/${deal.id}`)
  await goOnline(page)
  await button('Review').click()
  await doubleTap(inSheet('Dismiss').nth(1), () => expect(text('Title: Sign')).toBeHidden())
  await inSheet('Dismiss').click({ trial: true })
  await expect(text('Title: Call')).toBeVisible()
})
