import {
  applyEdit,
  type Brokerage,
  type Change,
  emptyFile,
  type Instant,
  isDecision,
  notFound,
  RefusalError,
  type StoredFile,
  type UserProfile,
} from '@agent-deal/shared'
import type { Requester } from '../api'
import type { DeviceStorage } from '../storage'
import { EditQueue, type QueueEntry } from './EditQueue'
import { exchange, pullSince } from './exchange'
import { type QueuedEdit, type RefusedChange, toQueuedEdit } from './queuedEdit'
import { SyncedRows } from './SyncedRows'
import { type Later, SyncLoop, type SyncProblem } from './SyncLoop'
import { type Files, VisibleFiles } from './VisibleFiles'

export type { Later }

export interface ReplicaState {
  files: Files
  /** `active`: all that Deals and Agenda show. `all`: past deals too. */
  loaded: 'nothing' | 'active' | 'all'
  /** Why the device's storage could not be opened, if so. */
  loadError: string | null
  /** Null until the first pull has ended, so "no deals" is not yet known. */
  syncedAt: Instant | null
  problem: SyncProblem | null
  unsentCount: number
  refused: readonly RefusedChange[]
}

export const NO_RECORDS: ReplicaState = {
  files: new VisibleFiles(),
  loaded: 'nothing',
  loadError: null,
  syncedAt: null,
  problem: null,
  unsentCount: 0,
  refused: [],
}

export interface HeldChanges {
  /** Rejects if the changes could not be written to the device. */
  saved: Promise<void>
  /** False if the hold had already ended, and the changes stand. */
  undo: () => Promise<boolean>
  keep: () => void
}

interface ReplicaOptions {
  userId: string
  api: Requester
  synced: DeviceStorage
  unsent: DeviceStorage
  signal: AbortSignal
  now(): number
  newId(): string
  later: Later
  onState(state: ReplicaState): void
  onProfile(user: UserProfile, brokerage: Brokerage): Promise<void>
}

/** One user's records on this device: the synced rows, with the queue of edits on top. */
export class Replica {
  readonly loop: SyncLoop
  /** Resolves once all that is on the device has been read. */
  readonly opened: Promise<void>
  private readonly rows: SyncedRows
  private readonly queue: EditQueue
  private readonly visible = new VisibleFiles()
  private loaded: ReplicaState['loaded'] = 'nothing'
  private loadError: string | null = null
  private lastEditMs = 0

  constructor(private readonly options: ReplicaOptions) {
    const { later, signal } = options
    this.rows = new SyncedRows(options.synced)
    this.queue = new EditQueue(options.unsent)
    this.loop = new SyncLoop({
      later,
      signal,
      round: () => this.round(),
      onChange: () => this.publish(),
    })
    this.opened = this.open()
  }

  /** Shows the changes at once, and resolves when they are on disk. All are saved or none. */
  async save(changes: Change[]): Promise<void> {
    await this.persist(this.enqueue(changes))
  }

  /** As `save`, but nothing from here on is sent until the hold ends. Throws if a rule refuses. */
  hold(changes: Change[], onHoldEnd: () => void): HeldChanges {
    // Its own function, since the queue tells holds apart by it.
    const held = this.enqueue(changes, () => onHoldEnd())
    return {
      saved: this.persist(held),
      keep: () => this.endHolds((entry) => held.includes(entry)),
      undo: async () => {
        if (!held.some((entry) => entry.onHoldEnd)) return false
        const undone = this.queue.undo(held)
        this.rebuild(dealIdsOf(held))
        await undone.finally(() => this.settle(held))
        return true
      },
    }
  }

  endHolds(isEnding: (entry: QueueEntry) => boolean = () => true): void {
    this.queue.endHolds(isEnding)
    if (this.queue.sendable().length > 0) this.loop.soon()
  }

  async dismissRefused(id: string): Promise<void> {
    await this.queue.dismiss(id)
    this.publish()
  }

  /** Whether a pull has brought this deal, as against its being only in the queue. */
  hasSynced(dealId: string): boolean {
    return Boolean(this.rows.files.get(dealId)?.deal)
  }

  /** The device's time, corrected by the server's. */
  serverNow(): number {
    return this.options.now() + this.rows.progress.clockOffsetMs
  }

