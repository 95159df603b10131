import { describe, expect, test } from 'vitest'
import { dueLabel } from '../src'
import { fileOf } from './support/rows'
import { rulesIn, ZONES } from './support/zones'

test.each([
  ['2027-03-07', '3 days overdue'],
  ['2027-03-09', '1 day overdue'],
  ['2026-03-10', '365 days overdue'],
  ['2027-03-10', 'Today'],
  ['2027-03-11', 'Tomorrow'],
  ['2027-03-12', 'Fri, Mar 12'],
  ['2028-01-03', 'Mon, Jan 3, 2028'],
])('on March 10, 2027, %s reads "%s"', (dueOn, label) => {
  expect(dueLabel(dueOn, '2027-03-10')).toBe(label)
})

describe.each(ZONES)('in %s', (zone) => {
  test('July 20 reads as July 20', async () => {
    const { fullDate, shortDate } = await rulesIn(zone)
    expect(fullDate('2027-07-20')).toBe('July 20, 2027')
    expect(shortDate('2027-07-20', '2027-01-01')).toBe('Tue, Jul 20')
  })

  test('a change of the clocks adds and loses no day', async () => {
    const rules = await rulesIn(zone)
    expect(rules.dueLabel('2027-03-13', '2027-03-15')).toBe('2 days overdue')
    expect(rules.dueLabel('2027-11-06', '2027-11-08')).toBe('2 days overdue')
  })

  test('every day of a year comes back from a date picker unchanged', async () => {
    const { addDays, localDateOf, localNoonOf } = await rulesIn(zone)
    const year = Array.from({ length: 366 }, (_, day) => addDays('2028-01-01', day))
    expect(year.map((date) => localDateOf(localNoonOf(date)))).toEqual(year)
  })
})

test('in New York a task is due today until midnight, and then overdue', async () => {
  const { localDateOf, openItemsOf, urgencyOf } = await rulesIn('America/New_York')
  const item = openItemsOf(fileOf({}, [{ dueOn: '2027-03-10' }]))[0]!
  expect(urgencyOf(item, localDateOf(new Date('2027-03-10T23:59-05:00')))).toBe('today')
  expect(urgencyOf(item, localDateOf(new Date('2027-03-11T00:00-05:00')))).toBe('overdue')
})

test('an evening in Los Angeles keeps its own date, and an instant shows in local time', async () => {
  const { localDateOf, localDateTime } = await rulesIn('America/Los_Angeles')
  expect(localDateOf(new Date('2027-03-10T20:30-08:00'))).toBe('2027-03-10')
  expect(localDateTime('2027-03-11T04:30:00.000Z')).toMatch(/^Wed, Mar 10, 2027, 8:30\sPM$/)
})
