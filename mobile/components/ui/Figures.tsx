import { StyleSheet, View } from 'react-native'
import { spacing, type Tone } from '@/constants'
import { Card } from './Card'
import { Text } from './Text'

export interface Figure {
  label: string
  value: string
  tone?: Tone
}

/** A strip of labelled figures, which wraps instead of clipping a long one. */
export function Figures({ figures, large }: { figures: readonly Figure[]; large?: boolean }) {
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
          <Text variant={large ? 'figureLarge' : 'figure'} tone={tone}>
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
