import { fromCents, toCents } from '../money'

export interface PayTerms {
  splitPct: number
  perDealFee: number
  franchiseFeePct: number
}

export interface Commission {
  gross: number
  /** The agent's split of the gross. */
  agentShare: number
  /** The franchise fee and the per-deal fee. */
  fees: number
  net: number
}

// A percentage has at most four decimal places, so it is a whole number of millionths.
const WHOLE = 1_000_000n
const millionths = (pct: number) => BigInt(Math.round(pct * 10_000))

// Two percentages apply in turn, so this many parts of a cent hold every figure exactly.
const CENT = WHOLE * WHOLE
const exact = (amount: number) => BigInt(toCents(amount)) * CENT
const percentOf = (parts: bigint, pct: number) => (parts * millionths(pct)) / WHOLE
const toNearestCent = (parts: bigint) => fromCents(Number((parts + CENT / 2n) / CENT))

/** Each figure is worked out exactly and then rounded once, half a cent up. */
export function commissionOn(price: number, ratePct: number, terms: PayTerms): Commission {
  const gross = percentOf(exact(price), ratePct)
  const agentShare = percentOf(gross, terms.splitPct)
  const fees = percentOf(gross, terms.franchiseFeePct) + exact(terms.perDealFee)
  return {
    gross: toNearestCent(gross),
    agentShare: toNearestCent(agentShare),
    fees: toNearestCent(fees),
    net: agentShare > fees ? toNearestCent(agentShare - fees) : 0,
  }
}
