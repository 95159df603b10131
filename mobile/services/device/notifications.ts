import type * as ExpoNotifications from 'expo-notifications'
import { Platform } from 'react-native'

export interface LocalNotification {
  id: string
  atMs: number
  title: string
  body: string
}

const CHANNEL_ID = 'reminders'

/** iOS rounds the time down to the second, and throws if that is not in the future. */
const SOONEST_MS = 2_000

// Importing it sets up push listeners and warns in Expo Go, so it is loaded at first use.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const library = () => require('expo-notifications') as typeof ExpoNotifications

// On Android `granted` can be true while the app's notifications are off. `status` covers both.
const isGranted = ({ status }: ExpoNotifications.NotificationPermissionsStatus) =>
  status === library().PermissionStatus.GRANTED

export async function mayNotify(): Promise<boolean> {
  return isGranted(await library().getPermissionsAsync())
}

export async function askToNotify(): Promise<boolean> {
  const { AndroidImportance, requestPermissionsAsync, setNotificationChannelAsync } = library()
  // Android 13 shows its prompt only once the app has a channel.
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Morning reminders',
      importance: AndroidImportance.DEFAULT,
    })
  }
  return isGranted(await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }))
}

/**
 * Gives a function that makes the phone's schedule match a list, touching only what differs. Its
 * first call sets everything: a force stop on Android drops the alarms but still lists them.
 */
export function createNotificationSchedule() {
  const alreadySet = new Map<string, string>()

  return async (wanted: readonly LocalNotification[]): Promise<void> => {
    const notifications = library()
    const wantedIds = new Set(wanted.map(({ id }) => id))
    const listed = await notifications.getAllScheduledNotificationsAsync()
    const listedIds = new Set(listed.map(({ identifier }) => identifier))
    for (const id of listedIds) {
      if (!wantedIds.has(id)) await notifications.cancelScheduledNotificationAsync(id)
    }

    for (const notification of wanted) {
      const { id, atMs, title, body } = notification
      const asText = JSON.stringify(notification)
      if (listedIds.has(id) && alreadySet.get(id) === asText) continue
      if (atMs < Date.now() + SOONEST_MS) continue
      // Both systems replace a request that has the same identifier.
      await notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: notifications.SchedulableTriggerInputTypes.DATE,
          date: atMs,
          channelId: CHANNEL_ID,
        },
      })
      alreadySet.set(id, asText)
    }
  }
}

/** Those still to come, and those already on the lock screen. */
export async function clearNotifications(): Promise<void> {
  await library().cancelAllScheduledNotificationsAsync()
  await library().dismissAllNotificationsAsync()
}

/** Also calls back at once if it was a notification that started the app. */
export function watchNotificationTaps(onTap: () => void): () => void {
  const notifications = library()
  function answer() {
    notifications.clearLastNotificationResponse()
    onTap()
  }
  const taps = notifications.addNotificationResponseReceivedListener(answer)
  if (notifications.getLastNotificationResponse()) answer()
  return () => taps.remove()
}
