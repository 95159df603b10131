import { type CalendarDate, dateByRule } from '../dates'
import type { DealFile } from '../deals/dealFile'
import { isOpenStage, OPEN_STAGES, type OpenStage, type Stage } from '../deals/stages'
import type { Change } from '../edits/change'
import { addTask } from '../tasks/taskChanges'
import { type Side, USUAL_TASKS, type UsualTask } from './usualTasks'

export interface ChecklistEntry extends UsualTask {
  stage: OpenStage
  dueOn: CalendarDate | null
  /** Only a `new` entry starts ticked, so that a deal in mid-flight gains nothing overdue. */
  standing: 'new' | 'doneBefore' | 'datePassed'
}

const titleKey = ({ title }: { title: string }) => title.toLowerCase().replaceAll('’', "'")

/** A new contract gets the closing stage's tasks too, so that it is scheduled in one go. */
export function checklistStages(stage: Stage): OpenStage[] {
  if (!isOpenStage(stage)) return []
  return stage === 'contract' ? ['contract', 'closing'] : [stage]
}

/** The usual tasks for the deal's stage, without those that it already has undone. */
export function checklistFor(file: DealFile, side: Side, today: CalendarDate): ChecklistEntry[] {
  const undone = new Set(file.tasks.filter(({ done }) => !done).map(titleKey))
  const done = new Set(file.tasks.filter(({ done }) => done).map(titleKey))

  return checklistStages(file.deal.stage).flatMap((stage) =>
    USUAL_TASKS[side][stage]
      .filter((usual) => !undone.has(titleKey(usual)))
      .map((usual): ChecklistEntry => {
        const dueOn = dateByRule(usual.dueRule, file.deal)
        const byDate = dueOn !== null && dueOn < today ? 'datePassed' : 'new'
        const standing = done.has(titleKey(usual)) ? 'doneBefore' : byDate
        return { ...usual, stage, dueOn, standing }
      }),
  )
}

/** The side whose list the deal has drawn on most; the seller's until it has drawn on either. */
export function likelySide(file: DealFile): Side {
  const titles = new Set(file.tasks.map(titleKey))
  const drawnFrom = (side: Side) =>
    OPEN_STAGES.flatMap((stage) => USUAL_TASKS[side][stage]).filter((usual) =>
      titles.has(titleKey(usual)),
    ).length
  return drawnFrom('buyer') > drawnFrom('seller') ? 'buyer' : 'seller'
}

/** Whether to offer the checklist unasked. A second contract needs the first one's tasks again. */
export function hasUsualTasksToAdd(file: DealFile, today: CalendarDate): boolean {
  const isContract = file.deal.stage === 'contract'
  return checklistFor(file, likelySide(file), today).some(
    ({ standing }) => standing === 'new' || (isContract && standing === 'doneBefore'),
  )
}

export function addUsualTasks(
  dealId: string,
  chosen: readonly UsualTask[],
  newId: () => string,
): Change[] {
  return chosen.map(({ title, dueRule }) => addTask({ id: newId(), dealId }, { title, dueRule }))
}
