import { KEY_DATES, type KeyDates, readableDates } from '@agent-deal/shared'
import { useWatch } from 'react-hook-form'
import type { DealForm } from './useDealForm'

export function useTypedDates({ control }: DealForm): KeyDates {
  const [listedOn, acceptedOn, inspectionBy, financingBy, closingOn] = useWatch({
    control,
    name: KEY_DATES,
  })
  return readableDates({ listedOn, acceptedOn, inspectionBy, financingBy, closingOn })
}
