import type { OpenStage } from '@agent-deal/shared'
import { create } from 'zustand'

interface DealsView {
  /** The segment that Deals shows, and the stage that a new deal starts in. */
  segment: OpenStage
}

export const useDealsView = create<DealsView>(() => ({ segment: 'listing' }))
