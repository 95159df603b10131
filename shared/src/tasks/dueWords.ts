import {
  addDays,
  type CalendarDate,
  dayOffName,
  dueLabel,
  type DueRule,
  KEY_DATE_NOUNS,
  shortDate,
} from '../dates'

/** The dates that one tap gives a task. */
export function quickDates(today: CalendarDate): { label: string; date: CalendarDate }[] {
  return [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: addDays(today, 1) },
    { label: 'Next week', date: addDays(today, 7) },
  ]
}

function withDayOff(label: string, date: CalendarDate) {
  const dayOff = dayOffName(date)
  return dayOff && !label.startsWith(dayOff) ? `${label} · ${dayOff}` : label
}

/** "Sat, Nov 27" or "Thu, Nov 25 · Thanksgiving" */
export function dateWithDayOff(date: CalendarDate, today: CalendarDate): string {
  return withDayOff(shortDate(date, today), date)
}

/** The due label, naming a weekend or holiday that is still ahead: "Tomorrow · Sat". */
export function dueLabelWithDayOff(dueOn: CalendarDate, today: CalendarDate): string {
  const label = dueLabel(dueOn, today)
  return dueOn > today ? withDayOff(label, dueOn) : label
}

/** "No longer follows closing" */
export function describeDroppedRule({ anchor }: DueRule): string {
  return `No longer follows ${KEY_DATE_NOUNS[anchor]}`
}
