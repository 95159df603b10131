export * from './lockboxCode'
export * from './lockboxForm'
export * from './lockboxText'
