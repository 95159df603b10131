export * from './useHasNoNetwork'
export * from './useNow'
export * from './useToday'
