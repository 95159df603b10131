import { dealProblems, type Pull, RECORD_KINDS, type Row } from '@agent-deal/shared'
import type { QueuedEdit } from '@/services/sync'

/** Fields that only a plain edit writes, so their last value can be worked out independently. */
const PLAIN_FIELDS = [
  'address',
  'city',
  'note',
  'title',
  'buyerLabel',
  'price',
  'listedOn',
  'dueOn',
  'dueRule',
  'done',
]

interface Arrival {
  accepted: boolean
  serverTime: string
}

/** A record of what the agent did and what the server first answered, kept apart from the app. */
export class Ledger {
  readonly saved = new Map<string, QueuedEdit>()
  readonly undone = new Set<string>()
  /** An undo that the app died in may have gone either way. */
  readonly maybeUndone = new Set<string>()
  readonly shownAsRefused = new Set<string>()
  /** In order of first arrival. */
  readonly arrivals = new Map<string, Arrival>()
  readonly wireFaults: string[] = []

  noteArrival(editId: string, status: number, serverTime: string): void {
    if (!this.arrivals.has(editId))
      this.arrivals.set(editId, { accepted: status < 300, serverTime })
  }

  /** Every way in which the server's final rows betray what was done. */
  faultsIn(pull: Pull): string[] {
    const rows = new Map(
      RECORD_KINDS.flatMap((kind): Row[] => pull[kind]).map((row) => [row.id, row]),
    )
    return [
      ...this.wireFaults,
      ...this.unaccounted(),
      ...this.wrongRows(rows),
      ...this.wrongValues(rows),
      ...brokenRules(pull),
    ]
  }

  private accepted() {
    return [...this.arrivals]
      .filter(([, { accepted }]) => accepted)
      .map(([id, { serverTime }]) => ({ ...this.saved.get(id)!, serverTime }))
  }

  private deletedBy(edits: QueuedEdit[]) {
    const ids = new Set(edits.filter(({ method }) => method === 'DELETE').map(({ rowId }) => rowId))
    return (edit: QueuedEdit) =>
      [edit.rowId, edit.dealId, edit.body?.offerId].some((id) => ids.has(id as string))
  }

  private *unaccounted() {
    const isDeleted = this.deletedBy(
      [...this.saved.values()].filter(({ id }) => this.arrivals.has(id)),
    )
    for (const [id, edit] of this.saved) {
      const arrival = this.arrivals.get(id)
      const what = `${edit.method} ${edit.kind} ${JSON.stringify(edit.body)}`
      if (this.undone.has(id)) {
        if (arrival) yield `Sent although undone: ${what}`
      } else if (!arrival?.accepted && !this.shownAsRefused.has(id)) {
        const excused = arrival ? isDeleted(edit) : this.maybeUndone.has(id)
        if (!excused) yield `Neither applied nor shown as refused: ${what}`
      }
    }
  }

  private *wrongRows(rows: Map<string, Row>) {
    const accepted = this.accepted()
    const isDeleted = this.deletedBy(accepted)
    for (const edit of accepted) {
      if (isDeleted(edit) && rows.has(edit.rowId)) yield `A deleted row returned to ${edit.kind}`
      if (!isDeleted(edit) && !rows.has(edit.rowId)) yield `A row is missing from ${edit.kind}`
    }
  }

  private *wrongValues(rows: Map<string, Row>) {
    const latest = new Map<string, { stamp: string; value: unknown }>()
    for (const { rowId, body, serverTime } of this.accepted()) {
      if (!body) continue
      const [stamp] = [body.updatedAt as string, serverTime].sort() as [string]
      for (const field of PLAIN_FIELDS.filter((each) => each in body)) {
        const key = `${rowId} ${field}`
        const written = field === 'dueOn' || field === 'dueRule' ? ['dueOn', 'dueRule'] : [field]
        if (stamp < (latest.get(key)?.stamp ?? '')) continue
        for (const each of written)
          latest.set(`${rowId} ${each}`, { stamp, value: body[each] ?? null })
      }
    }
    for (const [key, { value }] of latest) {
      const [rowId, field] = key.split(' ') as [string, keyof Row]
      const row = rows.get(rowId)
      if (row && JSON.stringify(row[field]) !== JSON.stringify(value)) {
        yield `The latest edit to ${field} lost: expected ${JSON.stringify(value)}, got ${row[field]}`
      }
    }
  }
}

export function* brokenRules(
  rows: Pick<Pull, 'deals' | 'tasks' | 'offers' | 'counters' | 'documents'>,
) {
  const { deals, tasks, offers, counters, documents } = rows
  for (const deal of deals) {
    const accepted = offers.filter((each) => each.dealId === deal.id && each.status === 'accepted')
    yield* dealProblems(deal).map(({ message }) => message)
    if (accepted.length > (deal.stage === 'listing' ? 0 : 1)) yield 'Too many accepted offers'
    if (deal.inspectionMet && !deal.inspectionBy) yield 'A tick without its deadline'
  }
  if (tasks.some(({ dueOn, dueRule }) => dueOn && dueRule)) yield 'A task with a date and a rule'
  for (const { dealId } of [...tasks, ...offers, ...counters, ...documents]) {
    if (!deals.some(({ id }) => id === dealId)) yield 'A row without its deal'
  }
  for (const { offerId } of counters) {
    if (!offers.some(({ id }) => id === offerId)) yield 'A counter without its offer'
  }
}
