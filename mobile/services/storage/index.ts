export * from './DeviceStorage'
export * from './StorageError'
export * from './types'
