import type { DealFile } from '@agent-deal/shared'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui'
import { records, useDealFile, useRecords } from '@/stores'

interface WithDealProps {
  id: string
  children: (file: DealFile) => ReactNode
}

/** Shows a deal's screen once the deal is on the device, and says why when it is not. */
export function WithDeal({ id, children }: WithDealProps) {
  const file = useDealFile(id)
  if (file) return children(file)
  return (
    <Screen back>
      <MissingDeal />
    </Screen>
  )
}

function MissingDeal() {
  const hasEverything = useRecords(({ loaded, syncedAt }) => loaded === 'all' && syncedAt !== null)
  const failure = useRecords(({ loadError, problem }) => loadError ?? problem?.message)
  if (hasEverything) {
    return (
      <EmptyState
        icon="house"
        title="This deal isn't here"
        message="It may have been deleted on another device."
        action={{ label: 'Go to Deals', onPress: () => router.dismissTo('/') }}
      />
    )
  }
  return failure ? (
    <ErrorState message={failure} onRetry={() => void records.sync()} />
  ) : (
    <LoadingState />
  )
}
