import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { radius, spacing } from '@/constants'
import { Button, type ButtonProps } from './Button'
import { Card } from './Card'
import { type ChipTone, useTints } from './Chip'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { useColors } from './theme'

export function LoadingState({ label = 'Loading' }: { label?: string }) {
  return <ActivityIndicator aria-label={label} color={useColors().accent} style={styles.loading} />
}

interface EmptyStateProps {
  icon: IconName
  title: string
  message?: string
  action?: ButtonProps
  tone?: ChipTone
}

export function EmptyState({ icon, title, message, action, tone = 'accent' }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <View style={[styles.tile, useTints()[tone]]}>
        <Icon name={icon} size={26} tone={tone} />
      </View>
      <Text variant="heading" style={styles.words}>
        {title}
      </Text>
      {!!message && (
        <Text tone="secondary" style={styles.words}>
          {message}
        </Text>
      )}
      {action && <Button small style={styles.action} {...action} />}
    </Card>
  )
}

interface ErrorStateProps {
  title?: string
  message: string
  onRetry?: () => void
}

export function ErrorState({ title = "That didn't load", message, onRetry }: ErrorStateProps) {
  const action = onRetry && { label: 'Try again', onPress: onRetry }
  return (
    <EmptyState icon="circleAlert" tone="danger" title={title} message={message} action={action} />
  )
}

const styles = StyleSheet.create({
  loading: { padding: spacing.xxl },
  card: { alignItems: 'center', paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
  tile: { padding: 14, marginBottom: spacing.sm, borderRadius: radius.card },
  words: { maxWidth: '100%', textAlign: 'center' },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
})
