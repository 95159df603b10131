import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

export async function expectAccessible(page: Page): Promise<void> {
  const findViolations = async () => {
    // Legacy mode checks in the page itself; the app has no frames that need a second one.
    const axe = new AxeBuilder({ page }).withTags(WCAG_22_AA).setLegacyMode()
    const { violations } = await axe.analyze()
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
    )
  }
  // Text that is still fading in has too little contrast, so the screen may take time to settle.
  await expect.poll(findViolations, { message: 'WCAG 2.2 AA violations' }).toEqual([])
}
