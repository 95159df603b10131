import { instantField, isCalendarDate, localDateOf, localNoonOf } from '@agent-deal/shared'

/** The values are `YYYY-MM-DD`, `HH:mm` and an ISO instant. Each is '' when unset. */
export type MomentMode = 'date' | 'time' | 'datetime'

export interface MomentInputProps {
  mode: MomentMode
  /** Its accessible name. */
  label: string
  value: string
  onChange: (value: string) => void
  /** False hides the clear button, for a value that is required. */
  clearable?: boolean
  invalid?: boolean
  ref?: (input: { focus: () => void } | null) => void
}

export const localTimeOf = (moment: Date) => moment.toTimeString().slice(0, 5)

/** The moment that stands for a value on the device's own clock and calendar. */
export function momentOf(mode: MomentMode, value: string): Date | undefined {
  if (mode === 'date') return isCalendarDate(value) ? localNoonOf(value) : undefined
  if (mode === 'datetime')
    return instantField.safeParse(value).success ? new Date(value) : undefined
  // Any day without a clock change will do.
  return /^\d\d:\d\d$/.test(value) ? new Date(`2001-01-15T${value}`) : undefined
}

export function valueOf(mode: MomentMode, moment: Date): string {
  if (mode === 'date') return localDateOf(moment)
  if (mode === 'time') return localTimeOf(moment)
  return new Date(Math.floor(moment.getTime() / 60_000) * 60_000).toISOString()
}
