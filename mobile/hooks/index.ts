export * from './useNow'
export * from './useToday'
