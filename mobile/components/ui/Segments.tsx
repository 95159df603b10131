import { View } from 'react-native'
import { radius, sizes, spacing, tint } from '@/constants'
import { useCardStyles } from './Card'
import type { Choice } from './ChoiceChips'
import { Icon } from './Icon'
import { Text } from './Text'
import { themed } from './theme'
import { Touchable } from './Touchable'

export interface Segment<Value> extends Choice<Value> {
  count?: number
  hasOverdue?: boolean
}

interface SegmentsProps<Value> {
  label: string
  segments: readonly Segment<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** Each segment is a tab named like "Listings, 3" or "Listings, 3, has overdue items". */
export function Segments<Value extends string | number>(props: SegmentsProps<Value>) {
  const styles = useStyles()
  return (
    <View role="tablist" aria-label={props.label} style={[useCardStyles().card, styles.track]}>
      {props.segments.map(({ value, label, count, hasOverdue }) => {
        const selected = value === props.value
        const name = [label, count, hasOverdue ? 'has overdue items' : undefined]
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={selected}
            aria-label={name.filter((part) => part !== undefined).join(', ')}
            onPress={() => props.onChange(value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="smallStrong" tone={selected ? 'accent' : 'secondary'}>
              {count === undefined ? label : `${label} ${count}`}
            </Text>
            {hasOverdue && <Icon name="circleAlert" size={14} tone="danger" />}
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = themed((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touch,
    paddingHorizontal: 2,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: tint(colors.accent), borderColor: colors.accent },
}))
