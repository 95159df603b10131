import { invalidField, parseOrRefuse, type Refusal, RefusalError } from '../api/refusal'
import type { Instant } from '../dates'
import type { StoredFile } from '../deals/dealFile'
import { type EditContext, FileTransaction, notFound, type WrittenRow } from './FileTransaction'
import { KIND_RULES, type KindRules, type PutBody } from './kindRules'
import { KIND_NOUNS, type RecordKind, type Row, type RowRef } from './recordKinds'

export { type EditContext, notFound, type WrittenRow }

/** One `PUT` or `DELETE` of `/<kind>/<rowId>`. */
export interface Edit {
  method: 'PUT' | 'DELETE'
  kind: RecordKind
  rowId: string
  body?: unknown
}

export type EditOutcome =
  | { ok: true; file: StoredFile; written: WrittenRow[]; removed: RowRef[] }
  | { ok: false; refusal: Refusal }

/** For a delete's side effects where no server time is known: too early to outrank any edit. */
const NO_TIME: Instant = '1970-01-01T00:00:00.000Z'

/**
 * Applies an edit to the file of the deal that it belongs to (an empty file for a new deal).
 * The device runs this to show its queue, and the server to decide.
 */
export function applyEdit(file: StoredFile, edit: Edit, context: EditContext): EditOutcome {
  try {
    const tx = (edit.method === 'PUT' ? applyPut : applyDelete)(file, edit, context)
    return { ok: true, file: tx.file, written: [...tx.written.values()], removed: tx.removed }
  } catch (error) {
    if (error instanceof RefusalError) return { ok: false, refusal: error.refusal }
    throw error
  }
}

function applyPut(file: StoredFile, { kind, rowId, body }: Edit, context: EditContext) {
  const { put } = KIND_RULES[kind]
  if (!put) throw new RefusalError('invalid', `A ${KIND_NOUNS[kind]} can't be edited.`)
  const parsed = parseOrRefuse(put.bodySchema, body)
  const { updatedAt, ...patch } = parsed
  const tx = new FileTransaction(file, updatedAt, context)
  requireParent(tx, kind, rowId, parsed)
  put.apply(tx, rowId, patch)
  return tx
}

function requireParent(tx: FileTransaction, kind: RecordKind, rowId: string, body: PutBody) {
  const { parent } = KIND_RULES[kind]
  if (!parent) return
  const [noun, parentNoun] = [KIND_NOUNS[kind], KIND_NOUNS[parent.kind]]
  const named = body[parent.field] as string | undefined
  const stored = (tx.find(kind, rowId) as Partial<Record<string, string>> | undefined)?.[
    parent.field
  ]
  const parentId = stored ?? named
  if (parentId === undefined) {
    const message = `That ${noun} isn't on the server, and a new one must name its ${parentNoun}.`
    throw invalidField(parent.field, message)
  }
  if (named !== undefined && named !== parentId) {
    throw new RefusalError('conflict', `That ${noun} can't be moved to another ${parentNoun}.`)
  }
  if (!tx.file.deal || !tx.find(parent.kind, parentId)) throw notFound(parent.kind)
}

function applyDelete(file: StoredFile, { kind, rowId }: Edit, context: EditContext) {
  const tx = new FileTransaction(file, context.latestStamp ?? NO_TIME, context)
  const row = tx.find(kind, rowId)
  if (row) {
    tx.remove(kind, rowId)
    const rules: KindRules<Row> = KIND_RULES[kind]
    rules.afterRemove?.(tx, row)
  }
  return tx
}
