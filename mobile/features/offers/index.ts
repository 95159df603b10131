export * from './OfferEditScreen'
export * from './OfferSection'
