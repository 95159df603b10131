export type { Files } from './VisibleFiles'
export type { QueuedEdit, RefusedChange } from './queuedEdit'
export * from './Replica'
export type { SyncProblem } from './SyncLoop'
