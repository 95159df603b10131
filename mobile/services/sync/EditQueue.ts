import type { DeviceStorage } from '../storage'
import {
  dependsOn,
  type QueuedEdit,
  queuedEditSchema,
  type Refused,
  type RefusedChange,
  refusedChangeSchema,
} from './queuedEdit'

const UNREADABLE = 'An unsent change was damaged on this device. Check your latest edits.'

export interface QueueEntry {
  readonly name: string
  readonly edit: QueuedEdit
  /**
   * `writing`: shown, but not yet on disk. `waiting`: ready to send. `undoing`: hidden, but not
   * yet off the disk. `landed`: in the synced rows, and kept until those are on disk.
   */
  state: 'writing' | 'waiting' | 'undoing' | 'landed'
  /** Set while the agent can still undo it. Called when the hold ends. */
  onHoldEnd?: () => void
}

/** The ordered edits that the server has yet to confirm, and the notices of those it refused. */
export class EditQueue {
  entries: QueueEntry[] = []
  refused: readonly RefusedChange[] = []
  private nextPlace = 0
  private readonly editsOnDisk: DeviceStorage
  private readonly noticesOnDisk: DeviceStorage

  constructor(unsent: DeviceStorage) {
    this.editsOnDisk = unsent.folder('edit')
    this.noticesOnDisk = unsent.folder('refused')
  }

  async load(): Promise<void> {
    const notices = await this.noticesOnDisk.readAll()
    this.refused = notices.map(
      ([id, value]) => refusedChangeSchema.safeParse(value).data ?? unreadable(id),
    )
    for (const [name, value] of await this.editsOnDisk.readAll()) {
      this.nextPlace = Math.max(this.nextPlace, Number(name) + 1 || 0)
      const edit = queuedEditSchema.safeParse(value).data
      if (edit) this.entries.push({ name, edit, state: 'waiting' })
      else this.refused = [...this.refused, unreadable(name)]
    }
  }

  /** The edits that the agent sees on top of the synced rows. */
  shown(): QueuedEdit[] {
    return this.entries
      .filter(({ state }) => state === 'writing' || state === 'waiting')
      .map(({ edit }) => edit)
  }

  /** The edits ahead of the first one that is held or not settled on disk. */
  sendable(): QueuedEdit[] {
    const unsent = this.entries.filter(({ state }) => state !== 'landed')
    const blocked = unsent.findIndex(({ state, onHoldEnd }) => state !== 'waiting' || onHoldEnd)
    return (blocked < 0 ? unsent : unsent.slice(0, blocked)).map(({ edit }) => edit)
  }

  append(edits: QueuedEdit[], onHoldEnd?: () => void): QueueEntry[] {
    const added = edits.map((edit): QueueEntry => {
      const name = String(this.nextPlace++).padStart(10, '0')
      return { name, edit, state: 'writing', onHoldEnd }
    })
    this.entries.push(...added)
    return added
  }

  /** Entries that can't be written leave the queue, so that nothing unsaved looks saved. */
  async persist(added: QueueEntry[]): Promise<void> {
    try {
      await this.editsOnDisk.write(added.map(({ name, edit }) => [name, edit]))
      for (const entry of added) if (entry.state === 'writing') entry.state = 'waiting'
    } catch (error) {
      this.forget(added)
      // Part of the write may have gone through.
      await this.editsOnDisk.remove(added.map(({ name }) => name)).catch(() => undefined)
      throw error
    }
  }

  async undo(held: QueueEntry[]): Promise<void> {
    for (const entry of held) Object.assign(entry, { state: 'undoing', onHoldEnd: undefined })
    try {
      await this.remove(held)
    } catch (error) {
      for (const entry of held) entry.state = 'waiting'
      throw error
    }
  }

  endHolds(isEnding: (entry: QueueEntry) => boolean): void {
    const ending = new Set(this.entries.filter(isEnding).map(({ onHoldEnd }) => onHoldEnd))
    for (const entry of this.entries) if (ending.has(entry.onHoldEnd)) entry.onHoldEnd = undefined
    for (const onHoldEnd of ending) onHoldEnd?.()
  }

  markLanded(accepted: QueuedEdit[]): void {
    const landed = new Set(accepted)
    for (const entry of this.entries) if (landed.has(entry.edit)) entry.state = 'landed'
  }

  removeLanded(): Promise<void> {
    return this.remove(this.entries.filter(({ state }) => state === 'landed'))
  }

  /** The notice is on disk before its edits leave, so what was typed is always in one of them. */
  async refuse(refusals: Refused[]): Promise<void> {
    for (const { edit, refusal } of refusals) {
      const place = this.entries.findIndex((entry) => entry.edit === edit)
      if (place < 0) continue
      const taken = this.entries
        .slice(place)
        .filter(({ state }) => state === 'waiting')
        .filter((entry) => entry.edit === edit || (edit.creates && dependsOn(entry.edit, edit)))
      this.endHolds((entry) => taken.includes(entry))
      const notice = { id: edit.id, message: refusal.message, edits: taken.map((e) => e.edit) }
      await this.noticesOnDisk.write([[notice.id, notice]])
      this.refused = [...this.refused.filter(({ id }) => id !== notice.id), notice]
      await this.remove(taken)
    }
  }

  async dismiss(noticeId: string): Promise<void> {
    // An unreadable edit's notice is the edit's own entry.
    await Promise.all([this.noticesOnDisk.remove([noticeId]), this.editsOnDisk.remove([noticeId])])
    this.refused = this.refused.filter(({ id }) => id !== noticeId)
  }

  private async remove(leaving: QueueEntry[]) {
    await this.editsOnDisk.remove(leaving.map(({ name }) => name))
    this.forget(leaving)
  }

  private forget(leaving: QueueEntry[]) {
    const gone = new Set(leaving)
    this.entries = this.entries.filter((entry) => !gone.has(entry))
  }
}

function unreadable(id: string): RefusedChange {
  return { id, message: UNREADABLE, edits: [] }
}
