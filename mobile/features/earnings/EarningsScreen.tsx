import {
  type EarningsLine,
  earningsYears,
  formatMoney,
  yearEarnings,
  type YearEarnings,
  yearOf,
} from '@agent-deal/shared'
import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { EmptyState, Figures, Screen, Section, Segments } from '@/components/ui'
import { spacing } from '@/constants'
import { OnceKnown, useRecordListProps } from '@/features/saving'
import { useToday } from '@/hooks'
import { useRecords, useSession } from '@/stores'
import { EarningsRow } from './EarningsRow'

/** A group's title, or one of its deals. */
type Entry = string | EarningsLine

function entriesOf({ earnedLines, pendingLines, otherYearLines }: YearEarnings): Entry[] {
  const groups: [string, EarningsLine[]][] = [
    ['Under contract', pendingLines],
    ['Closed', earnedLines],
    ['Closing in another year', otherYearLines],
  ]
  return groups.flatMap(([title, lines]) => (lines.length > 0 ? [title, ...lines] : []))
}

const keyOf = (entry: Entry) => (typeof entry === 'string' ? entry : entry.deal.id)
const typeOf = (entry: Entry) => typeof entry
const renderEntry = ({ item }: { item: Entry }) =>
  typeof item === 'string' ? (
    <View style={styles.heading}>
      <Section title={item} />
    </View>
  ) : (
    <EarningsRow line={item} />
  )

export function EarningsScreen() {
  const today = useToday()
  const [picked, setPicked] = useState<number>()
  const year = picked ?? yearOf(today)
  const years = earningsYears(today).map((each) => ({ value: each, label: `${each}` }))
  return (
    <Screen title="Earnings" scroll={false}>
      <View style={styles.picker}>
        <Segments label="Year" segments={years} value={year} onChange={setPicked} />
      </View>
      {/* Figures from only part of the deals would be wrong. */}
      <OnceKnown>
        <YearList year={year} today={today} />
      </OnceKnown>
    </Screen>
  )
}

function YearList({ year, today }: { year: number; today: string }) {
  const listProps = useRecordListProps<Entry>(year)
  const files = useRecords((state) => state.files.all())
  const user = useSession((state) => state.user)
  const brokerage = useSession((state) => state.brokerage)
  const earnings = useMemo(() => {
    const deals = files.map(({ deal }) => deal)
    return user && brokerage && yearEarnings(deals, { user, brokerage }, year, today)
  }, [files, user, brokerage, year, today])
  if (!earnings) return null

  return (
    <FlashList
      {...listProps}
      data={entriesOf(earnings)}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderEntry}
      ListHeaderComponentStyle={styles.figures}
      ListHeaderComponent={
        <Figures
          large
          figures={[
            { label: 'Earned', value: formatMoney(earnings.earned), tone: 'success' },
            { label: 'Pending', value: formatMoney(earnings.pending) },
          ]}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon="wallet"
          title="Close or go under contract on a deal to see earnings."
          action={{ label: 'Go to Deals', onPress: () => router.navigate('/') }}
        />
      }
    />
  )
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  figures: { marginBottom: spacing.sm },
  heading: { paddingBottom: spacing.sm },
})
