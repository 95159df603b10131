import type { Page } from '@playwright/test'

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true })
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true })
export const field = (page: Page, label: string) =>
  page.getByRole('textbox', { name: label, exact: true })

/** Submits the sign-in form that is on screen, without reloading. */
export async function trySigningIn(page: Page, email: string, password: string) {
  await field(page, 'Email').fill(email)
  await field(page, 'Password').fill(password)
  await field(page, 'Password').press('Enter')
}
