import {
  type Deal,
  type DocumentType,
  hasPage,
  pageNumberField,
  pageNumbers,
  parseOrRefuse,
  type UploadState,
} from '@agent-deal/shared'
import { ApiError, type Requester } from '../api'
import type { DeviceStorage } from '../storage'
import type { Later } from '../sync'
import { createDocument, downloadPage, uploadPage } from './documentsApi'
import type { DealsView, LocalDocument, PageFolder } from './types'
import { fileName, UNTRIED, type Upload, UploadShelf } from './UploadShelf'

export const RETRY_DELAYS_MS = [2_000, 10_000, 30_000]

export interface Filing {
  deal: Pick<Deal, 'id' | 'address'>
  type: DocumentType
}

interface UploadQueueOptions {
  api: Requester
  unsent: DeviceStorage
  pages: PageFolder
  deals: DealsView
  signal: AbortSignal
  stamp(): string
  newId(): string
  later: Later
  onChange(documents: LocalDocument[]): void
}

const hasFailed = (upload: Upload) => upload.failures > RETRY_DELAYS_MS.length

/** Sends one user's documents, one at a time. Every request can be repeated without harm. */
export class UploadQueue {
  private readonly opened: Promise<void>
  private readonly shelf: UploadShelf
  /** The documents that are waiting out a backoff, each with what cancels its timer. */
  private readonly resting = new Map<string, () => void>()
  private sendingId: string | undefined
  private running: Promise<void> | undefined

  constructor(private readonly options: UploadQueueOptions) {
    this.shelf = new UploadShelf(options.unsent.folder('upload'), options.pages)
    options.signal.addEventListener('abort', () => this.resting.forEach((cancel) => cancel()))
    this.opened = this.shelf.load(options.stamp())
    // Storage that can't be read is reported by the records, and by any attempt to file.
    this.opened.then(
      () => this.advance(),
      () => undefined,
    )
  }

  /** Resolves with the document's id once its pages are safe on the device. */
  async add(photoUris: readonly string[], filing: Filing): Promise<string> {
    const pageCount = parseOrRefuse(pageNumberField, photoUris.length)
    await this.opened
    const filed = this.filedAs(filing)
    await this.shelf.add({ key: filed.id, pageCount, ...filed }, photoUris)
    this.advance()
    return filed.id
  }

  /** Under a new id, since the server never takes a deleted one back. */
  async refile(documentId: string, filing: Filing): Promise<void> {
    const upload = this.shelf.find(documentId)
    if (!upload || !this.isUnfiled(upload)) throw new Error('These pages are already filed.')
    await this.shelf.put({ ...upload, ...this.filedAs(filing) })
    this.advance()
  }

  async retry(documentId: string): Promise<void> {
    await this.shelf.note(documentId, { failures: 0, problem: null })
    this.advance()
    if (this.options.deals.connection() === 'offline') await this.options.deals.sync()
  }

  async discard(isLeaving: (upload: Upload) => boolean): Promise<void> {
    await this.opened
    const removals = this.shelf.list().filter(isLeaving)
    await Promise.all(removals.map((upload) => this.shelf.remove(upload))).finally(() =>
      this.advance(),
    )
  }

  /** From the device while it has the page, else from the server. */
  async pageUri(documentId: string, page: number): Promise<string> {
    const { pages, api } = this.options
    const upload = this.shelf.find(documentId)
    const kept = upload && (await pages.uri(fileName(upload.key, page)))
    return kept ?? downloadPage(api, documentId, page)
  }

  /** Shows the present state, and sends whatever can go now. */
  advance(): void {
    this.publish()
    if (this.running || !this.next()) return
    this.running = this.run().finally(() => {
      this.running = undefined
      this.advance()
    })
  }

  /** Resolves when nothing more can be sent for now. */
  async idle(): Promise<void> {
    await this.opened
    while (this.running) await this.running
  }

  private filedAs({ deal, type }: Filing) {
    const [id, createdAt] = [this.options.newId(), this.options.stamp()]
    return { id, dealId: deal.id, address: deal.address, type, createdAt, ...UNTRIED }
  }

  private isUnfiled({ sent, dealId }: Upload) {
    return !sent && (dealId === '' || this.options.deals.standingOf(dealId) === 'gone')
  }

  private next() {
    const { deals, signal } = this.options
    if (signal.aborted || deals.connection() === 'offline') return undefined
    return this.shelf.list().find((upload) => {
      if (upload.sent) return deals.connection() === 'fine'
      const isDue = !hasFailed(upload) && !this.resting.has(upload.id)
      return isDue && deals.standingOf(upload.dealId) === 'synced'
    })
  }

  private async run() {
    // `advance` is called from within a sync, and must have noted this run before it goes on.
    await Promise.resolve()
    const upload = this.next()
    if (!upload) return
    if (upload.sent) return this.handOver(upload)
    this.sendingId = upload.id
    this.publish()
    await this.send(upload).catch((error: Error) => this.noteFailure(upload.id, error))
    this.sendingId = undefined
  }

  private async send(upload: Upload) {
    const { api, pages, deals } = this.options
    const { id } = upload
    const stored = await createDocument(api, upload)
    // Deleted while that request was under way, so the delete may have come too early.
    if (!this.shelf.find(id)) return deals.deleteDocument(upload)

    for (const page of pageNumbers(upload.pageCount).filter((each) => !hasPage(stored, each))) {
      const body = await pages.body(fileName(upload.key, page))
      if (!this.shelf.find(id)) return
      if (!body) throw new Error(`Page ${page} is missing from this device. Photograph it again.`)
      await uploadPage(api, id, page, body)
      if (this.shelf.find(id)?.failures) await this.shelf.note(id, UNTRIED)
    }
    await this.shelf.note(id, { ...UNTRIED, sent: true })
  }

  /** The entry leaves only after a pull has brought its row, so the document never blinks out. */
  private async handOver(upload: Upload) {
    const { deals } = this.options
    await deals.sync()
    if (deals.connection() === 'fine') await this.shelf.remove(upload).catch(() => undefined)
  }

  private async noteFailure(id: string, error: Error) {
    const { deals, later, signal } = this.options
    const { failure, refusal } = error instanceof ApiError ? error : ({} as Partial<ApiError>)
    if (refusal?.reason === 'deleted') return this.shelf.note(id, { ...UNTRIED, dealId: '' })
    if (failure === 'offline' || failure === 'timeout') {
      // Only a sync can tell a lost connection, which doesn't count, from a broken upload.
      await deals.sync()
      if (deals.connection() === 'offline') return
    }

    const upload = this.shelf.find(id)
    if (!upload || signal.aborted) return
    const delay = RETRY_DELAYS_MS[upload.failures]
    if (delay !== undefined) {
      const wake = () => {
        this.resting.delete(id)
        this.advance()
      }
      this.resting.set(id, later(delay, wake))
    }
    const problem = failure === 'offline' ? 'The upload was cut off.' : error.message
    await this.shelf.note(id, { failures: upload.failures + 1, problem })
  }

  private stateOf(upload: Upload): UploadState {
    if (upload.sent) return 'done'
    if (hasFailed(upload)) return 'failed'
    return upload.id === this.sendingId ? 'uploading' : 'queued'
  }

  private publish() {
    if (this.options.signal.aborted) return
    this.options.onChange(
      this.shelf.list().map((upload) => {
        const { key, failures, sent, ...fields } = upload
        const unfiled = this.isUnfiled(upload)
        const uploadState = this.stateOf(upload)
        return { ...fields, unfiled, uploadState, pageUrls: [], updatedAt: upload.createdAt }
      }),
    )
  }
}
