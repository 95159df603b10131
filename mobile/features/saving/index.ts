export * from './OnceKnown'
export * from './saveChanges'
export * from './WithDeal'