  private async open() {
    try {
      await this.queue.load()
      const queuedDeals = dealIdsOf(this.queue.entries)
      if (await this.rows.loadActive(queuedDeals)) {
        this.loaded = 'active'
        this.rebuild([...this.rows.files.keys(), ...queuedDeals])
      }
      await this.rows.loadHistory()
      const unshown = [...this.rows.files.keys(), ...queuedDeals].filter(
        (id) => !this.visible.get(id),
      )
      this.loaded = 'all'
      this.rebuild(unshown)
      this.loop.soon()
    } catch (error) {
      this.loadError = (error as Error).message
      this.publish()
    }
  }

  private enqueue(changes: Change[], onHoldEnd?: () => void) {
    if (this.loaded === 'nothing') throw new Error('Your deals are still loading. Try again.')
    const files = new Map<string, StoredFile>()
    const edits: QueuedEdit[] = []
    for (const change of changes) {
      const { dealId } = change
      const file = files.get(dealId) ?? this.visible.get(dealId) ?? emptyFile(dealId)
      // Strictly rising, so that rows made together keep their order.
      this.lastEditMs = Math.max(this.serverNow(), this.lastEditMs + 1)
      const edit = toQueuedEdit(change, file, this.options.newId(), this.lastEditMs)
      files.set(dealId, this.applyOrThrow(file, edit))
      edits.push(edit)
    }

    const decided = new Set(changes.filter(isDecision).map(({ dealId }) => dealId))
    if (decided.size > 0) this.queue.endHolds(({ edit }) => decided.has(edit.dealId))
    const added = this.queue.append(edits, onHoldEnd)
    for (const file of files.values()) this.visible.show(file)
    this.publish()
    return added
  }

  private applyOrThrow(file: StoredFile, edit: QueuedEdit) {
    if (edit.kind !== 'deals' && !file.deal) throw notFound('deals')
    const outcome = applyEdit(file, edit, { ownerId: this.options.userId })
    if (outcome.ok) return outcome.file
    const { reason, message, fields } = outcome.refusal
    throw new RefusalError(reason, message, fields)
  }

  private async persist(added: QueueEntry[]) {
    try {
      await this.queue.persist(added)
      this.loop.soon()
    } catch (error) {
      this.settle(added)
      throw error
    }
  }

  private settle(entries: QueueEntry[]) {
    this.rebuild(dealIdsOf(entries))
    this.loop.soon()
  }

  private async round() {
    await this.opened
    if (this.loaded !== 'all') return false
    const { api } = this.options
    const askedMs = this.options.now()
    const sent = await exchange(api, this.queue.sendable(), this.rows.progress.cursor)
    const decided = [...sent.accepted, ...sent.refused.map(({ edit }) => edit)]

    let page = sent.pull
    for (; page.hasMore; page = await pullSince(api, page.cursor, true)) {
      this.rebuild(this.rows.merge(page, askedMs, this.options.now()))
      await this.rows.save()
    }
    const changed = this.rows.merge(page, askedMs, this.options.now())
    // A stamp from before the clock was corrected must not hold later edits ahead of time.
    this.lastEditMs = Math.min(this.lastEditMs, this.serverNow() + 1_000)
    this.queue.markLanded(sent.accepted)
    this.rebuild([...changed, ...decided.map(({ dealId }) => dealId)])

    try {
      await this.options.onProfile(page.user, page.brokerage)
      await this.rows.save()
      await this.queue.removeLanded()
      await this.queue.refuse(sent.refused)
    } finally {
      this.rebuild(sent.refused.map(({ edit }) => edit.dealId))
    }
    return this.queue.sendable().length > 0
  }

  private rebuild(dealIds: string[]) {
    this.visible.rebuild(dealIds, this.rows.files, this.queue.shown(), this.options.userId)
    this.publish()
  }

  private publish() {
    if (this.options.signal.aborted) return
    this.options.onState({
      files: this.visible,
      loaded: this.loaded,
      loadError: this.loadError,
      syncedAt: this.rows.progress.syncedAt ?? null,
      problem: this.loop.problem,
      unsentCount: this.queue.shown().length,
      refused: this.queue.refused,
    })
  }
}

function dealIdsOf(entries: QueueEntry[]) {
  return entries.map(({ edit }) => edit.dealId)
}
