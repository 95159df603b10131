import {
  countOf,
  DOCUMENT_TYPE_LABELS,
  DOCUMENT_TYPES,
  type DocumentType,
  suggestDeal,
} from '@agent-deal/shared'
import { useMemo, useState } from 'react'
import { Button, ChoiceChips, Field, Notice, Sheet, showToast } from '@/components/ui'
import { type Filing, useRecords } from '@/stores'
import { DealPicker } from './DealPicker'

const TYPE_CHOICES = DOCUMENT_TYPES.map((value) => ({ value, label: DOCUMENT_TYPE_LABELS[value] }))

interface FileToDealSheetProps {
  pageCount: number
  initialType?: DocumentType
  openedFromId?: string
  /** Resolves once the filing is safe on the device. */
  save: (filing: Filing) => Promise<unknown>
  onFiled?: () => void
  onClose: () => void
}

export function FileToDealSheet(props: FileToDealSheetProps) {
  const { pageCount, initialType = 'contract', openedFromId, save, onFiled, onClose } = props
  const files = useRecords((state) => state.files.all())
  const [type, setType] = useState(initialType)
  const [pickedId, pick] = useState<string>()
  const [saving, setSaving] = useState(false)
  const [failure, setFailure] = useState<string>()

  const suggestedId = useMemo(
    () => suggestDeal(files, type, openedFromId),
    [files, type, openedFromId],
  )
  const chosen = files.find(({ id }) => id === (pickedId ?? suggestedId))

  async function onSave() {
    if (!chosen) return
    setSaving(true)
    try {
      await save({ deal: chosen.deal, type })
    } catch (error) {
      setFailure((error as Error).message)
      return setSaving(false)
    }
    onClose()
    onFiled?.()
    showToast({ message: `Filed to ${chosen.deal.address}` })
  }

  return (
    <Sheet
      title="File to deal"
      onClose={() => saving || onClose()}
      footer={
        <>
          {!!failure && <Notice tone="danger" message={failure} />}
          <Button label="Save" disabled={!chosen} loading={saving} onPress={onSave} />
        </>
      }
    >
      <Field label={`Document type (${countOf(pageCount, 'page')})`}>
        <ChoiceChips label="Document type" choices={TYPE_CHOICES} value={type} onChange={setType} />
      </Field>
      <Field label="Deal">
        {files.length > 0 ? (
          <DealPicker files={files} suggestedId={suggestedId} chosen={chosen} onPick={pick} />
        ) : (
          <Notice message="You have no deals yet. Add one in Deals: these pages will wait here." />
        )}
      </Field>
    </Sheet>
  )
}
