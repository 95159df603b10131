import {
  CHILD_KINDS,
  hasDeal,
  isActiveFile,
  isEmptyFile,
  type Pull,
  type StoredFile,
} from '@agent-deal/shared'
import * as z from 'zod'
import type { DeviceStorage } from '../storage'
import { mergePull } from './mergePull'

/** Small enough that parsing one lot never holds up a tap. */
const FILES_PER_READ = 100

const progressSchema = z.object({
  cursor: z.string().optional(),
  /** When a pull last ran to its end. Absent until the first has. */
  syncedAt: z.string().optional(),
  clockOffsetMs: z.number(),
  fileCount: z.number(),
})

const activeIdsSchema = z.array(z.string())

/** The server's rows as of the last pull: one entry on disk for each deal, and the cursor. */
export class SyncedRows {
  readonly files = new Map<string, StoredFile>()
  progress: z.infer<typeof progressSchema> = { clockOffsetMs: 0, fileCount: 0 }
  private readonly filesOnDisk: DeviceStorage
  private readonly unsavedIds = new Set<string>()
  /** Which files to read first at the next start. Only a hint: the rest are read after them. */
  private activeIds = new Set<string>()
  private activeIdsUnsaved = false

  constructor(private readonly disk: DeviceStorage) {
    this.filesOnDisk = disk.folder('deal')
  }

  /** Reads what the first screens need. False if there was no list of that to go by. */
  async loadActive(alsoNeeded: string[]): Promise<boolean> {
    const [progress, listed] = await this.disk.read(['progress', 'active'])
    this.progress = progressSchema.safeParse(progress).data ?? this.progress
    const activeIds = activeIdsSchema.safeParse(listed).data
    this.activeIds = new Set(activeIds)
    await this.readFiles([...new Set([...this.activeIds, ...alsoNeeded])])
    return activeIds !== undefined
  }

  async loadHistory(): Promise<void> {
    const ids = await this.filesOnDisk.names()
    const unread = ids.filter((id) => !this.files.has(id))
    for (let start = 0; start < unread.length; start += FILES_PER_READ) {
      await this.readFiles(unread.slice(start, start + FILES_PER_READ))
    }
    const damaged = ids.filter((id) => !this.files.has(id))
    for (const id of damaged) this.unsavedIds.add(id)
    // A damaged or missing entry costs a fresh pull. What could be read shows meanwhile.
    if (damaged.length > 0 || ids.length !== this.progress.fileCount) {
      this.progress = { ...this.progress, cursor: undefined }
    }
  }

  /** Takes a pull into memory and names the deals that it changed. */
  merge(pull: Pull, askedMs: number, readMs: number): string[] {
    const changed = mergePull(this.files, pull, this.activeIds)
    for (const [id, file] of changed) {
      if (isEmptyFile(file)) this.files.delete(id)
      else this.files.set(id, file)
      this.noteActivity(file)
      this.unsavedIds.add(id)
    }
    this.progress = {
      cursor: pull.cursor,
      syncedAt: pull.hasMore ? this.progress.syncedAt : pull.serverTime,
      clockOffsetMs: this.correctedOffset(Date.parse(pull.serverTime), askedMs, readMs),
      fileCount: this.files.size,
    }
    return [...changed.keys()]
  }

  /** Rows, then the cursor: if the app dies between them, the same rows are pulled again. */
  async save(): Promise<void> {
    const ids = [...this.unsavedIds]
    const kept = ids.filter((id) => this.files.has(id))
    await this.filesOnDisk.write(kept.map((id) => [id, this.files.get(id)]))
    await this.filesOnDisk.remove(ids.filter((id) => !this.files.has(id)))
    this.unsavedIds.clear()

    const entries: [string, unknown][] = [['progress', this.progress]]
    if (this.activeIdsUnsaved) entries.push(['active', [...this.activeIds]])
    await this.disk.write(entries)
    this.activeIdsUnsaved = false
  }

  /**
   * The server read its clock at some point between the asking and the reading, which are hours
   * apart when the phone suspends the app. So the offset moves only as far as that proves it wrong.
   */
  private correctedOffset(serverMs: number, askedMs: number, readMs: number) {
    return Math.max(serverMs - readMs, Math.min(this.progress.clockOffsetMs, serverMs - askedMs))
  }

  private async readFiles(ids: string[]) {
    // Android fails a whole read over one oversized entry, which then counts as damage.
    const values = await this.filesOnDisk.read(ids).catch(() => [])
    ids.forEach((id, index) => {
      const file = values[index]
      if (!isFileOf(id, file)) return
      this.files.set(id, file)
      this.noteActivity(file)
    })
  }

  private noteActivity(file: StoredFile) {
    const active = hasDeal(file) && isActiveFile(file)
    if (active === this.activeIds.has(file.id)) return
    if (active) this.activeIds.add(file.id)
    else this.activeIds.delete(file.id)
    this.activeIdsUnsaved = true
  }
}

const isRow = (value: unknown) => typeof (value as { id?: unknown } | null)?.id === 'string'

/** Checks the outline only: checking every field of ten years of rows would slow each start. */
function isFileOf(id: string, value: unknown): value is StoredFile {
  const file = value as Partial<Record<string, unknown>> | null | undefined
  return (
    file?.id === id &&
    (file.deal === null || isRow(file.deal)) &&
    CHILD_KINDS.every((kind) => Array.isArray(file[kind]) && file[kind].every(isRow))
  )
}
