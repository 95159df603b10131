import type { KeyDates } from '../dates'
import { type Change, changedFields, type ChildRef } from '../edits/change'
import { type Task, taskDate, type TaskPatch } from './task'

export function putTask({ id, dealId }: ChildRef, fields: TaskPatch): Change {
  return { method: 'PUT', kind: 'tasks', rowId: id, dealId, fields }
}

export function addTask(task: ChildRef, fields: TaskPatch & { title: string }): Change {
  return putTask(task, { ...fields, dealId: task.dealId })
}

export function tickTask(task: Task, dates: KeyDates, done: boolean): Change {
  return putTask(task, { done, doneDueOn: done ? taskDate(task, dates) : null })
}

/** The fields that a form changed. The date and the rule are one field, so they go together. */
export function changedTaskFields(
  opened: Task,
  values: Pick<Task, 'title' | 'note' | 'dueOn' | 'dueRule'>,
): TaskPatch {
  const changed = changedFields(opened, values)
  const dueChanged = 'dueOn' in changed || 'dueRule' in changed
  return dueChanged ? { ...changed, dueOn: values.dueOn, dueRule: values.dueRule } : changed
}
