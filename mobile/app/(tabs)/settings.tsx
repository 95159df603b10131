import { Screen } from '@/components/ui'

export default function SettingsTab() {
  return <Screen title="Settings" />
}
