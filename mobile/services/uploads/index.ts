export * from './types'
export * from './UploadQueue'
