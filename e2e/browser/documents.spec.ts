import { expect, type Page } from '@playwright/test'
import { expectAccessible, goOffline, goOnline, signIn, test } from './support'

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true })
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click()

async function photograph(page: Page, count: number) {
  for (let number = 1; number <= count; number++) {
    await button(page, 'Take photo').click()
    await expect(button(page, `Check page ${number}`)).toBeVisible()
  }
}

async function fileAddendum(page: Page) {
  await button(page, 'Capture').click()
  await photograph(page, 2)
  await button(page, 'Next').click()
  await page.getByRole('radio', { name: 'Addendum' }).click()
  await button(page, 'Save').click()
  await expect(page.getByText('Filed to 12 Oak St')).toBeVisible()
}

test.describe('from a deal', () => {
  test.beforeEach(async ({ page, agent, seed }) => {
    const deal = await seed.deal()
    await seed.deal({ address: '7 Elm Ct' })
    await signIn(page, agent)
    await page.goto(`/deals/${deal.id}`)
    await expect(button(page, 'Capture')).toBeVisible()
  })

  test('Acceptance 9: Capture from a deal', async ({ page, seed }) => {
    await fileAddendum(page)
    await button(page, /Addendum.*2 pages.*Done/).click()
    expect((await seed.pull()).documents).toMatchObject([{ pageCount: 2, uploadState: 'done' }])
    await button(page, 'Next page').click()
    await expect(page.getByRole('img', { name: 'Page 2' })).toBeVisible()
    await button(page, 'Delete document').click()
    await button(page, 'Delete').click()
    await expect(page.getByText('No documents yet')).toBeVisible()
    await expect.poll(async () => (await seed.pull()).documents).toEqual([])
  })

  test('Acceptance 10: Offline capture', async ({ page }) => {
    await goOffline(page)
    await fileAddendum(page)
    await expect(button(page, /Addendum.*Queued/)).toBeVisible()
    await expectAccessible(page)
    await goOnline(page)
    await expect(button(page, /Addendum.*Done/)).toBeVisible()
  })

  test('a reload in mid-upload loses no page and doubles none', async ({ page, seed }) => {
    let held = false
    await page.route('**/pages/2', (route) => (held ? route.continue() : void (held = true)))
    await fileAddendum(page)
    await expect.poll(() => held).toBe(true)
    await page.reload()
    await expect(button(page, /Addendum.*Done/)).toHaveCount(1)
    expect((await seed.pull()).documents).toMatchObject([{ pageCount: 2, uploadState: 'done' }])
  })
})

test('with the camera denied, Capture says what to do', async ({ page, agent }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Permission denied'))
  })
  await signIn(page, agent)
  await openTab(page, 'Capture')
  await expect(page.getByText('Camera access is off')).toBeVisible()
  await expectAccessible(page)
})

for (const colorScheme of ['light', 'dark'] as const) {
  test(`pages that lost their deal are filed again, accessibly (${colorScheme})`, async ({
    page,
    agent,
    seed,
  }) => {
    await page.emulateMedia({ colorScheme })
    await seed.deal({ address: '7 Elm Ct' })
    const deal = await seed.deal()
    await signIn(page, agent)
    await openTab(page, 'Capture')
    await photograph(page, 2)
    await expectAccessible(page)
    await openTab(page, 'Settings')
    await expect(page.locator('video')).toHaveCount(0)
    await openTab(page, 'Capture')
    await goOffline(page)
    await button(page, 'Next').click()
    await expect(page.getByRole('radio', { name: /12 Oak St/ })).toBeChecked()
    await expectAccessible(page)
    await button(page, 'Save').click()
    await agent.api.delete(`/deals/${deal.id}`)
    await goOnline(page)
    await expect(button(page, 'View')).toBeVisible()
    await expectAccessible(page)
    await button(page, 'View').click()
    await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible()
    await button(page, 'Zoom in').click()
    await expectAccessible(page)
    await button(page, 'File to another deal').click()
    await button(page, 'Save').click()
    await expect(page.getByText('Filed to 7 Elm Ct')).toBeVisible()
    await expect
      .poll(async () => (await seed.pull()).documents)
      .toMatchObject([{ uploadState: 'done' }])
  })
}
