import type { CalendarDate } from '../dates'
import { type DealFile, seenStateOf } from '../deals/dealFile'
import type { Change, ChildRef } from '../edits/change'
import { type CounterPatch, standingPrice } from './counter'
import type { Offer, OfferPatch } from './offer'

export function putOffer({ id, dealId }: ChildRef, fields: OfferPatch): Change {
  return { method: 'PUT', kind: 'offers', rowId: id, dealId, fields }
}

export function addOffer(offer: ChildRef, fields: OfferPatch & { price: number }): Change {
  return putOffer(offer, { ...fields, dealId: offer.dealId })
}

export function acceptOffer(file: DealFile, offer: Offer, today: CalendarDate): Change {
  const from = { ...seenStateOf(file), price: standingPrice(offer, file.counters) }
  return putOffer(offer, { status: 'accepted', acceptedOn: today, from })
}

export function declineOffer(file: DealFile, offer: Offer): Change {
  return putOffer(offer, { status: 'declined', from: seenStateOf(file) })
}

export function reopenOffer(file: DealFile, offer: Offer): Change {
  return putOffer(offer, { status: 'pending', from: seenStateOf(file) })
}

export function counterOffer(
  file: DealFile,
  counterId: string,
  counter: CounterPatch & { offerId: string; price: number },
): Change {
  const fields = { ...counter, from: seenStateOf(file) }
  return { method: 'PUT', kind: 'counters', rowId: counterId, dealId: file.id, fields }
}
