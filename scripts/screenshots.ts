// Retakes the README's pictures from the demo: npm run screenshots
import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { chromium, type Page } from '@playwright/test'
import sharp from 'sharp'
import { startDemo } from '../backend/src/demo/startDemo'
import { signIn } from '../e2e/browser/support/actions'
import { launchOptions } from '../e2e/browser/support/chromium'
import { ROOT, WEB } from './support/paths'

const FOLDER = join(ROOT, 'docs/screenshots')

const tab = (page: Page, name: RegExp) => page.getByRole('tab', { name }).click()

const SHOTS: Record<string, (page: Page) => Promise<void>> = {
  deals: (page) => tab(page, /^Contracts/),
  async deal(page) {
    await tab(page, /^Contracts/)
    await page.getByRole('button', { name: /^1532 Sycamore Avenue/ }).click()
  },
  agenda: (page) => tab(page, /Agenda/),
  earnings: (page) => tab(page, /Earnings/),
}

mkdirSync(FOLDER, { recursive: true })
const demo = await startDemo({ PORT: '0', WEB_DIR: WEB })
const browser = await chromium.launch(launchOptions)
try {
  const viewport = { width: 390, height: 844 }
  const page = await browser.newPage({ baseURL: demo.url, viewport, deviceScaleFactor: 2 })
  await signIn(page, demo.agent)
  for (const [index, [name, open]] of Object.entries(SHOTS).entries()) {
    await page.emulateMedia({ colorScheme: index < 2 ? 'dark' : 'light' })
    await page.goto('/')
    await open(page)
    await page.mouse.move(0, 0)
    await page.waitForLoadState('networkidle')
    const picture = sharp(await page.screenshot({ animations: 'disabled' }))
    await picture.png({ palette: true }).toFile(join(FOLDER, `${name}.png`))
  }
} finally {
  await browser.close()
  await demo.close()
}
