import {
  type CalendarDate,
  CONTRACT_DATES,
  DEADLINE_TICKS,
  KEY_DATE_LABELS,
  shortDate,
} from '../dates'
import { doneItemsOf, openItemsOf } from '../items/openItems'
import { formatMoney } from '../money'
import type { Task } from '../tasks/task'
import { acceptedOfferOf, type DealFile } from './dealFile'
import { isOpenStage, type OpenStage, type Stage } from './stages'
import { isDeadline } from './timeline'

/** What a deal's end may tick: its undone tasks that are not dated in the future. */
export function tasksToWrapUp(file: DealFile, today: CalendarDate): Task[] {
  return openItemsOf(file).flatMap((item) =>
    item.type === 'task' && (item.dueOn === null || item.dueOn <= today) ? item.task : [],
  )
}

/** What the next buyer needs again: done tasks that are tied to the contract's dates. */
export function tasksToReopen(file: DealFile): Task[] {
  return doneItemsOf(file)
    .map(({ task }) => task)
    .filter(({ dueRule }) => CONTRACT_DATES.some((field) => field === dueRule?.anchor))
}

/** What Back on market takes from this deal, in words. */
export function lostWithContract(file: DealFile, today: CalendarDate): string[] {
  const { deal } = file
  const accepted = acceptedOfferOf(file)
  const dates = CONTRACT_DATES.map((field) => {
    const date = deal[field]
    const tick = isDeadline(field) && deal[DEADLINE_TICKS[field]] ? ', and its met tick' : ''
    return date && `${KEY_DATE_LABELS[field]}, ${shortDate(date, today)}${tick}`
  })
  const buyer = accepted?.buyerLabel ? ` from ${accepted.buyerLabel}` : ''
  return [
    deal.contractPrice !== null && `Contract price, ${formatMoney(deal.contractPrice)}`,
    ...dates,
    accepted && `The accepted offer${buyer}, which becomes superseded`,
  ].filter((line) => typeof line === 'string')
}

export type ConfirmedStage = 'closed' | 'withdrawn' | 'listing'

/** These moves end or clear something, so the agent confirms them first. */
export function needsConfirming(stage: Stage): stage is ConfirmedStage {
  return stage === 'listing' || !isOpenStage(stage)
}

export interface StageEntry {
  stage: OpenStage
  byOffer: boolean
}

/** The open stage that a deal entered between two versions. An undo enters nothing. */
export function stageEntered(before: DealFile, after: DealFile): StageEntry | null {
  const { stage, updatedAt } = after.deal
  const undone = updatedAt < before.deal.updatedAt
  if (stage === before.deal.stage || undone || !isOpenStage(stage)) return null
  const accepted = acceptedOfferOf(after)
  return { stage, byOffer: accepted !== undefined && accepted.id !== acceptedOfferOf(before)?.id }
}
