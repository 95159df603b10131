import * as z from 'zod'
import { type CalendarDate, dateByRule, dueRuleField, dueRuleSchema, type KeyDates } from '../dates'
import {
  bodyObject,
  dateField,
  derivedDateField,
  flagField,
  idField,
  instantField,
  LIMITS,
  lineField,
  noteField,
} from '../validation'

export const taskSchema = z.object({
  id: z.string(),
  dealId: z.string(),
  title: z.string(),
  dueOn: z.string().nullable(),
  dueRule: dueRuleSchema.nullable(),
  done: z.boolean(),
  doneDueOn: z.string().nullable(),
  note: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
})

export type Task = z.infer<typeof taskSchema>

export const TITLE_REQUIRED = 'Enter a title.'

export const taskFields = {
  title: lineField('The title', { max: LIMITS.taskTitleLength, ifEmpty: TITLE_REQUIRED }),
  dueOn: dateField.nullable(),
  dueRule: dueRuleField.nullable(),
  done: flagField,
  doneDueOn: derivedDateField.nullable(),
  note: noteField,
}

export const taskPatchSchema = bodyObject({
  dealId: idField,
  ...taskFields,
  createdAt: instantField,
}).partial()

export type TaskPatch = z.infer<typeof taskPatchSchema>

/** The date to show. A done task keeps the date it had, however the deal's dates move. */
export function taskDate(task: Task, dates: KeyDates): CalendarDate | null {
  if (task.dueOn !== null || task.dueRule === null) return task.dueOn
  return task.done ? task.doneDueOn : dateByRule(task.dueRule, dates)
}
