import { expect, type Page } from '@playwright/test'

export interface Account {
  email: string
  password: string
}

/** Signs in through the form, and waits until the app has opened. */
export async function signIn(page: Page, { email, password }: Account): Promise<void> {
  await page.goto('/')
  const passwordInput = page.getByLabel('Password', { exact: true })
  await page.getByLabel('Email', { exact: true }).fill(email)
  await passwordInput.fill(password)
  await page.getByRole('button', { name: 'Sign in', exact: true }).click()
  await expect(passwordInput).toBeHidden()
}

export const goOffline = (page: Page) => page.context().setOffline(true)
export const goOnline = (page: Page) => page.context().setOffline(false)

/** Before reloading offline, in a test with `test.use({ serviceWorkers: 'allow' })`. */
export async function waitUntilAppIsKept(page: Page): Promise<void> {
  await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true)
}
