import fc from 'fast-check'
import { expect, test } from 'vitest'
import { addDays, firstReminderDay, MAX_REMINDERS, openItemsOf, planReminders } from '../src'
import { anyFiles, SEEDED } from './support/arbitraries'
import { fileOf } from './support/rows'

const firstDays = fc.integer({ min: 0, max: 20 }).map((days) => addDays('2027-03-01', days))

test('a morning has a reminder exactly when something needs the agent, with true counts', () => {
  fc.assert(
    fc.property(anyFiles, firstDays, (files, firstDay) => {
      const items = files.flatMap(openItemsOf)
      const expected = Array.from({ length: 120 }, (_, n) => addDays(firstDay, n)).flatMap((on) => {
        const due = items.filter(({ dueOn }) => dueOn === on).length
        const overdue = items.filter(({ dueOn }) => dueOn !== null && dueOn < on).length
        const tomorrow = addDays(on, 1)
        const warns = items.some(({ type, dueOn }) => type === 'keyDate' && dueOn === tomorrow)
        return due || overdue || warns ? [[on, due, overdue]] : []
      })
      const planned = planReminders(files, firstDay).map(({ on, title }) => [
        on,
        ...[/(\d+) due today/, /(\d+) overdue/].map((count) => Number(count.exec(title)?.[1] ?? 0)),
      ])
      expect(planned).toEqual(expected.slice(0, MAX_REMINDERS))
    }),
    SEEDED,
  )
})

test('a reminder names key dates, and never what was typed in a task', () => {
  const file = fileOf({ stage: 'contract', closingOn: '2027-03-12' }, [
    { title: 'Lockbox 4821', dueOn: '2027-03-12' },
  ])
  expect(planReminders([file], '2027-03-01').slice(0, 3)).toEqual([
    { on: '2027-03-11', title: 'Coming up tomorrow', body: 'Closing tomorrow: 12 Oak St' },
    { on: '2027-03-12', title: '2 due today', body: 'Closing today: 12 Oak St' },
    { on: '2027-03-13', title: '2 overdue', body: 'Open your agenda to see what is waiting.' },
  ])
})

test("today's reminder is planned only before its time", () => {
  expect(firstReminderDay({ date: '2027-03-10', time: '07:59' }, '08:00')).toBe('2027-03-10')
  expect(firstReminderDay({ date: '2027-03-10', time: '08:00' }, '08:00')).toBe('2027-03-11')
})
