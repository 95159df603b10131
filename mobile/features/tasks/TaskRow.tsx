import {
  type CalendarDate,
  describeRule,
  describeWaitingRule,
  type TaskItem,
  waitsOnKeyDate,
} from '@agent-deal/shared'
import { memo } from 'react'
import { IconButton, SwipeToDelete } from '@/components/ui'
import { ItemRow, sameItem } from './ItemRow'
import { deleteTask, openTask, tickTaskItem } from './taskActions'

interface TaskRowProps {
  item: TaskItem
  today: CalendarDate
  onMove: (item: TaskItem) => void
}

function ruleInWords(item: TaskItem) {
  const { dueRule, done } = item.task
  if (dueRule === null || done) return undefined
  return waitsOnKeyDate(item) ? describeWaitingRule(dueRule) : describeRule(dueRule)
}

export const TaskRow = memo(
  function TaskRow({ item, today, onMove }: TaskRowProps) {
    const { task } = item
    return (
      <SwipeToDelete onDelete={() => deleteTask(task)}>
        <ItemRow
          item={item}
          today={today}
          detail={ruleInWords(item)}
          note={task.note}
          onTick={(done) => tickTaskItem(item, done)}
          onOpen={() => openTask(task)}
          trailing={
            !task.done && (
              <IconButton
                icon="ellipsis"
                tone="secondary"
                label={`Move or delete ${task.title}`}
                onPress={() => onMove(item)}
              />
            )
          }
        />
      </SwipeToDelete>
    )
  },
  (a, b) => sameItem(a.item, b.item) && a.today === b.today && a.onMove === b.onMove,
)
