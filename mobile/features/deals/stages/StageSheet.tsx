import type { ConfirmedStage } from '@agent-deal/shared'
import { BackOnMarketSheet } from './BackOnMarketSheet'
import { MarkClosedSheet } from './MarkClosedSheet'
import type { StageSheetProps } from './useStageSave'
import { WithdrawSheet } from './WithdrawSheet'

const SHEETS = { closed: MarkClosedSheet, withdrawn: WithdrawSheet, listing: BackOnMarketSheet }

/** The confirmation for a move, the same from the menu and from Deal edit. */
export function StageSheet({ stage, ...props }: StageSheetProps & { stage: ConfirmedStage }) {
  const Sheet = SHEETS[stage]
  return <Sheet {...props} />
}
