export const OPEN_STAGES = ['listing', 'contract', 'closing'] as const
export const STAGES = [...OPEN_STAGES, 'closed', 'withdrawn'] as const

export type Stage = (typeof STAGES)[number]
export type OpenStage = (typeof OPEN_STAGES)[number]

export const STAGE_LABELS: Record<Stage, string> = {
  listing: 'Listing',
  contract: 'Contract',
  closing: 'Closing',
  closed: 'Closed',
  withdrawn: 'Withdrawn',
}

/** Where a deal can go from each stage. A move to `listing` is Back on market. */
export const STAGE_MOVES: Record<Stage, readonly Stage[]> = {
  listing: ['contract', 'withdrawn'],
  contract: ['closing', 'closed', 'listing', 'withdrawn'],
  closing: ['contract', 'closed', 'listing', 'withdrawn'],
  closed: [],
  withdrawn: ['listing'],
}

export function isOpenStage(stage: Stage): stage is OpenStage {
  return stage !== 'closed' && stage !== 'withdrawn'
}

export function isUnderContract(stage: Stage): boolean {
  return stage === 'contract' || stage === 'closing'
}
