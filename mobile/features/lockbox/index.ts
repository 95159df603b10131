export * from './LockboxSection'
