export * from './OnceKnown'
export * from './saveChanges'
export * from './WithDeal'
export * from './useRecordListProps'
