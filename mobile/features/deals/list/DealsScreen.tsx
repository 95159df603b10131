import {
  type DealFile,
  dealsInStage,
  everyDealInOrder,
  type OpenStage,
  searchDeals,
  searchWords,
  stageSegments,
} from '@agent-deal/shared'
import { router } from 'expo-router'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, EmptyState, IconButton, Screen, Segments } from '@/components/ui'
import { spacing } from '@/constants'
import { useToday } from '@/hooks'
import { useRecords } from '@/stores'
import { useDealsView } from '../dealsView'
import { DealList } from './DealList'
import { SearchBox } from './SearchBox'

const SEGMENT_LABELS: Record<OpenStage, string> = {
  listing: 'Listings',
  contract: 'Contracts',
  closing: 'Closings',
}

const EMPTY_SEGMENTS: Record<OpenStage, { title: string; message: string }> = {
  listing: { title: 'No listings', message: 'Homes that you have on the market show here.' },
  contract: { title: 'No contracts', message: 'Accept an offer, or add a deal under contract.' },
  closing: { title: 'No closings', message: 'Move a contract here when it is clear to close.' },
}

const NO_FILES: readonly DealFile[] = []

const addDeal = () => router.navigate('/deals/new')

export function DealsScreen() {
  return (
    <Screen
      title="Deals"
      scroll={false}
      actions={
        <>
          <Button
            small
            variant="ghost"
            label="Past deals"
            style={styles.past}
            onPress={() => router.navigate('/deals/past')}
          />
          <IconButton filled icon="plus" label="Add deal" onPress={addDeal} />
        </>
      }
    >
      <ChosenDeals />
    </Screen>
  )
}

/** The deals of one stage, or those that match the search. */
function ChosenDeals() {
  const today = useToday()
  const segment = useDealsView((view) => view.segment)
  const [query, setQuery] = useState('')
  const searching = searchWords(query).length > 0
  const active = useRecords((state) => state.files.active())
  const searched = useRecords((state) => (searching ? state.files.all() : NO_FILES))
  const hasNoDeals = useRecords((state) => active.length === 0 && state.files.all().length === 0)

  const segments = useMemo(
    () =>
      stageSegments(active, today).map(({ stage, ...marks }) => ({
        value: stage,
        label: SEGMENT_LABELS[stage],
        ...marks,
      })),
    [active, today],
  )
  const inSegment = useMemo(() => dealsInStage(active, segment), [active, segment])
  const inOrder = useMemo(() => everyDealInOrder(searched), [searched])
  const matches = useMemo(() => searchDeals(inOrder, query), [inOrder, query])

  const empty = searching ? (
    <EmptyState
      icon="search"
      title="No deals match"
      message="Search looks at addresses, cities, notes and task titles, in past deals too."
    />
  ) : (
    <EmptyState
      icon="house"
      {...(hasNoDeals
        ? { title: 'No deals yet. Add your first listing.' }
        : EMPTY_SEGMENTS[segment])}
      action={{ label: `Add a ${segment}`, onPress: addDeal }}
    />
  )

  return (
    <>
      <View style={styles.controls}>
        <SearchBox onQuery={setQuery} />
        {!searching && (
          <Segments
            label="Stage"
            segments={segments}
            value={segment}
            onChange={(stage) => useDealsView.setState({ segment: stage })}
          />
        )}
      </View>
      <DealList
        entries={searching ? matches : inSegment}
        showing={`${segment} ${query}`}
        showStage={searching}
        empty={empty}
      />
    </>
  )
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  past: { maxWidth: '40%', paddingHorizontal: 12 },
})
