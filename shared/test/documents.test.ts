import fc from 'fast-check'
import { expect, test } from 'vitest'
import { dealsToFileTo, DOCUMENT_TYPES, suggestDeal } from '../src'
import { anyFiles, SEEDED } from './support/arbitraries'
import { atMinute, fileOf, idOf } from './support/rows'

const latest = fileOf({ id: idOf(9), address: '9 Élan Way', updatedAt: atMinute(50) })
const withTask = (n: number, title: string, dueOn: string | null = null) =>
  fileOf({ id: idOf(n) }, [{ title, dueOn }])

test('the deal that the capture was opened from comes first, while it exists', () => {
  const files = [withTask(1, 'Sign addendum'), latest]
  expect(suggestDeal(files, 'addendum', latest.id)).toBe(latest.id)
  expect(suggestDeal(files, 'addendum', idOf(404))).toBe(idOf(1))
})

test('the nearest undone task of an open deal that names the type wins', () => {
  const early = { title: 'Inspection', dueOn: '2027-01-01' }
  const files = [
    withTask(1, 'Book inspection'),
    withTask(2, 'Inspection report', '2027-03-20'),
    withTask(3, 'Attend INSPECTION', '2027-03-12'),
    fileOf({ id: idOf(4) }, [{ ...early, done: true }]),
    fileOf({ id: idOf(5), stage: 'withdrawn' }, [early]),
    latest,
  ]
  expect(suggestDeal(files, 'inspection')).toBe(idOf(3))
  expect(suggestDeal(files, 'appraisal')).toBe(latest.id)
  expect(suggestDeal([], 'appraisal')).toBeUndefined()
})

test.each([
  ['disclosure', "Send the seller's disclosures", true],
  ['addendum', 'Collect addenda', true],
  ['contract', 'Call the contractor', false],
  ['other', 'Book another showing', false],
] as const)('%s in "%s" counts: %s', (type, title, counts) => {
  expect(suggestDeal([withTask(1, title), latest], type)).toBe(counts ? idOf(1) : latest.id)
})

test('the suggestion does not depend on the order of the deals, and leads the picker', () => {
  fc.assert(
    fc.property(anyFiles, fc.constantFrom(...DOCUMENT_TYPES), (files, type) => {
      const suggested = suggestDeal(files, type)
      expect(suggestDeal([...files].reverse(), type)).toBe(suggested)
      expect(dealsToFileTo(files, '', suggested)[0]?.id).toBe(suggested)
    }),
    SEEDED,
  )
})

test('the picker finds a deal as it is typed', () => {
  expect(dealsToFileTo([withTask(1, 'Call'), latest], ' ELAN ', idOf(1))).toEqual([latest])
})
