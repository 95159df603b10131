import fc from 'fast-check'
import { expect, test } from 'vitest'
import { addTask, type Change, putDeal, putTask, stampFor } from '../src'
import { nearDate, ruleWithin, SEEDED, shuffled } from './support/arbitraries'
import { childRef, DEAL_ID, EditedDeal } from './support/EditedDeal'
import { atMinute, ruleOf } from './support/rows'

const TASK = childRef(2)
const city = (name: string) => putDeal(DEAL_ID, { city: name })
const withTask = () => new EditedDeal().apply(addTask(TASK, { title: 'Photos' }), 0)

test('on one field the later edit wins, and on a tie the later arrival', () => {
  expect(new EditedDeal().apply(city('Later'), 9).apply(city('Earlier'), 5).deal.city).toBe('Later')
  expect(new EditedDeal().apply(city('First'), 5).apply(city('Second'), 5).deal.city).toBe('Second')
})

test('an old edit still sets the fields that nothing later has touched', () => {
  const edited = new EditedDeal().apply(city('Dayton'), 9)
  edited.apply(putDeal(DEAL_ID, { city: 'Akron', note: 'Gate code at office' }), 5)
  expect(edited.deal).toMatchObject({
    city: 'Dayton',
    note: 'Gate code at office',
    updatedAt: atMinute(9),
  })
})

test('a date and a rule are one field, and a tick is another', () => {
  const dueRule = ruleOf('closingOn', -1)
  const edited = withTask().apply(putTask(TASK, { dueRule }), 9)
  edited.apply(putTask(TASK, { dueOn: '2027-03-12' }), 5).apply(putTask(TASK, { done: true }), 6)
  expect(edited.file.tasks[0]).toMatchObject({ dueOn: null, dueRule, done: true })
})

test('a clock that runs fast does not lock a field against later edits', () => {
  const edited = new EditedDeal().apply(city('From the future'), 500_000)
  expect(edited.deal.updatedAt).toBe(atMinute(1000))
  expect(edited.apply(city('Now'), 1000).deal.city).toBe('Now')
})

test('a clock that runs slow does not stamp an edit before the row that it changes', () => {
  const { file } = new EditedDeal().apply(city('Dayton'), 9)
  expect(stampFor(city('Akron'), file, Date.parse(atMinute(2)))).toBe(atMinute(9))
  expect(stampFor(city('Akron'), file, Date.parse(atMinute(20)))).toBe(atMinute(20))
})

test('field edits end in the same rows in whatever order they arrive', () => {
  const word = fc.constantFrom('Ash', 'Birch', 'Cedar')
  const some = { requiredKeys: [] }
  const anyChange: fc.Arbitrary<Change> = fc.oneof(
    fc
      .record(
        { address: word, city: word, listPrice: fc.nat(9), closingOn: fc.option(nearDate) },
        some,
      )
      .map((fields) => putDeal(DEAL_ID, fields)),
    fc
      .oneof(
        fc.record({ title: word, note: word }, some),
        fc.record({ dueOn: nearDate }),
        fc.record({ dueRule: ruleWithin(3) }),
        fc.constant({ dueOn: null, dueRule: null }),
        fc.record({ done: fc.boolean(), doneDueOn: nearDate }),
      )
      .map((fields) => putTask(TASK, fields)),
  )
  const histories = fc.array(anyChange, { maxLength: 12 }).chain((changes) => {
    const made = changes.map((change, index) => ({ change, minute: index + 1 }))
    return fc.tuple(fc.constant(made), shuffled(made))
  })
  const replay = (edits: { change: Change; minute: number }[]) =>
    edits.reduce((edited, { change, minute }) => edited.apply(change, minute), withTask()).file

  fc.assert(
    fc.property(histories, ([made, arrived]) => {
      expect(replay(arrived)).toEqual(replay(made))
    }),
    SEEDED,
  )
})
