export * from './saveChanges'
export * from './WithDeal'
