import type { DealFile } from '@agent-deal/shared'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { EmptyState, Screen } from '@/components/ui'
import { useDealFile } from '@/stores'
import { OnceKnown } from './OnceKnown'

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
      <OnceKnown>
        <EmptyState
          icon="house"
          title="This deal isn't here"
          message="It may have been deleted on another device."
          action={{ label: 'Go to Deals', onPress: () => router.dismissTo('/') }}
        />
      </OnceKnown>
    </Screen>
  )
}
