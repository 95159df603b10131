import { describe, expect, test } from 'vitest'
import {
  acceptOffer,
  addOffer,
  type CounterPatch,
  counterOffer,
  type DealPatch,
  declineOffer,
  deleteChild,
  moveStage,
  type OfferPatch,
  offerStatusAt,
  putOffer,
  reopenOffer,
} from '../src'
import { childRef, EditedDeal } from './support/EditedDeal'
import { atMinute, idOf } from './support/rows'

const TODAY = '2027-03-10'

/** A listing with these offers, which are then named by their place in the list. */
function listingWith(offers: OfferPatch[], deal: DealPatch = {}) {
  const edited = new EditedDeal(deal)
  offers.forEach((fields, n) =>
    edited.apply(addOffer(childRef(10 + n), { price: 400_000, ...fields })),
  )
  const offer = (n: number) => edited.file.offers[n]!
  let counters = 0
  return {
    edited,
    offer,
    statuses: (minute = 1) =>
      edited.file.offers.map((each) => offerStatusAt(each, atMinute(minute))),
    accept: (n: number) => acceptOffer(edited.file, offer(n), TODAY),
    decline: (n: number) => declineOffer(edited.file, offer(n)),
    counter: (n: number, price: number, fields: CounterPatch = {}) =>
      counterOffer(edited.file, idOf(50 - counters++), { ...fields, offerId: offer(n).id, price }),
  }
}

describe('accepting', () => {
  test('puts the deal under contract, and supersedes the offers that awaited an answer', () => {
    const { edited, accept, counter, decline, statuses } = listingWith([
      { price: 395_000 },
      {},
      {},
      {},
    ])
    edited.apply(counter(2, 410_000)).apply(decline(3)).apply(accept(0))
    expect(edited.deal).toMatchObject({
      stage: 'contract',
      contractPrice: 395_000,
      acceptedOn: TODAY,
    })
    expect(statuses()).toEqual(['accepted', 'superseded', 'superseded', 'declined'])
  })

  test("takes the latest counter's price and close date", () => {
    const { edited, accept, counter } = listingWith([{ proposedCloseOn: '2027-04-30' }])
    edited.apply(counter(0, 415_000, { closeOn: '2027-04-09' }), 2)
    edited.apply(counter(0, 410_000, { closeOn: '2027-04-16' }), 3).apply(accept(0), 4)
    expect(edited.deal).toMatchObject({ contractPrice: 410_000, closingOn: '2027-04-16' })
  })

  test.each([
    ['fills an empty closing date', null, '2027-04-30', '2027-04-30'],
    ['fills it with today', null, TODAY, TODAY],
    ['leaves it empty rather than in the past', null, '2027-03-09', null],
    ['keeps one that the agent typed', '2027-05-14', '2027-04-30', '2027-05-14'],
  ])('%s', (_name, closingOn, proposedCloseOn, expected) => {
    const { edited, accept } = listingWith([{ proposedCloseOn }], { closingOn })
    expect(edited.apply(accept(0)).deal.closingOn).toBe(expected)
  })

  test('does none of it when the deal would end up invalid', () => {
    const { edited, accept, statuses } = listingWith([{}, {}], { closingOn: '2027-03-01' })
    expect(edited.refusalOf(accept(0))?.fields).toHaveProperty('closingOn')
    expect([edited.deal.stage, ...statuses()]).toEqual(['listing', 'pending', 'pending'])
  })

  test('on two devices, the first to arrive stands', () => {
    const { edited, accept, statuses } = listingWith([{}, {}])
    const [first, second] = [accept(0), accept(1)]
    expect(edited.apply(first, 2).refusalOf(second, 9)?.reason).toBe('conflict')
    expect(statuses()).toEqual(['accepted', 'superseded'])
  })

  test('is refused when the price on the button has since been countered', () => {
    const { edited, accept, counter } = listingWith([{}])
    const atOldPrice = accept(0)
    expect(edited.apply(counter(0, 410_000)).refusalOf(atOldPrice)?.message).toContain('$410,000')
  })

  test('is refused for a backup offer on a deal under contract', () => {
    const { edited, accept, statuses } = listingWith([{}], { stage: 'contract' })
    expect(edited.refusalOf(accept(0))?.reason).toBe('conflict')
    expect(statuses()).toEqual(['pending'])
  })
})

