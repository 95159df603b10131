import { type CalendarDate, daysBetween, type Instant, yearOf } from './calendarDate'

function calendarFormat(options: Intl.DateTimeFormatOptions) {
  const format = new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' })
  return (date: CalendarDate) => format.format(Date.parse(date))
}

const MONTH_AND_DAY = { weekday: 'short', month: 'short', day: 'numeric' } as const
const withoutYear = calendarFormat(MONTH_AND_DAY)
const withYear = calendarFormat({ ...MONTH_AND_DAY, year: 'numeric' })

/** "March 12, 2027" */
export const fullDate = calendarFormat({ month: 'long', day: 'numeric', year: 'numeric' })

/** "Fri, Mar 12", with the year when it is not this year or when no `today` is given. */
export function shortDate(date: CalendarDate, today?: CalendarDate): string {
  return today && yearOf(date) === yearOf(today) ? withoutYear(date) : withYear(date)
}

/** "Fri, Mar 12, 2027, 5:00 PM" in the device's zone. */
export function localDateTime(instant: Instant): string {
  return new Date(instant).toLocaleString('en-US', {
    ...MONTH_AND_DAY,
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  })
}

/** "1 day", "3 days" */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`
}

/** For an open item: "3 days overdue", "Today", "Tomorrow", then "Fri, Mar 12". */
export function dueLabel(dueOn: CalendarDate, today: CalendarDate): string {
  const days = daysBetween(today, dueOn)
  if (days < 0) return `${countOf(-days, 'day')} overdue`
  if (days === 0) return 'Today'
  return days === 1 ? 'Tomorrow' : shortDate(dueOn, today)
}
