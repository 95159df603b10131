import type { Offer, OfferStatus } from './offer'

export const FINANCING_LABELS: Record<Offer['financing'], string> = {
  cash: 'Cash',
  conventional: 'Conventional',
  va: 'VA',
  fha: 'FHA',
  other: 'Other',
}

export const CONTINGENCY_LABELS: Record<Offer['contingencies'][number], string> = {
  inspection: 'Inspection',
  financing: 'Financing',
  appraisal: 'Appraisal',
  sale_of_home: 'Sale of home',
}

export const OFFER_STATUS_LABELS: Record<OfferStatus, string> = {
  pending: 'Pending',
  countered: 'Countered',
  accepted: 'Accepted',
  declined: 'Declined',
  superseded: 'Superseded',
  expired: 'Expired',
}

export function buyerName({ buyerLabel }: Pick<Offer, 'buyerLabel'>): string {
  return buyerLabel || 'Unnamed buyer'
}

export function contingencyCount({ contingencies: { length } }: Offer): string {
  return length === 1 ? '1 contingency' : `${length || 'No'} contingencies`
}
