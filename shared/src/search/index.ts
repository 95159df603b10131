export * from './foldText'
export * from './searchDeals'
