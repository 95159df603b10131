import type { BrowserContext } from '@playwright/test'

const isOutside = (url: URL) =>
  /^(http|ws)s?:$/.test(url.protocol) && !['127.0.0.1', 'localhost'].includes(url.hostname)

/** Collects what fails any test: an uncaught error, or the app reaching for an outside host. */
export async function watchForFaults(context: BrowserContext, faults: string[]): Promise<void> {
  context.on('weberror', (thrown) => {
    faults.push(`Uncaught: ${thrown.error().stack || thrown.error().message}`)
  })
  // The security policy stops most such requests before they reach a route.
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text())
  })
  await context.route(isOutside, (route) => {
    faults.push(`Request to an outside host: ${route.request().url()}`)
    return route.abort()
  })
}
