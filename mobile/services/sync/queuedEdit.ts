import {
  type Change,
  findRow,
  KIND_NOUNS,
  RECORD_KINDS,
  type Refusal,
  type Row,
  stampFor,
  type StoredFile,
} from '@agent-deal/shared'
import * as z from 'zod'

export const queuedEditSchema = z.object({
  id: z.string(),
  method: z.enum(['PUT', 'DELETE']),
  kind: z.enum(RECORD_KINDS),
  rowId: z.string(),
  dealId: z.string(),
  body: z.record(z.string(), z.unknown()).optional(),
  creates: z.boolean(),
  /** What the agent knows the row and its deal by, kept in case they are gone when it's refused. */
  subject: z.string(),
  address: z.string(),
})

export type QueuedEdit = z.infer<typeof queuedEditSchema>

export const refusedChangeSchema = z.object({
  id: z.string(),
  message: z.string(),
  /** The refused edit, then those that depended on it. Empty when the edit could not be read. */
  edits: z.array(queuedEditSchema),
})

export type RefusedChange = z.infer<typeof refusedChangeSchema>

export interface Refused {
  edit: QueuedEdit
  refusal: Refusal
}

export function toQueuedEdit(change: Change, file: StoredFile, id: string, nowMs: number) {
  const { method, kind, rowId, dealId } = change
  const row = findRow(file, kind, rowId)
  const fields = change.method === 'PUT' ? change.fields : undefined
  const named = nameOf({ ...row, ...fields })
  return {
    id,
    method,
    kind,
    rowId,
    dealId,
    body: fields && { ...fields, updatedAt: stampFor(change, file, nowMs) },
    creates: method === 'PUT' && !row,
    subject: named || KIND_NOUNS[kind],
    address: file.deal?.address ?? named,
  } satisfies QueuedEdit
}

function nameOf(row: Partial<Row> | object): string {
  const { title, buyerLabel, address, type } = row as Partial<Record<string, string>>
  return title ?? buyerLabel ?? address ?? type ?? ''
}

/** Whether `edit` is to the other edit's row, or to a child of that row. */
export function dependsOn(edit: QueuedEdit, other: QueuedEdit): boolean {
  return [edit.rowId, edit.dealId, edit.body?.offerId].includes(other.rowId)
}
