import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { press } from './app'

/** Picks in a date or time field, through the platform's own picker. `moment` is in local time. */
export async function pickMoment(label: string, moment: Date): Promise<void> {
  const event = { nativeEvent: { timestamp: moment.getTime(), utcOffset: 0 } }
  if (Platform.OS === 'ios') {
    await press(label)
    act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange(event, moment))
    return press('Done')
  }
  // Like the real dialogs, each changes only its own half of the value that it was opened with.
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation((dialog) => {
    const picked = new Date(dialog.value)
    if (dialog.mode === 'time') picked.setHours(moment.getHours(), moment.getMinutes())
    else picked.setFullYear(moment.getFullYear(), moment.getMonth(), moment.getDate())
    dialog.onValueChange?.(event, picked)
  })
  await press(label)
  open.mockRestore()
}
