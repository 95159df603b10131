import { describe, expect, test } from 'vitest'
import {
  addOffer,
  addTask,
  applyEdit,
  changedDealFields,
  counterOffer,
  type DealPatch,
  deleteDeal,
  emptyFile,
  isEmptyFile,
  moveStage,
  putDeal,
  type Stage,
  STAGES,
} from '../src'
import { childRef, DEAL_ID, EditedDeal } from './support/EditedDeal'
import { atMinute, idOf } from './support/rows'

const put = (fields: DealPatch) => putDeal(DEAL_ID, fields)
const CONTRACT = {
  stage: 'contract',
  contractPrice: 400_000,
  listedOn: '2027-02-01',
  acceptedOn: '2027-03-01',
  inspectionBy: '2027-03-11',
  financingBy: '2027-03-22',
  closingOn: '2027-04-01',
} as const

describe('a new deal', () => {
  const create = (body: object) =>
    applyEdit(
      emptyFile(DEAL_ID),
      { method: 'PUT', kind: 'deals', rowId: DEAL_ID, body: { updatedAt: atMinute(0), ...body } },
      { ownerId: 'agent' },
    )

  test('needs only an address, and takes neither owner nor id from its body', () => {
    expect(create({ address: '12 Oak St', ownerId: 'other', id: idOf(2) })).toMatchObject({
      file: {
        deal: {
          id: DEAL_ID,
          ownerId: 'agent',
          stage: 'listing',
          commissionRatePct: 3,
          listPrice: 0,
        },
      },
    })
  })

  test.each([
    ['address', { city: 'Dayton' }],
    ['stage', { address: '12 Oak St', stage: 'closed' }],
    ['stage', { address: '12 Oak St', stage: 'withdrawn' }],
    ['updatedAt', { address: '12 Oak St', updatedAt: undefined }],
  ])('is refused for its %s: %j', (field, body) => {
    expect(create(body)).toMatchObject({
      refusal: { reason: 'invalid', fields: { [field]: expect.any(String) } },
    })
  })
})

test('the merged row is checked whole, and a refused edit changes nothing', () => {
  const edited = new EditedDeal(CONTRACT)
  expect(edited.refusalOf(put({ city: 'Dayton', acceptedOn: '2027-04-02' }))?.fields).toEqual({
    closingOn: "The closing date can't be before the acceptance date.",
  })
  expect(edited.deal).toEqual(new EditedDeal(CONTRACT).deal)
  expect(edited.apply(put({ acceptedOn: '2027-04-01' })).deal.acceptedOn).toBe('2027-04-01')
})

describe('stages', () => {
  const move = (edited: EditedDeal, stage: Stage) =>
    moveStage(edited.file, stage, stage === 'closed' ? { closedOn: '2027-04-01' } : {})

  function dealIn(stage: Stage) {
    const edited = new EditedDeal(CONTRACT)
    return edited.apply(move(edited, stage))
  }

  test.each<[Stage, Stage[]]>([
    ['listing', ['contract', 'withdrawn']],
    ['contract', ['listing', 'closing', 'closed', 'withdrawn']],
    ['closing', ['listing', 'contract', 'closed', 'withdrawn']],
    ['closed', []],
    ['withdrawn', ['listing']],
  ])('from %s a deal can go to %j', (from, allowed) => {
    const reached = STAGES.filter((to) => {
      const edited = dealIn(from)
      edited.refusalOf(move(edited, to), 2)
      return edited.deal.stage !== from
    })
    expect(reached).toEqual(allowed)
  })

  test('closing needs a price and a date, which can be corrected but not removed', () => {
    const edited = new EditedDeal({ stage: 'closing' })
    const { fields } = edited.refusalOf(moveStage(edited.file, 'closed'))!
    expect(Object.keys(fields!)).toEqual(['contractPrice', 'closedOn'])

    edited.apply(moveStage(edited.file, 'closed', { closedOn: '2027-03-10', contractPrice: 1 }))
    edited.apply(put({ closedOn: '2027-03-08', contractPrice: 400_000 }), 2)
    expect(edited.deal).toMatchObject({
      stage: 'closed',
      closedOn: '2027-03-08',
      contractPrice: 400_000,
    })
    expect(edited.refusalOf(put({ contractPrice: null }), 3)?.reason).toBe('invalid')
  })

  test("Back on market clears the contract's price, dates and ticks, and keeps the tasks", () => {
    const edited = new EditedDeal({ ...CONTRACT, inspectionMet: true, financingMet: true })
    edited.apply(addTask(childRef(2), { title: 'Order title' })).apply(move(edited, 'listing'))
    const listing = new EditedDeal({ listedOn: CONTRACT.listedOn }).deal
    expect(edited.deal).toEqual({ ...listing, updatedAt: atMinute(1) })
    expect(edited.file.tasks).toHaveLength(1)
  })

  test('going back from closing to contract clears nothing', () => {
    const edited = dealIn('closing')
    expect(edited.apply(move(edited, 'contract'), 2).deal).toMatchObject(CONTRACT)
  })

  test('a decision made on an outdated deal is refused, however recent it is', () => {
    const edited = new EditedDeal(CONTRACT)
    const fromAnotherDevice = move(edited, 'listing')
    edited.apply(move(edited, 'closing'))
    expect(edited.refusalOf(fromAnotherDevice, 50)?.reason).toBe('conflict')
    expect(edited.deal).toMatchObject({ ...CONTRACT, stage: 'closing' })
  })
})

describe('a met deadline', () => {
  const met = () => new EditedDeal({ ...CONTRACT, inspectionMet: true, financingMet: true })

  test.each(['2027-03-15', null])('is unticked when its date becomes %s', (inspectionBy) => {
    expect(met().apply(put({ inspectionBy })).deal).toMatchObject({
      inspectionMet: false,
      financingMet: true,
    })
  })

  test('stays ticked when the same date is sent again', () => {
    expect(met().apply(put({ inspectionBy: CONTRACT.inspectionBy })).deal.inspectionMet).toBe(true)
  })

  test('stays ticked when the form corrects its date and says that it was met', () => {
    const edited = met()
    const values = { city: '', inspectionBy: '2027-03-05', inspectionMet: true }
    const changed = changedDealFields(edited.deal, values)
    expect(changed).toEqual({ inspectionBy: '2027-03-05', inspectionMet: true })
    expect(edited.apply(put(changed)).deal).toMatchObject(values)
  })

  test('is not ticked by a tick made before its date moved, whichever arrives first', () => {
    const [tick, move] = [put({ inspectionMet: true }), put({ inspectionBy: '2027-03-15' })]
    expect(new EditedDeal(CONTRACT).apply(tick, 1).apply(move, 2).deal.inspectionMet).toBe(false)
    expect(new EditedDeal(CONTRACT).apply(move, 2).apply(tick, 1).deal.inspectionMet).toBe(false)
  })
})

test('deleting a deal takes its children, and later edits to them are refused', () => {
  const edited = new EditedDeal()
  edited.apply(addTask(childRef(2), { title: 'Photos' })).apply(addOffer(childRef(3), { price: 5 }))
  edited.apply(counterOffer(edited.file, idOf(4), { offerId: idOf(3), price: 6 }))
  expect(isEmptyFile(edited.apply(deleteDeal(DEAL_ID)).stored)).toBe(true)
  expect(edited.refusalOf(addTask(childRef(2), { title: 'Photos' }), 9)?.reason).toBe('not_found')
})
