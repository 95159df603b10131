import type { Instant } from '@agent-deal/shared'
import { useSyncExternalStore } from 'react'
import { subscribeToClock } from './clock'

const STEP_MS = 2000

const readNow = () => Math.floor(Date.now() / STEP_MS) * STEP_MS

/** The present, for what expires on screen. It re-renders every two seconds: use it low down. */
export function useNow(): Instant {
  return new Date(useSyncExternalStore(subscribeToClock, readNow)).toISOString()
}
