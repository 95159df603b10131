import type { DealFile } from '@agent-deal/shared'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { EmptyState, Notice, Screen } from '@/components/ui'
import { useDealFile } from '@/stores'
import { OnceKnown } from './OnceKnown'

interface WithDealProps {
  id: string
  /** Stays on screen if the deal is deleted meanwhile, so that what was typed can be copied. */
  isForm?: boolean
  children: (file: DealFile) => ReactNode
}

const DELETED = 'This deal was deleted. Copy what you need before you leave.'

/** Shows a deal's screen once the deal is on the device, and says why when it is not. */
export function WithDeal({ id, isForm, children }: WithDealProps) {
  const current = useDealFile(id)
  const [last, setLast] = useState(current)
  if (isForm && current && current !== last) setLast(current)
  const file = current ?? (isForm && last?.id === id ? last : undefined)
  if (file) {
    return (
      <>
        {!current && <Notice banner tone="danger" message={DELETED} />}
        {children(file)}
      </>
    )
  }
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
