import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  addUsualTasks,
  checklistFor,
  hasOverdueItem,
  hasUsualTasksToAdd,
  likelySide,
  OPEN_STAGES,
  SIDES,
  USUAL_TASKS,
} from '../src'
import { nearDate, SEEDED } from './support/arbitraries'
import { DEAL_ID, EditedDeal } from './support/EditedDeal'
import { fileOf, idOf } from './support/rows'

const TODAY = '2027-03-10'

test.each(SIDES)('the %s has five to eight tasks a stage, and no title twice', (side) => {
  const lists = OPEN_STAGES.map((stage) => USUAL_TASKS[side][stage])
  expect(lists.filter(({ length }) => length < 5 || length > 8)).toEqual([])
  expect(new Set(lists.flat().map(({ title }) => title)).size).toBe(lists.flat().length)
})

test('an undone title is skipped whatever its case, and a done one is marked', () => {
  const file = fileOf({ stage: 'contract' }, [
    { title: 'book the HOME inspection' },
    { title: 'Do the final walk-through', done: true },
  ])
  const standings = new Map(checklistFor(file, 'buyer', TODAY).map((e) => [e.title, e.standing]))
  expect(standings.has('Book the home inspection')).toBe(false)
  expect(standings.get('Do the final walk-through')).toBe('doneBefore')
  expect(likelySide(file)).toBe('buyer')
})

test('a second contract is offered the tasks that the first one finished', () => {
  const { contract, closing } = USUAL_TASKS.seller
  const done = [...contract, ...closing].map((usual) => ({ ...usual, done: true }))
  expect(hasUsualTasksToAdd(fileOf({ stage: 'contract' }, done), TODAY)).toBe(true)
  expect(hasUsualTasksToAdd(fileOf({ stage: 'closing' }, done), TODAY)).toBe(false)
})

test('adding what starts ticked makes nothing overdue, and leaves nothing ticked', () => {
  const choices = [fc.constantFrom(...OPEN_STAGES), fc.constantFrom(...SIDES)] as const
  fc.assert(
    fc.property(...choices, nearDate, (stage, side, today) => {
      const past = { listedOn: '2027-03-09', acceptedOn: '2027-03-10' }
      const edited = new EditedDeal({ stage, ...past, closingOn: '2027-03-18' })
      const ticked = () =>
        checklistFor(edited.file, side, today).filter(({ standing }) => standing === 'new')
      let made = 100
      for (const change of addUsualTasks(DEAL_ID, ticked(), () => idOf(made++)))
        edited.apply(change)
      expect(hasOverdueItem(edited.file, today)).toBe(false)
      expect(ticked()).toEqual([])
    }),
    SEEDED,
  )
})
