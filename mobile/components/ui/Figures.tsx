import { StyleSheet, View } from 'react-native'
import { spacing, type Tone } from '@/constants'
import { Card } from './Card'
import { Text } from './Text'

export interface Figure {
  label: string
  value: string
  tone?: Tone
}

/** Any longer, and the largest text setting would break an amount across lines. */
const LONGEST_LARGE = 8

/** A strip of labelled figures, which wraps instead of clipping a long one. */
export function Figures({ figures, large }: { figures: readonly Figure[]; large?: boolean }) {
  const isLong = figures.some(({ value }) => value.length > LONGEST_LARGE)
  const variant = large ? (isLong ? 'figureMedium' : 'figureLarge') : 'figure'
  return (
    <Card style={styles.strip}>
      {figures.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}
        >
          <Text variant="label">{label}</Text>
          <Text variant={variant} tone={tone}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  figure: { flexGrow: 1, maxWidth: '100%', gap: 2 },
})
