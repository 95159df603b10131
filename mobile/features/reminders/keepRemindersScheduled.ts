import { firstReminderDay, localDateOf, planReminders, type TimeOfDay } from '@agent-deal/shared'
import { AppState } from 'react-native'
import {
  clearNotifications,
  createNotificationSchedule,
  type LocalNotification,
  mayNotify,
} from '@/services/device/notifications'
import { records, session } from '@/stores'
import { forgetSettings, loadSettings, reminderDisk, useReminderState } from './reminderSettings'

/** A run of ticks is planned once, after the last. */
const QUIET_MS = 2_000

/** On disk while the phone may hold someone's reminders, so a sign-out cut short still ends them. */
const SCHEDULED_FOR = 'scheduledFor'

function plannedNotifications(time: TimeOfDay): LocalNotification[] {
  const now = new Date()
  const clock = { date: localDateOf(now), time: now.toTimeString().slice(0, 5) }
  const files = records.store.getState().files.active()
  return planReminders(files, firstReminderDay(clock, time)).map(({ on, title, body }) => ({
    id: `reminder-${on}`,
    atMs: new Date(`${on}T${time}`).getTime(),
    title,
    body,
  }))
}

/** Keeps the phone's reminders in step with the signed-in agent's records until it is stopped. */
export function keepRemindersScheduled(): () => void {
  const schedule = createNotificationSchedule()
  let lastUpdate = Promise.resolve()
  let timer: ReturnType<typeof setTimeout> | undefined

  async function update() {
    const { status, user } = session.store.getState()
    if (status !== 'signedIn' && status !== 'signedOut') return
    if (!user) forgetSettings()
    else if (useReminderState.getState().userId !== user.id) await loadSettings(user.id)

    const { enabled, time } = useReminderState.getState().settings
    const wantedFor = enabled ? user?.id : undefined
    const [scheduledFor] = await reminderDisk.read([SCHEDULED_FOR])
    if (scheduledFor && scheduledFor !== wantedFor) {
      await clearNotifications()
      await reminderDisk.remove([SCHEDULED_FOR])
    }
    if (!wantedFor) return

    const refused = !(await mayNotify())
    useReminderState.setState({ refused })
    if (refused || records.store.getState().loaded === 'nothing') return
    if (scheduledFor !== wantedFor) await reminderDisk.write([[SCHEDULED_FOR, wantedFor]])
    await schedule(plannedNotifications(time))
  }

  // Updates take turns, so a sign-out's clearing always comes after any scheduling under way.
  function updateNow() {
    clearTimeout(timer)
    lastUpdate = lastUpdate.then(update).then(
      () => useReminderState.setState({ failure: undefined }),
      (error: Error) => useReminderState.setState({ failure: error.message }),
    )
  }

  let plannedFiles: unknown
  const appState = AppState.addEventListener('change', updateNow)
  const stops = [
    () => appState.remove(),
    () => clearTimeout(timer),
    session.store.subscribe((next, before) => {
      if (next.status !== before.status || next.user?.id !== before.user?.id) updateNow()
    }),
    useReminderState.subscribe((next, before) => {
      if (next.settings !== before.settings) updateNow()
    }),
    records.store.subscribe(({ files }) => {
      if (!useReminderState.getState().settings.enabled || files.active() === plannedFiles) return
      plannedFiles = files.active()
      clearTimeout(timer)
      // Timers stop in the background, where a last sync can still bring changes.
      if (AppState.currentState === 'background') updateNow()
      else timer = setTimeout(updateNow, QUIET_MS)
    }),
  ]
  updateNow()
  return () => {
    stops.forEach((stop) => stop())
    forgetSettings()
  }
}
