import { type DealFile, type DealMatch, matchReason } from '@agent-deal/shared'
import { FlashList } from '@shopify/flash-list'
import { type ReactElement, useCallback } from 'react'
import { OnceKnown, useRecordListProps } from '@/features/saving'
import { useToday } from '@/hooks'
import { DealRow } from './DealRow'

type Entry = DealFile | DealMatch

interface DealListProps {
  entries: readonly Entry[]
  /** What the list is showing. It returns to its top when this changes. */
  showing: string
  showStage?: boolean
  empty: ReactElement
}

const fileOf = (entry: Entry) => ('file' in entry ? entry.file : entry)
const keyOf = (entry: Entry) => fileOf(entry).id

export function DealList({ entries, showing, showStage, empty }: DealListProps) {
  const today = useToday()

  const renderItem = useCallback(
    ({ item }: { item: Entry }) => (
      <DealRow
        file={fileOf(item)}
        today={today}
        showStage={showStage}
        reason={'file' in item ? matchReason(item) : null}
      />
    ),
    [today, showStage],
  )

  return (
    <FlashList
      {...useRecordListProps<Entry>(showing)}
      data={entries}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListEmptyComponent={<OnceKnown>{empty}</OnceKnown>}
      keyboardShouldPersistTaps="handled"
    />
  )
}
