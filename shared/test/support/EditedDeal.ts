import {
  applyEdit,
  type Change,
  type DealFile,
  type DealPatch,
  emptyFile,
  type FieldStamps,
  putDeal,
  type Refusal,
  type StoredFile,
} from '../../src'
import { atMinute, idOf } from './rows'

export const DEAL_ID = idOf(1)
export const childRef = (n: number) => ({ id: idOf(n), dealId: DEAL_ID })

/** One deal that takes edits as the server does, keeping each field's stamp between them. */
export class EditedDeal {
  stored: StoredFile = emptyFile(DEAL_ID)
  private readonly stamps = new Map<string, FieldStamps>()

  constructor(fields: DealPatch = {}) {
    this.apply(putDeal(DEAL_ID, { address: '12 Oak St', ...fields }), 0)
  }

  get file() {
    return this.stored as DealFile
  }

  get deal() {
    return this.file.deal
  }

  /** The refusal, if there is one. The server's own clock stands at minute 1,000. */
  refusalOf(change: Change, minute = 1): Refusal | undefined {
    const body = change.method === 'PUT' && { ...change.fields, updatedAt: atMinute(minute) }
    const outcome = applyEdit(
      this.stored,
      { ...change, body },
      { ownerId: 'agent', latestStamp: atMinute(1000), stampsOf: (id) => this.stamps.get(id) },
    )
    if (!outcome.ok) return outcome.refusal
    this.stored = outcome.file
    for (const { row, stamps } of outcome.written) this.stamps.set(row.id, stamps)
  }

  apply(change: Change, minute = 1): this {
    const refusal = this.refusalOf(change, minute)
    if (refusal) throw new Error(`Refused: ${refusal.message}`)
    return this
  }
}
