import { AppState } from 'react-native'

const TICK_MS = 1000

const listeners = new Set<() => void>()
let stop: (() => void) | undefined

const tick = () => listeners.forEach((listener) => listener())

function start() {
  // Polling also catches a changed clock or time zone, which a timer set for midnight would miss.
  const timer = setInterval(tick, TICK_MS)
  const foreground = AppState.addEventListener('change', tick)
  return () => {
    clearInterval(timer)
    foreground.remove()
  }
}

/** One timer for the whole app, running only while something listens. */
export function subscribeToClock(listener: () => void) {
  if (listeners.size === 0) stop = start()
  listeners.add(listener)
  return () => {
    listeners.delete(listener)
    if (listeners.size === 0) stop?.()
  }
}
