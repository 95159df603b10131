import {
  type CalendarDate,
  dateField,
  dateWithDayOff,
  quickDates,
  type TaskItem,
} from '@agent-deal/shared'
import { useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { Button, Divider, Field, ListRow, MomentInput, Sheet } from '@/components/ui'
import { spacing } from '@/constants'
import { saveWithUndo } from '@/features/saving'
import { useToday } from '@/hooks'
import { deleteTask, openTask, taskMove } from './taskActions'

/** Moves a task to another day, and is the way to delete one without swiping. */
export function MoveSheet({ item, onClose }: { item: TaskItem; onClose: () => void }) {
  const { task } = item
  const today = useToday()
  const [typed, setTyped] = useState('')
  const other = dateField.safeParse(typed).data

  const closeAnd = (act: () => void) => () => {
    onClose()
    act()
  }
  const moveTo = (date: CalendarDate) =>
    closeAnd(() => void saveWithUndo(taskMove(task, date, today)))

  return (
    <Sheet flush title={task.title} onClose={onClose}>
      {quickDates(today)
        .filter(({ date }) => date !== item.dueOn)
        .map(({ label, date }) => (
          <ListRow
            key={label}
            icon="arrowRight"
            title={label}
            subtitle={dateWithDayOff(date, today)}
            onPress={moveTo(date)}
          />
        ))}
      <View style={styles.otherDate}>
        <Field label="Another date">
          <MomentInput
            mode="date"
            label="Another date"
            value={typed}
            clearable={false}
            // A browser reports each date passed on the way, such as on turning the month.
            onChange={Platform.OS === 'web' ? setTyped : (date) => moveTo(date)()}
          />
        </Field>
        {other && (
          <Button label={`Move to ${dateWithDayOff(other, today)}`} onPress={moveTo(other)} />
        )}
      </View>
      <Divider />
      <ListRow icon="pencil" title="Edit task" onPress={closeAnd(() => openTask(task))} />
      <ListRow
        icon="trash"
        tone="danger"
        title="Delete task"
        onPress={closeAnd(() => deleteTask(task))}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  otherDate: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
})
