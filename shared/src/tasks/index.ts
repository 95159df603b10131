export * from './task'
export * from './taskChanges'
