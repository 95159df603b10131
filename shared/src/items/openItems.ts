import {
  type CalendarDate,
  daysBetween,
  DEADLINE_TICKS,
  DEADLINES,
  KEY_DATE_LABELS,
  KEY_DATES,
} from '../dates'
import type { Deal } from '../deals/deal'
import { type DealFile, perFile } from '../deals/dealFile'
import { isOpenStage } from '../deals/stages'
import { type Task, taskDate } from '../tasks/task'

interface ItemBase {
  /** Unique across all deals. */
  key: string
  deal: Deal
  title: string
}

export interface KeyDateItem extends ItemBase {
  type: 'keyDate'
  keyDate: 'inspectionBy' | 'financingBy' | 'closingOn'
  dueOn: CalendarDate
}

export interface TaskItem extends ItemBase {
  type: 'task'
  task: Task
  dueOn: CalendarDate | null
}

export type Item = KeyDateItem | TaskItem

/** How many days ahead counts as soon. */
export const SOON_DAYS = 3

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0)

/** Earliest first and undated last; on one date, key dates before tasks. */
export function compareByDue(a: Item, b: Item): number {
  if (a.dueOn !== b.dueOn) {
    if (a.dueOn === null) return 1
    return b.dueOn === null ? -1 : compareText(a.dueOn, b.dueOn)
  }
  return Number(a.type === 'task') - Number(b.type === 'task')
}

export function compareItems(a: Item, b: Item): number {
  return compareByDue(a, b) || compareWithinDay(a, b) || compareText(a.key, b.key)
}

function compareWithinDay(a: Item, b: Item) {
  if (a.type === 'task' && b.type === 'task') return compareText(a.task.createdAt, b.task.createdAt)
  if (a.type === 'keyDate' && b.type === 'keyDate') {
    return KEY_DATES.indexOf(a.keyDate) - KEY_DATES.indexOf(b.keyDate)
  }
  return 0
}

function taskItem(task: Task, deal: Deal): TaskItem {
  return { type: 'task', key: task.id, deal, title: task.title, task, dueOn: taskDate(task, deal) }
}

function openKeyDates(deal: Deal): KeyDateItem[] {
  if (!isOpenStage(deal.stage)) return []
  const unmet = DEADLINES.filter((deadline) => !deal[DEADLINE_TICKS[deadline]])
  return [...unmet, 'closingOn' as const].flatMap((keyDate) => {
    const dueOn = deal[keyDate]
    if (dueOn === null) return []
    const title = keyDate === 'closingOn' ? 'Closing' : KEY_DATE_LABELS[keyDate]
    return { type: 'keyDate', key: `${deal.id}:${keyDate}`, deal, title, keyDate, dueOn }
  })
}

/** A deal's undone tasks and outstanding key dates, in order. */
export const openItemsOf = perFile(({ deal, tasks }): readonly Item[] => {
  const undone = tasks.filter((task) => !task.done).map((task) => taskItem(task, deal))
  return [...openKeyDates(deal), ...undone].sort(compareItems)
})

export const doneItemsOf = perFile(({ deal, tasks }): readonly TaskItem[] =>
  tasks
    .filter((task) => task.done)
    .map((task) => taskItem(task, deal))
    .sort(compareItems),
)

/** Whether the deal can show in a segment or the Agenda. The rest are history. */
export function isActiveFile({ deal, tasks }: DealFile): boolean {
  return isOpenStage(deal.stage) || tasks.some((task) => !task.done)
}

export type Urgency = 'overdue' | 'today' | 'soon' | 'later' | 'none'

/** Due today is not overdue, and done is never overdue. */
export function urgencyOf(item: Item, today: CalendarDate): Urgency {
  if (item.dueOn === null || (item.type === 'task' && item.task.done)) return 'none'
  if (item.dueOn < today) return 'overdue'
  if (item.dueOn === today) return 'today'
  return daysBetween(today, item.dueOn) <= SOON_DAYS ? 'soon' : 'later'
}
