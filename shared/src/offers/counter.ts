import * as z from 'zod'
import { seenStateField } from '../deals/deal'
import { amountField, bodyObject, dateField, idField, instantField, noteField } from '../validation'
import type { Offer } from './offer'

export const counterSchema = z.object({
  id: z.string(),
  dealId: z.string(),
  offerId: z.string(),
  price: z.number(),
  closeOn: z.string().nullable(),
  note: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
})

export type Counter = z.infer<typeof counterSchema>

export const COUNTER_PRICE_REQUIRED = 'Enter the counter price.'

export const counterFields = {
  price: amountField('The counter price').refine(
    (price) => price > 0,
    'The counter price must be more than $0.',
  ),
  closeOn: dateField.nullable(),
  note: noteField,
}

export const counterPatchSchema = bodyObject({
  offerId: idField,
  ...counterFields,
  createdAt: instantField,
  from: seenStateField,
}).partial()

export type CounterPatch = z.infer<typeof counterPatchSchema>

export function latestCounter(counters: readonly Counter[], offerId: string): Counter | undefined {
  let latest: Counter | undefined
  for (const counter of counters) {
    if (counter.offerId !== offerId) continue
    if (!latest || counter.createdAt + counter.id > latest.createdAt + latest.id) latest = counter
  }
  return latest
}

/** The contract price that accepting the offer would record. */
export function standingPrice(offer: Offer, counters: readonly Counter[]): number {
  return latestCounter(counters, offer.id)?.price ?? offer.price
}
