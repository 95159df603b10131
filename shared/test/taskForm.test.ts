import fc from 'fast-check'
import { expect, test } from 'vitest'
import { dueLabelWithDayOff, editedTaskFields, taskFormSchema, typedTaskOf } from '../src'
import { anyFile, SEEDED } from './support/arbitraries'
import { fileOf, ruleOf } from './support/rows'

const { deal, tasks } = fileOf({ closingOn: '2027-03-20' }, [{ dueRule: ruleOf('closingOn', -3) }])
const task = tasks[0]!
const submit = (typed: object) => taskFormSchema.safeParse({ ...typedTaskOf(task, deal), ...typed })
const sent = (typed: object) => editedTaskFields(task, submit(typed).data!, deal)

test('a form that was only opened sends nothing', () => {
  fc.assert(
    fc.property(anyFile, (file) => {
      for (const each of file.tasks) {
        const values = taskFormSchema.parse(typedTaskOf(each, file.deal))
        expect(editedTaskFields(each, values, file.deal)).toEqual({})
      }
    }),
    SEEDED,
  )
})

test('only the chosen way of being due is checked and sent', () => {
  expect(sent({ due: 'date', dueOn: '2027-03-12', days: 'x' })).toEqual({
    dueOn: '2027-03-12',
    dueRule: null,
  })
  expect(sent({ dueOn: 'half', days: ' 4 ' })).toEqual({
    dueOn: null,
    dueRule: ruleOf('closingOn', -4),
  })
  expect(sent({ done: true })).toEqual({ done: true, doneDueOn: '2027-03-17' })
})

test.each(['', '-1', '1.5', '366', 'three'])('%j days is refused', (days) => {
  expect(submit({ days }).error?.issues).toMatchObject([{ path: ['days'] }])
})

test.each([
  ['2027-11-25', '2027-11-01', 'Thu, Nov 25 · Thanksgiving'],
  ['2027-11-27', '2027-11-01', 'Sat, Nov 27'],
  ['2027-11-27', '2027-11-26', 'Tomorrow · Sat'],
  ['2027-11-27', '2027-11-29', '2 days overdue'],
])('%s seen on %s reads "%s"', (dueOn, today, label) => {
  expect(dueLabelWithDayOff(dueOn, today)).toBe(label)
})
