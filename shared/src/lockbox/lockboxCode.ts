import * as z from 'zod'
import type { Instant } from '../dates'
import type { Stage } from '../deals/stages'
import { bodyObject, idField, instantField, lineField } from '../validation'

export const lockboxCodeSchema = z.object({
  id: z.string(),
  dealId: z.string(),
  /** Left out while the code is not valid. */
  code: z.string().optional(),
  /** Set when the server's secret has changed, so that the digits must be entered again. */
  unreadable: z.literal(true).optional(),
  locationNote: z.string(),
  validFrom: z.string(),
  validUntil: z.string(),
  lastSharedAt: z.string().nullable(),
  updatedAt: z.string(),
})

export type LockboxCode = z.infer<typeof lockboxCodeSchema>

export const lockboxListSchema = z.object({ codes: z.array(lockboxCodeSchema) })

export const NOT_A_CODE = 'Enter a code of 4 to 8 digits.'
export const VALID_FROM_REQUIRED = 'Enter when the code starts to work.'
export const VALID_UNTIL_REQUIRED = 'Enter when the code stops working.'
export const VALIDITY_BACKWARDS = 'Valid until must be after valid from.'

export const lockboxFields = {
  // Text, so that 0042 keeps its zeros.
  code: z
    .string({ error: NOT_A_CODE })
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(/^\d{4,8}$/, NOT_A_CODE),
  locationNote: lineField('The location note'),
  validFrom: instantField,
  validUntil: instantField,
}

export const lockboxPatchSchema = bodyObject({
  dealId: idField,
  ...lockboxFields,
  lastSharedAt: instantField.nullable(),
}).partial()

export type LockboxPatch = z.infer<typeof lockboxPatchSchema>

export type ValidityWindow = Pick<LockboxCode, 'validFrom' | 'validUntil'>
export type Validity = 'upcoming' | 'valid' | 'expired'

export function runsForwards({ validFrom, validUntil }: ValidityWindow): boolean {
  return validFrom < validUntil
}

export function validityAt({ validFrom, validUntil }: ValidityWindow, now: Instant): Validity {
  if (now < validFrom) return 'upcoming'
  return now > validUntil ? 'expired' : 'valid'
}

/** Closing a deal removes its codes, and it takes no more. */
export function keepsLockboxCodes(stage: Stage): boolean {
  return stage !== 'closed'
}
