import {
  applyEdit,
  type DealFile,
  emptyFile,
  findRow,
  hasDeal,
  isActiveFile,
  type StoredFile,
} from '@agent-deal/shared'
import type { QueuedEdit } from './queuedEdit'

/** What the agent sees. Each answer stays the same object until what it holds changes. */
export interface Files {
  get(dealId: string): DealFile | undefined
  /** Open deals, and past ones with tasks left to do. */
  active(): readonly DealFile[]
  all(): readonly DealFile[]
}

/** Changed in place, so that an edit costs the same with ten years of deals as with one. */
class FileSet {
  readonly byId = new Map<string, DealFile>()
  private listed: DealFile[] | undefined

  put(id: string, file: DealFile | undefined) {
    if (this.byId.get(id) === file) return
    if (file) this.byId.set(id, file)
    else this.byId.delete(id)
    this.listed = undefined
  }

  list() {
    return (this.listed ??= [...this.byId.values()])
  }
}

export class VisibleFiles implements Files {
  private readonly every = new FileSet()
  private readonly current = new FileSet()

  get = (dealId: string) => this.every.byId.get(dealId)
  active = () => this.current.list()
  all = () => this.every.list()

  show(file: StoredFile): void {
    const visible = hasDeal(file) ? file : undefined
    this.every.put(file.id, visible)
    this.current.put(file.id, visible && isActiveFile(visible) ? visible : undefined)
  }

  /** Shows the named deals as their synced rows with the queue applied. */
  rebuild(
    dealIds: Iterable<string>,
    synced: ReadonlyMap<string, StoredFile>,
    queue: QueuedEdit[],
    ownerId: string,
  ): void {
    const files = new Map([...dealIds].map((id) => [id, synced.get(id) ?? emptyFile(id)]))
    for (const edit of queue) {
      const file = files.get(edit.dealId)
      // An edit that no longer applies is skipped here and left for the server to answer.
      if (!file || edit.creates === (findRow(file, edit.kind, edit.rowId) !== undefined)) continue
      const outcome = applyEdit(file, edit, { ownerId })
      if (outcome.ok) files.set(file.id, outcome.file)
    }
    for (const file of files.values()) this.show(file)
  }
}
