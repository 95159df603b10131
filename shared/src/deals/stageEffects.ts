import {
  type CalendarDate,
  CONTRACT_DATES,
  DEADLINE_TICKS,
  KEY_DATE_LABELS,
  shortDate,
} from '../dates'
import { type Change, changedFields } from '../edits/change'
import { doneItemsOf, openItemsOf } from '../items/openItems'
import { formatMoney } from '../money'
import type { Task } from '../tasks/task'
import type { Deal, DealPatch } from './deal'
import { moveStage, putDeal } from './dealChanges'
import { acceptedOfferOf, type DealFile } from './dealFile'
import { isOpenStage, type Stage } from './stages'
import { isDeadline } from './timeline'

/** The move to `stage`, unless it is null, and then the changed fields as an edit of their own. */
export function stageThenFields(seen: DealFile, stage: Stage | null, fields: DealPatch): Change[] {
  // A closed deal is not valid without these two, so they travel with the move.
  const { closedOn, contractPrice, ...others } = fields
  const closing = stage === 'closed' ? changedFields(seen.deal, { closedOn, contractPrice }) : {}
  const rest = stage === 'closed' ? others : fields
  return [
    ...(stage ? [moveStage(seen, stage, closing)] : []),
    ...(Object.keys(rest).length > 0 ? [putDeal(seen.id, rest)] : []),
  ]
}

/** The file as it will read once the fields are saved. */
export function withDealFields(file: DealFile, fields: DealPatch): DealFile {
  return { ...file, deal: { ...file.deal, ...fields } }
}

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

/** Whether a deal entered an open stage between two versions. An undo enters nothing. */
export function enteredStage(before: Deal, after: Deal): boolean {
  const undone = after.updatedAt < before.updatedAt
  return after.stage !== before.stage && isOpenStage(after.stage) && !undone
}
