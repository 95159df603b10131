import { invalidField, RefusalError } from '../api/refusal'
import { requireSeenState, requireValidDeal } from '../deals/putDealRow'
import type { FileTransaction } from '../edits/FileTransaction'
import { formatMoney } from '../money'
import { latestCounter, standingPrice } from './counter'
import {
  awaitsAnswer,
  CONCESSIONS_OVER_PRICE,
  type Offer,
  OFFER_PRICE_REQUIRED,
  type OfferPatch,
  offerStatusAt,
} from './offer'

const conflict = (message: string) => new RefusalError('conflict', message)

export function putOfferRow(tx: FileTransaction, id: string, patch: OfferPatch): void {
  const { dealId: _parent, createdAt, status, acceptedOn: _on, from, ...fields } = patch
  if (!tx.find('offers', id)) {
    if (fields.price === undefined) throw invalidField('price', OFFER_PRICE_REQUIRED)
    tx.insert('offers', {
      id,
      dealId: tx.deal.id,
      buyerLabel: '',
      price: fields.price,
      concessions: 0,
      financing: 'conventional',
      earnestMoney: 0,
      contingencies: [],
      proposedCloseOn: null,
      expiresAt: null,
      status: 'pending',
      createdAt: createdAt ?? tx.madeAt,
      updatedAt: tx.stamp,
    })
  }
  tx.merge('offers', id, fields)

  const offer = tx.get('offers', id)
  if (offer.concessions > offer.price) throw invalidField('concessions', CONCESSIONS_OVER_PRICE)
  if (status === undefined || (status === offer.status && !from)) return

  requireSeenState(tx, from)
  if (status === 'accepted') accept(tx, offer, patch)
  else if (status === 'declined') decline(tx, offer)
  else if (status === 'pending') reopen(tx, offer)
  else throw invalidField('status', 'An offer can only be set to accepted, declined or pending.')
}

/** Judged at the edit's own time, so an answer given in time but sent late still counts. */
export function requireAnswerable(tx: FileTransaction, offer: Offer): void {
  const status = offerStatusAt(offer, tx.stamp)
  if (status === 'expired') throw conflict('This offer has expired.')
  if (!awaitsAnswer(status)) throw conflict(`This offer was already ${status}.`)
}

function accept(tx: FileTransaction, offer: Offer, { acceptedOn, from }: OfferPatch) {
  const { deal, file } = tx
  if (deal.stage !== 'listing')
    throw conflict('Only a deal in the listing stage can accept an offer.')
  requireAnswerable(tx, offer)
  if (!acceptedOn) throw invalidField('acceptedOn', 'Enter the date that the offer was accepted.')
  const contractPrice = standingPrice(offer, file.counters)
  if (from?.price !== undefined && from.price !== contractPrice) {
    throw conflict(`This offer's price became ${formatMoney(contractPrice)} on another device.`)
  }

  tx.force('offers', offer.id, { status: 'accepted' })
  for (const other of file.offers) {
    if (other.id !== offer.id && awaitsAnswer(offerStatusAt(other, tx.stamp))) {
      tx.force('offers', other.id, { status: 'superseded' })
    }
  }
  const closeOn = latestCounter(file.counters, offer.id)?.closeOn ?? offer.proposedCloseOn
  const fillsClosing = deal.closingOn === null && closeOn !== null && closeOn >= acceptedOn
  const closingOn = fillsClosing ? closeOn : undefined
  tx.force('deals', deal.id, { stage: 'contract', contractPrice, acceptedOn, closingOn })
  requireValidDeal(tx)
}

function decline(tx: FileTransaction, offer: Offer) {
  if (offer.status === 'declined') return
  requireAnswerable(tx, offer)
  tx.force('offers', offer.id, { status: 'declined' })
}

function reopen(tx: FileTransaction, offer: Offer) {
  if (offer.status !== 'superseded') {
    throw conflict(`This offer is ${offer.status}. Only a superseded offer can be reopened.`)
  }
  if (tx.deal.stage !== 'listing') throw conflict('Put the deal back on the market first.')
  const countered = latestCounter(tx.file.counters, offer.id) !== undefined
  tx.force('offers', offer.id, { status: countered ? 'countered' : 'pending' })
}
