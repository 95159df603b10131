import { invalidField, invalidInput, RefusalError } from '../api/refusal'
import { DEADLINE_TICKS, DEADLINES, fullDate, KEY_DATE_NOUNS } from '../dates'
import type { FileTransaction } from '../edits/FileTransaction'
import { type Deal, DEAL_DEFAULTS, type DealPatch, dealProblems, type SeenState } from './deal'
import { acceptedOfferOf } from './dealFile'
import { isOpenStage, type Stage, STAGE_LABELS, STAGE_MOVES } from './stages'

const NO_CONTRACT = {
  contractPrice: null,
  acceptedOn: null,
  inspectionBy: null,
  financingBy: null,
  closingOn: null,
  inspectionMet: false,
  financingMet: false,
} as const

export function putDealRow(tx: FileTransaction, id: string, patch: DealPatch): void {
  const { stage, from, metDates, ...fields } = patch
  const before = tx.file.deal ?? startDeal(tx, id, stage)
  tx.merge('deals', id, fields)
  requireSeenDates(tx.deal, metDates)
  settleTicks(tx, before, fields)
  if (stage !== undefined && (from || stage !== before.stage)) decideStage(tx, stage, patch)
  requireValidDeal(tx)
}

function startDeal(tx: FileTransaction, id: string, stage: Stage = 'listing'): Deal {
  if (!isOpenStage(stage)) {
    throw invalidField('stage', 'A new deal starts in listing, contract or closing.')
  }
  tx.insert('deals', { id, ownerId: tx.ownerId, ...DEAL_DEFAULTS, stage, updatedAt: tx.stamp })
  return tx.deal
}

/** Otherwise a tick made offline would hide a deadline that was extended meanwhile. */
function requireSeenDates(deal: Deal, seen: DealPatch['metDates'] = {}) {
  for (const deadline of DEADLINES) {
    const date = deal[deadline]
    if (seen[deadline] === undefined || date === null || date === seen[deadline]) continue
    const message = `The ${KEY_DATE_NOUNS[deadline]} was moved to ${fullDate(date)} on another device.`
    throw new RefusalError('conflict', message)
  }
}

/** A tick belongs to one date: a moved deadline is open again, and no date means no tick. */
function settleTicks(tx: FileTransaction, before: Deal, fields: DealPatch) {
  for (const deadline of DEADLINES) {
    const tick = DEADLINE_TICKS[deadline]
    const date = tx.deal[deadline]
    const moved = date !== before[deadline]
    const tickedAnotherDate = fields[tick] && deadline in fields && fields[deadline] !== date
    let met = tx.deal[tick]
    if (date === null) met = false
    else if (moved) met = fields[tick] ?? false
    else if (tickedAnotherDate) met = before[tick]
    if (moved || met !== tx.deal[tick]) tx.force('deals', before.id, { [tick]: met })
  }
}

function decideStage(tx: FileTransaction, stage: Stage, patch: DealPatch) {
  const { deal } = tx
  requireSeenState(tx, patch.from)
  if (stage === deal.stage) return
  if (!patch.from && !tx.isLatest(deal.id, 'stage')) throw outdatedDecision(deal)
  if (!STAGE_MOVES[deal.stage].includes(stage)) {
    const message = `A deal can't go from ${STAGE_LABELS[deal.stage]} to ${STAGE_LABELS[stage]}.`
    throw new RefusalError('conflict', message)
  }

  tx.force('deals', deal.id, { stage })
  if (stage === 'closed') {
    tx.force('deals', deal.id, { closedOn: patch.closedOn, contractPrice: patch.contractPrice })
  }
  if (stage === 'listing') {
    tx.force('deals', deal.id, NO_CONTRACT)
    const accepted = acceptedOfferOf(tx.file)
    if (accepted) tx.force('offers', accepted.id, { status: 'superseded' })
  }
}

export function requireSeenState(tx: FileTransaction, seen: SeenState | undefined): void {
  if (!seen) return
  if (seen.stage !== tx.deal.stage) throw outdatedDecision(tx.deal)
  const acceptedId = acceptedOfferOf(tx.file)?.id ?? null
  if (seen.acceptedOfferId !== undefined && seen.acceptedOfferId !== acceptedId) {
    throw new RefusalError('conflict', "This deal's accepted offer was changed on another device.")
  }
}

function outdatedDecision(deal: Deal) {
  const message = `This deal was already moved to ${STAGE_LABELS[deal.stage]} on another device.`
  return new RefusalError('conflict', message)
}

export function requireValidDeal(tx: FileTransaction): void {
  const problems = dealProblems(tx.deal)
  if (problems.length > 0) throw invalidInput(problems)
}
