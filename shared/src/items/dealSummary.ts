import { type CalendarDate, dueLabel, fullDate } from '../dates'
import { shownPrice } from '../deals/deal'
import type { DealFile } from '../deals/dealFile'
import { isUnderContract } from '../deals/stages'
import { formatMoney } from '../money'
import {
  compareByDue,
  compareText,
  type Item,
  type KeyDateItem,
  openItemsOf,
  urgencyOf,
} from './openItems'

/** What a deal's row shows. */
export interface DealSummary {
  next: Item | null
  /** The pressing key dates that an earlier item would otherwise hide. */
  alsoDue: KeyDateItem[]
  /** Under contract, with tasks that wait on a key date that is not set. */
  datesMissing: boolean
}

export function summarizeDeal(file: DealFile, today: CalendarDate): DealSummary {
  const [next = null, ...rest] = openItemsOf(file)
  const keyDates = rest.filter((item) => item.type === 'keyDate')
  return {
    next,
    alsoDue: keyDates.filter((item) => urgencyOf(item, today) !== 'later'),
    datesMissing: isUnderContract(file.deal.stage) && openItemsOf(file).some(waitsOnKeyDate),
  }
}

export function waitsOnKeyDate(item: Item): boolean {
  return item.type === 'task' && item.task.dueRule !== null && item.dueOn === null
}

export function hasOverdueItem(file: DealFile, today: CalendarDate): boolean {
  const first = openItemsOf(file)[0]
  return first !== undefined && urgencyOf(first, today) === 'overdue'
}

const addressOrder = new Intl.Collator('en-US', { sensitivity: 'base' })

function firstDatedItem(file: DealFile) {
  const first = openItemsOf(file)[0]
  return first?.dueOn ? first : undefined
}

/** By first open item; deals with no dated open item last; ties by address, then id. */
export function compareDeals(a: DealFile, b: DealFile): number {
  const [first, second] = [firstDatedItem(a), firstDatedItem(b)]
  const byDue = first && second ? compareByDue(first, second) : Number(!first) - Number(!second)
  return byDue || addressOrder.compare(a.deal.address, b.deal.address) || compareText(a.id, b.id)
}

/** An item as read aloud: its title, its full date, and the due label when overdue. */
export function spokenItem(item: Item, today: CalendarDate): string {
  if (item.dueOn === null) return item.title
  const dated = `${item.title}, ${fullDate(item.dueOn)}`
  return urgencyOf(item, today) === 'overdue' ? `${dated}, ${dueLabel(item.dueOn, today)}` : dated
}

/** A deal row's accessible name. */
export function spokenDeal(file: DealFile, today: CalendarDate): string {
  const { next, alsoDue, datesMissing } = summarizeDeal(file, today)
  const price = shownPrice(file.deal)
  return [
    file.deal.address,
    price !== null && formatMoney(price),
    next && spokenItem(next, today),
    ...alsoDue.map((item) => spokenItem(item, today)),
    datesMissing && 'Dates missing',
  ]
    .filter(Boolean)
    .join(', ')
}
