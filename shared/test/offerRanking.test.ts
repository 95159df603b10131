import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import {
  applyEdit,
  CONTINGENCIES,
  type Deal,
  DEAL_DEFAULTS,
  emptyFile,
  netToSeller,
  type Offer,
  OFFER_STATUSES,
  offerActions,
  offerStatusAt,
  rankOffers,
  STAGES,
} from '../src'

const EARLIER = '2027-03-10T11:00:00.000Z'
const NOW = '2027-03-10T12:00:00.000Z'
const LATER = '2027-03-10T13:00:00.000Z'

const offer = (id: string, terms: Partial<Offer> = {}): Offer => ({
  id,
  dealId: 'deal',
  buyerLabel: id,
  price: 400_000,
  concessions: 0,
  financing: 'conventional',
  earnestMoney: 0,
  contingencies: [],
  proposedCloseOn: null,
  expiresAt: null,
  status: 'pending',
  createdAt: EARLIER,
  updatedAt: EARLIER,
  ...terms,
})

const order = (offers: Offer[], now = NOW) => rankOffers(offers, now).map(({ offer }) => offer.id)

describe('ranking', () => {
  test.each<[string, Partial<Offer>, Partial<Offer>]>([
    ['a higher net beats a higher price', { price: 395_000 }, { concessions: 10_000 }],
    ['one cent more beats cash', { price: 400_000.01, financing: 'other' }, { financing: 'cash' }],
    ['cash beats conventional', { financing: 'cash', contingencies: ['inspection'] }, {}],
    ['conventional beats VA', {}, { financing: 'va' }],
    ['VA beats FHA', { financing: 'va' }, { financing: 'fha' }],
    ['FHA beats other', { financing: 'fha' }, { financing: 'other' }],
    [
      'fewer contingencies win',
      {},
      { contingencies: ['appraisal'], proposedCloseOn: '2027-04-01' },
    ],
    ['an earlier close wins', { proposedCloseOn: '2027-04-01' }, { proposedCloseOn: '2027-04-02' }],
    ['a close date beats none', { proposedCloseOn: '2200-12-31' }, {}],
    ['the first to arrive wins a full tie', {}, { createdAt: NOW }],
    ['pending leads countered', { price: 1 }, { status: 'countered' }],
    ['countered leads the rest', { price: 1, status: 'countered' }, { status: 'accepted' }],
    ['pending leads expired', { price: 1 }, { expiresAt: EARLIER }],
  ])('%s', (_name, better, worse) => {
    expect(order([offer('a', worse), offer('b', better)])).toEqual(['b', 'a'])
  })

  test('nets that are equal to the cent tie, whatever floating point makes of them', () => {
    const financed = offer('a', { price: 400_000.4, concessions: 0.1 })
    const cash = offer('b', { price: 400_000.3, financing: 'cash' })
    expect(netToSeller(financed)).toBe(400_000.3)
    expect(order([financed, cash])).toEqual(['b', 'a'])
  })

  test('an offer drops once its expiry has passed, and an accepted one never expires', () => {
    const offers = [offer('a', { price: 500_000, expiresAt: NOW }), offer('b')]
    expect(order(offers, NOW)).toEqual(['a', 'b'])
    expect(order(offers, LATER)).toEqual(['b', 'a'])
    const accepted = offer('c', { status: 'accepted', expiresAt: EARLIER })
    expect(rankOffers([accepted], NOW)[0]?.status).toBe('accepted')
  })

  // Few distinct values, so that every tie-break is reached.
  const FINANCING_ORDER = ['cash', 'conventional', 'va', 'fha', 'other'] as const
  const anyOffers = fc
    .array(
      fc.record({
        price: fc.constantFrom(390_000, 400_000),
        concessions: fc.constantFrom(0, 10_000),
        financing: fc.constantFrom(...FINANCING_ORDER),
        contingencies: fc.subarray([...CONTINGENCIES], { maxLength: 2 }),
        proposedCloseOn: fc.constantFrom(null, '2027-04-01', '2027-05-01'),
        expiresAt: fc.constantFrom(null, EARLIER, LATER),
        status: fc.constantFrom(...OFFER_STATUSES),
        createdAt: fc.constantFrom(EARLIER, NOW),
      }),
      { maxLength: 40, size: 'max' },
    )
    .map((all) => all.map((terms, index) => offer(`offer-${index}`, terms)))

  /** The same order, stated another way: as text that sorts. */
  function sortKey(each: Offer) {
    const lapsed = each.expiresAt === EARLIER
    const group = lapsed ? -1 : ['pending', 'countered'].indexOf(each.status)
    return [
      group < 0 ? 2 : group,
      900_000 - each.price + each.concessions,
      FINANCING_ORDER.indexOf(each.financing),
      each.contingencies.length,
      each.proposedCloseOn ?? '9999-99-99',
      each.createdAt,
    ].join(' ')
  }

  test('any offers come out in order, all of them, however they went in', () => {
    const property = fc.property(anyOffers, (offers) => {
      const ranked = rankOffers(Object.freeze(offers), NOW).map(({ offer }) => offer)
      expect(ranked.map(sortKey)).toEqual(offers.map(sortKey).sort())
      expect(new Set(ranked)).toEqual(new Set(offers))
      expect(order(offers.toReversed())).toEqual(order(offers))
    })
    fc.assert(property, { seed: 5, numRuns: 200 })
  })
})

describe('the buttons on a card', () => {
  test('a backup can be countered or declined, but not accepted', () => {
    expect(offerActions('listing', 'countered')).toEqual(['accept', 'counter', 'decline'])
    expect(offerActions('contract', 'pending')).toEqual(['counter', 'decline'])
    expect(offerActions('listing', 'expired')).toEqual([])
    expect(offerActions('listing', 'superseded')).toEqual(['reopen'])
    expect(offerActions('closed', 'pending')).toEqual([])
  })

  test('none is shown that the rules would refuse', () => {
    const offerId = '5b1f6c1e-0a53-4d2c-9d0e-3f6a1b2c4d5e'
    const edits = {
      accept: {
        kind: 'offers',
        rowId: offerId,
        body: { status: 'accepted', acceptedOn: '2027-03-10' },
      },
      decline: { kind: 'offers', rowId: offerId, body: { status: 'declined' } },
      reopen: { kind: 'offers', rowId: offerId, body: { status: 'pending' } },
      counter: { kind: 'counters', rowId: 'counter', body: { offerId, price: 1 } },
    } as const
    const outcomes = STAGES.flatMap((stage) =>
      OFFER_STATUSES.flatMap((status) => {
        const ids = { id: 'deal', ownerId: 'me', updatedAt: EARLIER }
        const deal: Deal = { ...DEAL_DEFAULTS, ...ids, address: '12 Elm St', stage }
        const stored = offer(offerId, { status })
        const file = { ...emptyFile('deal'), deal, offers: [stored] }
        return offerActions(stage, offerStatusAt(stored, NOW)).map((action) => {
          const { body, ...target } = edits[action]
          const edit = { ...target, method: 'PUT' as const, body: { ...body, updatedAt: NOW } }
          return { stage, status, action, ok: applyEdit(file, edit, { ownerId: 'me' }).ok }
        })
      }),
    )
    expect(outcomes).toHaveLength(15)
    expect(outcomes.filter(({ ok }) => !ok)).toEqual([])
  })
})
