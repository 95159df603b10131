import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import {
  dayOffNotice,
  daysToClosing,
  dealsInStage,
  describeCountdown,
  enteredStage,
  everyDealInOrder,
  lostWithContract,
  OPEN_STAGES,
  pastDeals,
  shareableDates,
  stageSegments,
  tasksToReopen,
  tasksToWrapUp,
  timelineOf,
  unsetContractDates,
} from '../src'
import { anyFile, anyFiles, nearDate, SEEDED } from './support/arbitraries'
import { CONTRACT, TODAY } from './support/contract'
import { atMinute, fileOf, idOf, ruleOf } from './support/rows'

const titles = (tasks: { title: string }[]) => tasks.map(({ title }) => title)

describe('the timeline', () => {
  test('runs in date order, with today between what has passed and what has not', () => {
    fc.assert(
      fc.property(anyFile, nearDate, (file, today) => {
        const dates = timelineOf(file, today).map((entry) =>
          entry === 'today' ? today : entry.date,
        )
        expect(dates).toEqual([...dates].sort())
      }),
      SEEDED,
    )
    const labels = timelineOf(fileOf(CONTRACT), TODAY).map((e) => (e === 'today' ? e : e.label))
    expect(labels).toEqual(['Contract acceptance', 'Inspection deadline', 'today', 'Closing date'])
  })

  test('of a closed deal has no today, nothing outstanding and no countdown', () => {
    const file = fileOf({ ...CONTRACT, stage: 'closed', closedOn: '2027-05-31' })
    expect(timelineOf(file, TODAY)).toMatchObject([
      { item: null },
      { item: null, met: true },
      { item: null, label: 'Closed' },
    ])
    expect(daysToClosing(file.deal, TODAY)).toBeNull()
  })

  test('counts the days to closing, and names the dates not set and the days off', () => {
    const { deal } = fileOf(CONTRACT)
    expect(daysToClosing(deal, TODAY)).toBe(82)
    expect([82, 1, 0, -2].map(describeCountdown)).toEqual([
      '82 days',
      '1 day',
      'Today',
      '2 days late',
    ])
    expect(unsetContractDates(deal)).toEqual(['financingBy'])
    expect(unsetContractDates(fileOf().deal)).toEqual([])
    expect(['2027-03-12', '2027-03-13', '2027-11-25'].map(dayOffNotice)).toEqual([
      null,
      'Falls on a Saturday',
      'Falls on Thanksgiving',
    ])
  })

  test('is shared as the place and its dates alone', () => {
    const file = fileOf({ ...CONTRACT, city: 'Bend', note: 'Seller is divorcing' }, [{}])
    expect(shareableDates(file)).toBe(
      [
        'Key dates for 12 Oak St, Bend',
        '',
        'Contract acceptance: March 1, 2027',
        'Inspection deadline: March 8, 2027 (met)',
        'Closing date: May 31, 2027 (Memorial Day)',
      ].join('\n'),
    )
    expect(shareableDates(fileOf())).toBeNull()
  })
})

describe('a change of stage', () => {
  const file = fileOf(CONTRACT, [
    { title: 'Late', dueOn: '2027-03-09' },
    { title: 'Today', dueOn: TODAY },
    { title: 'Gift', dueRule: ruleOf('closingOn', 3) },
    { title: 'Undated' },
    { title: 'Photos', done: true, dueRule: ruleOf('listedOn', 1) },
    { title: 'Sign', done: true, dueOn: '2027-03-02' },
    { title: 'Earnest money', done: true, dueRule: ruleOf('acceptedOn', 3) },
  ])

  test('offers to tick only the tasks that are not dated in the future', () => {
    expect(titles(tasksToWrapUp(file, TODAY))).toEqual(['Late', 'Today', 'Undated'])
  })

  test("offers to reopen only the done tasks tied to the contract's dates", () => {
    expect(titles(tasksToReopen(file))).toEqual(['Earnest money'])
  })

  test('names what Back on market takes', () => {
    expect(lostWithContract(file, TODAY)).toEqual([
      'Contract price, $400,000',
      'Contract acceptance, Mon, Mar 1',
      'Inspection deadline, Mon, Mar 8, and its met tick',
      'Closing date, Mon, May 31',
    ])
    expect(lostWithContract(fileOf({ stage: 'withdrawn' }), TODAY)).toEqual([])
  })

  test('counts as entering a stage, unless it is an undo or an end', () => {
    const listing = fileOf().deal
    const contract = { ...listing, stage: 'contract' as const, updatedAt: atMinute(1) }
    expect(enteredStage(listing, contract)).toBe(true)
    expect(enteredStage(contract, listing)).toBe(false)
    expect(enteredStage(contract, { ...contract, stage: 'withdrawn' })).toBe(false)
  })
})

describe('the lists of deals', () => {
  test('hold every deal once, in an order that the input does not affect', () => {
    fc.assert(
      fc.property(anyFiles, (files) => {
        const segments = OPEN_STAGES.map((stage) => dealsInStage(files, stage))
        expect(stageSegments(files, TODAY).map(({ count }) => count)).toEqual(
          segments.map(({ length }) => length),
        )
        expect([...segments.flat(), ...pastDeals(files)]).toHaveLength(files.length)
        expect(everyDealInOrder([...files].reverse())).toEqual(everyDealInOrder(files))
      }),
      SEEDED,
    )
  })

  test('mark only the segment that holds something overdue', () => {
    const files = [fileOf({}, [{ dueOn: TODAY }]), fileOf(CONTRACT, [{ dueOn: '2027-03-09' }])]
    expect(stageSegments(files, TODAY).map(({ hasOverdue }) => hasOverdue)).toEqual([
      false,
      true,
      false,
    ])
  })

  test('put the latest closing first', () => {
    const closed = ['2025-01-05', '2026-07-01'].map((closedOn, n) =>
      fileOf({ id: idOf(n), stage: 'closed', closedOn }),
    )
    expect(pastDeals(closed).map(({ deal }) => deal.closedOn)).toEqual(['2026-07-01', '2025-01-05'])
  })
})
