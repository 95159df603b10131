import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test'
import {
  startTestServer,
  type TestBrokerage,
  type TestServer,
  type TestUser,
} from '../../../backend/test/support'
import { WEB } from '../../../scripts/support/paths'
import { type Seed, seedFor } from './seed'
import { watchForFaults } from './watchForFaults'

interface TestFixtures {
  /** New for each test, with an admin and a 5% franchise fee. */
  brokerage: TestBrokerage
  /** That brokerage's agent, on a 70% split and $500 a deal. */
  agent: TestUser
  /** Enters that agent's records. */
  seed: Seed
  /** A page in a browser that shares nothing with the first, like a second device. */
  openBrowser: (options?: BrowserContextOptions) => Promise<Page>
  /** Must be empty when the test ends. */
  faults: string[]
}

export const test = base.extend<TestFixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await startTestServer({ webDir: WEB })
      await use(server)
      await server.close()
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  brokerage: async ({ server }, use) => use(await server.createBrokerage()),
  agent: async ({ brokerage }, use) => use(await brokerage.createAgent()),
  seed: ({ agent }, use) => use(seedFor(agent)),

  faults: async ({}, use) => {
    const faults: string[] = []
    await use(faults)
    expect(faults, 'page errors and requests to outside hosts').toEqual([])
  },
  context: async ({ context, faults }, use) => {
    await watchForFaults(context, faults)
    await use(context)
  },
  openBrowser: async ({ browser, faults }, use) => {
    const opened: BrowserContext[] = []
    await use(async (options) => {
      const context = await browser.newContext(options)
      opened.push(context)
      await watchForFaults(context, faults)
      return context.newPage()
    })
    await Promise.all(opened.map((context) => context.close()))
  },
})
