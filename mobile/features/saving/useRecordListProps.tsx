import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, useState } from 'react'
import { RefreshControl } from 'react-native'
import { ListCell, screenStyles, useColors } from '@/components/ui'
import { records } from '@/stores'

// Otherwise a row that moves to the top would land above the visible ones.
const FOLLOW_THE_ORDER = { disabled: true }

/** About a row each way. Every row drawn ahead is redrawn when the list changes. */
const DRAW_AHEAD = 100

/**
 * For a screen's `FlashList` of records: its padding, and pulling down to sync. The list returns
 * to its top when `showing` changes.
 */
export function useRecordListProps<Entry>(showing?: string | number) {
  const list = useRef<FlashListRef<Entry>>(null)
  const shown = useRef(showing)
  const { accent } = useColors()
  const [refreshing, setRefreshing] = useState(false)

  useEffect(() => {
    if (shown.current !== showing) list.current?.scrollToOffset({ offset: 0, animated: false })
    shown.current = showing
  }, [showing])

  async function refresh() {
    setRefreshing(true)
    await records.sync()
    setRefreshing(false)
  }

  return {
    ref: list,
    CellRendererComponent: ListCell,
    drawDistance: DRAW_AHEAD,
    contentContainerStyle: screenStyles.list,
    maintainVisibleContentPosition: FOLLOW_THE_ORDER,
    refreshControl: (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={accent}
        colors={[accent]}
      />
    ),
  }
}
