import * as z from 'zod'
import type { Instant } from '../dates'
import { dealPatchSchema, dealSchema } from '../deals/deal'
import { putDealRow } from '../deals/putDealRow'
import { documentSchema } from '../documents/document'
import { counterPatchSchema, counterSchema } from '../offers/counter'
import { offerPatchSchema, offerSchema } from '../offers/offer'
import { afterCounterRemoved, afterOfferRemoved, putCounterRow } from '../offers/putCounterRow'
import { putOfferRow } from '../offers/putOfferRow'
import { putTaskRow } from '../tasks/putTaskRow'
import { taskPatchSchema, taskSchema } from '../tasks/task'
import { instantField } from '../validation'
import { rowsOf } from './fileRows'
import type { FileTransaction } from './FileTransaction'
import { CHILD_KINDS, type RecordKind, type RowOfKind } from './recordKinds'

export interface PutBody {
  updatedAt: Instant
  [field: string]: unknown
}

export interface KindRules<Row> {
  rowSchema: z.ZodType<Row>
  /** The field that names a row's parent, which never changes. */
  parent?: { field: 'dealId' | 'offerId'; kind: RecordKind }
  /** Absent for a kind that is made through routes of its own. */
  put?: {
    bodySchema: z.ZodType<PutBody>
    apply(tx: FileTransaction, rowId: string, patch: object): void
  }
  afterRemove?(tx: FileTransaction, row: Row): void
}

const UNSTAMPED = 'Send updatedAt: the date and time that the edit was made.'

/** A patch schema with the `updatedAt` that every PUT carries. */
export function stamped<Shape extends z.ZodRawShape>(patchSchema: z.ZodObject<Shape>) {
  return patchSchema.extend({ updatedAt: z.string({ error: UNSTAMPED }).pipe(instantField) })
}

const onDeal = { field: 'dealId', kind: 'deals' } as const

/** All that the queue, sync and the server need to know about each kind of record. */
export const KIND_RULES: { [Kind in RecordKind]: KindRules<RowOfKind[Kind]> } = {
  deals: {
    rowSchema: dealSchema,
    put: { bodySchema: stamped(dealPatchSchema), apply: putDealRow },
    afterRemove(tx) {
      for (const kind of CHILD_KINDS) {
        for (const { id } of rowsOf(tx.file, kind)) tx.remove(kind, id)
      }
    },
  },
  tasks: {
    rowSchema: taskSchema,
    parent: onDeal,
    put: { bodySchema: stamped(taskPatchSchema), apply: putTaskRow },
  },
  offers: {
    rowSchema: offerSchema,
    parent: onDeal,
    put: { bodySchema: stamped(offerPatchSchema), apply: putOfferRow },
    afterRemove: afterOfferRemoved,
  },
  counters: {
    rowSchema: counterSchema,
    parent: { field: 'offerId', kind: 'offers' },
    put: { bodySchema: stamped(counterPatchSchema), apply: putCounterRow },
    afterRemove: afterCounterRemoved,
  },
  documents: { rowSchema: documentSchema, parent: onDeal },
}
