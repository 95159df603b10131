import { localDateOf } from '@agent-deal/shared'
import { type CSSProperties, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import { fonts, sizes } from '@/constants'
import { useColors } from '../theme'
import { ClearButton } from './ClearButton'
import { useInputStyles } from './Field'
import { localTimeOf, type MomentInputProps, type MomentMode, momentOf } from './moments'

/** A browser reports a half-typed date as empty. This fails validation instead of saving as that. */
const HALF_TYPED = 'half-typed'

// `max` keeps the year to four digits.
const ATTRIBUTES = {
  date: { type: 'date', max: '9999-12-31' },
  time: { type: 'time' },
  datetime: { type: 'datetime-local', max: '9999-12-31T23:59' },
}

function readValue(mode: MomentMode, input: HTMLInputElement): string {
  if (input.validity.badInput) return HALF_TYPED
  return mode === 'datetime' && input.value ? new Date(input.value).toISOString() : input.value
}

function textOf(mode: MomentMode, value: string): string {
  if (mode !== 'datetime') return value
  const moment = momentOf(mode, value)
  return moment ? `${localDateOf(moment)}T${localTimeOf(moment)}` : ''
}

/** A date or time, typed or picked in the browser's own input. */
export function MomentInput({ ref, ...props }: MomentInputProps) {
  const { mode, label, value, onChange, invalid } = props
  const styles = useInputStyles()
  const colors = useColors()
  const input = useRef<HTMLInputElement>(null)
  const [focused, setFocused] = useState(false)
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), [])

  // Writing to the input wipes what is half typed, so only a value from elsewhere is written.
  useLayoutEffect(() => {
    if (input.current && readValue(mode, input.current) !== value) {
      input.current.value = textOf(mode, value)
    }
  }, [mode, value])

  function report({ currentTarget }: { currentTarget: HTMLInputElement }) {
    const untouched =
      !currentTarget.validity.badInput && currentTarget.value === textOf(mode, value)
    const typed = readValue(mode, currentTarget)
    if (typed !== value && !(untouched && typed !== '')) onChange(typed)
  }

  return (
    <View style={[styles.box, invalid && styles.invalid, focused && styles.focused]}>
      <input
        ref={input}
        {...ATTRIBUTES[mode]}
        aria-label={label}
        aria-invalid={invalid}
        onInput={report}
        // Starting to type in an empty input fires no input event.
        onKeyUp={report}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false)
          report(event)
        }}
        style={{ ...inputStyle, color: value ? colors.heading : colors.secondary }}
      />
      <ClearButton {...props} />
    </View>
  )
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.input - 2,
  padding: '0 12px',
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: fonts.body,
  fontSize: 16,
}
