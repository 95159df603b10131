import * as z from 'zod'
import { isCalendarDate } from '../dates/calendarDate'
import { LIMITS } from './limits'
import { readTypedNumber } from './typedNumber'

const grouped = (value: number) => value.toLocaleString('en-US')

export const idField = z.guid({ error: 'The id must be a UUID.' }).toLowerCase()

function boundedText(label: string, max: number, notText: string) {
  return z
    .string({ error: notText })
    .trim()
    .max(max, { error: `${label} can be at most ${grouped(max)} characters.`, abort: true })
    .refine((text) => !text.includes('\0'), `${label} has a character that can't be saved.`)
}

/** Free text that keeps its line breaks. */
export const noteField = boundedText('The note', LIMITS.noteLength, 'The note must be text.')

/** One line of text. Pasted line breaks and runs of spaces become one space. */
export function lineField(label: string, options: { max?: number; ifEmpty?: string } = {}) {
  const { max = LIMITS.lineLength, ifEmpty } = options
  const line = boundedText(label, max, ifEmpty ?? `${label} must be text.`).overwrite((text) =>
    text.replace(/\s+/g, ' '),
  )
  return ifEmpty ? line.min(1, ifEmpty) : line
}

export const flagField = z.boolean({ error: 'This must be true or false.' })

const YEAR_RANGE = `Enter a year from ${LIMITS.firstYear} to ${LIMITS.lastYear}.`
const NOT_A_DATE = 'Enter a valid calendar date.'

function isInYearRange(iso: string) {
  const year = Number(iso.slice(0, 4))
  return year >= LIMITS.firstYear && year <= LIMITS.lastYear
}

/** A date that the app worked out, which a rule can carry just past the years that can be typed. */
export const derivedDateField = z
  .string({ error: NOT_A_DATE })
  .trim()
  .refine(isCalendarDate, { error: NOT_A_DATE, abort: true })
  .meta({ format: 'date' })

export const dateField = derivedDateField.refine(isInYearRange, YEAR_RANGE)

/** An instant in any offset, kept in UTC so that instants compare as text. */
export const instantField = z.iso
  .datetime({ offset: true, error: 'Enter a valid date and time.', abort: true })
  .refine(isInYearRange, { error: YEAR_RANGE, abort: true })
  .transform((instant) => new Date(instant).toISOString())

interface NumberRules {
  unit: '$' | '%' | ''
  min: number
  max: number
  decimals: number
  unreadable: string
  outOfRange: string
  tooPrecise: string
}

/** Takes a number, or the text of one as typed, so that a form and the server share one rule. */
function typedNumberField(rules: NumberRules) {
  return z.union([z.number(), z.string()], { error: rules.unreadable }).transform((input, ctx) => {
    const fail = (message: string) => {
      ctx.issues.push({ code: 'custom', message, input })
      return z.NEVER
    }
    const value = typeof input === 'number' ? input : readTypedNumber(input, rules.unit)
    if (value === undefined) return fail(rules.unreadable)
    if (value < rules.min || value > rules.max) return fail(rules.outOfRange)
    if (Number(value.toFixed(rules.decimals)) !== value) return fail(rules.tooPrecise)
    return value + 0 // turns -0 into 0
  })
}

export function amountField(label: string) {
  return typedNumberField({
    unit: '$',
    min: 0,
    max: LIMITS.price,
    decimals: 2,
    unreadable: `Enter ${label.toLowerCase()} in dollars, like 410,000 or 1,250.50.`,
    outOfRange: `${label} must be from $0 to $${grouped(LIMITS.price)}.`,
    tooPrecise: `${label} can have at most 2 decimal places.`,
  })
}

export function percentField(label: string, max: number) {
  return typedNumberField({
    unit: '%',
    min: 0,
    max,
    decimals: 4,
    unreadable: `Enter ${label.toLowerCase()} as a number from 0 to ${max}, like ${max / 4}.`,
    outOfRange: `${label} must be from 0 to ${max}%.`,
    tooPrecise: `${label} can have at most 4 decimal places.`,
  })
}

export function wholeNumberField(min: number, max: number, message: string) {
  const messages = { unreadable: message, outOfRange: message, tooPrecise: message }
  return typedNumberField({ unit: '', min, max, decimals: 0, ...messages })
}

export function choiceField<const Choice extends string>(
  label: string,
  choices: readonly Choice[],
) {
  return z.enum(choices, { error: `${label} must be one of: ${choices.join(', ')}.` })
}

/** For forms, where an empty input stands for `value`. */
export function blankAs<const Value, Field extends z.ZodType>(value: Value, field: Field) {
  return z.string().transform((text, ctx): Value | z.output<Field> => {
    if (text.trim() === '') return value
    const parsed = field.safeParse(text)
    if (parsed.success) return parsed.data
    for (const { message } of parsed.error.issues) {
      ctx.issues.push({ code: 'custom', message, input: text })
    }
    return z.NEVER
  })
}

export function bodyObject<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.object(shape, { error: 'This must be a JSON object.' })
}

/** For forms, where an empty input gets a message of its own. */
export function requiredAs<Output>(message: string, field: z.ZodType<Output, string | number>) {
  return z
    .string()
    .trim()
    .min(1, message)
    .pipe(field as z.ZodType<Output, string>)
}
