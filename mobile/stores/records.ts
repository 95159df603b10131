import type { Change } from '@agent-deal/shared'
import { createStore } from 'zustand/vanilla'
import { NO_RECORDS, type Replica, type ReplicaState } from '@/services/sync'

export type RecordsState = ReplicaState
export type Records = ReturnType<typeof createRecords>

/** The signed-in user's records, and the only way to change them. */
export function createRecords(
  currentReplica: () => Replica | undefined,
  onSaved: (changes: Change[]) => Promise<void>,
) {
  function replica() {
    const current = currentReplica()
    if (!current) throw new Error('You were signed out. Sign in again.')
    return current
  }

  return {
    store: createStore<RecordsState>(() => NO_RECORDS),
    /** Rejects with a `RefusalError` if a rule refuses, or a `StorageError`. */
    async save(changes: Change[]) {
      await replica().save(changes)
      await onSaved(changes)
    },
    hold: (changes: Change[], onHoldEnd: () => void) => replica().hold(changes, onHoldEnd),
    endHolds: () => currentReplica()?.endHolds(),
    dismissRefused: async (id: string) => replica().dismissRefused(id),
    /** Never rejects: the outcome is in the state's `problem`. */
    sync: async () => currentReplica()?.loop.now(),
    noteOffline: () => currentReplica()?.loop.noteOffline(),
    /** The device's time corrected by the server's, for `updatedAt`. */
    stamp: () => new Date(replica().serverNow()).toISOString(),
  }
}
