export * from './counter'
export * from './offer'
export * from './offerChanges'
