import { type FieldValues, useController } from 'react-hook-form'
import { Checkbox } from '../Checkbox'
import { type Choice, ChoiceChips, MultiChoiceChips } from '../ChoiceChips'
import { type BoundProps, Field } from './Field'
import { Input, type InputProps } from './Input'
import { MomentInput } from './MomentInput'
import type { MomentInputProps, MomentMode } from './moments'

export function TextField<Typed extends FieldValues, Parsed>(
  props: BoundProps<Typed, Parsed> & InputProps,
) {
  const { control, name, hint, ...input } = props
  const { field, fieldState } = useController({ control, name })
  const { ref, value, onChange, onBlur } = field
  return (
    <Field label={props.label} hint={hint} error={fieldState.error?.message}>
      <Input
        {...input}
        ref={ref}
        value={value}
        invalid={fieldState.invalid}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text)
          input.onChangeText?.(text)
        }}
      />
    </Field>
  )
}

type MomentFieldProps = Partial<Pick<MomentInputProps, 'clearable' | 'onChange'>>

function momentField(mode: MomentMode) {
  return function MomentField<Typed extends FieldValues, Parsed>(
    props: BoundProps<Typed, Parsed> & MomentFieldProps,
  ) {
    const { control, name, label, hint, clearable } = props
    const { field, fieldState } = useController({ control, name })
    const { ref, value, onChange } = field
    return (
      <Field label={label} hint={hint} error={fieldState.error?.message}>
        <MomentInput
          ref={ref}
          mode={mode}
          label={label}
          value={value}
          clearable={clearable}
          invalid={fieldState.invalid}
          onChange={(picked) => {
            onChange(picked)
            props.onChange?.(picked)
          }}
        />
      </Field>
    )
  }
}

/** Holds `YYYY-MM-DD` or ''. While it is being typed in a browser it can hold other text. */
export const DateField = momentField('date')

/** Holds an ISO instant or '', shown in the device's zone. */
export const DateTimeField = momentField('datetime')

export function ChoiceField<Typed extends FieldValues, Parsed>(
  props: BoundProps<Typed, Parsed> & { choices: readonly Choice<string>[]; multiple?: boolean },
) {
  const { control, name, label, hint, choices, multiple } = props
  const { field, fieldState } = useController({ control, name })
  const Chips = multiple ? MultiChoiceChips<string> : ChoiceChips<string>
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Chips label={label} choices={choices} value={field.value} onChange={field.onChange} />
    </Field>
  )
}

export function CheckboxField<Typed extends FieldValues, Parsed>(
  props: Omit<BoundProps<Typed, Parsed>, 'hint'>,
) {
  const { field } = useController({ control: props.control, name: props.name })
  return <Checkbox showLabel label={props.label} checked={field.value} onChange={field.onChange} />
}
