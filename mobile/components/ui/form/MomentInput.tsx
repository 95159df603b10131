import { localDateTime, shortDate } from '@agent-deal/shared'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { Keyboard, Platform, StyleSheet, View } from 'react-native'
import { spacing } from '@/constants'
import { Button } from '../Button'
import { Icon } from '../Icon'
import { Sheet } from '../overlay/Sheet'
import { Text } from '../Text'
import { useColors, useScheme } from '../theme'
import { Touchable } from '../Touchable'
import { ClearButton } from './ClearButton'
import { useInputStyles } from './Field'
import { type MomentInputProps, type MomentMode, momentOf, valueOf } from './moments'

function describe(mode: MomentMode, moment: Date): string {
  if (mode === 'date') return shortDate(valueOf(mode, moment))
  if (mode === 'datetime') return localDateTime(moment.toISOString())
  return moment.toLocaleTimeString('en-US', { hour: 'numeric', minute: '2-digit' })
}

/** Android has no combined dialog, so it asks for the date and then the time. */
function pickOnAndroid(mode: MomentMode, value: Date, onPicked: (moment: Date) => void) {
  DateTimePickerAndroid.open({
    mode: mode === 'time' ? 'time' : 'date',
    value,
    onValueChange: (_event, picked) =>
      mode === 'datetime' ? pickOnAndroid('time', picked, onPicked) : onPicked(picked),
  })
}

/** A date or time, picked with the phone's own picker. */
export function MomentInput(props: MomentInputProps) {
  const { mode, label, value, onChange, invalid } = props
  const inputStyles = useInputStyles()
  const scheme = useScheme()
  const colors = useColors()
  const [draft, setDraft] = useState<Date>()
  const moment = momentOf(mode, value)
  const shown = moment ? describe(mode, moment) : 'Not set'

  function commit(picked: Date) {
    setDraft(undefined)
    onChange(valueOf(mode, picked))
  }

  function open() {
    Keyboard.dismiss()
    const start = moment ?? new Date()
    if (Platform.OS === 'android') pickOnAndroid(mode, start, commit)
    else setDraft(start)
  }

  return (
    <View style={[inputStyles.box, invalid && inputStyles.invalid]}>
      <Touchable aria-label={label} aria-valuetext={shown} onPress={open} style={styles.opener}>
        <Icon name={mode === 'time' ? 'clock' : 'calendar'} size={18} />
        <Text tone={moment ? 'heading' : 'secondary'} style={styles.shown}>
          {shown}
        </Text>
      </Touchable>
      <ClearButton {...props} />
      {draft && (
        <Sheet
          flush
          title={label}
          onClose={() => setDraft(undefined)}
          footer={<Button label="Done" onPress={() => commit(draft)} />}
        >
          <DateTimePicker
            mode={mode}
            // An inline picker opens its time in a popover, which the sheet would cover.
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            themeVariant={scheme}
            accentColor={colors.accent}
            onValueChange={(_event, picked) => setDraft(picked)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 12,
  },
  shown: { flex: 1 },
  picker: { alignSelf: 'center' },
})
