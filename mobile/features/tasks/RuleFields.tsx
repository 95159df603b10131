import {
  dateByRule,
  dateWithDayOff,
  dayOffName,
  type Deal,
  describeRule,
  describeWaitingRule,
  KEY_DATE_LABELS,
  KEY_DATES,
  readTypedRule,
  type TaskValues,
  type TypedRule,
  type TypedTask,
} from '@agent-deal/shared'
import { type Control, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { Card, CheckboxField, ChoiceField, Text, TextField } from '@/components/ui'
import { spacing } from '@/constants'
import { useToday } from '@/hooks'

const DIRECTIONS = [
  { value: 'before', label: 'Before' },
  { value: 'after', label: 'After' },
]
const ANCHORS = KEY_DATES.map((value) => ({ value, label: KEY_DATE_LABELS[value] }))

interface RuleFieldsProps {
  control: Control<TypedTask, unknown, TaskValues>
  deal: Deal
}

export function RuleFields({ control, deal }: RuleFieldsProps) {
  const [days, direction, anchor, business, roll] = useWatch({
    control,
    name: ['days', 'direction', 'anchor', 'business', 'roll'],
  })
  return (
    <>
      <RulePreview typed={{ days, direction, anchor, business, roll }} deal={deal} />
      <View style={styles.span}>
        <View style={styles.days}>
          <TextField control={control} name="days" label="Days" kind="digits" selectTextOnFocus />
        </View>
        <ChoiceField control={control} name="direction" label="When" choices={DIRECTIONS} />
      </View>
      <ChoiceField control={control} name="anchor" label="Key date" choices={ANCHORS} />
      <View>
        <CheckboxField control={control} name="business" label="Count business days only" />
        <CheckboxField control={control} name="roll" label="Move off a weekend or holiday" />
      </View>
    </>
  )
}

function RulePreview({ typed, deal }: { typed: TypedRule; deal: Deal }) {
  const today = useToday()
  const rule = readTypedRule(typed)
  const dueOn = rule && dateByRule(rule, deal)
  const words = rule && (dueOn ? describeRule : describeWaitingRule)(rule)
  return (
    <Card aria-live="polite" style={styles.preview}>
      <Text variant="heading">{dueOn ? dateWithDayOff(dueOn, today) : 'No date yet'}</Text>
      <Text variant="small" tone="secondary">
        {words ?? 'Enter the number of days.'}
      </Text>
      {!!dueOn && dayOffName(dueOn) !== null && (
        <Text variant="smallStrong" tone="warning">
          Not a business day
        </Text>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  span: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  days: { flexGrow: 1, flexBasis: 90 },
  preview: { gap: 2 },
})
