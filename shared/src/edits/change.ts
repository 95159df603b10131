import type { Instant } from '../dates'
import type { DealPatch } from '../deals/deal'
import type { StoredFile } from '../deals/dealFile'
import { type CounterPatch, latestCounter } from '../offers/counter'
import type { OfferPatch } from '../offers/offer'
import type { TaskPatch } from '../tasks/task'
import { findRow } from './fileRows'
import type { ChildKind, RecordKind } from './recordKinds'

interface PatchOfKind {
  deals: DealPatch
  tasks: TaskPatch
  offers: OfferPatch
  counters: CounterPatch
}

type Put = {
  [Kind in keyof PatchOfKind]: { method: 'PUT'; kind: Kind; fields: PatchOfKind[Kind] }
}[keyof PatchOfKind]

/** What a screen asks for. It becomes an edit when the queue gives it an id and a time. */
export type Change = { rowId: string; dealId: string } & (
  Put | { method: 'DELETE'; kind: RecordKind }
)

export interface ChildRef {
  id: string
  dealId: string
}

export function deleteChild(kind: ChildKind, { id, dealId }: ChildRef): Change {
  return { method: 'DELETE', kind, rowId: id, dealId }
}

/** Only what differs from the row that a form opened with, so other fields can't conflict. */
export function changedFields<Values extends object>(
  opened: { [Field in keyof Values]?: unknown },
  values: Values,
): Partial<Values> {
  const changed = Object.entries(values).filter(
    ([field, value]) =>
      value !== undefined &&
      JSON.stringify(value) !== JSON.stringify(opened[field as keyof Values]),
  )
  return Object.fromEntries(changed) as Partial<Values>
}

/** Stage changes and offer answers, as against plain field edits. */
export function isDecision(change: Change): boolean {
  return change.method === 'PUT' && 'from' in change.fields
}

/** A slow clock must not put a change before what the agent was looking at when making it. */
export function stampFor(change: Change, file: StoredFile, nowMs: number): Instant {
  const offerId = change.method === 'PUT' && change.kind === 'counters' && change.fields.offerId
  const row = findRow(file, change.kind, change.rowId)
  const counterBefore = offerId ? latestCounter(file.counters, offerId) : undefined
  const earliest = Math.max(
    row ? Date.parse(row.updatedAt) : 0,
    counterBefore ? Date.parse(counterBefore.createdAt) + 1 : 0,
  )
  return new Date(Math.max(nowMs, earliest)).toISOString()
}
