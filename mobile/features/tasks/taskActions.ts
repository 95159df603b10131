import {
  type CalendarDate,
  dateWithDayOff,
  deleteChild,
  describeDroppedRule,
  putTask,
  type Task,
  type TaskItem,
  tickTask,
} from '@agent-deal/shared'
import { router } from 'expo-router'
import { saveAtOnce, saveWithUndo } from '@/features/saving'

export function openTask({ id, dealId }: Task): void {
  router.navigate(`/deals/${dealId}/tasks/${id}`)
}

/** A ticked task leaves its list at once, so a slip of the thumb needs a way back. */
export function tickTaskItem({ task, deal }: TaskItem, done: boolean): void {
  const changes = [tickTask(task, deal, done)]
  void (done ? saveWithUndo({ changes, message: `Done: ${task.title}` }) : saveAtOnce(changes))
}

export function deleteTask(task: Task): void {
  void saveWithUndo({ changes: [deleteChild('tasks', task)], message: `Deleted: ${task.title}` })
}

/** Gives a task a fixed date or none, with words that say when that ends its rule. */
export function taskMove(task: Task, dueOn: CalendarDate | null, today: CalendarDate) {
  const moved = dueOn ? `Moved to ${dateWithDayOff(dueOn, today)}` : 'Date removed'
  return {
    changes: [putTask(task, { dueOn, dueRule: null })],
    message: task.dueRule ? `${moved}. ${describeDroppedRule(task.dueRule)}.` : moved,
  }
}
