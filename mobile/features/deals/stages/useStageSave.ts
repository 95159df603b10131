import { type Change, type DealFile, type DealPatch, withDealFields } from '@agent-deal/shared'
import { useState } from 'react'
import { records } from '@/stores'

export interface StageSheetProps {
  file: DealFile
  /** What Deal edit changed, to be saved with the move. */
  fields?: DealPatch
  onClose: () => void
  onSaved?: () => void
}

export function useStageSave({ file, fields = {}, onClose, onSaved }: StageSheetProps) {
  // The move is judged against what the agent saw, not against a sync that came in since.
  const [seen] = useState(file)
  const [saving, setSaving] = useState(false)
  const [problem, setProblem] = useState<string | null>(null)

  async function save(changes: Change[]) {
    setSaving(true)
    try {
      await records.save(changes)
      onClose()
      onSaved?.()
    } catch (error) {
      setProblem((error as Error).message)
      setSaving(false)
    }
  }

  // What the sheet says holds still while the save, which shows at once, reaches the disk.
  const edited = withDealFields(saving ? seen : file, fields)
  return { seen, edited, fields, saving, problem, save }
}
