import { View } from 'react-native'
import { radius } from '@/constants'
import { ListRow } from './ListRow'
import { themed } from './theme'

interface SwitchRowProps {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => void
  /** No side padding, for a form or sheet as against a flush card. */
  bare?: boolean
}

/** The whole row is the switch, so that it is one large target and one stop for a screen reader. */
export function SwitchRow({ label, hint, value, onChange, bare }: SwitchRowProps) {
  const styles = useStyles()
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      style={bare && styles.bare}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  )
}

const useStyles = themed((colors) => ({
  bare: { paddingHorizontal: 0 },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.card },
}))
