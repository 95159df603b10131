import fc from 'fast-check'
import { expect, test } from 'vitest'
import { agendaRows, compareItems, countDueNow, createAgendaOrder, openItemsOf } from '../src'
import { anyFiles, nearDate, SEEDED } from './support/arbitraries'
import { fileOf, idOf } from './support/rows'

test('each group holds its own days', () => {
  const dates = ['03-09', '03-10', '03-11', '03-12', '03-17', '03-18'].map((day) => `2027-${day}`)
  const tasks = [...dates, null].map((dueOn) => ({ dueOn }))
  const rows = agendaRows(openItemsOf(fileOf({}, tasks)), '2027-03-10')
  expect(rows.map((row) => (row.type === 'heading' ? row.key : row.dueOn?.slice(8))).join()).toBe(
    'overdue,09,today,10,tomorrow,11,week,12,17,later,18,undated,',
  )
})

test('after deals are added, changed and removed, the order is that of a fresh sort', () => {
  fc.assert(
    fc.property(anyFiles, fc.array(fc.nat(), { maxLength: 6 }), (made, picks) => {
      const inOrder = createAgendaOrder()
      const all = made.map(({ deal, tasks }, n) =>
        fileOf(
          { ...deal, id: idOf(n) },
          tasks.map((task) => ({ ...task, id: `${n}:${task.id}` })),
        ),
      )
      for (const pick of [0, ...picks]) {
        const changed = all[pick % all.length]
        if (changed) all[pick % all.length] = { ...changed, tasks: changed.tasks.slice(1) }
        const files = all.filter((_, n) => (pick + n) % 4 !== 0)
        expect(inOrder(files)).toEqual(files.flatMap(openItemsOf).sort(compareItems))
      }
    }),
    SEEDED,
  )
})

test('the badge is the Overdue and Today groups together', () => {
  fc.assert(
    fc.property(anyFiles, nearDate, (files, today) => {
      const counts = agendaRows(createAgendaOrder()(files), today).map((row) =>
        row.type === 'heading' && ['overdue', 'today'].includes(row.key) ? row.count : 0,
      )
      expect(countDueNow(files, today)).toBe(counts.reduce((sum, count) => sum + count, 0))
    }),
    SEEDED,
  )
})
