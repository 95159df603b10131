import { ActivityIndicator } from 'react-native'
import { radius, sizes, spacing, type Tone } from '@/constants'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { themed, useColors } from './theme'
import { Touchable, type TouchableProps } from './Touchable'

const TEXT_TONE = {
  primary: 'onFill',
  secondary: 'heading',
  ghost: 'accent',
  danger: 'onFill',
  dangerGhost: 'danger',
} satisfies Record<string, Tone>

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  variant?: keyof typeof TEXT_TONE
  small?: boolean
  loading?: boolean
  icon?: IconName
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', small, loading, icon, style, onPress, ...rest } = props
  const styles = useStyles()
  const colors = useColors()
  const tone = TEXT_TONE[variant]
  return (
    <Touchable
      aria-busy={loading}
      {...rest}
      onPress={() => loading || onPress()}
      style={[styles.button, small && styles.small, styles[variant], style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !loading && <Icon name={icon} size={18} tone={tone} />}
      <Text variant={small ? 'smallStrong' : 'subheading'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName
  /** What a screen reader says. */
  label: string
  tone?: Tone
  /** An accent disc, for a screen's main action. */
  filled?: boolean
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, tone = 'heading', filled, style, ...rest } = props
  const styles = useStyles()
  return (
    <Touchable aria-label={label} {...rest} style={[styles.disc, filled && styles.primary, style]}>
      <Icon name={icon} size={22} tone={filled ? 'onFill' : tone} />
    </Touchable>
  )
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const

const useStyles = themed((colors) => ({
  button: {
    ...centered,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  small: { minHeight: sizes.touch, minWidth: sizes.touch, paddingHorizontal: spacing.md, gap: 6 },
  label: { flexShrink: 1, textAlign: 'center' },
  disc: { ...centered, width: sizes.touch, height: sizes.touch, borderRadius: radius.pill },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  ghost: {},
  danger: { backgroundColor: colors.danger },
  dangerGhost: {},
}))
