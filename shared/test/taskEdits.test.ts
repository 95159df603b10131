import { expect, test } from 'vitest'
import {
  addTask,
  changedTaskFields,
  deleteChild,
  putDeal,
  putTask,
  taskDate,
  type TaskPatch,
  tickTask,
} from '../src'
import { childRef, DEAL_ID, EditedDeal } from './support/EditedDeal'
import { idOf, ruleOf } from './support/rows'

const TASK = childRef(2)
const RULE = ruleOf('closingOn', -3)

function dealWithTask(fields: TaskPatch) {
  const edited = new EditedDeal({ stage: 'contract', closingOn: '2027-04-01' })
  edited.apply(addTask(TASK, { title: 'Walk-through', ...fields }))
  const task = () => edited.file.tasks[0]!
  return { edited, task, shownDate: () => taskDate(task(), edited.deal) }
}

test('a new task needs its deal and a title, and has a date or a rule but not both', () => {
  const edited = new EditedDeal()
  const fieldsAtFault = (fields: TaskPatch) =>
    Object.keys(edited.refusalOf(putTask(TASK, fields))?.fields ?? {})
  expect(fieldsAtFault({ title: 'Photos' })).toEqual(['dealId'])
  expect(fieldsAtFault({ dealId: DEAL_ID })).toEqual(['title'])
  expect(
    fieldsAtFault({ dealId: DEAL_ID, title: 'Photos', dueOn: '2027-03-12', dueRule: RULE }),
  ).toEqual(['dueOn'])
  expect(edited.file.tasks).toEqual([])
})

test('moving the closing moves a task that follows it, and not one with a typed date', () => {
  const move = putDeal(DEAL_ID, { closingOn: '2027-04-15' })
  const [following, typed] = [
    dealWithTask({ dueRule: RULE }),
    dealWithTask({ dueOn: '2027-03-29' }),
  ]
  following.edited.apply(move)
  typed.edited.apply(move)
  expect([following.shownDate(), typed.shownDate()]).toEqual(['2027-04-12', '2027-03-29'])
})

test('a done task keeps the date it had, and follows its rule again when unticked', () => {
  const { edited, task, shownDate } = dealWithTask({ dueRule: RULE })
  edited.apply(tickTask(task(), edited.deal, true))
  edited.apply(putDeal(DEAL_ID, { closingOn: '2027-04-15' }))
  expect(shownDate()).toBe('2027-03-29')

  edited.apply(tickTask(task(), edited.deal, false))
  expect(shownDate()).toBe('2027-04-12')
  expect(task()).toMatchObject({ dueOn: null, dueRule: RULE, doneDueOn: null })
})

test('a tick that names no date keeps the one shown', () => {
  const { edited, shownDate } = dealWithTask({ dueRule: RULE })
  edited.apply(putTask(TASK, { done: true })).apply(putDeal(DEAL_ID, { closingOn: null }))
  expect(shownDate()).toBe('2027-03-29')
})

test('typing a date removes the rule, and setting a rule removes the date', () => {
  const { edited, task } = dealWithTask({ dueRule: RULE })
  edited.apply(putTask(TASK, { dueOn: '2027-03-20' }))
  expect(task()).toMatchObject({ dueOn: '2027-03-20', dueRule: null })
  edited.apply(putTask(TASK, { dueRule: RULE }))
  expect(task()).toMatchObject({ dueOn: null, dueRule: RULE })
})

test('a form sends only what changed, with the date and the rule together', () => {
  const { title, note, dueOn, dueRule, ...rest } = dealWithTask({ dueRule: RULE }).task()
  const values = { title, note, dueOn, dueRule }
  const changed = (typed: object) =>
    changedTaskFields({ ...rest, ...values }, { ...values, ...typed })
  expect(changed({ dueRule: { ...RULE } })).toEqual({})
  expect(changed({ note: 'Bring keys' })).toEqual({ note: 'Bring keys' })
  expect(changed({ dueRule: null })).toEqual({ dueOn: null, dueRule: null })
})

test('a task never moves to another deal', () => {
  const { edited } = dealWithTask({})
  expect(edited.refusalOf(putTask(TASK, { dealId: idOf(9) }))?.reason).toBe('conflict')
})

test('deleting a task twice is the same as once', () => {
  const { edited } = dealWithTask({})
  const remove = deleteChild('tasks', TASK)
  expect(edited.apply(remove).apply(remove).file.tasks).toEqual([])
})
