export const TODAY = '2027-03-10'

/** Under contract as of `TODAY`, with its inspection met and its closing on Memorial Day. */
export const CONTRACT = {
  stage: 'contract',
  contractPrice: 400_000,
  acceptedOn: '2027-03-01',
  inspectionBy: '2027-03-08',
  inspectionMet: true,
  closingOn: '2027-05-31',
} as const
