import { DISABLED_MESSAGE } from '@agent-deal/shared'
import type { Page } from '@playwright/test'
import {
  startMailServer,
  startTestServer,
  type TestMailServer,
  uniqueEmail,
} from '../../backend/test/support'
import { WEB } from '../../scripts/support/paths'
import { expect, expectAccessible, goOffline, goOnline, signIn, test } from './support'
import { button, field, heading, trySigningIn } from './support/controls'

const NEW_PASSWORD = 'a porch with a swing'

const linkIn = (text: string) => /http\S+set-password\S+/.exec(text)?.[0] ?? ''

async function setPassword(page: Page) {
  await field(page, 'New password').fill(NEW_PASSWORD)
  await field(page, 'Repeat password').fill(NEW_PASSWORD)
  await button(page, 'Set password').click()
}

async function invite(page: Page, email: string) {
  await button(page, 'Invite an agent').click()
  await field(page, 'Email').fill(email)
  await field(page, "Agent's split").fill('70%')
  await field(page, 'Per-deal fee').fill('$500')
  await button(page, 'Send invite').click()
}

const withMail = test.extend<object, { mail: TestMailServer }>({
  mail: [
    async ({}, use) => {
      const mail = await startMailServer()
      await use(mail)
      await mail.close()
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ mail }, use) => {
      const server = await startTestServer({ webDir: WEB, env: mail.env })
      await use(server)
      await server.close()
    },
    { scope: 'worker' },
  ],
})

withMail(
  'Acceptance 1: Invite and first sign-in',
  async ({ page, brokerage, mail, openBrowser }) => {
    const email = uniqueEmail('agent')
    await signIn(page, brokerage.admin)
    await expect(page.getByText('No agents yet')).toBeVisible()
    await invite(page, email)
    await expect(page.getByText('The invite was emailed.')).toBeVisible()
    await expectAccessible(page)
    await button(page, 'Done').click()
    await expect(button(page, /70% split · \$500 per deal Invited/)).toContainText(email)

    const phone = await openBrowser()
    await phone.goto(linkIn((await mail.nextMailTo(email)).text))
    await field(phone, 'Your name').fill('Noor Haddad')
    await expect(button(phone, 'Open in the phone app')).toBeVisible()
    await expectAccessible(phone)
    await setPassword(phone)
    await expect(heading(phone, 'Deals')).toBeVisible()

    await phone.getByRole('tab', { name: 'Settings' }).click()
    await expect(phone.getByLabel('Your split: 70%')).toBeVisible()
    await expect(phone.getByLabel('Per deal: $500')).toBeVisible()
    await expectAccessible(phone)
    await button(phone, 'Sign out').click()
    await trySigningIn(phone, email, NEW_PASSWORD)
    await expect(phone.getByText(/No deals yet\.?\s*Add your first listing\./)).toBeVisible()
  },
)

withMail('a forgotten password is reset by a mailed link, once', async ({ page, agent, mail }) => {
  await mail.nextMailTo(agent.email)
  await page.goto('/')
  await button(page, 'Forgot password').click()
  await field(page, 'Email').fill(agent.email)
  await button(page, 'Send link').click()
  await expect(page.getByText('Check your email')).toBeVisible()
  await expectAccessible(page)

  const link = linkIn((await mail.nextMailTo(agent.email)).text)
  await page.goto(link)
  await setPassword(page)
  await expect(heading(page, 'Deals')).toBeVisible()
  expect(page.url()).not.toContain('token')

  await page.goto(link)
  await expect(page.getByText(/was already used/)).toBeVisible()
  await button(page, 'Back to the app').click()
  await expect(heading(page, 'Deals')).toBeVisible()
})

test('Acceptance 12: Disabled agent', async ({ page, agent, brokerage, openBrowser }) => {
  await signIn(page, agent)
  const office = await openBrowser()
  await signIn(office, brokerage.admin)
  await button(office, /Avery Agent/).click()
  await button(office, 'Disable').click()
  await expect(office.getByText(/nobody will be able to see their deals/)).toBeVisible()
  await button(office, 'Disable').click()
  await expect(button(office, /Avery Agent/)).toContainText('Disabled')

  await page.reload()
  await expect(page.getByText(DISABLED_MESSAGE)).toBeVisible()
  await page.reload()
  await trySigningIn(page, agent.email, agent.password)
  await expect(page.getByText(DISABLED_MESSAGE)).toBeVisible()

  await button(office, /Avery Agent/).click()
  await button(office, 'Enable').click()
  await expect(button(office, /Avery Agent/)).toContainText('Active')
  await button(page, 'Sign in').click()
  await expect(heading(page, 'Deals')).toBeVisible()
})

