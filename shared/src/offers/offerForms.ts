import * as z from 'zod'
import { amountAsTyped } from '../money'
import { blankAs, dateField, instantField, requiredAs } from '../validation'
import { COUNTER_PRICE_REQUIRED, counterFields } from './counter'
import { CONCESSIONS_OVER_PRICE, type Offer, OFFER_PRICE_REQUIRED, offerFields } from './offer'

export const offerFormSchema = z
  .object({
    ...offerFields,
    price: requiredAs(OFFER_PRICE_REQUIRED, offerFields.price),
    concessions: blankAs(0, offerFields.concessions),
    earnestMoney: blankAs(0, offerFields.earnestMoney),
    proposedCloseOn: blankAs(null, dateField),
    expiresAt: blankAs(null, instantField),
  })
  .refine(({ price, concessions }) => concessions <= price, {
    path: ['concessions'],
    error: CONCESSIONS_OVER_PRICE,
  })

/** What the form opens with, for a stored offer or a new one. */
export function typedOfferOf(offer?: Offer): z.input<typeof offerFormSchema> {
  const unlessNone = (amount?: number) => (amount ? amountAsTyped(amount) : '')
  return {
    buyerLabel: offer?.buyerLabel ?? '',
    price: offer ? amountAsTyped(offer.price) : '',
    concessions: unlessNone(offer?.concessions),
    financing: offer?.financing ?? 'conventional',
    earnestMoney: unlessNone(offer?.earnestMoney),
    contingencies: offer?.contingencies ?? [],
    proposedCloseOn: offer?.proposedCloseOn ?? '',
    expiresAt: offer?.expiresAt ?? '',
  }
}

export const counterFormSchema = z.object({
  price: requiredAs(COUNTER_PRICE_REQUIRED, counterFields.price),
  closeOn: blankAs(null, dateField),
  note: counterFields.note,
})
