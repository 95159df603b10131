import {
  addDays,
  type CalendarDate,
  daysBetween,
  type Deadline,
  DEADLINE_TICKS,
  DEADLINES,
  KEY_DATES,
  type KeyDates,
} from '../dates'
import { openItemsOf } from '../items/openItems'
import { type Task, taskDate } from '../tasks/task'
import type { Deal } from './deal'
import type { DealFile } from './dealFile'

export interface TaskMove {
  task: Task
  from: CalendarDate | null
  to: CalendarDate | null
}

/** What new key dates would do to a deal's undone tasks. Both are empty if no date differs. */
export function taskMovesFor(
  file: DealFile,
  dates: KeyDates,
): { moving: TaskMove[]; fixed: TaskMove[] } {
  const differs = KEY_DATES.some((field) => dates[field] !== file.deal[field])
  const tasks = (differs ? openItemsOf(file) : []).flatMap((item) =>
    item.type === 'task'
      ? { task: item.task, from: item.dueOn, to: taskDate(item.task, dates) }
      : [],
  )
  return {
    moving: tasks.filter(({ from, to }) => from !== to),
    fixed: tasks.filter(({ task }) => task.dueOn !== null),
  }
}

/** For each deadline, the acceptance date that stood when the deadline was entered. */
export type DeadlineOrigins = Record<Deadline, CalendarDate | null>

export interface DeadlineShift {
  deadline: Deadline
  to: CalendarDate
}

/** Where a corrected acceptance date would take the deadlines. A met one is history, and stays. */
export function deadlineShifts(
  deal: KeyDates & Pick<Deal, 'inspectionMet' | 'financingMet'>,
  origins: DeadlineOrigins,
): DeadlineShift[] {
  const { acceptedOn } = deal
  return DEADLINES.flatMap((deadline) => {
    const [date, origin] = [deal[deadline], origins[deadline]]
    if (!date || !origin || !acceptedOn || origin === acceptedOn) return []
    if (deal[DEADLINE_TICKS[deadline]]) return []
    return { deadline, to: addDays(date, daysBetween(origin, acceptedOn)) }
  })
}
