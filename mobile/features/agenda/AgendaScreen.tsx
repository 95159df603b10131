import {
  AGENDA_GROUP_LABELS,
  type AgendaHeading,
  type AgendaRow,
  agendaRows,
  createAgendaOrder,
  type Item,
} from '@agent-deal/shared'
import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import { useCallback, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { EmptyState, Screen, TapShield, Text } from '@/components/ui'
import { spacing } from '@/constants'
import { MarkClosedSheet } from '@/features/deals'
import { OnceKnown, useRecordListProps } from '@/features/saving'
import { MoveSheet } from '@/features/tasks'
import { useToday } from '@/hooks'
import { useDealFile, useRecords } from '@/stores'
import { AgendaItemRow } from './AgendaItemRow'

const keyOf = (row: AgendaRow) => row.key
const typeOf = (row: AgendaRow) => row.type

export function AgendaScreen() {
  const today = useToday()
  const files = useRecords((state) => state.files.active())
  const [inOrder] = useState(createAgendaOrder)
  const rows = useMemo(() => agendaRows(inOrder(files), today), [inOrder, files, today])
  const [chosen, setChosen] = useState<Item>()

  const renderItem = useCallback(
    ({ item: row }: { item: AgendaRow }) =>
      row.type === 'heading' ? (
        <GroupHeading heading={row} />
      ) : (
        <AgendaItemRow item={row} today={today} onSheet={setChosen} />
      ),
    [today],
  )

  return (
    <Screen title="Agenda" scroll={false}>
      <FlashList
        {...useRecordListProps<AgendaRow>()}
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        ListEmptyComponent={NothingDue}
      />
      <TapShield checkboxesOnly key={rows.length} />
      {chosen && <ItemSheet item={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  )
}

function ItemSheet({ item, onClose }: { item: Item; onClose: () => void }) {
  const file = useDealFile(item.deal.id)
  if (item.type === 'task') return <MoveSheet item={item} onClose={onClose} />
  return file && <MarkClosedSheet file={file} onClose={onClose} />
}

function GroupHeading({ heading: { key, count } }: { heading: AgendaHeading }) {
  return (
    <Text
      variant="label"
      tone={key === 'overdue' ? 'danger' : undefined}
      role="heading"
      aria-level={2}
      style={styles.heading}
    >
      {`${AGENDA_GROUP_LABELS[key]} · ${count}`}
    </Text>
  )
}

function NothingDue() {
  return (
    <OnceKnown>
      <EmptyState
        icon="calendarCheck"
        title="Nothing is due"
        message="The tasks and key dates of all your deals show here."
        action={{ label: 'Go to Deals', onPress: () => router.navigate('/') }}
      />
    </OnceKnown>
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingTop: 12, paddingBottom: spacing.sm },
})
