import {
  type Brokerage,
  FIRST_CURSOR,
  type Pull,
  RECORD_KINDS,
  type RecordKind,
  type UserProfile,
} from '@agent-deal/shared'
import type { DataContext } from '../core/context'
import { findChanges } from '../repositories/records'

/** A usual agent's first pull fits in one page. */
export const ROWS_PER_PULL = 5_000

/** A `Pull` as JSON text. Rows are stored as they are sent, so none is parsed on the way out. */
export async function pullAsJson(
  { db, clock }: DataContext,
  { user, brokerage }: { user: UserProfile; brokerage: Brokerage },
  since = FIRST_CURSOR,
): Promise<string> {
  const changes = await findChanges(db, user.id, Date.parse(since), ROWS_PER_PULL)
  const rows = new Map(RECORD_KINDS.map((kind) => [kind, [] as string[]]))
  const deleted: Pull['deleted'] = []
  for (const { id, kind, content } of changes) {
    if (content === null) deleted.push({ kind, id })
    else rows.get(kind)?.push(content)
  }

  const last = changes.at(-1)
  const rest: Omit<Pull, RecordKind> = {
    deleted,
    brokerage,
    user,
    cursor: last ? new Date(last.stamp).toISOString() : since,
    hasMore: changes.length >= ROWS_PER_PULL,
    serverTime: new Date(clock.now()).toISOString(),
  }
  const lists = [...rows].map(([kind, contents]) => `"${kind}":[${contents.join()}]`)
  return `{${lists.join()},${JSON.stringify(rest).slice(1)}`
}
