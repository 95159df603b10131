import type { PropsWithChildren } from 'react'
import { type Control, type FieldPath, type FieldValues, useFormState } from 'react-hook-form'
import { View } from 'react-native'
import { fonts, radius, sizes, spacing } from '@/constants'
import { Notice } from '../Notice'
import { Text } from '../Text'
import { themed } from '../theme'

export interface BoundProps<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>
  name: FieldPath<Typed>
  label: string
  hint?: string
}

interface FieldProps extends PropsWithChildren {
  label: string
  hint?: string
  error?: string
}

/** A label over a control, with its error or else its hint beneath. */
export function Field({ label, hint, error, children }: FieldProps) {
  return (
    <View style={useInputStyles().field}>
      <Text variant="smallStrong" tone="body">
        {label}
      </Text>
      {children}
      {!!(error ?? hint) && (
        <Text
          variant="small"
          tone={error ? 'danger' : 'secondary'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  )
}

/** Shows what `setError('root', { message })` was given, until the next submit. */
export function FormError<Typed extends FieldValues, Parsed>({
  control,
}: Pick<BoundProps<Typed, Parsed>, 'control'>) {
  const message = useFormState({ control }).errors.root?.message
  return message ? <Notice tone="danger" message={message} /> : null
}

export const useInputStyles = themed((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    backgroundColor: colors.panel,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    color: colors.heading,
    fontFamily: fonts.body,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: 12, textAlignVertical: 'top' },
  before: { marginLeft: 12, marginRight: -6 },
  after: { marginRight: 12 },
}))
