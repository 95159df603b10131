import * as z from 'zod'
import type { Instant } from '../dates'
import { seenStateField } from '../deals/deal'
import {
  amountField,
  bodyObject,
  choiceField,
  dateField,
  idField,
  instantField,
  lineField,
} from '../validation'

/** Strongest first, as ties are ranked. */
export const FINANCING_TYPES = ['cash', 'conventional', 'va', 'fha', 'other'] as const
export const CONTINGENCIES = ['inspection', 'financing', 'appraisal', 'sale_of_home'] as const
export const OFFER_STATUSES = [
  'pending',
  'countered',
  'accepted',
  'declined',
  'superseded',
  'expired',
] as const

export const offerSchema = z.object({
  id: z.string(),
  dealId: z.string(),
  buyerLabel: z.string(),
  price: z.number(),
  concessions: z.number(),
  financing: z.enum(FINANCING_TYPES),
  earnestMoney: z.number(),
  contingencies: z.array(z.enum(CONTINGENCIES)),
  proposedCloseOn: z.string().nullable(),
  expiresAt: z.string().nullable(),
  status: z.enum(OFFER_STATUSES),
  createdAt: z.string(),
  updatedAt: z.string(),
})

export type Offer = z.infer<typeof offerSchema>
export type OfferStatus = Offer['status']

export const OFFER_PRICE_REQUIRED = 'Enter the offer price.'
export const CONCESSIONS_OVER_PRICE = "Concessions can't be more than the price."

const contingencyField = z
  .string({ error: 'A contingency must be text.' })
  .transform((name) => name.trim().toLowerCase().replace(/[ -]/g, '_'))
  .pipe(choiceField('A contingency', CONTINGENCIES))

export const offerFields = {
  buyerLabel: lineField('The buyer label'),
  price: amountField('The price'),
  concessions: amountField('Concessions'),
  financing: choiceField('Financing', FINANCING_TYPES),
  earnestMoney: amountField('Earnest money'),
  contingencies: z
    .array(contingencyField, { error: 'Send the contingencies as a list.' })
    .transform((named) => CONTINGENCIES.filter((each) => named.includes(each))),
  proposedCloseOn: dateField.nullable(),
  expiresAt: instantField.nullable(),
}

export const offerPatchSchema = bodyObject({
  dealId: idField,
  ...offerFields,
  createdAt: instantField,
  status: choiceField('The status', OFFER_STATUSES),
  acceptedOn: dateField,
  from: seenStateField,
}).partial()

export type OfferPatch = z.infer<typeof offerPatchSchema>

export function awaitsAnswer(status: OfferStatus): boolean {
  return status === 'pending' || status === 'countered'
}

/** Expiry is worked out on reading and never stored, so a later expiry revives an offer. */
export function offerStatusAt(offer: Offer, now: Instant): OfferStatus {
  const lapsed = offer.expiresAt !== null && offer.expiresAt < now
  return lapsed && awaitsAnswer(offer.status) ? 'expired' : offer.status
}
