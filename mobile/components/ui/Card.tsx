import { memo } from 'react'
import { View, type ViewProps } from 'react-native'
import { radius, spacing } from '@/constants'
import { themed } from './theme'

interface CardProps extends ViewProps {
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean
}

export function Card({ flush, style, ...props }: CardProps) {
  const styles = useCardStyles()
  return <View {...props} style={[styles.card, flush ? styles.flush : styles.padded, style]} />
}

export const Divider = memo(function Divider() {
  return <View style={useCardStyles().divider} />
})

/** `card` is also for a `Touchable` that is a card, which saves a view in long lists. */
export const useCardStyles = themed((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  padded: { padding: spacing.md, gap: spacing.sm },
  flush: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
}))
