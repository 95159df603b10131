import { onTestFinished, vi } from 'vitest'

/** West to east, from ten hours behind UTC to ten ahead. */
export const ZONES = [
  'Pacific/Honolulu',
  'America/Anchorage',
  'America/Los_Angeles',
  'America/Phoenix',
  'America/New_York',
  'UTC',
  'Pacific/Guam',
]

/** Moves this test to a zone and loads the rules afresh, so that nothing cached hides a fault. */
export async function rulesIn(zone: string) {
  vi.stubEnv('TZ', zone)
  onTestFinished(() => void vi.unstubAllEnvs())
  if (new Intl.DateTimeFormat().resolvedOptions().timeZone !== zone) {
    throw new Error(`The time zone did not change to ${zone}.`)
  }
  vi.resetModules()
  return import('../../src')
}
