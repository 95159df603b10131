import {
  type Deal,
  DEAL_DEFAULTS,
  type DealFile,
  type DueRule,
  emptyFile,
  type Task,
} from '../../src'

export const idOf = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`

/** That many minutes into the morning of March 10, 2027. */
export const atMinute = (minute: number) => new Date(Date.UTC(2027, 2, 10, 9, minute)).toISOString()

export const ruleOf = (anchor: DueRule['anchor'], days: number): DueRule => ({
  anchor,
  days,
  count: 'calendar',
  roll: false,
})

export function fileOf(fields: Partial<Deal> = {}, tasks: Partial<Task>[] = []): DealFile {
  const updatedAt = atMinute(0)
  const deal = {
    ...DEAL_DEFAULTS,
    id: idOf(1),
    ownerId: 'agent',
    address: '12 Oak St',
    updatedAt,
    ...fields,
  }
  return {
    ...emptyFile(deal.id),
    deal,
    tasks: tasks.map((task, index) => ({
      id: idOf(100 + index),
      dealId: deal.id,
      title: `Task ${index}`,
      dueOn: null,
      dueRule: null,
      done: false,
      doneDueOn: null,
      note: '',
      createdAt: updatedAt,
      updatedAt,
      ...task,
    })),
  }
}
