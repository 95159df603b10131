import * as z from 'zod'
import { dateByRule, type DueRule, KEY_DATES, type KeyDates } from '../dates'
import type { Deal } from '../deals/deal'
import { isUnderContract } from '../deals/stages'
import { blankAs, dateField, LIMITS, wholeNumberField } from '../validation'
import { type Task, taskFields, type TaskPatch } from './task'
import { changedTaskFields } from './taskChanges'

const dayCountField = wholeNumberField(
  0,
  LIMITS.ruleDays,
  `Enter a whole number of days, from 0 to ${LIMITS.ruleDays}.`,
)

const typedTask = z.object({
  title: taskFields.title,
  note: taskFields.note,
  done: z.boolean(),
  due: z.enum(['date', 'rule']),
  dueOn: z.string(),
  days: z.string(),
  direction: z.enum(['before', 'after']),
  anchor: z.enum(KEY_DATES),
  business: z.boolean(),
  roll: z.boolean(),
})

export type TypedTask = z.input<typeof typedTask>
export type TypedRule = Pick<TypedTask, 'days' | 'direction' | 'anchor' | 'business' | 'roll'>
export type TaskValues = Pick<Task, 'title' | 'note' | 'done' | 'dueOn' | 'dueRule'>

const optionalDate = blankAs(null, dateField)

/** Null while the number of days can't be read. */
export function readTypedRule(typed: TypedRule): DueRule | null {
  const days = dayCountField.safeParse(typed.days).data
  if (days === undefined) return null
  return {
    anchor: typed.anchor,
    days: typed.direction === 'before' ? 0 - days : days,
    count: typed.business ? 'business' : 'calendar',
    roll: typed.roll,
  }
}

/** Only the chosen way of being due is checked and kept. */
export const taskFormSchema = typedTask
  .superRefine((typed, ctx) => {
    const [path, field] =
      typed.due === 'date' ? (['dueOn', optionalDate] as const) : (['days', dayCountField] as const)
    const message = field.safeParse(typed[path]).error?.issues[0]?.message
    if (message) ctx.addIssue({ code: 'custom', path: [path], message })
  })
  .transform(({ title, note, done, due, dueOn, ...rule }): TaskValues => ({
    title,
    note,
    done,
    dueOn: due === 'date' ? optionalDate.parse(dueOn) : null,
    dueRule: due === 'rule' ? readTypedRule(rule) : null,
  }))

export const BLANK_TASK: TaskValues = {
  title: '',
  note: '',
  done: false,
  dueOn: null,
  dueRule: null,
}

/** What the form opens with. A task without a rule is offered the likeliest one for its deal. */
export function typedTaskOf(task: TaskValues, deal: Deal): TypedTask {
  const likely = isUnderContract(deal.stage)
    ? { anchor: 'closingOn' as const, days: -3 }
    : { anchor: 'listedOn' as const, days: 3 }
  const { anchor, days } = task.dueRule ?? likely
  return {
    title: task.title,
    note: task.note,
    done: task.done,
    due: task.dueRule ? 'rule' : 'date',
    dueOn: task.dueOn ?? '',
    days: String(Math.abs(days)),
    direction: days < 0 ? 'before' : 'after',
    anchor,
    business: task.dueRule?.count === 'business',
    roll: task.dueRule?.roll ?? false,
  }
}

/** What a form changed, with the date that a done task is to keep showing. */
export function editedTaskFields(opened: Task, values: TaskValues, dates: KeyDates): TaskPatch {
  const { done, ...fields } = values
  const changed = changedTaskFields(opened, fields)
  if (done === opened.done && !(done && changed.dueRule)) return changed
  const dueOn = values.dueRule ? dateByRule(values.dueRule, dates) : values.dueOn
  return { ...changed, done, doneDueOn: done ? dueOn : null }
}
