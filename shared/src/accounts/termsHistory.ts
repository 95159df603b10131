import type { CalendarDate } from '../dates'

/** Histories run oldest first and begin with the undated first terms. */
interface DatedTerms {
  effectiveOn: CalendarDate | null
}

export function termsOn<Terms extends DatedTerms>(
  history: readonly Terms[],
  date: CalendarDate,
): Terms {
  const terms = history.findLast(({ effectiveOn }) => effectiveOn === null || effectiveOn <= date)
  if (!terms) throw new Error('A terms history must begin with its first terms.')
  return terms
}

/** Adds a change, replacing any that applied from the same date or later. */
export function withTermsChange<Terms extends DatedTerms>(
  history: readonly Terms[],
  change: Terms & { effectiveOn: CalendarDate },
): Terms[] {
  const earlier = history.filter(
    ({ effectiveOn }) => effectiveOn === null || effectiveOn < change.effectiveOn,
  )
  return [...earlier, change]
}

/** No change starts in the future, so these are the terms in force now. */
export function latestTerms<Terms extends DatedTerms>(history: readonly Terms[]): Terms {
  return termsOn(history, '9999-12-31')
}
