import { SettingsScreen } from '@/features/account'

export default function SettingsTab() {
  return <SettingsScreen />
}
