import { DOCUMENT_TYPES, LIMITS, PAGE_LIMIT_LABEL, pageNumbers } from '@agent-deal/shared'
import * as z from 'zod'
import { type DeviceStorage, StorageError } from '../storage'
import type { PageFolder } from './types'

const uploadSchema = z.object({
  /** Names the entry and its files. It outlives `id`, which is new each time the pages are filed. */
  key: z.string(),
  id: z.string(),
  /** Empty once the server has said that the deal or the document was deleted. */
  dealId: z.string(),
  address: z.string(),
  type: z.enum(DOCUMENT_TYPES),
  pageCount: z.number(),
  createdAt: z.string(),
  /** Failed uploads since a page last got through. */
  failures: z.number(),
  problem: z.string().nullable(),
  /** The server has every page. */
  sent: z.boolean(),
})

export type Upload = z.infer<typeof uploadSchema>

export const UNTRIED = { failures: 0, problem: null, sent: false }

export const fileName = (key: string, page: number) => `${key}-${page}.jpg`

const fileNamesOf = ({ key, pageCount }: Upload) =>
  pageNumbers(pageCount).map((page) => fileName(key, page))

const ignore = () => undefined

/**
 * The documents that wait on this device. Files are written before their entry and removed after
 * it, so an entry always has its pages, and a file with no entry is a leftover.
 */
export class UploadShelf {
  private readonly byKey = new Map<string, Upload>()

  constructor(
    private readonly entries: DeviceStorage,
    private readonly pages: PageFolder,
  ) {}

  /** Oldest first. */
  list(): Upload[] {
    return [...this.byKey.values()]
  }

  find(documentId: string): Upload | undefined {
    return this.list().find(({ id }) => id === documentId)
  }

  async load(now: string): Promise<void> {
    const [entries, files] = await Promise.all([this.entries.readAll(), this.pages.names()])
    const uploads = entries.map(([key, value]): Upload => {
      const upload = uploadSchema.safeParse(value).data
      if (upload) return upload
      // The entry is damaged but its pages may be the only copy: offer to file them again.
      const pageCount =
        pageNumbers(LIMITS.pagesPerDocument).findLast((page) =>
          files.includes(fileName(key, page)),
        ) ?? 0
      const unknown = { dealId: '', address: '', type: 'other' as const, createdAt: now }
      return { key, id: key, pageCount, ...unknown, ...UNTRIED }
    })
    uploads.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    for (const upload of uploads) if (upload.pageCount > 0) this.byKey.set(upload.key, upload)

    const listed = new Set(uploads.flatMap(fileNamesOf))
    await this.pages.remove(files.filter((name) => !listed.has(name))).catch(ignore)
  }

  /** Keeps all of the document or none of it. */
  async add(upload: Upload, photoUris: readonly string[]): Promise<void> {
    try {
      for (const [index, uri] of photoUris.entries()) await this.keepPage(upload, index + 1, uri)
      await this.put(upload)
    } catch (error) {
      await this.remove(upload).catch(ignore)
      await this.pages.remove(fileNamesOf(upload)).catch(ignore)
      throw error
    }
  }

  async put(upload: Upload): Promise<void> {
    await this.entries.write([[upload.key, upload]])
    this.byKey.set(upload.key, upload)
  }

  /** Records progress. If the disk refuses it, the cost is a repeated request after a restart. */
  async note(documentId: string, progress: Partial<Upload>): Promise<void> {
    const current = this.find(documentId)
    if (!current) return
    const upload = { ...current, ...progress }
    this.byKey.set(upload.key, upload)
    await this.entries.write([[upload.key, upload]]).catch(ignore)
  }

  async remove(upload: Upload): Promise<void> {
    this.byKey.delete(upload.key)
    await this.entries.remove([upload.key])
    await this.pages.remove(fileNamesOf(upload)).catch(ignore)
  }

  private async keepPage({ key }: Upload, page: number, photoUri: string) {
    const bytes = await this.pages.keep(fileName(key, page), photoUri).catch((cause: unknown) => {
      throw new StorageError('write', cause)
    })
    if (bytes > LIMITS.pageBytes) {
      throw new Error(`Page ${page} is larger than ${PAGE_LIMIT_LABEL}. Retake it.`)
    }
  }
}
