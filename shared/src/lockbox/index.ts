export * from './lockboxCode'
