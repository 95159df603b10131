import type { Clock } from '../../src/core/clock'

export interface TestClock extends Clock {
  advance(ms: number): void
}

/** A clock that stands still until it is advanced. */
export function testClock(start: string | number = Date.now()): TestClock {
  let now = new Date(start).getTime()
  return { now: () => now, advance: (ms) => void (now += ms) }
}
