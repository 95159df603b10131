import { amountAsTyped, type UserProfile } from '@agent-deal/shared'

export const nameOf = (agent: UserProfile) => agent.displayName || agent.email

export function describeTerms({
  splitPct,
  perDealFee,
}: Pick<UserProfile, 'splitPct' | 'perDealFee'>) {
  return `${splitPct}% split · $${amountAsTyped(perDealFee)} per deal`
}

export const STATUS_CHIPS = {
  invited: { label: 'Invited', tone: 'warning' },
  active: { label: 'Active', tone: 'success' },
  disabled: { label: 'Disabled', tone: 'secondary' },
} as const

export const EFFECTIVE_ON_HINT =
  'Deals closed before this date keep their terms. Dating it back replaces any later changes.'
