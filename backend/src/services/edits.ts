import {
  applyEdit,
  type Edit,
  type EditResult,
  emptyFile,
  idField,
  type Instant,
  KIND_RULES,
  notFound,
  RECORD_KINDS,
  type Refusal,
  REFUSAL_STATUS,
  RefusalError,
  type RowRef,
} from '@agent-deal/shared'
import type { DataContext } from '../core/context'
import { type Answers, findAnswers, insertAnswers } from '../repositories/answeredEdits'
import type { OwnerRecords } from './OwnerRecords'
import { writeRecords } from './writeRecords'

export interface EditRequest {
  /** An edit sent again with the same id changes nothing. */
  id?: string
  method: Edit['method']
  path: string
  body?: unknown
}

interface RoutedEdit extends Edit {
  id?: string
  /** The parent that the body names, if any. */
  parent?: RowRef
}

const NO_CONTENT: EditResult = { status: 204 }
const NO_SUCH_PATH: Refusal = {
  reason: 'not_found',
  message: "An edit's path must look like /tasks/<id>.",
}

const refuse = (refusal: Refusal) => ({ status: REFUSAL_STATUS[refusal.reason], body: refusal })

/**
 * Answers each edit in order, in one transaction. The rows are read together, the edits applied in
 * memory, and the result written together, so a batch costs a handful of statements.
 */
export function applyEdits(
  context: DataContext,
  ownerId: string,
  requests: EditRequest[],
): Promise<EditResult[]> {
  const routed = requests.map(route)
  const edits = routed.filter((edit) => edit !== undefined)
  const namedIds = edits.flatMap(({ rowId, parent }) => (parent ? [rowId, parent.id] : rowId))
  const dealsToDelete = edits.filter(({ method, kind }) => method === 'DELETE' && kind === 'deals')
  const editIds = edits.flatMap(({ id }) => id ?? [])

  return writeRecords(context, ownerId, async (records, stamp) => {
    await records.load(
      namedIds,
      dealsToDelete.map(({ rowId }) => rowId),
    )
    const earlier = await findAnswers(records.db, ownerId, editIds)
    const answers: Answers = new Map()

    const answerOnce = (edit: RoutedEdit): EditResult => {
      const file = locate(records, edit)
      const answered = [earlier, answers].find((each) => edit.id && each.has(edit.id))
      const refusal =
        edit.id && answered ? answered.get(edit.id) : apply(records, file, edit, stamp)
      // A refusal is kept too: sent again after the edits behind it, the edit might get through.
      if (edit.id && !answered) answers.set(edit.id, refusal ?? null)
      if (refusal) return refuse(refusal)
      if (edit.method === 'DELETE') return NO_CONTENT
      const row = records.find(edit.kind, edit.rowId)
      if (!row) throw notFound(edit.kind)
      return { status: 200, body: row }
    }

    const results = routed.map((edit) => {
      if (!edit) return refuse(NO_SUCH_PATH)
      try {
        return answerOnce(edit)
      } catch (error) {
        if (!(error instanceof RefusalError)) throw error
        const deletedBefore = edit.method === 'DELETE' && error.refusal.reason === 'deleted'
        return deletedBefore ? NO_CONTENT : refuse(error.refusal)
      }
    })
    await insertAnswers(records.db, ownerId, answers)
    return results
  })
}

function route({ id, method, path, body }: EditRequest): RoutedEdit | undefined {
  const [, named, idText] = /^\/(\w+)\/([^/]+)$/.exec(path) ?? []
  const kind = RECORD_KINDS.find((each) => each === named)
  const rowId = idField.safeParse(idText).data
  if (!kind || !rowId) return undefined

  const edit = { id, method, kind, rowId, body }
  const { parent } = KIND_RULES[kind]
  if (!parent || method === 'DELETE') return edit
  const parentId = idField.safeParse((body as Record<string, unknown> | null)?.[parent.field]).data
  return parentId ? { ...edit, parent: { kind: parent.kind, id: parentId } } : edit
}

/** Checks ownership, then delete markers, of the row and of the parent that the edit names. */
function locate(records: OwnerRecords, { method, kind, rowId, parent }: RoutedEdit) {
  const ownFile = records.fileOf(kind, rowId)
  if (!ownFile && method === 'DELETE') throw notFound(kind)
  const parentFile = parent && records.fileOf(parent.kind, parent.id)
  if (parent && !parentFile) throw notFound(parent.kind)
  return ownFile ?? parentFile ?? emptyFile(rowId)
}

function apply(
  records: OwnerRecords,
  file: ReturnType<typeof locate>,
  edit: Edit,
  latestStamp: Instant,
): Refusal | null {
  const { ownerId, stampsOf } = records
  const outcome = applyEdit(file, edit, { ownerId, latestStamp, stampsOf })
  if (!outcome.ok) return outcome.refusal
  for (const written of outcome.written) records.put(written)
  for (const removed of outcome.removed) records.remove(removed)
  return null
}
