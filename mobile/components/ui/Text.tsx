import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import { type TextVariant, type Tone, typography } from '@/constants'
import { themed } from './theme'

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  tone?: Tone
}

const DEFAULT_TONE: Partial<Record<TextVariant, Tone>> = {
  body: 'body',
  small: 'body',
  caption: 'secondary',
  label: 'secondary',
}

export function Text({ variant = 'body', tone, style, ...props }: TextProps) {
  const color = useTones()[tone ?? DEFAULT_TONE[variant] ?? 'heading']
  return <NativeText {...props} style={[variants[variant], color, style]} />
}

const variants = StyleSheet.create(typography)

const useTones = themed((colors) => ({
  heading: { color: colors.heading },
  body: { color: colors.body },
  secondary: { color: colors.secondary },
  accent: { color: colors.accent },
  danger: { color: colors.danger },
  warning: { color: colors.warning },
  success: { color: colors.success },
  onFill: { color: colors.onFill },
}))
