import type { Refusal } from '@agent-deal/shared'
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form'

/** Puts a failed save's messages beside their fields, or else in the form's `FormError`. */
export function showSaveError<Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
  error: unknown,
): void {
  const { message, refusal } = error as Error & { refusal?: Refusal }
  const ownFields = Object.entries(refusal?.fields ?? {}).filter(
    ([name]) => name in form.getValues(),
  )
  if (ownFields.length === 0) form.setError('root', { message })
  ownFields.forEach(([name, fieldMessage], index) =>
    form.setError(
      name as FieldPath<Typed>,
      { message: fieldMessage },
      { shouldFocus: index === 0 },
    ),
  )
}

/** A submit handler that validates, saves once at a time, and shows a failure in the form. */
export function submitWith<Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
  save: (values: Parsed) => Promise<unknown>,
): () => Promise<void> {
  const { isSubmitting } = form.formState
  return async () => {
    if (isSubmitting) return
    await form.handleSubmit((values) =>
      save(values).catch((error: unknown) => showSaveError(form, error)),
    )()
  }
}
