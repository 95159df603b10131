import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import {
  commissionOn,
  type Deal,
  DEAL_DEFAULTS,
  earningsYears,
  type Payee,
  toCents,
  yearEarnings,
} from '../src'

const TERMS = { splitPct: 70, perDealFee: 500, franchiseFeePct: 5 }
const WHOLE_SHARE = { splitPct: 100, perDealFee: 0, franchiseFeePct: 0 }

describe('the formula', () => {
  test('400,000 at 3%, on a 70% split with a 5% franchise fee and $500 a deal, nets 7,300', () => {
    const commission = { gross: 12_000, agentShare: 8_400, fees: 1_100, net: 7_300 }
    expect(commissionOn(400_000, 3, TERMS)).toEqual(commission)
  })

  test('net never goes below 0', () => {
    expect(commissionOn(10_000, 3, TERMS)).toEqual({
      gross: 300,
      agentShare: 210,
      fees: 515,
      net: 0,
    })
  })

  test('half a cent rounds up, also where floating point falls just short', () => {
    expect(commissionOn(100.5, 1, WHOLE_SHARE).net).toBe(1.01)
    expect(commissionOn(100.49, 1, WHOLE_SHARE).net).toBe(1)
  })

  test('the largest deal keeps its cents', () => {
    const terms = { splitPct: 99.9999, perDealFee: 0.01, franchiseFeePct: 19.9999 }
    // 9,999,899.99900001 gross, of which exactly 80% is left before the per-deal fee.
    expect(commissionOn(99_999_999.99, 9.9999, terms).net).toBe(7_999_919.99)
  })

  const cents = (max: number) => fc.integer({ min: 0, max: max * 100 })
  const tenThousandths = (max: number) => fc.integer({ min: 0, max: max * 10_000 })
  const anyInput = fc.record({
    price: cents(100_000_000),
    rate: tenThousandths(10),
    split: tenThousandths(100),
    franchise: tenThousandths(20),
    fee: cents(5_000),
  })
  type Input = typeof anyInput extends fc.Arbitrary<infer Value> ? Value : never

  const commissionFor = ({ price, rate, split, franchise, fee }: Input) =>
    commissionOn(price / 100, rate / 10_000, {
      splitPct: split / 10_000,
      franchiseFeePct: franchise / 10_000,
      perDealFee: fee / 100,
    })

  test('net is the whole cent nearest to the true value', () => {
    const property = fc.property(anyInput, (input) => {
      const scale = 10n ** 12n
      const { price, rate, split, franchise, fee } = input
      const owed = BigInt(price) * BigInt(rate) * BigInt(split - franchise) - BigInt(fee) * scale
      const { net } = commissionFor(input)
      const error = BigInt(toCents(net)) * scale - (owed > 0n ? owed : 0n)
      expect(error > -scale / 2n && error <= scale / 2n).toBe(true)
      expect(Number(net.toFixed(2))).toBe(net)
    })
    fc.assert(property, { seed: 7, numRuns: 1_000 })
  })

  test('net lies between 0 and the gross, and a higher price or split never lowers it', () => {
    const property = fc.property(anyInput, (input) => {
      const { gross, agentShare, net } = commissionFor(input)
      expect([0, net, agentShare, gross]).toEqual([0, net, agentShare, gross].sort((a, b) => a - b))
      expect(commissionFor({ ...input, price: input.price + 1 }).net).toBeGreaterThanOrEqual(net)
      expect(commissionFor({ ...input, split: 1_000_000 }).net).toBeGreaterThanOrEqual(net)
    })
    fc.assert(property, { seed: 7, numRuns: 500 })
  })
})

describe('a year', () => {
  const TODAY = '2027-01-02'
  const firstTerms = { effectiveOn: null, ...TERMS }
  const steady: Payee = {
    user: { termsHistory: [firstTerms] },
    brokerage: { termsHistory: [firstTerms] },
  }
  const newTerms = { effectiveOn: '2027-01-01', splitPct: 80, perDealFee: 0, franchiseFeePct: 10 }
  const changed: Payee = {
    user: { termsHistory: [firstTerms, newTerms] },
    brokerage: { termsHistory: [firstTerms, newTerms] },
  }

  const deal = (id: string, fields: Partial<Deal>): Deal => ({
    ...DEAL_DEFAULTS,
    id,
    ownerId: 'me',
    address: id,
    contractPrice: 400_000,
    updatedAt: `${TODAY}T12:00:00.000Z`,
    ...fields,
  })
  const closed = (closedOn: string) => deal(`closed ${closedOn}`, { stage: 'closed', closedOn })
  const ids = (lines: { deal: Deal }[]) => lines.map((line) => line.deal.id)

  test('each deal counts in one figure at most', () => {
    const deals = [
      deal('listing', { stage: 'listing' }),
      deal('withdrawn', { stage: 'withdrawn' }),
      deal('undated', { stage: 'contract' }),
      deal('next year', { stage: 'contract', closingOn: '2028-01-01' }),
      deal('slipped', { stage: 'closing', closingOn: '2026-12-31' }),
      deal('this year', { stage: 'closing', closingOn: '2027-12-31' }),
      closed('2026-12-31'),
      closed('2027-01-01'),
      closed('2027-01-02'),
    ]
    const year = yearEarnings(deals, steady, 2027, TODAY)
    expect(year).toMatchObject({ earned: 14_600, pending: 14_600 })
    expect(ids(year.earnedLines)).toEqual(['closed 2027-01-02', 'closed 2027-01-01'])
    expect(ids(year.pendingLines)).toEqual(['this year', 'undated'])
    expect(ids(year.otherYearLines)).toEqual(['slipped', 'next year'])
  })

  test('a closing on December 31, recorded after new terms, keeps the old year and terms', () => {
    const deals = [closed('2026-12-31'), closed('2027-01-01')]
    expect(yearEarnings(deals, changed, 2026, TODAY).earned).toBe(7_300)
    expect(yearEarnings(deals, changed, 2027, TODAY).earned).toBe(8_400)
  })

  test("pending uses today's terms, whatever the closing date", () => {
    const deals = [deal('slipped', { stage: 'closing', closingOn: '2026-12-30' })]
    expect(yearEarnings(deals, changed, 2026, TODAY).pending).toBe(8_400)
  })

  test('a contract with no price counts as 0, with no fees', () => {
    const deals = [deal('unpriced', { stage: 'contract', contractPrice: null, listPrice: 400_000 })]
    const { pending, pendingLines } = yearEarnings(deals, steady, 2027, TODAY)
    expect(pending).toBe(0)
    expect(pendingLines).toMatchObject([{ gross: 0, fees: 0, net: 0 }])
  })

  test('totals keep their cents over many deals', () => {
    const small = { ...closed('2027-01-01'), contractPrice: 10, commissionRatePct: 1 }
    const history = { termsHistory: [{ effectiveOn: null, ...WHOLE_SHARE }] }
    const payee = { user: history, brokerage: history }
    expect(yearEarnings(Array(2_000).fill(small), payee, 2027, TODAY).earned).toBe(200)
  })

  test('the picker has this year and the four before it', () => {
    expect(earningsYears(TODAY)).toEqual([2027, 2026, 2025, 2024, 2023])
  })
})
