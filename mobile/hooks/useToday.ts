import { type CalendarDate, localDateOf } from '@agent-deal/shared'
import { useSyncExternalStore } from 'react'
import { subscribeToClock } from './clock'

const readToday = () => localDateOf(Date.now())

/** The device's date. It re-renders only when the date changes. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, readToday)
}
