import { type Brokerage, termsOn, type UserProfile } from '../accounts'
import { type CalendarDate, yearOf } from '../dates'
import type { Deal } from '../deals/deal'
import { isUnderContract } from '../deals/stages'
import { compareText } from '../items/openItems'
import { fromCents, toCents } from '../money'
import { type Commission, commissionOn, type PayTerms } from './commission'

const YEARS_SHOWN = 5

export interface Payee {
  user: Pick<UserProfile, 'termsHistory'>
  brokerage: Pick<Brokerage, 'termsHistory'>
}

export interface EarningsLine extends Commission {
  deal: Deal
  /** When the deal closed or is due to close. */
  date: CalendarDate | null
  terms: PayTerms
}

export interface YearEarnings {
  earned: number
  pending: number
  /** Latest first. */
  earnedLines: EarningsLine[]
  /** Soonest first, undated last. */
  pendingLines: EarningsLine[]
  /** Under contract but due to close in another year, so in neither figure. */
  otherYearLines: EarningsLine[]
}

/** This year first. */
export function earningsYears(today: CalendarDate): number[] {
  return Array.from({ length: YEARS_SHOWN }, (_, back) => yearOf(today) - back)
}

function payTermsOn({ user, brokerage }: Payee, date: CalendarDate): PayTerms {
  const { splitPct, perDealFee } = termsOn(user.termsHistory, date)
  const { franchiseFeePct } = termsOn(brokerage.termsHistory, date)
  return { splitPct, perDealFee, franchiseFeePct }
}

const NOTHING: Commission = { gross: 0, agentShare: 0, fees: 0, net: 0 }

function lineFor(deal: Deal, date: CalendarDate | null, terms: PayTerms): EarningsLine {
  const { contractPrice: price, commissionRatePct } = deal
  const commission = price === null ? NOTHING : commissionOn(price, commissionRatePct, terms)
  return { deal, date, terms, ...commission }
}

const sortKey = ({ date, deal }: EarningsLine) => `${date ?? '~'} ${deal.address} ${deal.id}`
const soonestFirst = (a: EarningsLine, b: EarningsLine) => compareText(sortKey(a), sortKey(b))

function totalNet(lines: EarningsLine[]) {
  return fromCents(lines.reduce((cents, { net }) => cents + toCents(net), 0))
}

/** A closed deal is paid on the terms of the day that it closed, a pending one on today's. */
export function yearEarnings(
  deals: readonly Deal[],
  payee: Payee,
  year: number,
  today: CalendarDate,
): YearEarnings {
  const termsToday = payTermsOn(payee, today)
  const earnedLines: EarningsLine[] = []
  const pendingLines: EarningsLine[] = []
  const otherYearLines: EarningsLine[] = []

  for (const deal of deals) {
    const { stage, closedOn, closingOn } = deal
    if (stage === 'closed' && closedOn !== null && yearOf(closedOn) === year) {
      earnedLines.push(lineFor(deal, closedOn, payTermsOn(payee, closedOn)))
    } else if (isUnderContract(stage)) {
      const lines = closingOn === null || yearOf(closingOn) === year ? pendingLines : otherYearLines
      lines.push(lineFor(deal, closingOn, termsToday))
    }
  }

  return {
    earned: totalNet(earnedLines),
    pending: totalNet(pendingLines),
    earnedLines: earnedLines.sort(soonestFirst).reverse(),
    pendingLines: pendingLines.sort(soonestFirst),
    otherYearLines: otherYearLines.sort(soonestFirst),
  }
}
