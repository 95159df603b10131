export { Reminders } from './Reminders'
export { RemindersSection } from './RemindersSection'
