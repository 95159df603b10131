import type { CalendarDate } from './calendarDate'

/** In the order that they come in a deal. */
export const KEY_DATES = [
  'listedOn',
  'acceptedOn',
  'inspectionBy',
  'financingBy',
  'closingOn',
] as const

export type KeyDate = (typeof KEY_DATES)[number]
export type KeyDates = Record<KeyDate, CalendarDate | null>

/** The dates that belong to one contract, and go when it falls through. */
export const CONTRACT_DATES = ['acceptedOn', 'inspectionBy', 'financingBy', 'closingOn'] as const

/** Each deadline, with the deal's field that says it was met. */
export const DEADLINE_TICKS = {
  inspectionBy: 'inspectionMet',
  financingBy: 'financingMet',
} as const

export type Deadline = keyof typeof DEADLINE_TICKS
export const DEADLINES = Object.keys(DEADLINE_TICKS) as Deadline[]

export const KEY_DATE_LABELS: Record<KeyDate, string> = {
  listedOn: 'Listing date',
  acceptedOn: 'Contract acceptance',
  inspectionBy: 'Inspection deadline',
  financingBy: 'Financing deadline',
  closingOn: 'Closing date',
}

/** As used inside a sentence: "3 days before closing". */
export const KEY_DATE_NOUNS: Record<KeyDate, string> = {
  listedOn: 'listing',
  acceptedOn: 'acceptance',
  inspectionBy: 'inspection deadline',
  financingBy: 'financing deadline',
  closingOn: 'closing',
}
