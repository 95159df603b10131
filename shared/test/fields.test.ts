import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import type * as z from 'zod'
import {
  amountAsTyped,
  blankAs,
  dateField,
  dealFields,
  dueRuleField,
  emailField,
  formatMoney,
  instantField,
  lockboxFields,
  newPasswordField,
  offerFields,
  taskFields,
} from '../src'
import { SEEDED } from './support/arbitraries'

const messageOf = (field: z.ZodType, input: unknown) =>
  field.safeParse(input).error?.issues[0]?.message

describe('a price', () => {
  const price = dealFields.listPrice

  test.each([
    410000,
    '410000',
    '410,000',
    '$410,000',
    '$410,000.00',
    ' $ 410,000 ',
    '410,000$',
    '410000.',
    '410 000',
    '410\u00a0000',
    '410\u202f000',
    '４１０，０００',
    '410,000\r\n',
    '\u202a$410,000\u202c',
    '410,000\u200b',
  ])('typed as %j is 410,000', (typed) => expect(price.parse(typed)).toBe(410_000))

  test.each([
    ...['410,00', '4,10,000', '410.000', '410.000,00', '0,500', '410,000 000', '41 0000'],
    ...['4e5', '410k', '0x10', 'Infinity', '3%', '$', '.', '', '$$5', '(410)', '410²', '½'],
    ...[null, true, NaN, '9'.repeat(100_000)],
  ])('is not guessed from input %#', (typed) => {
    expect(messageOf(price, typed)).toMatch(/^Enter the list price in dollars/)
  })

  test('runs from 0 to 100,000,000, in whole cents', () => {
    expect(['0', '-0', '.5', '100,000,000'].map((typed) => price.parse(typed))).toEqual([
      0, 0, 0.5, 1e8,
    ])
    for (const typed of ['-1', '-$1', '100,000,000.01', 1e21]) {
      expect(messageOf(price, typed)).toBe('The list price must be from $0 to $100,000,000.')
    }
    expect(messageOf(price, 10.001)).toMatch(/at most 2 decimal places/)
  })

  test('put into a form reads back the same, to the cent', () => {
    const amounts = fc.integer({ min: 0, max: 1e10 }).map((cents) => cents / 100)
    fc.assert(
      fc.property(amounts, (amount) => {
        expect(price.parse(amountAsTyped(amount))).toBe(amount)
        expect(price.parse(formatMoney(amount))).toBe(Math.round(amount))
      }),
      SEEDED,
    )
  })

  test('left blank in a form takes its stand-in, and keeps its messages otherwise', () => {
    const optional = blankAs(null, price)
    expect([optional.parse('  '), optional.parse('$5')]).toEqual([null, 5])
    expect(messageOf(optional, '4e5')).toBe(messageOf(price, '4e5'))
  })
})

describe('a commission rate', () => {
  const rate = dealFields.commissionRatePct

  test.each([2.5, '2.5', '2.5%', ' 2.50 % ', '2.500'])('typed as %j is 2.5', (typed) => {
    expect(rate.parse(typed)).toBe(2.5)
  })

  test.each(['2,5', '$2.5', '2½', '2.5%%'])('is not guessed from %j', (typed) => {
    expect(messageOf(rate, typed)).toMatch(/^Enter the commission as a number/)
  })

  test('runs from 0 to 10', () => {
    expect([rate.parse('0'), rate.parse('10%')]).toEqual([0, 10])
    expect(messageOf(rate, '10.01')).toBe('The commission must be from 0 to 10%.')
  })
})

describe('dates', () => {
  test.each([
    '2027-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-3-5',
    '03/05/2027',
    '2027-03-05T00:00Z',
    '',
    20270305,
  ])('%j is not a calendar date', (input) =>
    expect(messageOf(dateField, input)).toBe('Enter a valid calendar date.'),
  )

  test('run from 1900 to 2200', () => {
    for (const date of ['1900-01-01', '2028-02-29', '2200-12-31']) {
      expect(dateField.parse(` ${date} `)).toBe(date)
    }
    for (const date of ['1899-12-31', '2201-01-01', '0027-03-05']) {
      expect(messageOf(dateField, date)).toBe('Enter a year from 1900 to 2200.')
    }
  })

  test('an instant is kept in UTC, and needs its zone', () => {
    expect(instantField.parse('2027-03-10T20:30:00-08:00')).toBe('2027-03-11T04:30:00.000Z')
    expect(messageOf(instantField, '2027-03-10T20:30:00')).toBe('Enter a valid date and time.')
  })

  test('a rule counts plain calendar days unless told otherwise, up to 365 whole ones', () => {
    const rule = { anchor: 'closingOn', days: -365, count: 'calendar', roll: false }
    expect(dueRuleField.parse({ anchor: 'closingOn', days: ' -365' })).toEqual(rule)
    for (const days of [366, -366, 1.5, 'three']) {
      expect(messageOf(dueRuleField, { ...rule, days })).toMatch(
        /whole number of days, at most 365/,
      )
    }
  })
})

describe('text', () => {
  test('a pasted address becomes one tidy line, and markup stays text', () => {
    expect(dealFields.address.parse(' 12  Oak\u00a0St\r\nUnit <b>4</b> ')).toBe(
      '12 Oak St Unit <b>4</b>',
    )
    expect(messageOf(dealFields.address, ' \t\n')).toBe('Enter the address.')
  })

  test('a note keeps its line breaks', () => {
    expect(taskFields.note.parse('Lender:\n  Pat\n')).toBe('Lender:\n  Pat')
  })

  test.each([
    ['An address', dealFields.address, 200],
    ['A title', taskFields.title, 120],
    ['A note', taskFields.note, 5000],
  ])('%s stops at its limit, and names it', (_name, field, limit) => {
    expect(field.parse(` ${'é'.repeat(limit)} `)).toHaveLength(limit)
    expect(messageOf(field, '🏠'.repeat(limit))).toBeUndefined()
    expect(messageOf(field, 'x'.repeat(limit + 1))).toContain(
      `${limit.toLocaleString('en-US')} characters`,
    )
    expect(messageOf(field, 'a\0b')).toMatch(/can't be saved/)
  })

  test('an email is trimmed and loses its case', () => {
    expect(emailField.parse(' Dana.O+Work@Example.COM\n')).toBe('dana.o+work@example.com')
    for (const typed of ['dana', 'a@b.com, c@d.com', 'a@b.com\nBcc: c@d.com']) {
      expect(messageOf(emailField, typed)).toMatch(/^Enter an email address/)
    }
  })

  test('a password has ten characters or more, and is kept as typed', () => {
    expect(newPasswordField.parse(' Eight 88 ')).toBe(' Eight 88 ')
    expect(messageOf(newPasswordField, '🏠'.repeat(9))).toBe('Use at least 10 characters.')
  })

  test('a lockbox code keeps its zeros and drops its spacing', () => {
    expect(lockboxFields.code.parse(' 00-42 ')).toBe('0042')
    for (const typed of ['123', '123456789', '12a4', 1234]) {
      expect(messageOf(lockboxFields.code, typed)).toBe('Enter a code of 4 to 8 digits.')
    }
  })

  test('contingencies count once each, however they are spelled', () => {
    const typed = ['Sale of home', 'inspection', ' INSPECTION']
    expect(offerFields.contingencies.parse(typed)).toEqual(['inspection', 'sale_of_home'])
  })
})
