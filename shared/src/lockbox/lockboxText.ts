import { type Instant, localDateTime } from '../dates'
import type { Deal } from '../deals/deal'
import { type LockboxCode, validityAt, type ValidityWindow } from './lockboxCode'

export function validityLabel(window: ValidityWindow, now: Instant): string {
  const validity = validityAt(window, now)
  if (validity === 'upcoming') return `Valid from ${localDateTime(window.validFrom)}`
  return `${validity === 'valid' ? 'Valid until' : 'Expired'} ${localDateTime(window.validUntil)}`
}

/** What goes to a showing agent or an inspector, and nothing else of the deal. */
export function lockboxMessage(
  { address, city }: Pick<Deal, 'address' | 'city'>,
  { code, locationNote, validFrom, validUntil }: LockboxCode & { code: string },
): string {
  const lines = [
    city ? `${address}, ${city}` : address,
    `Lockbox code: ${code}`,
    locationNote && `Location: ${locationNote}`,
    `Valid from ${localDateTime(validFrom)} until ${localDateTime(validUntil)}`,
  ]
  return lines.filter(Boolean).join('\n')
}
