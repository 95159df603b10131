import { type ReactNode, type Ref, useState } from 'react'
import { Platform, TextInput, type TextInputProps, View } from 'react-native'
import { IconButton } from '../Button'
import { Icon, type IconName } from '../Icon'
import { Text } from '../Text'
import { useColors } from '../theme'
import { useInputStyles } from './Field'

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const

const KINDS = {
  text: {},
  multiline: { multiline: true },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  password: { ...verbatim, autoComplete: 'current-password' },
  money: { inputMode: 'decimal' },
  percent: { inputMode: 'decimal' },
  digits: { inputMode: 'numeric' },
} satisfies Record<string, TextInputProps>

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** Its accessible name. */
  label: string
  /** Picks the keypad and the unit shown. */
  kind?: keyof typeof KINDS
  icon?: IconName
  trailing?: ReactNode
  invalid?: boolean
  ref?: Ref<TextInput>
}

/** A bare text box, for search and quick entry. Forms use `TextField`. */
export function Input({ label, kind = 'text', icon, trailing, invalid, ...props }: InputProps) {
  const styles = useInputStyles()
  const colors = useColors()
  const [focused, setFocused] = useState(false)
  const [revealed, setRevealed] = useState(false)
  return (
    <View style={[styles.box, invalid && styles.invalid, focused && styles.focused]}>
      {(icon || kind === 'money') && (
        <View aria-hidden style={styles.before}>
          {icon ? <Icon name={icon} size={18} /> : <Text tone="secondary">$</Text>}
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoComplete="off"
        secureTextEntry={kind === 'password' && !revealed}
        placeholderTextColor={colors.secondary}
        {...KINDS[kind]}
        {...props}
        // The browser build selects a moment after focus, which would swallow a quick first key.
        selectTextOnFocus={props.selectTextOnFocus && Platform.OS !== 'web'}
        style={[styles.input, kind === 'multiline' && styles.multiline]}
        onFocus={(event) => {
          setFocused(true)
          props.onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          props.onBlur?.(event)
        }}
      />
      {kind === 'percent' && (
        <Text aria-hidden tone="secondary" style={styles.after}>
          %
        </Text>
      )}
      {kind === 'password' && (
        <IconButton
          icon={revealed ? 'eyeOff' : 'eye'}
          label={revealed ? 'Hide what I typed' : 'Show what I typed'}
          tone="secondary"
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {trailing}
    </View>
  )
}
