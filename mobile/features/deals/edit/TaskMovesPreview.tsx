import {
  type CalendarDate,
  changedFields,
  countOf,
  dateWithDayOff,
  type Deal,
  type DealFile,
  isGoingBackOnMarket,
  type TaskMove,
  taskMovesFor,
} from '@agent-deal/shared'
import { useWatch } from 'react-hook-form'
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

function useTaskMoves({ form, opened, file }: PreviewProps) {
  const changed = changedFields(opened, useTypedDates(form))
  // Back on market has a confirmation of its own, which covers the contract's dates.
  const clearing = isGoingBackOnMarket(
    opened.stage,
    useWatch({ control: form.control, name: 'stage' }),
  )
  return taskMovesFor(file, clearing ? file.deal : { ...file.deal, ...changed })
}

/** Beside Save, since the preview itself may be scrolled out of sight. */
export function TaskMovesSummary(props: PreviewProps) {
  const { moving } = useTaskMoves(props)
  if (moving.length === 0) return null
  return (
    <Text variant="smallStrong" tone="accent" aria-live="polite" style={centered}>
      Saving moves {countOf(moving.length, 'task')}, listed under the dates
    </Text>
  )
}

const centered = { textAlign: 'center' } as const

/** What saving the form's dates will do to the deal's tasks. */
export function TaskMovesPreview(props: PreviewProps) {
  const today = useToday()
  const { moving, fixed } = useTaskMoves(props)
  if (moving.length + fixed.length === 0) return null

  const day = (date: CalendarDate | null) => (date ? dateWithDayOff(date, today) : 'No date')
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
