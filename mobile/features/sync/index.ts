export * from './SyncBanners'
export * from './SyncStatus'
