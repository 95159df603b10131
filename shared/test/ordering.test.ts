import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import * as rules from '../src'
import { compareDeals, type DealFile, doneItemsOf, openItemsOf } from '../src'
import { anyFile, anyFiles, SEEDED, shuffled } from './support/arbitraries'
import { atMinute, fileOf, idOf, ruleOf } from './support/rows'
import { rulesIn, ZONES } from './support/zones'

const titles = (file: DealFile) => openItemsOf(file).map(({ title }) => title)

describe('the order of items', () => {
  test('is earliest first, with undated last and done left out', () => {
    const file = fileOf({ closingOn: '2027-03-20' }, [
      { title: 'Undated' },
      { title: 'By rule', dueRule: ruleOf('closingOn', -3) },
      { title: 'Late', dueOn: '2027-03-08' },
      { title: 'Done', dueOn: '2027-01-01', done: true },
      { title: 'Latest', dueOn: '2027-04-01' },
      { title: 'Most overdue', dueOn: '2026-12-31' },
    ])
    expect(titles(file)).toEqual([
      'Most overdue',
      'Late',
      'By rule',
      'Closing',
      'Latest',
      'Undated',
    ])
    expect(doneItemsOf(file).map(({ title }) => title)).toEqual(['Done'])
  })

  test('on one date is key dates, then tasks by creation time, then id', () => {
    const dueOn = '2027-03-12'
    const file = fileOf({ closingOn: dueOn, inspectionBy: dueOn }, [
      { title: 'Newest', dueOn, id: idOf(2), createdAt: atMinute(5) },
      { title: 'Higher id', dueOn, id: idOf(4) },
      { title: 'Lower id', dueOn, id: idOf(3) },
    ])
    expect(titles(file)).toEqual([
      'Inspection deadline',
      'Closing',
      'Lower id',
      'Higher id',
      'Newest',
    ])
  })

  test('does not depend on the order that tasks arrived in', () => {
    const twice = anyFile.chain((file) => fc.tuple(fc.constant(file), shuffled(file.tasks)))
    fc.assert(
      fc.property(twice, ([file, tasks]) => {
        expect(openItemsOf({ ...file, tasks })).toEqual(openItemsOf(file))
        expect(doneItemsOf({ ...file, tasks })).toEqual(doneItemsOf(file))
        const dates = openItemsOf(file).map(({ dueOn }) => dueOn ?? 'undated')
        expect(dates).toEqual(dates.toSorted())
      }),
      SEEDED,
    )
  })
})

describe('the order of deals', () => {
  test('follows the first open item, then address, then id', () => {
    const inOrder = [
      fileOf({ id: idOf(9), address: 'Zinnia Ct' }, [{ dueOn: '2027-03-01' }]),
      fileOf({ id: idOf(8), address: 'Yew Ln', inspectionBy: '2027-03-12' }),
      fileOf({ id: idOf(7), address: 'alder Rd' }, [
        { dueOn: '2027-03-12', createdAt: atMinute(9) },
      ]),
      fileOf({ id: idOf(5), address: 'Birch Rd' }, [{ dueOn: '2027-03-12' }]),
      fileOf({ id: idOf(6), address: 'Birch Rd' }, [{ dueOn: '2027-03-12' }]),
      fileOf({ id: idOf(3), address: 'Ash St' }, [{ dueOn: '2027-01-01', done: true }]),
      fileOf({ id: idOf(2), address: 'Beech St' }, [{ title: 'Undated' }]),
    ]
    expect(inOrder.toReversed().sort(compareDeals)).toEqual(inOrder)
  })

  test('does not depend on the order that they arrived in', () => {
    const twice = anyFiles.chain((files) => fc.tuple(fc.constant(files), shuffled(files)))
    fc.assert(
      fc.property(twice, ([files, again]) => {
        expect(again.toSorted(compareDeals)).toEqual(files.toSorted(compareDeals))
      }),
      SEEDED,
    )
  })
})

describe('the time zone changes no order and no wording', () => {
  const lists = fc.sample(anyFiles, { ...SEEDED, numRuns: 50 })
  const shownBy = (loaded: typeof rules) =>
    lists.map((files) =>
      files.toSorted(loaded.compareDeals).map((file) => ({
        spoken: loaded.spokenDeal(file, '2027-03-14'),
        items: loaded.openItemsOf(file).map(({ key, dueOn }) => [key, dueOn]),
      })),
    )
  const here = shownBy(rules)

  test.each(ZONES)('%s', async (zone) => expect(shownBy(await rulesIn(zone))).toEqual(here))
})
