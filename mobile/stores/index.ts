import type { DealFile } from '@agent-deal/shared'
import { uuid } from 'expo-modules-core'
import { useStore } from 'zustand'
import { keyValueStore } from '@/services/device/keyValueStore'
import { isInForeground, watchLifecycle } from '@/services/device/lifecycle'
import { pageFiles } from '@/services/device/pageFiles'
import { serverUrl } from '@/services/device/serverUrl'
import { tokenVault } from '@/services/device/tokenVault'
import { createStores } from './createStores'
import type { RecordsState } from './records'
import type { SessionState } from './session'

export type { RecordsState, SessionState }
export { ApiError } from '@/services/api'
export type { QueuedEdit, RefusedChange } from '@/services/sync'
export type { Filing, LocalDocument } from '@/services/uploads'

/** While the app is open, how often it looks for changes made elsewhere. */
const POLL_MS = 60_000

export const newId = (): string => uuid.v4()

export const { session, records, uploads, api, unsentWork } = createStores({
  http: { baseURL: `${serverUrl()}/api` },
  keyValueStore,
  tokenVault,
  pageFiles,
  now: () => Date.now(),
  newId,
  later(ms, task) {
    const timer = setTimeout(task, ms)
    return () => clearTimeout(timer)
  },
})

/** Opens the device's data and keeps it in sync until the returned function is called. */
export function startStores(): () => Promise<void> {
  void session.start()
  const sync = () => void records.sync()
  const poll = setInterval(() => isInForeground() && sync(), POLL_MS)
  const unwatch = watchLifecycle({
    onForeground: sync,
    onBackground() {
      records.endHolds()
      if (unsentWork().edits > 0) sync()
    },
    onConnectivity: (connected) => (connected ? sync() : records.noteOffline()),
  })
  return () => {
    clearInterval(poll)
    unwatch()
    return session.stop()
  }
}

export function useSession<Slice>(select: (state: SessionState) => Slice): Slice {
  return useStore(session.store, select)
}

/** For example `useRecords((state) => state.files.active())`. */
export function useRecords<Slice>(select: (state: RecordsState) => Slice): Slice {
  return useStore(records.store, select)
}

export function useDealFile(dealId: string): DealFile | undefined {
  return useRecords((state) => state.files.get(dealId))
}

/** The documents whose pages are still on this device, oldest first. */
export function useLocalDocuments() {
  return useStore(uploads.store, (state) => state.documents)
}
