import {
  addDays,
  type CalendarDate,
  daysAfterAcceptanceField,
  daysBetween,
} from '@agent-deal/shared'
import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Input, Text } from '@/components/ui'
import { spacing } from '@/constants'

interface DaysProps {
  noun: string
  acceptedOn: CalendarDate
  date: CalendarDate | null
  uncounted: boolean
  /** Given '' when the number is erased, and `UNCOUNTED` when it can't be read. */
  onChange: (date: string) => void
}

const BOX_WIDTH = 64

/** No date, and not blank either, so that a mistyped count can't be saved as "no deadline". */
export const UNCOUNTED = 'uncounted'

/** Another way to enter a date, as contracts state it. It always shows the date's own count. */
export function DaysAfterAcceptance({ noun, acceptedOn, date, uncounted, onChange }: DaysProps) {
  const { fontScale } = useWindowDimensions()
  const count = date && date >= acceptedOn ? String(daysBetween(acceptedOn, date)) : ''
  const [typed, setTyped] = useState('')
  const problem = uncounted && daysAfterAcceptanceField.safeParse(typed).error?.issues[0]?.message

  function type(text: string) {
    const days = daysAfterAcceptanceField.safeParse(text)
    setTyped(text)
    if (days.success) onChange(addDays(acceptedOn, days.data))
    else onChange(text.trim() === '' ? '' : UNCOUNTED)
  }

  return (
    <>
      <View style={styles.row}>
        <View style={{ width: BOX_WIDTH * fontScale }}>
          <Input
            kind="digits"
            label={`Days from acceptance to ${noun}`}
            selectTextOnFocus
            invalid={uncounted}
            value={uncounted ? typed : count}
            onChangeText={type}
          />
        </View>
        <Text tone="secondary" style={styles.words}>
          {count === '1' ? 'day' : 'days'} after acceptance
        </Text>
      </View>
      {!!problem && (
        <Text variant="small" tone="danger" role="alert">
          {problem}
        </Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1 },
})
