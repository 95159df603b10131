import type { PropsWithChildren } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { Button } from '../Button'
import { Sheet } from '../overlay/Sheet'
import { FormError } from './Field'
import { submitWith } from './showSaveError'

interface FormSheetProps<Typed extends FieldValues, Parsed> extends PropsWithChildren {
  title: string
  saveLabel?: string
  form: UseFormReturn<Typed, unknown, Parsed>
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSave: (values: Parsed) => Promise<unknown>
  onClose: () => void
}

/** A short form in a sheet. Mount it only while it is open. */
export function FormSheet<Typed extends FieldValues, Parsed>(props: FormSheetProps<Typed, Parsed>) {
  const { title, saveLabel = 'Save', form, onSave, onClose, children } = props
  const { isDirty, isSubmitting } = form.formState
  const submit = submitWith(form, (values) => onSave(values).then(onClose))
  return (
    <Sheet
      title={title}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <Button label={saveLabel} loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      {children}
    </Sheet>
  )
}
