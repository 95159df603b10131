import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react'
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { radius, sizes, spacing } from '@/constants'
import { IconButton } from '../Button'
import { FieldScroll } from '../screen/FieldScroll'
import { Text } from '../Text'
import { themed } from '../theme'
import { confirmDiscard } from './dialogs'
import { Layer } from './Layer'

interface SheetProps extends PropsWithChildren {
  title: string
  onClose: () => void
  /** Leave it out when the sheet is mounted only while it is open. */
  visible?: boolean
  /** Asks before closing a sheet whose form was changed. */
  isDirty?: boolean
  /** Pinned under the scrolling content: the sheet's buttons. */
  footer?: ReactNode
  /** No padding or gaps, for `ListRow`s. */
  flush?: boolean
}

export function Sheet(props: SheetProps) {
  const { title, onClose, visible = true, isDirty, footer, flush, children } = props
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  if (!visible) return null

  const close = async () => {
    if (!isDirty || (await confirmDiscard())) onClose()
  }
  return (
    <Layer label={title} onRequestClose={close}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.lg }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={close}
        />
        <Rising style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}>
          <View style={styles.header}>
            <Text
              variant="heading"
              role="heading"
              aria-level={2}
              numberOfLines={4}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="x" label="Close" tone="secondary" onPress={close} />
          </View>
          <FieldScroll style={styles.scroll} contentContainerStyle={!flush && styles.content}>
            {children}
          </FieldScroll>
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Rising>
      </KeyboardAvoidingView>
    </Layer>
  )
}

function RisingView({ style, ...props }: ViewProps) {
  const [translateY] = useState(() => new Animated.Value(spacing.xxl))
  useEffect(() => {
    const easing = Easing.out(Easing.cubic)
    Animated.timing(translateY, {
      toValue: 0,
      duration: 180,
      easing,
      useNativeDriver: true,
    }).start()
  }, [translateY])
  return <Animated.View {...props} style={[style, { transform: [{ translateY }] }]} />
}

// A browser would animate on the thread that handles the next tap.
const Rising = Platform.OS === 'web' ? View : RisingView

const useStyles = themed((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.dialogWidth,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  title: { flex: 1, padding: spacing.sm },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
}))
