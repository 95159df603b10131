import { expect, signIn, test } from './support'
import { button, field, heading } from './support/controls'

test("the browser's Back and closing the tab both ask before losing a changed form", async ({
  page,
  agent,
}) => {
  await signIn(page, agent)
  await button(page, 'Add deal').click()
  await field(page, 'Address').fill('12 Oak St')

  await page.evaluate(() => history.back())
  await button(page, 'Keep editing').click()
  await expect(field(page, 'Address')).toHaveValue('12 Oak St')
  await expect(page).toHaveURL(/\/deals\/new/)

  const asked = page.waitForEvent('dialog')
  await page.close({ runBeforeUnload: true })
  expect((await asked).type()).toBe('beforeunload')
  await (await asked).dismiss()

  await page.evaluate(() => history.back())
  await button(page, 'Discard').click()
  await expect(heading(page, 'Deals')).toBeVisible()
  await expect(page).toHaveURL('/')
})

test('Back works on a screen that a link or a reload opened', async ({ page, agent, seed }) => {
  const deal = await seed.deal({ address: '12 Oak St' })
  await signIn(page, agent)
  await page.goto(`/deals/${deal.id}`)
  await expect(heading(page, '12 Oak St')).toBeVisible()
  await button(page, 'Back').click()
  await expect(heading(page, 'Deals')).toBeVisible()
})

test('a covered list rests, then catches up in the place where it was left', async ({
  page,
  agent,
  seed,
}) => {
  for (let number = 10; number < 40; number++) await seed.deal({ address: `${number} Oak St` })
  await signIn(page, agent)
  await button(page, /^10 Oak St/).hover()
  await page.mouse.wheel(0, 10_000)
  await button(page, /^39 Oak St/).click()
  await button(page, 'Edit deal').click()
  await field(page, 'Address').fill('39 Oak Street')
  await button(page, 'Save').click()
  await expect(heading(page, '39 Oak Street')).toBeVisible()
  await expect(page.getByText('39 Oak St', { exact: true })).toBeAttached()

  await button(page, 'Back').click()
  await expect(button(page, /^39 Oak Street/)).toBeInViewport()
})