describe('expiry', () => {
  const expiresAt = atMinute(30)

  test('ends every answer, until a later expiry revives the offer', () => {
    const { edited, offer, accept, counter, decline, statuses } = listingWith([{ expiresAt }])
    expect([...statuses(30), ...statuses(31)]).toEqual(['pending', 'expired'])
    for (const answer of [accept(0), decline(0), counter(0, 1)]) {
      expect(edited.refusalOf(answer, 31)?.message).toBe('This offer has expired.')
    }
    edited.apply(putOffer(offer(0), { expiresAt: atMinute(90) }), 32)
    expect(statuses(33)).toEqual(['pending'])
  })

  test('spares an accept made in time but sent late, for good', () => {
    const { edited, accept, statuses } = listingWith([{ expiresAt }])
    edited.apply(accept(0), 29)
    expect(statuses(5000)).toEqual(['accepted'])
  })
})

describe('countering', () => {
  test('needs a price above zero', () => {
    const { edited, counter, statuses } = listingWith([{}])
    expect(edited.refusalOf(counter(0, 0))?.fields).toHaveProperty('price')
    expect(statuses()).toEqual(['pending'])
  })

  test('marks the offer countered and leaves its own price, until the counter is removed', () => {
    const { edited, offer, counter } = listingWith([{}])
    edited.apply(counter(0, 410_000))
    expect(offer(0)).toMatchObject({ status: 'countered', price: 400_000 })
    edited.apply(deleteChild('counters', edited.file.counters[0]!))
    expect(offer(0).status).toBe('pending')
  })

  test('is refused once the offer was declined', () => {
    const { edited, counter, decline } = listingWith([{}])
    expect(edited.apply(decline(0)).refusalOf(counter(0, 410_000))?.reason).toBe('conflict')
    expect(edited.file.counters).toEqual([])
  })

  test("leaves nothing behind when the offer is deleted, and spares another offer's", () => {
    const { edited, offer, counter } = listingWith([{}, {}])
    edited
      .apply(counter(0, 410_000))
      .apply(counter(1, 420_000))
      .apply(deleteChild('offers', offer(0)))
    expect(edited.file.counters.map(({ price }) => price)).toEqual([420_000])
  })
})

describe('after Back on market', () => {
  test('the accepted offer is superseded, and a superseded one can be reopened and accepted', () => {
    const { edited, offer, accept, statuses } = listingWith([{}, { price: 390_000 }])
    edited.apply(accept(0))
    expect(edited.refusalOf(reopenOffer(edited.file, offer(1)))?.reason).toBe('conflict')

    edited.apply(moveStage(edited.file, 'listing'))
    expect(statuses()).toEqual(['superseded', 'superseded'])
    edited.apply(reopenOffer(edited.file, offer(1)))
    expect(edited.apply(accept(1)).deal.contractPrice).toBe(390_000)
  })

  test("a decision about the first buyer's contract cannot end the second's", () => {
    const { edited, offer, accept } = listingWith([{}, {}])
    const backOnMarket = moveStage(edited.apply(accept(0)).file, 'listing')
    edited.apply(backOnMarket).apply(reopenOffer(edited.file, offer(1)))
    expect(edited.apply(accept(1)).refusalOf(backOnMarket, 9)?.reason).toBe('conflict')
  })
})

test('an offer needs a price that covers its concessions, and is never set to a derived status', () => {
  const { edited, offer } = listingWith([{ concessions: 10_000 }])
  expect(edited.refusalOf(putOffer(offer(0), { price: 9_000 }))?.fields).toHaveProperty(
    'concessions',
  )
  for (const status of ['countered', 'superseded', 'expired'] as const) {
    expect(edited.refusalOf(putOffer(offer(0), { status }))?.fields).toHaveProperty('status')
  }
})
