import {
  type Change,
  type Deal,
  dealFormInput,
  type DealFormInput,
  dealFormSchema,
  notFound,
  type DealFormValues,
} from '@agent-deal/shared'
import { useMemo } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { useLeaveGuard, useSchemaForm } from '@/components/ui'
import { useToday } from '@/hooks'
import { records } from '@/stores'

export type DealForm = UseFormReturn<DealFormInput, unknown, DealFormValues>

export function useDealForm(opened: Deal | null, start: DealFormValues) {
  const today = useToday()
  const schema = useMemo(() => dealFormSchema(opened, today), [opened, today])
  const form = useSchemaForm(schema, dealFormInput(start))
  const allowLeaving = useLeaveGuard(form.formState.isDirty)

  /** False if the changes were not saved, and the form then says why. */
  async function save(changes: Change[]) {
    try {
      // An edit to a deal that is gone would be read as a new deal.
      if (opened && !records.store.getState().files.get(opened.id)) throw notFound('deals')
      if (changes.length > 0) await records.save(changes)
      return true
    } catch (error) {
      form.setError('root', { message: (error as Error).message })
      return false
    }
  }

  return { form, save, allowLeaving }
}
