import { IconButton } from '../Button'
import type { MomentInputProps } from './moments'

export function ClearButton({ label, value, onChange, clearable = true }: MomentInputProps) {
  if (!clearable || value === '') return null
  return (
    <IconButton icon="x" label={`Clear ${label}`} tone="secondary" onPress={() => onChange('')} />
  )
}
