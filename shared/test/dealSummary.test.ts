import { describe, expect, test } from 'vitest'
import {
  type Deal,
  doneItemsOf,
  hasOverdueItem,
  isActiveFile,
  openItemsOf,
  shownPrice,
  spokenDeal,
  summarizeDeal,
  urgencyOf,
} from '../src'
import { fileOf, ruleOf } from './support/rows'

const TODAY = '2027-03-10'
const STALE_CHORE = { title: 'Order sign rider', dueOn: '2027-03-01' }

describe('open key dates', () => {
  const past = {
    stage: 'contract',
    listedOn: '2027-01-04',
    acceptedOn: '2027-02-01',
    inspectionBy: '2027-02-11',
    financingBy: '2027-02-22',
    closingOn: '2027-03-03',
  } as const
  const titles = (fields: Partial<Deal>) =>
    openItemsOf(fileOf({ ...past, ...fields })).map(({ title }) => title)

  test('stay open, however long past, until they are ticked', () => {
    expect(titles({})).toEqual(['Inspection deadline', 'Financing deadline', 'Closing'])
    expect(titles({ inspectionMet: true })).toEqual(['Financing deadline', 'Closing'])
    expect(titles({ inspectionMet: true, financingMet: true })).toEqual(['Closing'])
  })

  test.each(['closed', 'withdrawn'] as const)(
    'end when a deal is %s, but its tasks do not',
    (stage) => {
      const withTask = fileOf({ ...past, stage }, [STALE_CHORE])
      expect(openItemsOf(withTask).map(({ title }) => title)).toEqual([STALE_CHORE.title])
      expect(isActiveFile(withTask)).toBe(true)
      expect(isActiveFile(fileOf({ ...past, stage }, [{ done: true }]))).toBe(false)
    },
  )
})

describe('overdue', () => {
  test.each([
    ['2027-03-09', 'overdue'],
    ['2027-03-10', 'today'],
    ['2027-03-13', 'soon'],
    ['2027-03-14', 'later'],
    [null, 'none'],
  ])('a task due %s is %s', (dueOn, urgency) => {
    const file = fileOf({}, [{ dueOn }])
    expect(urgencyOf(openItemsOf(file)[0]!, TODAY)).toBe(urgency)
    expect(hasOverdueItem(file, TODAY)).toBe(urgency === 'overdue')
  })

  test('a done task never is', () => {
    const file = fileOf({}, [{ ...STALE_CHORE, done: true }])
    expect(urgencyOf(doneItemsOf(file)[0]!, TODAY)).toBe('none')
    expect(hasOverdueItem(file, TODAY)).toBe(false)
  })
})

describe("a deal's row", () => {
  test.each([
    ['2027-03-05', 'Inspection deadline'],
    ['2027-03-10', 'Inspection deadline'],
    ['2027-03-13', 'Inspection deadline'],
    ['2027-03-14', undefined],
  ])('behind a stale chore, a deadline on %s gets the second line: %s', (inspectionBy, title) => {
    const { next, alsoDue } = summarizeDeal(fileOf({ inspectionBy }, [STALE_CHORE]), TODAY)
    expect([next?.title, alsoDue[0]?.title]).toEqual([STALE_CHORE.title, title])
  })

  test('never repeats its first item, but shows a second pressing deadline', () => {
    expect(summarizeDeal(fileOf({ inspectionBy: TODAY }), TODAY).alsoDue).toEqual([])
    const both = fileOf({ inspectionBy: '2027-02-01', closingOn: '2027-03-11' })
    expect(summarizeDeal(both, TODAY).alsoDue).toMatchObject([{ title: 'Closing' }])
  })

  test("a deadline that was never ticked can't hide the next one", () => {
    const dates = { inspectionBy: '2027-03-05', financingBy: '2027-03-11', closingOn: '2027-03-30' }
    const { alsoDue } = summarizeDeal(fileOf(dates, [STALE_CHORE]), TODAY)
    expect(alsoDue.map(({ keyDate }) => keyDate)).toEqual(['inspectionBy', 'financingBy'])
  })

  test('says that dates are missing only under contract, while an open task waits on one', () => {
    const missing = (deal: Partial<Deal>, done = false) =>
      summarizeDeal(fileOf(deal, [{ dueRule: ruleOf('closingOn', -1), done }]), TODAY).datesMissing
    expect(missing({ stage: 'contract' })).toBe(true)
    expect(missing({ stage: 'closing' })).toBe(true)
    expect(missing({ stage: 'listing' })).toBe(false)
    expect(missing({ stage: 'contract', closingOn: '2027-04-01' })).toBe(false)
    expect(missing({ stage: 'contract' }, true)).toBe(false)
  })

  test('shows the contract price, else the list price, else none', () => {
    expect(shownPrice(fileOf({ listPrice: 420_000, contractPrice: 410_000 }).deal)).toBe(410_000)
    expect(shownPrice(fileOf({ listPrice: 420_000 }).deal)).toBe(420_000)
    expect(shownPrice(fileOf().deal)).toBeNull()
  })

  test('is read aloud with full dates, and with the due label only when overdue', () => {
    expect(spokenDeal(fileOf(), TODAY)).toBe('12 Oak St')
    expect(spokenDeal(fileOf({}, [{ title: 'Call back' }]), TODAY)).toBe('12 Oak St, Call back')
    const busy = fileOf({ stage: 'contract', listPrice: 410_000, inspectionBy: '2027-03-12' }, [
      STALE_CHORE,
      { dueRule: ruleOf('closingOn', -1) },
    ])
    expect(spokenDeal(busy, TODAY)).toBe(
      '12 Oak St, $410,000, Order sign rider, March 1, 2027, 9 days overdue, ' +
        'Inspection deadline, March 12, 2027, Dates missing',
    )
  })
})
