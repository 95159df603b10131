import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing, type Tone } from '@/constants'
import { Button, type ButtonProps } from './Button'
import { Text } from './Text'

interface SectionProps extends PropsWithChildren {
  title: string
  tone?: Tone
  action?: ButtonProps
}

export function Section({ title, tone, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="label" tone={tone} role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="ghost" small style={styles.action} {...action} />}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.sm },
  title: { flex: 1, paddingHorizontal: spacing.xs },
  // Its touch area overhangs the label's line, so sections are equally tall with or without it.
  action: { marginTop: -20, marginBottom: -8, paddingTop: 16, paddingHorizontal: spacing.xs },
})
