import { type CalendarDate, type Item, tickDeadline } from '@agent-deal/shared'
import { router } from 'expo-router'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, IconButton, useCardStyles } from '@/components/ui'
import { sizes, spacing } from '@/constants'
import { saveWithUndo } from '@/features/saving'
import { ItemRow, sameItem, tickTaskItem } from '@/features/tasks'

interface AgendaItemRowProps {
  item: Item
  today: CalendarDate
  /** Opens a sheet: a task's to move it, a closing's to mark the deal closed. */
  onSheet: (item: Item) => void
}

export const AgendaItemRow = memo(
  function AgendaItemRow({ item, today, onSheet }: AgendaItemRowProps) {
    const { deal } = item

    function tick() {
      if (item.type === 'task') return tickTaskItem(item, true)
      if (item.keyDate === 'closingOn') return onSheet(item)
      void saveWithUndo({
        changes: [tickDeadline(deal, item.keyDate, true)],
        message: `${item.title} met: ${deal.address}`,
      })
    }

    return (
      <View style={[useCardStyles().card, styles.card]}>
        <ItemRow
          item={item}
          today={today}
          detail={deal.address}
          onTick={tick}
          onOpen={() => router.navigate(`/deals/${deal.id}`)}
          trailing={
            item.type === 'task' ? (
              <IconButton
                icon="calendarClock"
                tone="secondary"
                label={`Move ${item.title}`}
                onPress={() => onSheet(item)}
              />
            ) : (
              <View style={styles.flag}>
                <Icon name="flag" tone="accent" />
              </View>
            )
          }
        />
      </View>
    )
  },
  (a, b) => sameItem(a.item, b.item) && a.today === b.today && a.onSheet === b.onSheet,
)

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  flag: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
})
