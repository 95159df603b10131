import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

/** `YYYY-MM-DD`. Calendar dates compare as text and read the same in every time zone. */
export type CalendarDate = string

/** ISO 8601 in UTC, to the millisecond. Instants also compare as text. */
export type Instant = string

const DAY_MS = 86_400_000

// JavaScript reads a bare ISO date in UTC, where every day is the same length, so no arithmetic
// here depends on the device's zone.
const fromUtcMs = (ms: number) => new Date(ms).toISOString().slice(0, 10)

export function isCalendarDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false
  const ms = Date.parse(text)
  return !Number.isNaN(ms) && fromUtcMs(ms) === text
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return fromUtcMs(Date.parse(date) + days * DAY_MS)
}

/** Positive when `to` is the later date. */
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

/** 0 is Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay()
}

export function yearOf(date: CalendarDate): number {
  return Number(date.slice(0, 4))
}

/** The date on the device's wall calendar at that moment. */
export function localDateOf(moment: Date | number): CalendarDate {
  return lightFormat(moment, 'yyyy-MM-dd')
}

/** For native pickers, which take a moment. Noon is clear of every clock change. */
export function localNoonOf(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`)
}
