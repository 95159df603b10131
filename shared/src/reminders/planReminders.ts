import { addDays, type CalendarDate } from '../dates'
import type { DealFile } from '../deals/dealFile'
import { compareItems, type KeyDateItem, openItemsOf } from '../items'

/** iOS keeps only 64 scheduled notifications for an app. */
export const MAX_REMINDERS = 60

const KEY_DATES_NAMED = 3

/** `HH:mm` on a 24-hour clock. Times of day compare as text. */
export type TimeOfDay = string

export interface Reminder {
  on: CalendarDate
  title: string
  body: string
}

interface Day {
  dueCount: number
  keyDates: KeyDateItem[]
}

/** Today's reminder is planned only while its time is still ahead. */
export function firstReminderDay(
  now: { date: CalendarDate; time: TimeOfDay },
  remindAt: TimeOfDay,
): CalendarDate {
  return now.time < remindAt ? now.date : addDays(now.date, 1)
}

/**
 * One reminder for each morning from `firstDay` that has something due or overdue, or a key date
 * the next day, supposing that nothing is ticked meanwhile. Tasks are counted and never named: a
 * title may hold a code or a client's business, and a reminder shows on the lock screen.
 */
export function planReminders(files: readonly DealFile[], firstDay: CalendarDate): Reminder[] {
  const days = itemsByDay(files)
  const firstDue = [...days.keys()].sort()[0]
  if (firstDue === undefined) return []
  const firstNeeded = days.get(firstDue)?.keyDates.length ? addDays(firstDue, -1) : firstDue
  // From then on something is always due or overdue, so the mornings follow without a gap.
  const start = firstNeeded > firstDay ? firstNeeded : firstDay

  let overdue = 0
  for (const [date, { dueCount }] of days) if (date < start) overdue += dueCount

  return Array.from({ length: MAX_REMINDERS }, (_, offset) => {
    const on = addDays(start, offset)
    const day = days.get(on)
    const reminder = { on, ...wording(overdue, day, days.get(addDays(on, 1))) }
    overdue += day?.dueCount ?? 0
    return reminder
  })
}

function itemsByDay(files: readonly DealFile[]) {
  const days = new Map<CalendarDate, Day>()
  for (const item of files.flatMap(openItemsOf)) {
    if (item.dueOn === null) continue
    let day = days.get(item.dueOn)
    if (!day) days.set(item.dueOn, (day = { dueCount: 0, keyDates: [] }))
    day.dueCount++
    if (item.type === 'keyDate') day.keyDates.push(item)
  }
  return days
}

function wording(overdue: number, today: Day | undefined, tomorrow: Day | undefined) {
  const counts = [today && `${today.dueCount} due today`, overdue > 0 && `${overdue} overdue`]
  const keyDates = [...keyDateLines(today, 'today'), ...keyDateLines(tomorrow, 'tomorrow')]
  const lines = keyDates.slice(0, KEY_DATES_NAMED)
  if (keyDates.length > lines.length) lines.push(`And ${keyDates.length - lines.length} more`)
  return {
    title: counts.filter(Boolean).join(', ') || 'Coming up tomorrow',
    body: lines.join('\n') || 'Open your agenda to see what is waiting.',
  }
}

function keyDateLines(day: Day | undefined, when: string) {
  return [...(day?.keyDates ?? [])]
    .sort(compareItems)
    .map(({ title, deal }) => `${title} ${when}: ${deal.address}`)
}
