import { pastDeals } from '@agent-deal/shared'
import { useMemo } from 'react'
import { EmptyState, Screen } from '@/components/ui'
import { useRecords } from '@/stores'
import { DealList } from './DealList'

export function PastDealsScreen() {
  const files = useRecords((state) => state.files.all())
  const past = useMemo(() => pastDeals(files), [files])
  return (
    <Screen back title="Past deals" scroll={false}>
      <DealList
        showStage
        entries={past}
        showing="past"
        empty={
          <EmptyState
            icon="circleCheck"
            title="No past deals"
            message="Deals that you mark closed or withdraw are kept here."
          />
        }
      />
    </Screen>
  )
}
