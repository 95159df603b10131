import {
  changedFields,
  type LockboxCode,
  lockboxFormSchema,
  usualValidity,
} from '@agent-deal/shared'
import { useState } from 'react'
import {
  Button,
  confirm,
  DateTimeField,
  FormSheet,
  showSaveError,
  TextField,
  useSchemaForm,
} from '@/components/ui'
import { newId, records } from '@/stores'
import { useLockboxActions } from './useLockbox'

interface CodeSheetProps {
  dealId: string
  /** Absent for a new code. */
  opened?: LockboxCode
  onClose: () => void
}

export function CodeSheet({ dealId, opened, onClose }: CodeSheetProps) {
  const { put, remove } = useLockboxActions(dealId)
  // One id for every try, so that a lost reply can't add the code twice.
  const [id] = useState(() => opened?.id ?? newId())
  const needsDigits = !opened || opened.unreadable === true
  const [{ validFrom, validUntil }] = useState(() => opened ?? usualValidity(records.stamp()))
  const typed = { code: '', locationNote: opened?.locationNote ?? '', validFrom, validUntil }
  const form = useSchemaForm(lockboxFormSchema(needsDigits), typed)
  const { control } = form

  async function confirmDelete() {
    const question = {
      title: 'Delete this lockbox code?',
      confirmLabel: 'Delete',
      destructive: true,
    }
    if (!(await confirm(question))) return
    await remove(id).then(onClose, (error: unknown) => showSaveError(form, error))
  }

  return (
    <FormSheet
      title={opened ? 'Edit lockbox code' : 'New lockbox code'}
      form={form}
      onSave={(values) => put(id, changedFields(opened ?? {}, values))}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="code"
        label="Code"
        kind="digits"
        hint={needsDigits ? '4 to 8 digits.' : 'Leave it blank to keep the same digits.'}
        autoFocus={needsDigits}
      />
      <TextField control={control} name="locationNote" label="Location note" />
      <DateTimeField control={control} name="validFrom" label="Valid from" clearable={false} />
      <DateTimeField control={control} name="validUntil" label="Valid until" clearable={false} />
      {opened && <Button variant="dangerGhost" label="Delete code" onPress={confirmDelete} />}
    </FormSheet>
  )
}
