import { Screen } from '@/components/ui'

export default function EarningsTab() {
  return <Screen title="Earnings" />
}
