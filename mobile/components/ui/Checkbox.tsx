import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { sizes } from '@/constants'
import { hapticTick } from '@/services/device/haptics'
import { Icon } from './Icon'
import { Text } from './Text'
import { themed } from './theme'
import { Touchable } from './Touchable'

interface CheckboxProps extends PropsWithChildren {
  /** Its accessible name. */
  label: string
  /** Shows the label beside the box. `children` go under it. */
  showLabel?: boolean
  checked: boolean
  disabled?: boolean
  onChange: (checked: boolean) => void
}

export function Checkbox(props: CheckboxProps) {
  const { label, showLabel, checked, disabled, onChange, children } = props
  const styles = useStyles()
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      style={showLabel ? styles.row : styles.alone}
      onPress={() => {
        onChange(!checked)
        hapticTick()
      }}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" size={16} tone="onFill" />}
      </View>
      {showLabel && (
        <View style={styles.words}>
          <Text>{label}</Text>
          {children}
        </View>
      )}
    </Touchable>
  )
}

const useStyles = themed((colors) => ({
  alone: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: sizes.touch },
  words: { flexShrink: 1 },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checked: { backgroundColor: colors.success, borderColor: colors.success },
}))
