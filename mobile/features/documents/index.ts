export * from './CaptureScreens'
export * from './DocumentScreen'
export * from './DocumentSection'
export { useUnfiledDocuments } from './UnfiledPages'
