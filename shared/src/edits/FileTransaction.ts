import { RefusalError } from '../api/refusal'
import type { Instant } from '../dates'
import type { Deal } from '../deals/deal'
import type { StoredFile } from '../deals/dealFile'
import { type FieldStamps, stampFields, winningFields, winsField } from './fieldStamps'
import { findRow, withoutRow, withRows } from './fileRows'
import { KIND_NOUNS, type RecordKind, type Row, type RowOfKind, type RowRef } from './recordKinds'

export interface EditContext {
  ownerId: string
  /** The server's time, at which stamps are capped. */
  latestStamp?: Instant
  /** The server's record of each field's last write. Without it, the edit wins every field. */
  stampsOf?: (rowId: string) => FieldStamps | undefined
}

export interface WrittenRow {
  kind: RecordKind
  row: Row
  stamps: FieldStamps
}

export function notFound(kind: RecordKind): RefusalError {
  return new RefusalError('not_found', `That ${KIND_NOUNS[kind]} was not found.`)
}

/** One edit's effects on a copy of a deal's file. A refusal throws it away, so all apply or none. */
export class FileTransaction {
  readonly written = new Map<string, WrittenRow>()
  readonly removed: RowRef[] = []
  readonly ownerId: string
  /** The edit's time as it counts in a conflict. */
  readonly stamp: Instant
  private readonly stampMs: number

  constructor(
    public file: StoredFile,
    /** The edit's time by its device, which keeps rows made together in their order. */
    readonly madeAt: Instant,
    private readonly context: EditContext,
  ) {
    const { latestStamp = madeAt } = context
    this.ownerId = context.ownerId
    this.stamp = madeAt < latestStamp ? madeAt : latestStamp
    this.stampMs = Date.parse(this.stamp)
  }

  get deal(): Deal {
    return this.get('deals', this.file.id)
  }

  find<Kind extends RecordKind>(kind: Kind, id: string): RowOfKind[Kind] | undefined {
    return findRow(this.file, kind, id)
  }

  get<Kind extends RecordKind>(kind: Kind, id: string): RowOfKind[Kind] {
    const row = this.find(kind, id)
    if (!row) throw notFound(kind)
    return row
  }

  isLatest(id: string, field: string): boolean {
    return winsField(this.stampsOf(id), field, this.stampMs)
  }

  insert<Kind extends RecordKind>(kind: Kind, row: RowOfKind[Kind]): void {
    this.write({ kind, row, stamps: {} })
  }

  /** Writes the fields that no later edit has written. */
  merge<Kind extends RecordKind>(kind: Kind, id: string, fields: Partial<RowOfKind[Kind]>): void {
    this.update(kind, id, winningFields(this.stampsOf(id), fields, this.stampMs))
  }

  /** Writes a decision's effects, whatever the fields' stamps. */
  force<Kind extends RecordKind>(kind: Kind, id: string, fields: Partial<RowOfKind[Kind]>): void {
    this.update(kind, id, winningFields({}, fields, this.stampMs))
  }

  remove(kind: RecordKind, id: string): void {
    this.file = withoutRow(this.file, kind, id)
    this.written.delete(id)
    this.removed.push({ kind, id })
  }

  private update(kind: RecordKind, id: string, fields: object) {
    if (Object.keys(fields).length === 0) return
    const before = this.get(kind, id)
    const updatedAt = before.updatedAt > this.stamp ? before.updatedAt : this.stamp
    const stamps = stampFields(this.stampsOf(id), fields, this.stampMs)
    this.write({ kind, row: { ...before, ...fields, updatedAt }, stamps })
  }

  private write(written: WrittenRow) {
    this.file = withRows(this.file, written.kind, [written.row])
    this.written.set(written.row.id, written)
  }

  private stampsOf(id: string): FieldStamps {
    return this.written.get(id)?.stamps ?? this.context.stampsOf?.(id) ?? {}
  }
}
