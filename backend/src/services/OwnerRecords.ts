import {
  dealIdOf,
  emptyFile,
  type FieldStamps,
  findRow,
  type Instant,
  KIND_NOUNS,
  notFound,
  RECORD_KINDS,
  type RecordKind,
  RefusalError,
  type Row,
  type RowOfKind,
  type RowRef,
  type StoredFile,
  withoutRow,
  withRows,
  type WrittenRow,
} from '@agent-deal/shared'
import type { Db, RecordsTable } from '../db'
import { findRecords, findRecordsOfDeals } from '../repositories/records'

/** No rule reads a task's siblings, and there can be thousands. */
const KINDS_THAT_RULES_READ = RECORD_KINDS.filter((kind) => kind !== 'tasks')

type Known = Pick<RecordsTable, 'ownerId' | 'kind' | 'dealId'> & { stamps?: FieldStamps }

/** The part of one owner's records that a request needs, in memory, with its changes so far. */
export class OwnerRecords {
  readonly written = new Map<string, WrittenRow>()
  readonly removed: RowRef[] = []
  private readonly known = new Map<string, Known>()
  private readonly files = new Map<string, StoredFile>()

  constructor(
    readonly db: Db,
    readonly ownerId: string,
  ) {}

  /** Loads the rows with these ids and their deals' files. Only `wholeDeals` get all their tasks. */
  async load(ids: string[], wholeDeals: string[] = []): Promise<void> {
    const { db, ownerId } = this
    const named = await findRecords(db, [...new Set(ids)])
    const dealIds = [...new Set(named.flatMap(({ dealId }) => dealId ?? []))]
    const related = await findRecordsOfDeals(db, ownerId, dealIds, KINDS_THAT_RULES_READ)
    const tasks = await findRecordsOfDeals(db, ownerId, wholeDeals, ['tasks'])
    for (const record of [...named, ...related, ...tasks]) {
      if (!this.known.has(record.id)) this.take(record)
    }
  }

  /** The file that holds a loaded row; undefined for a new id. Someone else's row is not found. */
  fileOf(kind: RecordKind, id: string): StoredFile | undefined {
    const known = this.known.get(id)
    if (!known) return undefined
    if (known.ownerId !== this.ownerId || known.kind !== kind) throw notFound(kind)
    if (known.dealId === null) {
      throw new RefusalError('deleted', `That ${KIND_NOUNS[kind]} was deleted.`)
    }
    return this.files.get(known.dealId)
  }

  find<Kind extends RecordKind>(kind: Kind, id: string): RowOfKind[Kind] | undefined {
    const file = this.fileOf(kind, id)
    return file && findRow(file, kind, id)
  }

  /** Loads one row, refusing with `not_found` or `deleted`. */
  async get<Kind extends RecordKind>(kind: Kind, id: string): Promise<RowOfKind[Kind]> {
    if (!this.known.has(id)) await this.load([id])
    const row = this.find(kind, id)
    if (!row) throw notFound(kind)
    return row
  }

  stampsOf = (id: string): FieldStamps | undefined => this.known.get(id)?.stamps

  put({ kind, row, stamps }: WrittenRow): void {
    this.hold(kind, row, stamps)
    this.written.set(row.id, { kind, row, stamps })
  }

  remove({ kind, id }: RowRef): void {
    const file = this.fileOf(kind, id)
    if (!file) return
    this.files.set(file.id, withoutRow(file, kind, id))
    this.known.set(id, { ownerId: this.ownerId, kind, dealId: null })
    this.written.delete(id)
    this.removed.push({ kind, id })
  }

  /** The changes as rows of the table. A marker keeps nothing of what it replaces. */
  changedRecords(changedAt: Instant): RecordsTable[] {
    const common = { ownerId: this.ownerId, stamp: Date.parse(changedAt) }
    const marker = { ...common, dealId: null, content: null, fieldStamps: null }
    const rows = [...this.written.values()].map(({ kind, row, stamps }) => ({
      ...common,
      id: row.id,
      kind,
      dealId: dealIdOf(row),
      content: JSON.stringify(row),
      fieldStamps: JSON.stringify(stamps),
    }))
    return [...rows, ...this.removed.map((ref) => ({ ...marker, ...ref }))]
  }

  private take({ id, ownerId, kind, content, fieldStamps }: RecordsTable) {
    if (ownerId !== this.ownerId || content === null || fieldStamps === null) {
      this.known.set(id, { ownerId, kind, dealId: null })
    } else {
      this.hold(kind, JSON.parse(content) as Row, JSON.parse(fieldStamps) as FieldStamps)
    }
  }

  private hold(kind: RecordKind, row: Row, stamps: FieldStamps) {
    const dealId = dealIdOf(row)
    this.known.set(row.id, { ownerId: this.ownerId, kind, dealId, stamps })
    this.files.set(dealId, withRows(this.files.get(dealId) ?? emptyFile(dealId), kind, [row]))
  }
}
