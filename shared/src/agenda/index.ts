export * from './agendaGroups'
export * from './agendaOrder'
