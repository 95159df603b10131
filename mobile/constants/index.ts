export * from './brandMark'
export * from './colors'
export * from './spacing'
export * from './typography'
