import { useState } from 'react'
import { RefreshControl } from 'react-native'
import { screenStyles, useColors } from '@/components/ui'
import { records } from '@/stores'

// Otherwise a row that moves to the top would land above the visible ones.
const FOLLOW_THE_ORDER = { disabled: true }

/** About a row each way. Every row drawn ahead is redrawn when the list changes. */
const DRAW_AHEAD = 100

/** For a screen's `FlashList` of records: its padding, and pulling down to sync. */
export function useRecordListProps() {
  const { accent } = useColors()
  const [refreshing, setRefreshing] = useState(false)

  async function refresh() {
    setRefreshing(true)
    await records.sync()
    setRefreshing(false)
  }

  return {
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
