import type { Page } from '@playwright/test'

/** Doubles all text, as a phone's largest text setting does. Call it again after new screens load. */
export function doubleTextSize(page: Page): Promise<void> {
  return page.evaluate(() => {
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])
    for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
      if (style.getPropertyValue('--doubled')) continue
      for (const property of ['font-size', 'line-height']) {
        const value = style.getPropertyValue(property)
        if (!value.endsWith('px')) continue
        style.setProperty(property, `${parseFloat(value) * 2}px`)
        style.setProperty('--doubled', '1')
      }
    }
  })
}

/** Text that runs off the screen or out of its box, and controls too small for a thumb. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOUCH = 44
    const CONTROLS = 'button, a, input, textarea, [role=tab], [role=checkbox], [role=radio]'
    const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body
    const faults: string[] = []

    for (const element of front.querySelectorAll<HTMLElement>('*')) {
      const box = element.getBoundingClientRect()
      if (!element.checkVisibility() || box.width <= 1 || element.closest('[aria-hidden=true]'))
        continue
      const name = (element.ariaLabel ?? element.textContent ?? '').slice(0, 40)
      if (element.matches(CONTROLS) && Math.min(box.width, box.height) < TOUCH - 0.5) {
        faults.push(`"${name}" is only ${Math.round(box.width)} by ${Math.round(box.height)}`)
      }
      if (![...element.childNodes].some((node) => node instanceof Text)) continue
      if (box.left < -1 || box.right > innerWidth + 1) faults.push(`"${name}" is off the screen`)
      const isShortened = getComputedStyle(element).textOverflow === 'ellipsis'
      if (
        !isShortened &&
        element.scrollWidth > element.clientWidth + 1 &&
        element.clientWidth > 0
      ) {
        faults.push(`"${name}" overflows its box`)
      }
    }
    return faults
  })
}
