import { SettingsScreen } from '@/features/account'
import { RemindersSection } from '@/features/reminders'

export default function SettingsTab() {
  return (
    <SettingsScreen>
      <RemindersSection />
    </SettingsScreen>
  )
}
