export * from './BrokerageSection'
export * from './TeamScreen'
