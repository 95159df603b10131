import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing, type Tone } from '@/constants'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface ListRowProps extends Partial<Omit<TouchableProps, 'children'>> {
  title: string
  subtitle?: string
  icon?: IconName
  tone?: Tone
  /** Text at the row's end. */
  value?: string
  /** Anything else at the row's end. Keep controls out of a row that has `onPress`. */
  trailing?: ReactNode
  chevron?: boolean
}

/** A row of a flush card or a sheet. It can be pressed when it has `onPress`. */
export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone, value, trailing, chevron, onPress, style, ...rest } = props
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && <Text style={styles.value}>{value}</Text>}
      {trailing}
      {chevron && <Icon name="chevronRight" size={18} />}
    </>
  )
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>
  return (
    <Touchable {...rest} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  value: { maxWidth: '60%', textAlign: 'right' },
})
