import { KEY_DATE_LABELS, KEY_DATES } from '@agent-deal/shared'
import { useFormState } from 'react-hook-form'
import { FormError, Notice } from '@/components/ui'
import type { DealForm } from './useDealForm'

/** A text field with a mistake takes the focus. A phone's date field can't, so it is named here. */
export function FormProblems({ form: { control } }: { form: DealForm }) {
  const { errors } = useFormState({ control })
  const wrongDate = KEY_DATES.find((field) => errors[field])
  if (!wrongDate) return <FormError control={control} />
  return <Notice tone="danger" message={`Check the ${KEY_DATE_LABELS[wrongDate].toLowerCase()}.`} />
}
