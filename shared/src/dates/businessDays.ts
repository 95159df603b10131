import { allForYear } from '@18f/us-federal-holidays'
import { addDays, type CalendarDate, weekdayOf, yearOf } from './calendarDate'

const EVERYDAY_NAMES: Record<string, string> = {
  'Birthday of Martin Luther King, Jr.': 'Martin Luther King Jr. Day',
  "Washington's Birthday": "Presidents' Day",
  'Juneteenth National Independence Day': 'Juneteenth',
  'Thanksgiving Day': 'Thanksgiving',
  'Christmas Day': 'Christmas',
}

const holidaysByYear = new Map<number, Map<CalendarDate, string>>()

function holidaysIn(year: number) {
  let holidays = holidaysByYear.get(year)
  if (!holidays) {
    // A New Year's Day observed on December 31 is listed under the next year. Only `dateString`
    // is free of the device's zone.
    const listed = [year, year + 1].flatMap((each) => allForYear(each))
    holidays = new Map(
      listed.map(({ dateString, name }) => [dateString, EVERYDAY_NAMES[name] ?? name]),
    )
    holidaysByYear.set(year, holidays)
  }
  return holidays
}

/** The US federal holiday observed on that date, if any. */
export function holidayOn(date: CalendarDate): string | null {
  return holidaysIn(yearOf(date)).get(date) ?? null
}

/** "Thanksgiving", "Sat" or "Sun"; null on a business day. */
export function dayOffName(date: CalendarDate): string | null {
  const weekday = weekdayOf(date)
  if (weekday === 0) return 'Sun'
  return weekday === 6 ? 'Sat' : holidayOn(date)
}

export function isBusinessDay(date: CalendarDate): boolean {
  return dayOffName(date) === null
}

export function rollToBusinessDay(date: CalendarDate, direction: 1 | -1): CalendarDate {
  let rolled = date
  while (!isBusinessDay(rolled)) rolled = addDays(rolled, direction)
  return rolled
}

export function addBusinessDays(date: CalendarDate, days: number): CalendarDate {
  const direction = days < 0 ? -1 : 1
  let result = date
  for (let left = Math.abs(days); left > 0; left--) {
    result = rollToBusinessDay(addDays(result, direction), direction)
  }
  return result
}
