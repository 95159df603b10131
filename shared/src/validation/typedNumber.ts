// Thousands are grouped by threes with one separator throughout, so "410,00" and "0,500" fail.
const PLAIN_NUMBER = /^-?(?:\d+|[1-9]\d{0,2}([, ])\d{3}(?:\1\d{3})*)?(?:\.\d*)?$/
const LONGEST_NUMBER = 40
// Pasted text brings direction marks, odd spaces and full-width digits. Normalising all of it
// would also turn a footnote's "²" into a digit.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g
const WIDE = /[\s\uff01-\uff5e]/g

/** Reads a number as people type it, or gives undefined where reading it would be a guess. */
export function readTypedNumber(typed: string, unit: '$' | '%' | '' = ''): number | undefined {
  const trimmed = typed.trim()
  if (trimmed.length > LONGEST_NUMBER) return undefined
  let text = trimmed
    .replace(INVISIBLE, '')
    .replace(WIDE, (wide) => wide.normalize('NFKC'))
    .trim()
  if (unit === '$') text = text.replace(/^(-?)\$\s*|\s*\$$/, '$1')
  if (unit === '%') text = text.replace(/\s*%$/, '')
  if (!/\d/.test(text) || !PLAIN_NUMBER.test(text)) return undefined
  // "410.000" is 410,000 to some and 410 to others.
  if (unit === '$' && /\.\d{3}/.test(text)) return undefined
  return Number(text.replace(/[, ]/g, ''))
}
