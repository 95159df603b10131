export * from './dealDocuments'
export * from './document'
export * from './pages'
export * from './suggestDeal'
