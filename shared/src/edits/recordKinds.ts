import type { Deal } from '../deals/deal'
import type { Document } from '../documents/document'
import type { Counter } from '../offers/counter'
import type { Offer } from '../offers/offer'
import type { Task } from '../tasks/task'

/** Each kind is named as in its route and in a pull. */
export interface RowOfKind {
  deals: Deal
  tasks: Task
  offers: Offer
  counters: Counter
  documents: Document
}

export const CHILD_KINDS = ['tasks', 'offers', 'counters', 'documents'] as const
export const RECORD_KINDS = ['deals', ...CHILD_KINDS] as const

export type RecordKind = keyof RowOfKind
export type ChildKind = (typeof CHILD_KINDS)[number]
export type Row = RowOfKind[RecordKind]

export interface RowRef {
  kind: RecordKind
  id: string
}

export const KIND_NOUNS: Record<RecordKind, string> = {
  deals: 'deal',
  tasks: 'task',
  offers: 'offer',
  counters: 'counter',
  documents: 'document',
}

export function dealIdOf(row: Row): string {
  return 'dealId' in row ? row.dealId : row.id
}
