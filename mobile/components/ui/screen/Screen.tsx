import type { Href } from 'expo-router'
import type { PropsWithChildren, ReactNode } from 'react'
import { type ScrollViewProps, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { sizes, spacing } from '@/constants'
import { Button, IconButton } from '../Button'
import { Text } from '../Text'
import { FieldScroll } from './FieldScroll'
import { goBack } from './goBack'

export interface ScreenProps extends PropsWithChildren {
  title?: string
  /** Shows a back button. A path is where it leads when there is no screen to go back to. */
  back?: boolean | Href
  /** `IconButton`s at the header's end. */
  actions?: ReactNode
  /** False when the content is a list that scrolls itself; pad it with `screenStyles.list`. */
  scroll?: boolean
  refreshControl?: ScrollViewProps['refreshControl']
  /** The content scrolls to its top whenever this changes. */
  topKey?: string
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode
}

export function Screen(props: ScreenProps) {
  const { title, back, actions, scroll = true, refreshControl, footer, children } = props
  // A screen without a back button sits on the tab bar, which already clears the home bar.
  const { bottom } = useSafeAreaInsets()
  return (
    <View style={[styles.screen, !!back && { paddingBottom: bottom }]}>
      <View style={[styles.column, styles.header, !!back && styles.headerWithBack]}>
        {!!back && (
          <IconButton
            icon="chevronLeft"
            label="Back"
            onPress={() => goBack(back === true ? undefined : back)}
          />
        )}
        <View style={styles.screen}>
          {!!title && (
            <Text variant={back ? 'heading' : 'hero'} role="heading" numberOfLines={2}>
              {title}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {scroll ? (
        <FieldScroll
          topKey={props.topKey}
          refreshControl={refreshControl}
          contentContainerStyle={[styles.column, screenStyles.list, styles.gaps]}
        >
          {children}
        </FieldScroll>
      ) : (
        <View style={[styles.column, styles.screen]}>{children}</View>
      )}
      {!!footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </View>
  )
}

interface FormScreenProps extends Omit<ScreenProps, 'scroll'> {
  onSave: () => void
  saveLabel?: string
  saving?: boolean
}

/** A scrolling form with its save button pinned. `footer` goes above it: put `FormError` there. */
export function FormScreen(props: FormScreenProps) {
  const { onSave, saveLabel = 'Save', saving, footer, ...screen } = props
  return (
    <Screen
      back
      {...screen}
      footer={
        <>
          {footer}
          <Button label={saveLabel} loading={saving} onPress={onSave} />
        </>
      }
    />
  )
}

export const screenStyles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xl },
})

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: sizes.contentWidth },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 64,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  headerWithBack: { minHeight: 56, paddingLeft: spacing.xs, paddingRight: spacing.sm },
  gaps: { gap: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 12 },
})
