import { invalidField } from '../api/refusal'
import { requireSeenState } from '../deals/putDealRow'
import type { FileTransaction } from '../edits/FileTransaction'
import { type Counter, COUNTER_PRICE_REQUIRED, type CounterPatch, latestCounter } from './counter'
import type { Offer } from './offer'
import { requireAnswerable } from './putOfferRow'

export function putCounterRow(tx: FileTransaction, id: string, patch: CounterPatch): void {
  const { offerId, createdAt, from, ...fields } = patch
  if (offerId && !tx.find('counters', id)) {
    if (fields.price === undefined) throw invalidField('price', COUNTER_PRICE_REQUIRED)
    requireSeenState(tx, from)
    requireAnswerable(tx, tx.get('offers', offerId))
    tx.insert('counters', {
      id,
      dealId: tx.deal.id,
      offerId,
      price: fields.price,
      closeOn: null,
      note: '',
      createdAt: createdAt ?? tx.madeAt,
      updatedAt: tx.stamp,
    })
    tx.force('offers', offerId, { status: 'countered' })
  }
  tx.merge('counters', id, fields)
}

export function afterCounterRemoved(tx: FileTransaction, { offerId }: Counter): void {
  const wasCountered = tx.find('offers', offerId)?.status === 'countered'
  if (wasCountered && !latestCounter(tx.file.counters, offerId)) {
    tx.force('offers', offerId, { status: 'pending' })
  }
}

export function afterOfferRemoved(tx: FileTransaction, offer: Offer): void {
  for (const counter of tx.file.counters) {
    if (counter.offerId === offer.id) tx.remove('counters', counter.id)
  }
}
