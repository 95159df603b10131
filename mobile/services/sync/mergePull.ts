import {
  dealIdOf,
  emptyFile,
  type Pull,
  RECORD_KINDS,
  type Row,
  rowsOf,
  type StoredFile,
  withoutRow,
  withRows,
} from '@agent-deal/shared'

/** The files that a pull changes, as they are after it. */
export function mergePull(
  files: ReadonlyMap<string, StoredFile>,
  pull: Pull,
  activeIds: Iterable<string>,
): Map<string, StoredFile> {
  const changed = new Map<string, StoredFile>()
  const current = (id: string) => changed.get(id) ?? files.get(id) ?? emptyFile(id)

  for (const kind of RECORD_KINDS) {
    for (const [id, rows] of groupByDeal(pull[kind])) {
      changed.set(id, withRows(current(id), kind, rows))
    }
  }

  // A marker doesn't name its deal, so the files are searched, once for each kind with markers.
  for (const kind of RECORD_KINDS) {
    const unfound = new Set(pull.deleted.filter((each) => each.kind === kind).map(({ id }) => id))
    for (const dealId of likeliestFirst(activeIds, files)) {
      if (unfound.size === 0) break
      for (const { id } of rowsOf(current(dealId), kind)) {
        if (unfound.delete(id)) changed.set(dealId, withoutRow(current(dealId), kind, id))
      }
    }
  }
  return changed
}

function* likeliestFirst(activeIds: Iterable<string>, files: ReadonlyMap<string, StoredFile>) {
  yield* activeIds
  yield* files.keys()
}

function groupByDeal(rows: readonly Row[]) {
  const groups = new Map<string, Row[]>()
  for (const row of rows) {
    const group = groups.get(dealIdOf(row))
    if (group) group.push(row)
    else groups.set(dealIdOf(row), [row])
  }
  return groups
}
