import * as z from 'zod'
import { choiceField, flagField, wholeNumberField } from '../validation/fields'
import { LIMITS } from '../validation/limits'
import { addBusinessDays, rollToBusinessDay } from './businessDays'
import { addDays, type CalendarDate } from './calendarDate'
import { countOf } from './dateLabels'
import { KEY_DATE_NOUNS, KEY_DATES, type KeyDates } from './keyDates'

const DAY_COUNTS = ['calendar', 'business'] as const

export const dueRuleSchema = z.object({
  anchor: z.enum(KEY_DATES),
  days: z.number(),
  count: z.enum(DAY_COUNTS),
  roll: z.boolean(),
})

export type DueRule = z.infer<typeof dueRuleSchema>

export const dueRuleField = z.object(
  {
    anchor: choiceField('The key date', KEY_DATES),
    days: wholeNumberField(
      -LIMITS.ruleDays,
      LIMITS.ruleDays,
      `Enter a whole number of days, at most ${LIMITS.ruleDays}.`,
    ),
    count: choiceField('The way to count', DAY_COUNTS).default('calendar'),
    roll: flagField.default(false),
  },
  { error: 'A due rule needs an anchor and a number of days.' },
)

export function countFrom(anchorOn: CalendarDate, rule: Omit<DueRule, 'anchor'>): CalendarDate {
  const counted = (rule.count === 'business' ? addBusinessDays : addDays)(anchorOn, rule.days)
  return rule.roll ? rollToBusinessDay(counted, rule.days < 0 ? -1 : 1) : counted
}

/** Null while the key date that the rule counts from is not set. */
export function dateByRule(rule: DueRule, dates: KeyDates): CalendarDate | null {
  const anchorOn = dates[rule.anchor]
  return anchorOn && countFrom(anchorOn, rule)
}

/** "3 business days before closing" */
export function describeRule({ anchor, days, count }: DueRule): string {
  const noun = KEY_DATE_NOUNS[anchor]
  if (days === 0) return `On ${noun} day`
  const span = countOf(Math.abs(days), count === 'business' ? 'business day' : 'day')
  return `${span} ${days < 0 ? 'before' : 'after'} ${noun}`
}

/** "3 days before closing · closing date not set" */
export function describeWaitingRule(rule: DueRule): string {
  const noun = KEY_DATE_NOUNS[rule.anchor]
  return `${describeRule(rule)} · ${noun.endsWith('deadline') ? noun : `${noun} date`} not set`
}
