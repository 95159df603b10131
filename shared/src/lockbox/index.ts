export * from './lockboxCode'
export * from './lockboxText'
