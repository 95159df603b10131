export * from './connect'
export * from './migrate'
export * from './openDatabase'
export type * from './tables'
