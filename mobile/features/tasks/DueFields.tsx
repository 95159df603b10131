import {
  dateByRule,
  dayOffName,
  type Deal,
  describeDroppedRule,
  type DueRule,
  isCalendarDate,
  quickDates,
  readTypedRule,
  type TaskValues,
  type TypedTask,
} from '@agent-deal/shared'
import { type UseFormReturn, useWatch } from 'react-hook-form'
import { ChoiceChips, DateField, Notice, Segments } from '@/components/ui'
import { useToday } from '@/hooks'
import { RuleFields } from './RuleFields'

const WAYS = [
  { value: 'date', label: 'On a date' },
  { value: 'rule', label: 'Relative to a key date' },
] as const

interface DueFieldsProps {
  form: UseFormReturn<TypedTask, unknown, TaskValues>
  deal: Deal
  /** The rule that the task had when the form opened. */
  openedRule: DueRule | null
}

export function DueFields({ form, deal, openedRule }: DueFieldsProps) {
  const { control, setValue, getValues } = form
  const [due, dueOn] = useWatch({ control, name: ['due', 'dueOn'] })
  const dates = quickDates(useToday()).map(({ label, date }) => ({ label, value: date }))
  const dayOff = isCalendarDate(dueOn) ? dayOffName(dueOn) : null

  function choose(way: TypedTask['due']) {
    const rule = way === 'date' && openedRule && readTypedRule(getValues())
    if (rule && dueOn === '') setValue('dueOn', dateByRule(rule, deal) ?? '')
    setValue('due', way, { shouldDirty: true })
  }

  return (
    <>
      <Segments label="Due" segments={WAYS} value={due} onChange={choose} />
      {due === 'rule' ? (
        <RuleFields control={control} deal={deal} />
      ) : (
        <>
          <DateField
            control={control}
            name="dueOn"
            label="Due date"
            hint={dayOff ? `${dayOff} · not a business day` : undefined}
          />
          <ChoiceChips
            label="Quick dates"
            choices={dates}
            value={dueOn}
            onChange={(date) =>
              setValue('dueOn', date, { shouldDirty: true, shouldValidate: true })
            }
          />
          {openedRule && <Notice icon="link" message={`${describeDroppedRule(openedRule)}.`} />}
        </>
      )}
    </>
  )
}
