import type { StoredFile } from '../deals/dealFile'
import { RECORD_KINDS, type RecordKind, type Row, type RowOfKind } from './recordKinds'

export function rowsOf<Kind extends RecordKind>(file: StoredFile, kind: Kind) {
  const rows =
    kind === 'deals' ? (file.deal ? [file.deal] : []) : file[kind as Exclude<Kind, 'deals'>]
  return rows as readonly Row[] as readonly RowOfKind[Kind][]
}

export function findRow<Kind extends RecordKind>(file: StoredFile, kind: Kind, id: string) {
  return rowsOf(file, kind).find((row) => row.id === id)
}

function withKind(file: StoredFile, kind: RecordKind, rows: readonly Row[]): StoredFile {
  return kind === 'deals'
    ? ({ ...file, deal: rows[0] ?? null } as StoredFile)
    : { ...file, [kind]: rows }
}

/** Adds the rows, or replaces those with their ids in place. */
export function withRows(file: StoredFile, kind: RecordKind, rows: readonly Row[]): StoredFile {
  const existing = rowsOf(file, kind)
  if (existing.length === 0) return withKind(file, kind, rows)
  const byId = new Map([...existing, ...rows].map((row) => [row.id, row]))
  return withKind(file, kind, [...byId.values()])
}

export function withoutRow(file: StoredFile, kind: RecordKind, id: string): StoredFile {
  const kept = rowsOf(file, kind).filter((row) => row.id !== id)
  return withKind(file, kind, kept)
}

export function isEmptyFile(file: StoredFile): boolean {
  return RECORD_KINDS.every((kind) => rowsOf(file, kind).length === 0)
}
