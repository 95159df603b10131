// A browser can't schedule a notification, so none of the reminders' code goes into its build.
export const Reminders = () => null
export const RemindersSection = () => null
