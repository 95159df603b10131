export * from './dealSummary'
export * from './openItems'
