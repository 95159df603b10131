// Thousands are grouped by threes with one separator throughout, so "410,00" and "0,500" fail.
const PLAIN_NUMBER = /^-?(?:\d+|[1-9]\d{0,2}([, ])\d{3}(?:\1\d{3})*)?(?:\.\d*)?$/
const LONGEST_NUMBER = 40

/** Reads a number as people type it, or gives undefined where reading it would be a guess. */
export function readTypedNumber(typed: string, unit: '$' | '%' | '' = ''): number | undefined {
  const trimmed = typed.trim()
  if (trimmed.length > LONGEST_NUMBER) return undefined
  let text = trimmed.normalize('NFKC')
  if (unit === '$') text = text.replace(/^(-?)\$\s*|\s*\$$/, '$1')
  if (unit === '%') text = text.replace(/\s*%$/, '')
  if (!/\d/.test(text) || !PLAIN_NUMBER.test(text)) return undefined
  // "410.000" is 410,000 to some and 410 to others.
  if (unit === '$' && /\.\d{3}/.test(text)) return undefined
  return Number(text.replace(/[, ]/g, ''))
}
