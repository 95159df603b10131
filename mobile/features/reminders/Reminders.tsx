import { router } from 'expo-router'
import { useEffect } from 'react'
import { watchNotificationTaps } from '@/services/device/notifications'
import { keepRemindersScheduled } from './keepRemindersScheduled'
import { useReminderState } from './reminderSettings'

function openAgenda() {
  if (router.canDismiss()) router.dismissAll()
  router.navigate('/agenda')
}

/** Mounted once, beside the app's screens: schedules the reminders and answers a tap on one. */
export function Reminders() {
  const enabled = useReminderState(({ settings }) => settings.enabled)
  useEffect(() => keepRemindersScheduled(), [])
  useEffect(() => (enabled ? watchNotificationTaps(openAgenda) : undefined), [enabled])
  return null
}
