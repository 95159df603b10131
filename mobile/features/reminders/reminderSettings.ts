import * as z from 'zod'
import { create } from 'zustand'
import { keyValueStore } from '@/services/device/keyValueStore'
import { DeviceStorage } from '@/services/storage'

const settingsSchema = z.object({ enabled: z.boolean(), time: z.iso.time({ precision: -1 }) })

export type ReminderSettings = z.infer<typeof settingsSchema>

const DEFAULTS: ReminderSettings = { enabled: false, time: '08:00' }

export const reminderDisk = DeviceStorage.on(keyValueStore).folder('reminders')

interface ReminderState {
  /** Whose settings these are. Undefined until they have been read. */
  userId?: string
  settings: ReminderSettings
  /** The phone does not allow the app to notify. */
  refused: boolean
  /** Why the last attempt to schedule failed. */
  failure?: string
}

export const useReminderState = create<ReminderState>(() => ({
  settings: DEFAULTS,
  refused: false,
}))

export function forgetSettings(): void {
  useReminderState.setState(useReminderState.getInitialState(), true)
}

export async function loadSettings(userId: string): Promise<void> {
  const [stored] = await reminderDisk.read([userId])
  const settings = settingsSchema.safeParse(stored).data ?? DEFAULTS
  useReminderState.setState({ userId, settings, refused: false })
}

export async function saveSettings(changed: Partial<ReminderSettings>): Promise<void> {
  const { userId, settings: before } = useReminderState.getState()
  if (!userId) return
  const settings = { ...before, ...changed }
  await reminderDisk.write([[userId, settings]])
  useReminderState.setState({ settings })
}
