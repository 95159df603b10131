export * from './EarningsScreen'
