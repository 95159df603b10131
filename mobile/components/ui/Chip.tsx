import { type StyleProp, StyleSheet, type TextStyle } from 'react-native'
import { spacing, tint } from '@/constants'
import { Text } from './Text'
import { themed } from './theme'

export type ChipTone = 'secondary' | 'accent' | 'danger' | 'warning' | 'success'

interface ChipProps {
  label: string
  tone?: ChipTone
  style?: StyleProp<TextStyle>
}

/** A status or a due date. In a column, give it `alignSelf` so that it does not stretch. */
export function Chip({ label, tone = 'secondary', style }: ChipProps) {
  return (
    <Text variant="caption" tone={tone} style={[chip, useTints()[tone], style]}>
      {label}
    </Text>
  )
}

const { chip } = StyleSheet.create({
  chip: { borderRadius: 11, overflow: 'hidden', paddingHorizontal: spacing.sm, paddingVertical: 2 },
})

export const useTints = themed((colors) => ({
  secondary: { backgroundColor: tint(colors.secondary) },
  accent: { backgroundColor: tint(colors.accent) },
  danger: { backgroundColor: tint(colors.danger) },
  warning: { backgroundColor: tint(colors.warning) },
  success: { backgroundColor: tint(colors.success) },
}))
