export * from './dueWords'
export * from './task'
export * from './taskChanges'
export * from './taskForm'
