export * from './planReminders'
