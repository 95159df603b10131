import {
  type CalendarDate,
  CONTRACT_DATES,
  countOf,
  dayOffName,
  daysBetween,
  type Deadline,
  DEADLINE_TICKS,
  fullDate,
  KEY_DATE_LABELS,
  KEY_DATES,
  type KeyDate,
} from '../dates'
import { compareText, type KeyDateItem, openItemsOf } from '../items/openItems'
import type { Deal } from './deal'
import type { DealFile } from './dealFile'
import { isOpenStage, isUnderContract } from './stages'

export interface Milestone {
  field: KeyDate | 'closedOn'
  label: string
  date: CalendarDate
  /** Whether a deadline is ticked. Null for the dates that have no tick of their own. */
  met: boolean | null
  /** Set while the date is outstanding. */
  item: KeyDateItem | null
}

export function isDeadline(field: string): field is Deadline {
  return field in DEADLINE_TICKS
}

/** The deal's dates that are set, earliest first. */
function milestonesOf(file: DealFile): Milestone[] {
  const { deal } = file
  const outstanding = openItemsOf(file).filter((item) => item.type === 'keyDate')
  return [...KEY_DATES, 'closedOn' as const]
    .flatMap((field): Milestone[] => {
      const date = deal[field]
      // A deal that closed on the planned day needs that day only once.
      if (date === null || (field === 'closingOn' && date === deal.closedOn)) return []
      const label = field === 'closedOn' ? 'Closed' : KEY_DATE_LABELS[field]
      const met = isDeadline(field) ? deal[DEADLINE_TICKS[field]] : null
      const item = outstanding.find(({ keyDate }) => keyDate === field) ?? null
      return [{ field, label, date, met, item }]
    })
    .sort((a, b) => compareText(a.date, b.date))
}

/** The milestones in order, with today's place among them while the deal is open. */
export function timelineOf(file: DealFile, today: CalendarDate): (Milestone | 'today')[] {
  const milestones = milestonesOf(file)
  if (milestones.length === 0 || !isOpenStage(file.deal.stage)) return milestones
  const passed = milestones.filter(({ date }) => date < today).length
  return [...milestones.slice(0, passed), 'today', ...milestones.slice(passed)]
}

/** The dates that a deal under contract has yet to be given. */
export function unsetContractDates(deal: Deal): KeyDate[] {
  return isUnderContract(deal.stage) ? CONTRACT_DATES.filter((field) => deal[field] === null) : []
}

/** Negative once the closing date has passed. Null when there is no closing to count to. */
export function daysToClosing(deal: Deal, today: CalendarDate): number | null {
  return isOpenStage(deal.stage) && deal.closingOn ? daysBetween(today, deal.closingOn) : null
}

/** "12 days", "Today", "2 days late" */
export function describeCountdown(days: number): string {
  if (days === 0) return 'Today'
  return days > 0 ? countOf(days, 'day') : `${countOf(-days, 'day')} late`
}

const WEEKEND_NAMES: Record<string, string> = { Sat: 'a Saturday', Sun: 'a Sunday' }

/** "Falls on a Saturday", "Falls on Thanksgiving"; null on a business day. */
export function dayOffNotice(date: CalendarDate): string | null {
  const name = dayOffName(date)
  return name && `Falls on ${WEEKEND_NAMES[name] ?? name}`
}

/** For a client or lender: the place and its dates, and nothing else of the deal. */
export function shareableDates(file: DealFile): string | null {
  const { address, city } = file.deal
  const lines = milestonesOf(file).map(({ label, date, met }) => {
    const remarks = [dayOffName(date), met && 'met'].filter(Boolean).join(', ')
    return `${label}: ${fullDate(date)}${remarks && ` (${remarks})`}`
  })
  if (lines.length === 0) return null
  return [`Key dates for ${[address, city].filter(Boolean).join(', ')}`, '', ...lines].join('\n')
}
