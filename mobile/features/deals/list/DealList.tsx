import { type DealFile, type DealMatch, matchReason } from '@agent-deal/shared'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react'
import { RefreshControl } from 'react-native'
import { screenStyles, useColors } from '@/components/ui'
import { OnceKnown } from '@/features/saving'
import { useToday } from '@/hooks'
import { records } from '@/stores'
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

// Otherwise a deal that moves to the top would land above the visible rows.
const FOLLOW_THE_ORDER = { disabled: true }

export function DealList({ entries, showing, showStage, empty }: DealListProps) {
  const today = useToday()
  const colors = useColors()
  const list = useRef<FlashListRef<Entry>>(null)
  const shown = useRef(showing)
  const [refreshing, setRefreshing] = useState(false)

  useEffect(() => {
    if (shown.current !== showing) list.current?.scrollToOffset({ offset: 0, animated: false })
    shown.current = showing
  }, [showing])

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

  async function refresh() {
    setRefreshing(true)
    await records.sync()
    setRefreshing(false)
  }

  return (
    <FlashList
      ref={list}
      data={entries}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListEmptyComponent={<OnceKnown>{empty}</OnceKnown>}
      contentContainerStyle={screenStyles.list}
      maintainVisibleContentPosition={FOLLOW_THE_ORDER}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
        />
      }
    />
  )
}
