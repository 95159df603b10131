import {
  dayOffNotice,
  DEADLINE_TICKS,
  type DeadlineOrigins,
  DEADLINES,
  deadlineShifts,
  isDeadline,
  KEY_DATE_LABELS,
  KEY_DATE_NOUNS,
  type KeyDate,
  shortDate,
} from '@agent-deal/shared'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { Checkbox, DateField, Notice } from '@/components/ui'
import { spacing } from '@/constants'
import { useToday } from '@/hooks'
import { DaysAfterAcceptance, UNCOUNTED } from './DaysAfterAcceptance'
import type { DealForm } from './useDealForm'
import { useTypedDates } from './useTypedDates'

const COUNTED = [...DEADLINES, 'closingOn'] as const
const AS_TYPED = { shouldDirty: true }

export function KeyDateFields({ form, withContract }: { form: DealForm; withContract: boolean }) {
  const { control, setValue } = form
  const today = useToday()
  const dates = useTypedDates(form)
  const [inspectionMet, financingMet] = useWatch({
    control,
    name: ['inspectionMet', 'financingMet'],
  })
  const ticks = { inspectionMet, financingMet }
  const [origins, setOrigins] = useState<DeadlineOrigins>({
    inspectionBy: dates.acceptedOn,
    financingBy: dates.acceptedOn,
  })
  const shifts = deadlineShifts({ ...dates, ...ticks }, origins)

  function noteChange(field: KeyDate, date: string) {
    if (form.formState.isSubmitted) void form.trigger([field, 'closingOn'])
    if (!isDeadline(field)) return
    setOrigins((before) => ({ ...before, [field]: dates.acceptedOn }))
    // A tick belongs to the date that it was given on.
    const { defaultValues: opened } = form.formState
    const tick = DEADLINE_TICKS[field]
    setValue(tick, date === opened?.[field] && opened[tick] === true, AS_TYPED)
  }

  function fill(field: KeyDate, date: string) {
    setValue(field, date, AS_TYPED)
    noteChange(field, date)
  }

  const dateField = (field: KeyDate) => (
    <DateField
      control={control}
      name={field}
      label={KEY_DATE_LABELS[field]}
      hint={(dates[field] && dayOffNotice(dates[field])) ?? undefined}
      onChange={(date) => noteChange(field, date)}
    />
  )

  function metTick(field: KeyDate) {
    if (!isDeadline(field)) return null
    const [date, tick] = [dates[field], DEADLINE_TICKS[field]]
    if (date === null || (date >= today && !ticks[tick])) return null
    return (
      <View role="group" aria-label={`${KEY_DATE_NOUNS[field]} tick`}>
        <Checkbox
          showLabel
          label="Already met"
          checked={ticks[tick]}
          onChange={(met) => setValue(tick, met, AS_TYPED)}
        />
      </View>
    )
  }

  if (!withContract) return dateField('listedOn')
  const shifted = shifts.map(
    ({ deadline, to }) => `the ${KEY_DATE_NOUNS[deadline]} to ${shortDate(to, today)}`,
  )
  return (
    <>
      {dateField('listedOn')}
      {dateField('acceptedOn')}
      {shifts.length > 0 && (
        <Notice
          icon="calendarClock"
          message={`Acceptance moved. Shift ${shifted.join(' and ')}?`}
          action={{
            label: 'Shift',
            onPress: () => shifts.forEach(({ deadline, to }) => fill(deadline, to)),
          }}
        />
      )}
      {COUNTED.map((field) => (
        <View key={field} style={styles.counted}>
          {dateField(field)}
          {dates.acceptedOn && (
            <DaysAfterAcceptance
              noun={KEY_DATE_NOUNS[field]}
              acceptedOn={dates.acceptedOn}
              date={dates[field]}
              uncounted={form.getValues(field) === UNCOUNTED}
              onChange={(date) => fill(field, date)}
            />
          )}
          {metTick(field)}
        </View>
      ))}
    </>
  )
}

const styles = StyleSheet.create({ counted: { gap: spacing.sm } })
