import * as z from 'zod'
import type { Instant } from '../dates'
import { blankAs } from '../validation'
import {
  lockboxFields,
  runsForwards,
  VALID_FROM_REQUIRED,
  VALID_UNTIL_REQUIRED,
  VALIDITY_BACKWARDS,
  type ValidityWindow,
} from './lockboxCode'

const MINUTE_MS = 60_000
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS

/** When editing, the digits may be left blank to keep them: an expired code's are never sent. */
export function lockboxFormSchema(needsDigits: boolean) {
  return z
    .object({
      code: needsDigits ? lockboxFields.code : blankAs(undefined, lockboxFields.code),
      locationNote: lockboxFields.locationNote,
      validFrom: z.string().min(1, VALID_FROM_REQUIRED).pipe(lockboxFields.validFrom),
      validUntil: z.string().min(1, VALID_UNTIL_REQUIRED).pipe(lockboxFields.validUntil),
    })
    .refine(runsForwards, { path: ['validUntil'], error: VALIDITY_BACKWARDS })
}

/** A week from the start of this minute, which is as fine as the pickers go. */
export function usualValidity(now: Instant): ValidityWindow {
  const from = Math.floor(Date.parse(now) / MINUTE_MS) * MINUTE_MS
  return {
    validFrom: new Date(from).toISOString(),
    validUntil: new Date(from + WEEK_MS).toISOString(),
  }
}
