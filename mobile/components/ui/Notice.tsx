import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '@/constants'
import { Button, type ButtonProps } from './Button'
import { type ChipTone, useTints } from './Chip'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface NoticeProps {
  message: string
  tone?: ChipTone
  icon?: IconName
  action?: ButtonProps
  /** A slim strip from edge to edge, as against a box among the content. */
  banner?: boolean
}

export function Notice({ message, tone = 'accent', icon, action, banner }: NoticeProps) {
  const isProblem = tone === 'danger' || tone === 'warning'
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, banner ? styles.banner : styles.box, useTints()[tone]]}
    >
      <Icon
        name={icon ?? (isProblem ? 'circleAlert' : 'info')}
        size={banner ? 16 : 18}
        tone={tone}
      />
      <Text
        variant={banner ? 'caption' : 'small'}
        tone={isProblem ? tone : 'body'}
        style={banner ? styles.bannerMessage : styles.message}
      >
        {message}
      </Text>
      {action && <Button variant="ghost" small style={styles.action} {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 12 },
  box: { borderRadius: radius.input },
  banner: { justifyContent: 'center' },
  message: { flex: 1, paddingVertical: 12 },
  bannerMessage: { flexShrink: 1, paddingVertical: spacing.xs },
  action: { maxWidth: '45%', paddingHorizontal: spacing.xs },
})
