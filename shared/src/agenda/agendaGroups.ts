import { addDays, type CalendarDate } from '../dates'
import type { DealFile } from '../deals/dealFile'
import { type Item, openItemsOf } from '../items'

export const AGENDA_GROUPS = ['overdue', 'today', 'tomorrow', 'week', 'later', 'undated'] as const
export type AgendaGroup = (typeof AGENDA_GROUPS)[number]

export const AGENDA_GROUP_LABELS: Record<AgendaGroup, string> = {
  overdue: 'Overdue',
  today: 'Today',
  tomorrow: 'Tomorrow',
  week: 'Next 7 days',
  later: 'Later',
  undated: 'No date',
}

export interface AgendaHeading {
  type: 'heading'
  key: AgendaGroup
  count: number
}

export type AgendaRow = AgendaHeading | Item

/** Items that are already in order, with a heading before each group that has any. */
export function agendaRows(items: readonly Item[], today: CalendarDate): AgendaRow[] {
  const [tomorrow, inAWeek] = [addDays(today, 1), addDays(today, 7)]
  function groupOf({ dueOn }: Item): AgendaGroup {
    if (dueOn === null) return 'undated'
    if (dueOn <= today) return dueOn === today ? 'today' : 'overdue'
    if (dueOn === tomorrow) return 'tomorrow'
    return dueOn <= inAWeek ? 'week' : 'later'
  }

  const rows: AgendaRow[] = []
  let heading: AgendaHeading | undefined
  for (const item of items) {
    const group = groupOf(item)
    if (heading?.key !== group) rows.push((heading = { type: 'heading', key: group, count: 0 }))
    heading.count++
    rows.push(item)
  }
  return rows
}

/** Overdue plus today. Reads no further into a deal than its first later item. */
export function countDueNow(files: readonly DealFile[], today: CalendarDate): number {
  let count = 0
  for (const file of files) {
    for (const { dueOn } of openItemsOf(file)) {
      if (dueOn === null || dueOn > today) break
      count++
    }
  }
  return count
}
