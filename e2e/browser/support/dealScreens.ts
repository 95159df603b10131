import type { Locator, Page } from '@playwright/test'
import { type Account, signIn } from './actions'

/** Wednesday, March 10, 2027, in every zone that these tests use. */
const MIDWEEK = '2027-03-10T18:00:00Z'

export async function signInAt(page: Page, account: Account, time = MIDWEEK): Promise<void> {
  await page.clock.setFixedTime(time)
  await signIn(page, account)
}

/** The controls of Deals, Deal detail and Deal edit, by their accessible names. */
export function dealScreens(page: Page) {
  const named =
    (role: 'button' | 'checkbox' | 'radio' | 'switch' | 'group' | 'heading') =>
    (name: string | RegExp) =>
      page.getByRole(role, { name, exact: true })
  const button = named('button')
  const inSheet = (name: string | RegExp) =>
    page.getByRole('dialog').getByRole('button', { name, exact: true })
  return {
    button,
    inSheet,
    checkbox: named('checkbox'),
    radio: named('radio'),
    toggle: named('switch'),
    group: named('group'),
    heading: named('heading'),
    input: (label: string) => page.getByRole('textbox', { name: label, exact: true }),
    text: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    segment: (name: string) => page.getByRole('tab', { name: new RegExp(`^${name}, \\d`) }),
    row: (address: string) => button(new RegExp(`^${address}(,|$)`)),
    addresses: () => topToBottom(button(/^\d+ [A-Z]/)),
    agendaTitles: () => topToBottom(page.getByRole('checkbox')),
    async choose(action: string) {
      await button('Deal menu').click()
      await inSheet(action).click()
    },
  }
}

/** The start of each row's name. A recycled row's place in the document is not its order. */
function topToBottom(rows: Locator) {
  return rows.evaluateAll((found) =>
    found
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.ariaLabel?.split(',')[0]),
  )
}
