import * as z from 'zod'
import {
  amountField,
  bodyObject,
  choiceField,
  dateField,
  flagField,
  idField,
  LIMITS,
  lineField,
  noteField,
  percentField,
} from '../validation'
import { STAGES } from './stages'

const date = z.string().nullable()

export const dealSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  address: z.string(),
  city: z.string(),
  stage: z.enum(STAGES),
  listPrice: z.number(),
  contractPrice: z.number().nullable(),
  commissionRatePct: z.number(),
  listedOn: date,
  acceptedOn: date,
  inspectionBy: date,
  financingBy: date,
  closingOn: date,
  closedOn: date,
  inspectionMet: z.boolean(),
  financingMet: z.boolean(),
  note: z.string(),
  updatedAt: z.string(),
})

export type Deal = z.infer<typeof dealSchema>

export const ADDRESS_REQUIRED = 'Enter the address.'

export const DEAL_DEFAULTS = {
  address: '',
  city: '',
  stage: 'listing',
  listPrice: 0,
  contractPrice: null,
  commissionRatePct: 3,
  listedOn: null,
  acceptedOn: null,
  inspectionBy: null,
  financingBy: null,
  closingOn: null,
  closedOn: null,
  inspectionMet: false,
  financingMet: false,
  note: '',
} as const satisfies Partial<Deal>

export const dealFields = {
  address: lineField('The address', { ifEmpty: ADDRESS_REQUIRED }),
  city: lineField('The city'),
  stage: choiceField('The stage', STAGES),
  listPrice: amountField('The list price'),
  contractPrice: amountField('The contract price').nullable(),
  commissionRatePct: percentField('The commission', LIMITS.commissionRatePct),
  listedOn: dateField.nullable(),
  acceptedOn: dateField.nullable(),
  inspectionBy: dateField.nullable(),
  financingBy: dateField.nullable(),
  closingOn: dateField.nullable(),
  closedOn: dateField.nullable(),
  inspectionMet: flagField,
  financingMet: flagField,
  note: noteField,
}

/** What the device saw when the agent decided. A decision on anything else is refused. */
export const seenStateField = bodyObject({
  stage: dealFields.stage,
  acceptedOfferId: idField.nullable().optional(),
  /** When accepting an offer: the price on the button. */
  price: z.number({ error: 'The price must be a number.' }).optional(),
})

export type SeenState = z.infer<typeof seenStateField>

/** With a met tick: the deadline's date as the agent saw it. A tick on another date is refused. */
const metDatesField = bodyObject({ inspectionBy: dateField, financingBy: dateField }).partial()

export const dealPatchSchema = bodyObject({
  ...dealFields,
  from: seenStateField,
  metDates: metDatesField,
}).partial()

export type DealPatch = z.infer<typeof dealPatchSchema>

type CheckedFields = Pick<Deal, 'address' | 'stage' | 'contractPrice'> &
  Pick<Deal, 'acceptedOn' | 'closingOn' | 'closedOn'>

/** The rules that span fields, for the form and for every merged row. */
export function dealProblems(deal: CheckedFields): { path: [string]; message: string }[] {
  const closed = deal.stage === 'closed'
  const checks: [keyof Deal, boolean, string][] = [
    ['address', deal.address === '', ADDRESS_REQUIRED],
    [
      'closingOn',
      deal.closingOn !== null && deal.acceptedOn !== null && deal.closingOn < deal.acceptedOn,
      "The closing date can't be before the acceptance date.",
    ],
    [
      'contractPrice',
      closed && deal.contractPrice === null,
      'A closed deal needs a contract price.',
    ],
    ['closedOn', closed && deal.closedOn === null, 'Enter the date that the deal closed.'],
    ['closedOn', !closed && deal.closedOn !== null, 'Only a closed deal has a closed-on date.'],
  ]
  return checks
    .filter(([, broken]) => broken)
    .map(([field, , message]) => ({ path: [field], message }))
}

/** The contract price when there is one, else the list price, else none. */
export function shownPrice(deal: Deal): number | null {
  return deal.contractPrice ?? (deal.listPrice || null)
}
