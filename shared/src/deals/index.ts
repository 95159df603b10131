export * from './deal'
export * from './dealChanges'
export * from './dealFile'
export * from './stages'
