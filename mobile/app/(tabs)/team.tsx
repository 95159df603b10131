import { Screen } from '@/components/ui'

export default function TeamTab() {
  return <Screen title="Team" />
}
