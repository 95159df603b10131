import { memo } from 'react'
import type { Tone } from '@/constants'
import * as icons from './icons'
import { useColors } from './theme'

export type IconName = keyof typeof icons

const glyphs = { ...icons }

interface IconProps {
  name: IconName
  size?: number
  tone?: Tone
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'secondary' }: IconProps) {
  const Glyph = glyphs[name]
  return <Glyph aria-hidden size={size} color={useColors()[tone]} style={keepSize} />
})

const keepSize = { flexShrink: 0 }
