import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import {
  addDays,
  countFrom,
  dateByRule,
  dayOffName,
  daysBetween,
  describeRule,
  describeWaitingRule,
  type DueRule,
  isBusinessDay,
} from '../src'
import { cases } from './fixtures/due-rules.json'
import { anyDate, ruleWithin, SEEDED } from './support/arbitraries'
import { fileOf, ruleOf } from './support/rows'
import { rulesIn, ZONES } from './support/zones'

test.each(ZONES)('every known result holds in %s', async (zone) => {
  const rules = await rulesIn(zone)
  const results = cases.map((known) => ({
    ...known,
    dueOn: rules.countFrom(known.anchorOn, known as Omit<DueRule, 'anchor'>),
  }))
  expect(results).toEqual(cases)
})

describe('for any date and rule', () => {
  const holds = (check: (anchorOn: string, rule: DueRule) => void) =>
    fc.assert(fc.property(anyDate, ruleWithin(365), check), SEEDED)

  const businessDaysPassed = (from: string, to: string) => {
    const span = daysBetween(from, to)
    return Array.from({ length: Math.abs(span) }, (_, index) =>
      addDays(from, (index + 1) * Math.sign(span)),
    ).filter(isBusinessDay).length
  }

  test('calendar days count from the day next to the anchor', () =>
    holds((anchorOn, { days }) => {
      const dueOn = countFrom(anchorOn, { days, count: 'calendar', roll: false })
      expect(daysBetween(anchorOn, dueOn)).toBe(days)
    }))

  test('business days pass exactly that many, and end on one', () =>
    holds((anchorOn, { days }) => {
      const dueOn = countFrom(anchorOn, { days, count: 'business', roll: false })
      expect(businessDaysPassed(anchorOn, dueOn)).toBe(Math.abs(days))
      expect(Math.sign(daysBetween(anchorOn, dueOn))).toBe(Math.sign(days))
      expect(days === 0 || isBusinessDay(dueOn)).toBe(true)
    }))

  test('rolling goes to the nearest business day, away from the anchor', () =>
    holds((anchorOn, rule) => {
      const plain = countFrom(anchorOn, { ...rule, roll: false })
      const rolled = countFrom(anchorOn, { ...rule, roll: true })
      expect(isBusinessDay(rolled)).toBe(true)
      expect(businessDaysPassed(plain, rolled)).toBe(isBusinessDay(plain) ? 0 : 1)
      expect(rule.days < 0 ? rolled <= plain : rolled >= plain).toBe(true)
    }))

  test('a later anchor never gives an earlier date', () =>
    holds((anchorOn, rule) => {
      const moved = countFrom(addDays(anchorOn, 1), rule)
      expect(daysBetween(countFrom(anchorOn, rule), moved)).toBeGreaterThanOrEqual(0)
    }))
})

test('a rule follows its own key date, and has no date without it', () => {
  const { deal } = fileOf({ closingOn: '2027-03-19' })
  expect(dateByRule(ruleOf('closingOn', -3), deal)).toBe('2027-03-16')
  expect(dateByRule(ruleOf('acceptedOn', 3), deal)).toBeNull()
})

test.each([
  ['2027-11-25', 'Thanksgiving'],
  ['2027-11-26', null],
  ['2027-11-27', 'Sat'],
  ['2027-07-04', 'Sun'],
  ['2027-07-05', 'Independence Day'],
  ['2027-06-18', 'Juneteenth'],
  ['2027-01-18', 'Martin Luther King Jr. Day'],
  ['2027-02-15', "Presidents' Day"],
  ['2027-12-24', 'Christmas'],
  ['2027-12-31', "New Year's Day"],
])('%s is a day off called %s', (date, name) => expect(dayOffName(date)).toBe(name))

test('a rule reads as an agent would say it', () => {
  expect(describeRule(ruleOf('closingOn', 0))).toBe('On closing day')
  expect(describeRule({ ...ruleOf('acceptedOn', 1), count: 'business' })).toBe(
    '1 business day after acceptance',
  )
  expect(describeWaitingRule(ruleOf('closingOn', -3))).toBe(
    '3 days before closing · closing date not set',
  )
})