test('sign-in names each failure, and then works with what was typed', async ({ page, agent }) => {
  const alert = page.getByRole('alert')
  await page.goto('/')
  await trySigningIn(page, 'avery', 'x')
  await expect(alert).toHaveText('Enter an email address, like name@example.com.')
  await trySigningIn(page, agent.email, 'not the password')
  await expect(alert).toHaveText('That email or password is not right.')
  await expectAccessible(page)

  await goOffline(page)
  await expect(alert).toHaveText('Connect to sign in.')
  await goOnline(page)

  await page.route('**/auth/login', (route) => route.abort(), { times: 1 })
  await trySigningIn(page, agent.email, agent.password)
  await expect(alert).toHaveText('Connect to sign in.')

  await page.route('**/auth/login', (route) => route.fulfill({ status: 502 }), { times: 1 })
  await button(page, 'Sign in').click()
  await expect(alert).toContainText("The server can't be reached right now.")

  await button(page, 'Sign in').click()
  await expect(heading(page, 'Deals')).toBeVisible()
})

test('a sign-in that gets no answer gives up after 15 seconds', async ({ page, agent }) => {
  await page.goto('/')
  await page.route('**/auth/login', () => {})
  const started = Date.now()
  await trySigningIn(page, agent.email, agent.password)
  await expect(page.getByRole('alert')).toHaveText(
    'The server took too long to answer. Try again.',
    {
      timeout: 45_000,
    },
  )
  expect(Date.now() - started).toBeGreaterThanOrEqual(15_000)
})

test('with no mail server, people are told how to get their link', async ({ page, brokerage }) => {
  await page.goto('/forgot-password')
  await field(page, 'Email').fill(brokerage.admin.email)
  await button(page, 'Send link').click()
  await expect(page.getByText(/can print a reset link/)).toBeVisible()

  await signIn(page, brokerage.admin)
  await invite(page, uniqueEmail('agent'))
  await expect(page.getByText(/Pass on this link yourself/)).toBeVisible()
  await page.goto(await page.getByText(/set-password\?token=/).innerText())
  await expect(page.getByText(`This signs out ${brokerage.admin.email}`)).toBeVisible()
  await field(page, 'Your name').fill('Noor Haddad')
  await setPassword(page)
  await expect(heading(page, 'Deals')).toBeVisible()
  await expect(page.getByRole('tab', { name: 'Team' })).toBeHidden()
})

test('an admin changes the franchise fee, and cannot open a deal', async ({ page, brokerage }) => {
  await signIn(page, brokerage.admin)
  await page.goto('/agenda')
  await expect(heading(page, 'Team')).toBeVisible()
  await expect(page.getByRole('tab')).toHaveText(['Team', 'Settings'])
  await page.getByRole('tab', { name: 'Settings' }).click()
  await button(page, 'Edit brokerage').click()
  await field(page, 'Franchise fee').fill('6.5')

  await button(page, 'Close').focus()
  await page.keyboard.press('Escape')
  await button(page, 'Keep editing').click()
  await page.getByLabel('Fee applies from').press('Backspace')
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toHaveText('Enter a valid calendar date.')
  await expectAccessible(page)
  await page.getByLabel('Fee applies from').fill('2026-01-01')
  await button(page, 'Save').click()
  await expect(page.getByText('6.5%')).toBeVisible()
})

test('a mistyped address or a cut-off link leads back to the app', async ({ page }) => {
  await page.goto('/set-password')
  await expect(page.getByText(/Part of the link is missing/)).toBeVisible()
  await page.goto('/no-such-page')
  await button(page, 'Go to the app').click()
  await expect(heading(page, 'Sign in')).toBeVisible()
})

test('signing out warns of a refused change that is still waiting', async ({
  page,
  agent,
  seed,
}) => {
  const deal = await seed.deal()
  await signIn(page, agent)
  await button(page, /^12 Oak St/).click()
  await goOffline(page)
  await field(page, 'New task').fill('Call')
  await field(page, 'New task').press('Enter')
  await button(page, 'Back').click()
  await agent.api.delete(`/deals/${deal.id}`)
  await goOnline(page)
  await expect(button(page, 'Review')).toBeVisible()
  await page.getByRole('tab', { name: 'Settings' }).click()
  await button(page, 'Sign out').click()
  await expect(page.getByText(/Tap Review first/)).toBeVisible()
})
