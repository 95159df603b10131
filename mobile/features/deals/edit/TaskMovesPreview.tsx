import {
  type CalendarDate,
  changedFields,
  countOf,
  shortDate,
  type Deal,
  type DealFile,
  type TaskMove,
  taskMovesFor,
} from '@agent-deal/shared'
import { View } from 'react-native'
import { Card, Text } from '@/components/ui'
import { useToday } from '@/hooks'
import type { DealForm } from './useDealForm'
import { useTypedDates } from './useTypedDates'

interface PreviewProps {
  form: DealForm
  opened: Deal
  file: DealFile
}

/** What saving the form's dates will do to the deal's tasks. */
export function TaskMovesPreview({ form, opened, file }: PreviewProps) {
  const today = useToday()
  const changed = changedFields(opened, useTypedDates(form))
  const { moving, fixed } = taskMovesFor(file, { ...file.deal, ...changed })
  if (moving.length + fixed.length === 0) return null

  const day = (date: CalendarDate | null) => (date ? shortDate(date, today) : 'No date')
  const group = (title: string, moves: TaskMove[]) =>
    moves.length > 0 && (
      <Card role="group" aria-label={title}>
        <Text variant="label">{title}</Text>
        {moves.map(({ task, from, to }) => (
          <View key={task.id} accessible>
            <Text>{task.title}</Text>
            <Text variant="small" tone="secondary">
              {day(from)}
              {from !== to && (
                <Text variant="smallStrong" tone={to && to < today ? 'danger' : 'accent'}>
                  {` → ${day(to)}${to && to < today ? ' (already past)' : ''}`}
                </Text>
              )}
            </Text>
          </View>
        ))}
      </Card>
    )

  return (
    <>
      {group(`${countOf(moving.length, 'task')} will move`, moving)}
      {group(`${countOf(fixed.length, 'task')} with a fixed date will stay`, fixed)}
    </>
  )
}
