export * from './auth'
export * from './profile'
export * from './team'
export * from './termsHistory'
