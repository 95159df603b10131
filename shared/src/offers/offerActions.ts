import type { DealFile } from '../deals/dealFile'
import { isOpenStage, isUnderContract, type Stage } from '../deals/stages'
import { awaitsAnswer, type OfferStatus } from './offer'

export type OfferAction = 'accept' | 'counter' | 'decline' | 'reopen'

export function showsOffers({ deal, offers }: DealFile): boolean {
  return deal.stage === 'listing' || offers.length > 0
}

/** An unanswered offer behind the contract, which can be accepted if that falls through. */
export function isBackup(stage: Stage, status: OfferStatus): boolean {
  return isUnderContract(stage) && awaitsAnswer(status)
}

export function offerActions(stage: Stage, status: OfferStatus): OfferAction[] {
  if (status === 'superseded') return stage === 'listing' ? ['reopen'] : []
  if (!awaitsAnswer(status) || !isOpenStage(stage)) return []
  return stage === 'listing' ? ['accept', 'counter', 'decline'] : ['counter', 'decline']
}
