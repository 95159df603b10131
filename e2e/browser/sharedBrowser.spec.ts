import type { Page } from '@playwright/test'
import { expect, expectAccessible, goOffline, goOnline, seedFor, signIn, test } from './support'
import { button, field, heading, trySigningIn } from './support/controls'

async function addDeal(page: Page, address: string) {
  await button(page, 'Add deal').click()
  await field(page, 'Address').fill(address)
  await button(page, 'Save').click()
  await expect(heading(page, address)).toBeVisible()
  await button(page, 'Back').click()
}

async function pressSignOut(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click()
  await button(page, 'Sign out').click()
}

const storedText = (page: Page) =>
  page.context().storageState({ indexedDB: true }).then(JSON.stringify)

const addresses = ({ deals }: { deals: { address: string }[] }) =>
  deals.map(({ address }) => address).sort()

test('a second tab offers "Use here", and unsent work moves with it', async ({
  page,
  agent,
  seed,
}) => {
  await signIn(page, agent)
  await expect(page.getByText(/No deals yet/)).toBeVisible()
  await page.context().route('**/api/**', (route) => route.abort())
  await addDeal(page, '12 Oak St')

  const second = await page.context().newPage()
  await second.goto('/')
  await expect(second.getByText('Agent Deal is open in another tab')).toBeVisible()
  await expectAccessible(second)
  await button(second, 'Use here').click()
  await expect(button(page, 'Use here')).toBeVisible()
  await expect(button(second, /12 Oak St/)).toBeVisible()
  await addDeal(second, '7 Elm Ave')

  await page.context().unroute('**/api/**')
  await button(page, 'Use here').click()
  await expect(button(second, 'Use here')).toBeVisible()
  await expect(button(page, /7 Elm Ave/)).toBeVisible()
  await expect.poll(async () => addresses(await seed.pull())).toEqual(['12 Oak St', '7 Elm Ave'])
})

test('a waiting tab opens by itself when the active one closes', async ({ page, agent }) => {
  await signIn(page, agent)
  const second = await page.context().newPage()
  await second.goto('/settings')
  await expect(button(second, 'Use here')).toBeVisible()
  await page.close()
  await expect(heading(second, 'Settings')).toBeVisible()
})

test('a page that is not secure says so', async ({ page }) => {
  await page.addInitScript(() => Object.defineProperty(window, 'isSecureContext', { value: false }))
  await page.goto('/')
  await expect(page.getByText('This page needs HTTPS')).toBeVisible()
})

test('one agent signs out and another signs in: nothing of the first is visible or sent', async ({
  page,
  agent,
  seed,
  brokerage,
}) => {
  await seed.deal({ address: '12 Oak St' })
  const next = await brokerage.createAgent({ displayName: 'Noor Haddad' })
  await signIn(page, agent)
  await expect(button(page, /12 Oak St/)).toBeVisible()
  await goOffline(page)
  await addDeal(page, '7 Elm Ave')
  expect(await storedText(page)).toContain('7 Elm Ave')
  await pressSignOut(page)
  await expect(page.getByText(/Not sent yet: 1 change/)).toBeVisible()
  await button(page, 'Sign out anyway').click()
  await expect(heading(page, 'Sign in')).toBeVisible()

  const sent: string[] = []
  page.on('request', (request) => sent.push(request.postData() ?? ''))
  await goOnline(page)
  await trySigningIn(page, next.email, next.password)
  await expect(page.getByText(/No deals yet/)).toBeVisible()
  await addDeal(page, '90 Pine Rd')
  await expect.poll(async () => addresses(await seedFor(next).pull())).toEqual(['90 Pine Rd'])

  const firstAgents = new RegExp(`12 Oak St|7 Elm Ave|${agent.email}`)
  expect(await page.content()).not.toMatch(firstAgents)
  expect(await storedText(page)).not.toMatch(firstAgents)
  expect(sent.join()).not.toMatch(firstAgents)
  expect(addresses(await seed.pull())).toEqual(['12 Oak St'])
})

test('signing out offline holds, although the cookie could not be cleared', async ({
  page,
  agent,
}) => {
  await signIn(page, agent)
  await goOffline(page)
  await expect(page.getByText('Offline – changes will sync')).toBeVisible()
  await pressSignOut(page)
  await expect(page.getByText('Connect to sign in.')).toBeVisible()
  await expect.poll(() => storedText(page)).not.toContain(agent.email)
  expect(await page.context().cookies()).toHaveLength(1)

  await goOnline(page)
  await page.reload()
  await expect(heading(page, 'Sign in')).toBeVisible()
  await expect.poll(() => page.context().cookies()).toEqual([])
})
