import {
  type CalendarDate,
  dueLabelWithDayOff,
  type Item,
  shortDate,
  type Urgency,
  urgencyOf,
} from '@agent-deal/shared'
import type { StyleProp, TextStyle } from 'react-native'
import { Chip, type ChipTone } from '@/components/ui'

const TONES: Record<Urgency, ChipTone> = {
  overdue: 'danger',
  today: 'warning',
  soon: 'warning',
  later: 'secondary',
  none: 'secondary',
}

interface DueChipProps {
  item: Item
  today: CalendarDate
  style?: StyleProp<TextStyle>
}

/** When an item is due. Nothing for an undated one; a done task shows its plain date. */
export function DueChip({ item, today, style }: DueChipProps) {
  if (item.dueOn === null) return null
  const urgency = urgencyOf(item, today)
  const label = (urgency === 'none' ? shortDate : dueLabelWithDayOff)(item.dueOn, today)
  return <Chip label={label} tone={TONES[urgency]} style={style} />
}
