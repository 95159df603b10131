export * from './checklist'
export * from './usualTasks'
