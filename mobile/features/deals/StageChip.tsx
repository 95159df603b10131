import { type Stage, STAGE_LABELS } from '@agent-deal/shared'
import { Chip, type ChipTone } from '@/components/ui'

const TONES: Record<Stage, ChipTone> = {
  listing: 'accent',
  contract: 'accent',
  closing: 'accent',
  closed: 'success',
  withdrawn: 'secondary',
}

export function StageChip({ stage }: { stage: Stage }) {
  return <Chip label={STAGE_LABELS[stage]} tone={TONES[stage]} />
}
