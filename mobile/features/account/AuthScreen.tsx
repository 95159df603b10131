import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Svg, { Path } from 'react-native-svg'
import { FieldScroll, Text, useColors } from '@/components/ui'
import { BRAND_MARK, spacing } from '@/constants'

interface AuthScreenProps extends PropsWithChildren {
  title: string
  subtitle?: string
}

export function AuthScreen({ title, subtitle, children }: AuthScreenProps) {
  const colors = useColors()
  const { bottom } = useSafeAreaInsets()
  return (
    <FieldScroll contentContainerStyle={[styles.column, { paddingBottom: bottom + spacing.xl }]}>
      <View style={styles.brand}>
        <Svg
          aria-hidden
          width={36}
          height={36}
          viewBox="0 0 24 24"
          fill="none"
          strokeWidth={BRAND_MARK.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={BRAND_MARK.house} stroke={colors.accent} />
          <Path d={BRAND_MARK.tick} stroke={colors.heading} />
        </Svg>
        <Text variant="title">Agent Deal</Text>
      </View>
      <View style={styles.words}>
        <Text variant="hero" role="heading">
          {title}
        </Text>
        {!!subtitle && <Text tone="secondary">{subtitle}</Text>}
      </View>
      {children}
    </FieldScroll>
  )
}

const styles = StyleSheet.create({
  // Not centred in height, or the fields would move each time a message appeared.
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xl },
  words: { gap: spacing.xs, marginBottom: spacing.sm },
})
