import * as z from 'zod'
import type { Instant } from '../dates'
import { bodyObject, idField, instantField, lineField } from '../validation'

export const lockboxCodeSchema = z.object({
  id: z.string(),
  dealId: z.string(),
  /** Left out while the code is not valid. */
  code: z.string().optional(),
  locationNote: z.string(),
  validFrom: z.string(),
  validUntil: z.string(),
  lastSharedAt: z.string().nullable(),
  updatedAt: z.string(),
})

export type LockboxCode = z.infer<typeof lockboxCodeSchema>

export const lockboxListSchema = z.object({ codes: z.array(lockboxCodeSchema) })

export const NOT_A_CODE = 'Enter a code of 4 to 8 digits.'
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

export function validityAt(
  { validFrom, validUntil }: Pick<LockboxCode, 'validFrom' | 'validUntil'>,
  now: Instant,
): 'upcoming' | 'valid' | 'expired' {
  if (now < validFrom) return 'upcoming'
  return now > validUntil ? 'expired' : 'valid'
}
