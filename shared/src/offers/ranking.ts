import type { Instant } from '../dates'
import { compareText } from '../items/openItems'
import { fromCents, toCents } from '../money'
import { FINANCING_TYPES, type Offer, type OfferStatus, offerStatusAt } from './offer'

export interface RankedOffer {
  offer: Offer
  /** As it reads now, which may be expired. */
  status: OfferStatus
}

export function netToSeller({ price, concessions }: Pick<Offer, 'price' | 'concessions'>): number {
  return fromCents(toCents(price) - toCents(concessions))
}

const groupOf = (status: OfferStatus) => (status === 'pending' ? 0 : status === 'countered' ? 1 : 2)
const AFTER_EVERY_DATE = '~'

function compareTerms(a: Offer, b: Offer): number {
  return (
    netToSeller(b) - netToSeller(a) ||
    FINANCING_TYPES.indexOf(a.financing) - FINANCING_TYPES.indexOf(b.financing) ||
    a.contingencies.length - b.contingencies.length ||
    compareText(a.proposedCloseOn ?? AFTER_EVERY_DATE, b.proposedCloseOn ?? AFTER_EVERY_DATE) ||
    compareText(a.createdAt, b.createdAt) ||
    compareText(a.id, b.id)
  )
}

/** Pending offers, then countered ones, then the rest; the best terms lead each group. */
export function rankOffers(offers: readonly Offer[], now: Instant): RankedOffer[] {
  return offers
    .map((offer) => ({ offer, status: offerStatusAt(offer, now) }))
    .sort((a, b) => groupOf(a.status) - groupOf(b.status) || compareTerms(a.offer, b.offer))
}
