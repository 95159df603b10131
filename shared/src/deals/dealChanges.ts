import { type Deadline, DEADLINE_TICKS, DEADLINES } from '../dates'
import { type Change, changedFields } from '../edits/change'
import type { Deal, DealPatch } from './deal'
import { type DealFile, seenStateOf } from './dealFile'
import type { Stage } from './stages'

export function putDeal(dealId: string, fields: DealPatch): Change {
  return { method: 'PUT', kind: 'deals', rowId: dealId, dealId, fields }
}

export function deleteDeal(dealId: string): Change {
  return { method: 'DELETE', kind: 'deals', rowId: dealId, dealId }
}

export function moveStage(
  file: DealFile,
  stage: Stage,
  closing: Pick<DealPatch, 'closedOn' | 'contractPrice'> = {},
): Change {
  return putDeal(file.id, { ...closing, stage, from: seenStateOf(file) })
}

export function tickDeadline(deal: Deal, deadline: Deadline, met: boolean): Change {
  const seen = met && deal[deadline] && { metDates: { [deadline]: deal[deadline] } }
  return putDeal(deal.id, { [DEADLINE_TICKS[deadline]]: met, ...seen })
}

/** The fields that a form changed. A stage change goes separately, through `moveStage`. */
export function changedDealFields(
  opened: Deal,
  values: Omit<DealPatch, 'stage' | 'from'>,
): DealPatch {
  const changed = changedFields(opened, values)
  // A new date unticks its deadline unless the same edit says that it is still met.
  for (const deadline of DEADLINES) {
    const tick = DEADLINE_TICKS[deadline]
    if (deadline in changed && values[tick]) changed[tick] = true
    else if (changed[tick] && opened[deadline]) {
      changed.metDates = { ...changed.metDates, [deadline]: opened[deadline] }
    }
  }
  return changed
}
