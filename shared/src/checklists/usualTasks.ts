import type { DueRule, KeyDate } from '../dates'
import type { OpenStage } from '../deals/stages'

export const SIDES = ['seller', 'buyer'] as const
export type Side = (typeof SIDES)[number]

export const SIDE_LABELS: Record<Side, string> = { seller: 'Seller', buyer: 'Buyer' }

export interface UsualTask {
  title: string
  dueRule: DueRule
}

/** Negative days are before the key date. */
function task(
  title: string,
  anchor: KeyDate,
  days: number,
  count: DueRule['count'] = 'calendar',
): UsualTask {
  return { title, dueRule: { anchor, days, count, roll: false } }
}

/** What a US residential agent does in each stage. A title appears once on each side. */
export const USUAL_TASKS: Record<Side, Record<OpenStage, readonly UsualTask[]>> = {
  seller: {
    listing: [
      task('Get the listing agreement signed', 'listedOn', -7),
      task('Collect seller disclosures', 'listedOn', -5),
      task('Have listing photos taken', 'listedOn', -3),
      task('Put up the sign and lockbox', 'listedOn', -1),
      task('Publish the MLS listing', 'listedOn', 0),
      task('Hold an open house', 'listedOn', 5),
      task('Review feedback and price with the seller', 'listedOn', 14),
    ],
    contract: [
      task('Send the contract to title', 'acceptedOn', 1, 'business'),
      task('Update the MLS status to pending', 'acceptedOn', 1, 'business'),
      task('Confirm earnest money was received', 'acceptedOn', 3, 'business'),
      task('Deliver disclosures and HOA documents', 'acceptedOn', 5),
      task('Arrange access for the inspection', 'inspectionBy', -5),
      task('Answer the repair request', 'inspectionBy', 0),
      task('Send comps to the appraiser', 'financingBy', -10),
      task("Confirm the buyer's loan approval", 'financingBy', -2, 'business'),
    ],
    closing: [
      task('Confirm title has the mortgage payoff', 'closingOn', -10),
      task('Remind the seller to transfer utilities', 'closingOn', -7),
      task('Collect repair receipts', 'closingOn', -5),
      task('Review the settlement statement', 'closingOn', -2, 'business'),
      task('Hand over keys and remotes', 'closingOn', 0),
      task('Pick up the sign and lockbox', 'closingOn', 1),
      task('Mark the listing sold in the MLS', 'closingOn', 1, 'business'),
    ],
  },
  buyer: {
    listing: [
      task('Get the buyer agreement signed', 'listedOn', 0),
      task('Get the pre-approval or proof of funds', 'listedOn', 1),
      task('Tour the home with the buyer', 'listedOn', 2),
      task('Read the seller disclosures', 'listedOn', 3),
      task('Pull comps for the offer', 'listedOn', 3),
      task('Write and send the offer', 'listedOn', 4),
    ],
    contract: [
      task('Send the contract to the lender and title', 'acceptedOn', 1, 'business'),
      task('Book the home inspection', 'acceptedOn', 2),
      task('Confirm earnest money was delivered', 'acceptedOn', 3, 'business'),
      task('Confirm the appraisal is ordered', 'acceptedOn', 7),
      task('Review the title report and HOA documents', 'acceptedOn', 10),
      task('Send the repair request', 'inspectionBy', -2),
      task('Remind the buyer to get home insurance', 'financingBy', -7),
      task('Get the loan commitment', 'financingBy', -2, 'business'),
    ],
    closing: [
      task('Remind the buyer to set up utilities', 'closingOn', -7),
      task('Warn the buyer about wire fraud', 'closingOn', -7),
      task('Confirm clear to close', 'closingOn', -5, 'business'),
      task('Check the buyer has the Closing Disclosure', 'closingOn', -3, 'business'),
      task('Do the final walk-through', 'closingOn', -1),
      task('Give the buyer the keys', 'closingOn', 0),
      task('Send the closing gift', 'closingOn', 3),
    ],
  },
}
