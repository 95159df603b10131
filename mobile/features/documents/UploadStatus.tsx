import type { Document, UploadState } from '@agent-deal/shared'
import { Chip, type ChipTone, Notice } from '@/components/ui'
import { showFailure } from '@/features/saving'
import { type LocalDocument, uploads } from '@/stores'

const CHIPS: Record<UploadState, { label: string; tone: ChipTone }> = {
  queued: { label: 'Queued', tone: 'secondary' },
  uploading: { label: 'Uploading', tone: 'accent' },
  done: { label: 'Done', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
}

export function UploadChip({ state }: { state: UploadState }) {
  return <Chip {...CHIPS[state]} />
}

export function UploadFailure({ document }: { document: Document & Partial<LocalDocument> }) {
  return (
    <Notice
      tone="danger"
      message={`Not uploaded. ${document.problem ?? ''}`}
      action={{ label: 'Retry', onPress: () => uploads.retry(document.id).catch(showFailure) }}
    />
  )
}
