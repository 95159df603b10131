import { type Change, deleteChild } from '@agent-deal/shared'
import { createStore } from 'zustand/vanilla'
import type { Replica } from '@/services/sync'
import { type DealsView, type Filing, type LocalDocument, UploadQueue } from '@/services/uploads'
import type { Platform } from './platform'
import type { Records } from './records'
import type { SignInScope } from './session'

export interface UploadsState {
  documents: readonly LocalDocument[]
}

export type Uploads = ReturnType<typeof createUploads>

const NO_UPLOADS: UploadsState = { documents: [] }

function viewOfDeals(records: Records, replica: Replica): DealsView {
  const state = () => records.store.getState()
  return {
    standingOf(dealId) {
      const { files, loaded, syncedAt } = state()
      if (files.get(dealId)) return replica.hasSynced(dealId) ? 'synced' : 'unsent'
      return loaded === 'all' && syncedAt !== null ? 'gone' : 'unsent'
    },
    connection() {
      const { problem } = state()
      if (!problem) return 'fine'
      return problem.cause === 'offline' ? 'offline' : 'troubled'
    },
    sync: () => replica.loop.now(),
    deleteDocument: (document) => replica.save([deleteChild('documents', document)]),
  }
}

/** The signed-in user's documents that the server does not have whole yet. */
export function createUploads(platform: Platform, records: Records) {
  const store = createStore<UploadsState>(() => NO_UPLOADS)
  let current: UploadQueue | undefined
  let unsavedPages = 0

  function queue() {
    if (!current) throw new Error('You were signed out. Sign in again.')
    return current
  }

  function show(documents: LocalDocument[]) {
    // Every edit and every sync comes through here, and few of them concern a document.
    const unchanged = JSON.stringify(documents) === JSON.stringify(store.getState().documents)
    if (!unchanged) store.setState({ documents })
  }

  records.store.subscribe(() => current?.advance())

  return {
    store,
    open({ userId, api, unsent, signal }: SignInScope, replica: Replica) {
      current = new UploadQueue({
        api,
        unsent,
        signal,
        pages: platform.pageFiles(userId),
        deals: viewOfDeals(records, replica),
        stamp: () => new Date(replica.serverNow()).toISOString(),
        newId: platform.newId,
        later: platform.later,
        onChange: show,
      })
    },
    close() {
      current = undefined
      store.setState(NO_UPLOADS)
    },

    /** Resolves with the document's id once its pages are safe on the device. */
    file: async (photoUris: readonly string[], filing: Filing) => queue().add(photoUris, filing),
    refile: async (documentId: string, filing: Filing) => queue().refile(documentId, filing),
    retry: async (documentId: string) => queue().retry(documentId),
    /** For pages that have no deal. Any other document is deleted like any record. */
    discard: async (documentId: string) => queue().discard(({ id }) => id === documentId),
    pageUri: async (documentId: string, page: number) => queue().pageUri(documentId, page),
    idle: async () => current?.idle(),

    /** Deleting a document or its deal on this device takes the waiting pages too. */
    async dropDeleted(changes: Change[]) {
      const ids = new Set(
        changes.flatMap(({ method, rowId }) => (method === 'DELETE' ? rowId : [])),
      )
      if (ids.size === 0) return
      // The delete itself is saved. Pages that can't be removed show as having no deal.
      await current
        ?.discard(({ id, dealId }) => ids.has(id) || ids.has(dealId))
        .catch(() => undefined)
    },

    /** Counts photos that are not filed yet as unsent, until the returned function is called. */
    noteUnsaved(pages: number) {
      unsavedPages += pages
      return () => void (unsavedPages -= pages)
    },
    unsentPages: () =>
      store
        .getState()
        .documents.filter(({ uploadState }) => uploadState !== 'done')
        .reduce((pages, { pageCount }) => pages + pageCount, unsavedPages),
  }
}
