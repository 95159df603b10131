import type { CalendarDate } from '../dates'
import { compareDeals, hasOverdueItem } from '../items/dealSummary'
import { compareText } from '../items/openItems'
import type { DealFile } from './dealFile'
import { isOpenStage, OPEN_STAGES, type OpenStage } from './stages'

export interface StageSegment {
  stage: OpenStage
  count: number
  hasOverdue: boolean
}

export function stageSegments(files: readonly DealFile[], today: CalendarDate): StageSegment[] {
  return OPEN_STAGES.map((stage) => {
    const inStage = files.filter(({ deal }) => deal.stage === stage)
    const hasOverdue = inStage.some((file) => hasOverdueItem(file, today))
    return { stage, count: inStage.length, hasOverdue }
  })
}

export function dealsInStage(files: readonly DealFile[], stage: OpenStage): DealFile[] {
  return files.filter(({ deal }) => deal.stage === stage).sort(compareDeals)
}

// A withdrawal has no date of its own, so the deal's last change stands in for it.
const endedOn = ({ deal }: DealFile) => deal.closedOn ?? deal.updatedAt

/** Closed and withdrawn deals, the latest first. */
export function pastDeals(files: readonly DealFile[]): DealFile[] {
  return files
    .filter(({ deal }) => !isOpenStage(deal.stage))
    .sort((a, b) => compareText(endedOn(b), endedOn(a)) || compareText(a.id, b.id))
}

/** Open deals by what is due, then past ones. */
export function everyDealInOrder(files: readonly DealFile[]): DealFile[] {
  const open = files.filter(({ deal }) => isOpenStage(deal.stage)).sort(compareDeals)
  return [...open, ...pastDeals(files)]
}
