import { useRef } from 'react'
import { Image, ScrollView, StyleSheet } from 'react-native'
import { Text, themed, Touchable } from '@/components/ui'
import { radius, sizes, spacing } from '@/constants'

interface PageStripProps {
  uris: readonly string[]
  shownIndex: number | undefined
  onPress: (index: number) => void
}

export function PageStrip({ uris, shownIndex, onPress }: PageStripProps) {
  const styles = useStyles()
  const scroll = useRef<ScrollView>(null)
  return (
    <ScrollView
      ref={scroll}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.pages}
      onContentSizeChange={() => scroll.current?.scrollToEnd()}
    >
      {uris.map((uri, index) => (
        <Touchable
          key={index}
          aria-label={`Check page ${index + 1}`}
          aria-expanded={index === shownIndex}
          onPress={() => onPress(index)}
          style={[styles.page, index === shownIndex && styles.shown]}
        >
          <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />
          <Text variant="caption" tone="heading" style={styles.number}>
            {index + 1}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  )
}

const useStyles = themed((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0, height: 58 },
  pages: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  page: {
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    width: sizes.touch,
    overflow: 'hidden',
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  shown: { borderColor: colors.accent },
  number: { paddingHorizontal: spacing.xs, backgroundColor: colors.card },
}))
