import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import {
  addDays,
  closingFormSchema,
  type Deal,
  deadlineShifts,
  dealFormInput,
  type DealFormInput,
  dealFormSchema,
  editedDealFields,
  putDeal,
  readableDates,
  stageChoices,
  stageThenFields,
  taskDate,
  taskMovesFor,
} from '../src'
import { anyFile, nearDate, SEEDED } from './support/arbitraries'
import { CONTRACT, TODAY } from './support/contract'
import { DEAL_ID, EditedDeal } from './support/EditedDeal'
import { fileOf, ruleOf } from './support/rows'

const submit = (deal: Deal, typed: Partial<DealFormInput>) =>
  dealFormSchema(deal, TODAY).safeParse({ ...dealFormInput(deal), ...typed })

const edited = (deal: Deal, typed: Partial<DealFormInput>) =>
  editedDealFields(deal, submit(deal, typed).data!)

const problems = ({ error }: { error?: { issues: { path: PropertyKey[]; message: string }[] } }) =>
  Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? [])

describe('the deal form', () => {
  const { deal } = fileOf(CONTRACT)

  test('sends nothing when nothing was changed, whatever the amounts', () => {
    const cents = fc.nat(10_000_000_000).map((amount) => amount / 100)
    const rate = fc.nat(100_000).map((amount) => amount / 10_000)
    fc.assert(
      fc.property(cents, cents, rate, (listPrice, contractPrice, commissionRatePct) => {
        const opened = { ...deal, listPrice, contractPrice, commissionRatePct }
        expect(edited(opened, {})).toEqual({})
      }),
      SEEDED,
    )
  })

  test('sends only what was changed, read as people type it', () => {
    expect(edited(deal, { listPrice: '$410,000', closingOn: '', city: ' Bend ' })).toEqual({
      listPrice: 410_000,
      closingOn: null,
      city: 'Bend',
    })
  })

  test('names each problem beside its field', () => {
    const typed = {
      address: ' ',
      listPrice: '410,00',
      commissionRatePct: '11',
      listedOn: '2027-02-30',
    }
    expect(problems(submit(deal, typed))).toEqual({
      address: 'Enter the address.',
      listPrice: 'Enter the list price in dollars, like 410,000 or 1,250.50.',
      commissionRatePct: 'The commission must be from 0 to 10%.',
      listedOn: 'Enter a valid calendar date.',
    })
    expect(problems(submit(deal, { closingOn: '2027-02-28' }))).toEqual({
      closingOn: "The closing date can't be before the acceptance date.",
    })
  })

  test('ignores the fields that going back on the market hides', () => {
    const typed = {
      stage: 'listing',
      contractPrice: '4e5',
      closingOn: 'x',
      listPrice: '5',
    } as const
    expect(edited(deal, typed)).toEqual({ listPrice: 5 })
  })

  test("keeps a closed deal's price and date, and takes no date in the future", () => {
    const closed: Deal = { ...deal, stage: 'closed', closedOn: '2027-03-09' }
    expect(edited(closed, { closedOn: '2027-03-05' })).toEqual({ closedOn: '2027-03-05' })
    const inForm = (typed: Partial<DealFormInput>) => problems(submit(closed, typed))
    const inSheet = (typed: Partial<DealFormInput>) =>
      problems(closingFormSchema(TODAY).safeParse({ ...dealFormInput(closed), ...typed }))
    for (const problemsOf of [inForm, inSheet]) {
      expect(problemsOf({ contractPrice: '', closedOn: '' })).toEqual({
        contractPrice: 'A closed deal needs a contract price.',
        closedOn: 'Enter the date that the deal closed.',
      })
      expect(problemsOf({ closedOn: '2027-03-11' })).toEqual({
        closedOn: "The closed-on date can't be in the future.",
      })
    }
  })

  test('offers only the stages that the deal can reach', () => {
    expect(stageChoices(null)).toEqual(['listing', 'contract', 'closing'])
    expect(stageChoices(fileOf().deal)).toEqual(['listing', 'contract', 'withdrawn'])
    expect(stageChoices({ ...deal, stage: 'closed' })).toEqual(['closed'])
  })

  test('reads a half-typed date as not set', () => {
    const typed = { ...dealFormInput(deal), acceptedOn: '0020-03-01', closingOn: 'half' }
    expect(readableDates(typed)).toMatchObject({
      acceptedOn: null,
      inspectionBy: '2027-03-08',
      closingOn: null,
    })
  })
})

