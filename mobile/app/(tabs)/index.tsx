import { Screen } from '@/components/ui'

export default function DealsTab() {
  return <Screen title="Deals" />
}
