import { web } from '../../../scripts/build/web'
import { buildWhenChanged } from '../../../scripts/build/whenChanged'
import { binOf, runNode } from '../../../scripts/support/run'
import { launchOptions } from './chromium'

export default async function globalSetup() {
  await buildWhenChanged('web', web)
  if (!launchOptions.executablePath) {
    console.log('No Chromium or Chrome was found (CHROMIUM_PATH names one), so using our own.')
    await runNode([binOf('@playwright/test', 'playwright'), 'install', 'chromium'])
  }
}