describe('a stage change with other edits', () => {
  test('goes first, as its own change', () => {
    const stored = new EditedDeal()
    const changes = stageThenFields(stored.file, 'contract', { contractPrice: 1 })
    expect(changes).toEqual([
      putDeal(DEAL_ID, { stage: 'contract', from: { stage: 'listing', acceptedOfferId: null } }),
      putDeal(DEAL_ID, { contractPrice: 1 }),
    ])
    expect(stageThenFields(stored.file, null, {})).toEqual([])
  })

  test('closes a deal whose price was typed in the same form', () => {
    const stored = new EditedDeal({ stage: 'contract' })
    const fields = { contractPrice: 9, closedOn: TODAY, city: 'Bend' }
    for (const change of stageThenFields(stored.file, 'closed', fields)) stored.apply(change)
    expect(stored.deal).toMatchObject({ stage: 'closed', ...fields })
  })

  test('does not overwrite a price corrected elsewhere when closing', () => {
    const stored = new EditedDeal(CONTRACT)
    const changes = stageThenFields(stored.file, 'closed', {
      contractPrice: 400_000,
      closedOn: TODAY,
    })
    stored.apply(putDeal(DEAL_ID, { contractPrice: 395_000 }))
    for (const change of changes) stored.apply(change, 2)
    expect(stored.deal).toMatchObject({ stage: 'closed', contractPrice: 395_000 })
  })
})

describe('moving a key date', () => {
  test('moves the undone tasks tied to it, and lists the fixed ones that stay', () => {
    const file = fileOf({ ...CONTRACT, closingOn: '2027-04-02' }, [
      { title: 'Walk-through', dueRule: ruleOf('closingOn', -1) },
      { title: 'Done', dueRule: ruleOf('closingOn', -9), done: true, doneDueOn: '2027-03-24' },
      { title: 'Earnest money', dueRule: ruleOf('acceptedOn', 3) },
      { title: 'Movers', dueOn: '2027-04-03' },
      { title: 'Undated' },
    ])
    const { moving, fixed } = taskMovesFor(file, { ...file.deal, closingOn: '2027-04-09' })
    expect(moving.map(({ task, from, to }) => [task.title, from, to])).toEqual([
      ['Walk-through', '2027-04-01', '2027-04-08'],
    ])
    expect(fixed.map(({ task }) => task.title)).toEqual(['Movers'])
    expect(taskMovesFor(file, file.deal)).toEqual({ moving: [], fixed: [] })
  })

  test('previews exactly the tasks whose date will differ', () => {
    fc.assert(
      fc.property(anyFile, nearDate, (file, closingOn) => {
        const after = { ...file.deal, closingOn }
        const differing = file.tasks.filter((t) => taskDate(t, after) !== taskDate(t, file.deal))
        const { moving } = taskMovesFor(file, after)
        expect(new Set(moving.map(({ task }) => task))).toEqual(new Set(differing))
      }),
      SEEDED,
    )
  })

  test('shifts unmet deadlines by as much as acceptance moved', () => {
    const { deal } = fileOf({ ...CONTRACT, financingBy: '2027-03-22' })
    const origins = { inspectionBy: deal.acceptedOn, financingBy: deal.acceptedOn }
    fc.assert(
      fc.property(fc.integer({ min: -40, max: 40 }), (days) => {
        const shifts = deadlineShifts({ ...deal, acceptedOn: addDays('2027-03-01', days) }, origins)
        expect(shifts).toEqual(
          days === 0 ? [] : [{ deadline: 'financingBy', to: addDays('2027-03-22', days) }],
        )
      }),
      SEEDED,
    )
    expect(deadlineShifts(deal, { inspectionBy: null, financingBy: null })).toEqual([])
  })
})
