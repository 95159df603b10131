import { View } from 'react-native'
import { radius, sizes, spacing } from '@/constants'
import { Text } from './Text'
import { themed } from './theme'
import { Touchable } from './Touchable'

export interface Choice<Value> {
  value: Value
  label: string
}

interface GroupProps<Value> {
  /** Names the group for screen readers. */
  label: string
  choices: readonly Choice<Value>[]
}

interface ChipGroupProps<Value> extends GroupProps<Value> {
  role: 'radio' | 'checkbox'
  chosen: readonly (Value | null)[]
  onPress: (value: Value) => void
}

function ChipGroup<Value>({ label, choices, role, chosen, onPress }: ChipGroupProps<Value>) {
  const styles = useStyles()
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const checked = chosen.includes(choice.value)
        return (
          <Touchable
            key={choice.label}
            role={role}
            aria-checked={checked}
            onPress={() => onPress(choice.value)}
            style={[styles.chip, checked && styles.checked]}
          >
            <Text variant="smallStrong" tone={checked ? 'onFill' : 'body'}>
              {choice.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

export function ChoiceChips<Value>({
  value,
  onChange,
  ...group
}: GroupProps<Value> & { value: Value | null; onChange: (value: Value) => void }) {
  return <ChipGroup {...group} role="radio" chosen={[value]} onPress={onChange} />
}

/** Reports the chosen values in the order of `choices`. */
export function MultiChoiceChips<Value>({
  value,
  onChange,
  ...group
}: GroupProps<Value> & { value: readonly Value[]; onChange: (value: Value[]) => void }) {
  const all = group.choices.map((choice) => choice.value)
  const toggle = (pressed: Value) =>
    onChange(all.filter((each) => value.includes(each) !== (each === pressed)))
  return <ChipGroup {...group} role="checkbox" chosen={value} onPress={toggle} />
}

const useStyles = themed((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    justifyContent: 'center',
    minHeight: sizes.touch,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}))
