import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { startTestServer } from '../../backend/test/support'
import { addOfflineStart } from '../../scripts/build/addOfflineStart'
import { WEB } from '../../scripts/support/paths'
import { expect, goOffline, signIn, test, waitUntilAppIsKept } from './support'

test.use({ serviceWorkers: 'allow' })

test('after one visit the app opens with no signal, at any screen', async ({
  page,
  agent,
  seed,
}) => {
  const deal = await seed.deal({ address: '48 Harbor View' })
  await seed.task(deal, { title: 'Order the sign' })
  await signIn(page, agent)
  await page.getByText('48 Harbor View').click()
  await expect(page).toHaveURL(new RegExp(deal.id))
  await waitUntilAppIsKept(page)

  await goOffline(page)
  await page.reload()
  await expect(page.getByRole('checkbox', { name: 'Order the sign' })).toBeVisible()

  const kept = await page.evaluate(async () => {
    const [name] = await caches.keys()
    const requests = await (await caches.open(name!)).keys()
    return requests.map(({ url }) => new URL(url).pathname)
  })
  expect(kept).toContain('/')
  expect(kept.filter((path) => path.startsWith('/api'))).toEqual([])
})

test('a new release is fetched on one load and shown on the next', async ({ page }, testInfo) => {
  const webDir = testInfo.outputPath('web')
  cpSync(WEB, webDir, { recursive: true })
  const server = await startTestServer({ webDir })
  const releases = () => page.evaluate(() => caches.keys())
  try {
    await page.goto(server.url)
    await waitUntilAppIsKept(page)
    const [first] = await releases()

    const index = join(webDir, 'index.html')
    writeFileSync(index, readFileSync(index, 'utf8').replace('<body>', '<body data-release="2">'))
    rmSync(join(webDir, 'sw.js'))
    await addOfflineStart(webDir)
    await page.reload()
    await expect.poll(releases).not.toContain(first)

    await goOffline(page)
    await page.reload()
    await expect(page.locator('body')).toHaveAttribute('data-release', '2')
    expect((await page.goto(`${server.url}/api/health`).catch(() => null))?.ok()).toBeFalsy()
  } finally {
    await server.close()
  }
})
