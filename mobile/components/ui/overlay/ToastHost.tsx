import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { radius, sizes, spacing } from '@/constants'
import { Button } from '../Button'
import { Text } from '../Text'
import { themed } from '../theme'
import { pressToastAction, useToast } from './toast'

/** Clears both the tab bar and a pinned button. */
const LIFT = 84

export function ToastHost() {
  const { toast } = useToast()
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  // The status region stays mounted: a browser announces only changes to one that it knows.
  return (
    <View role="status" style={[styles.region, { bottom: bottom + LIFT }]}>
      {toast && (
        <View style={styles.toast}>
          <Text variant="smallStrong" numberOfLines={3} style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Button variant="ghost" small label={toast.action.label} onPress={pressToastAction} />
          )}
        </View>
      )}
    </View>
  )
}

const useStyles = themed((colors) => ({
  region: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.dialogWidth,
    backgroundColor: colors.panel,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, marginHorizontal: spacing.md, marginVertical: 14 },
}))
