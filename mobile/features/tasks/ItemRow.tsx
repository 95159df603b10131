import { type CalendarDate, type Item, spokenItem } from '@agent-deal/shared'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Checkbox, Text, Touchable } from '@/components/ui'
import { sizes, spacing } from '@/constants'
import { DueChip } from './DueChip'

interface ItemRowProps {
  item: Item
  today: CalendarDate
  /** Beside the due date: the task's rule, or the deal's address. */
  detail?: string
  /** A line of the task's note. */
  note?: string
  onTick: (done: boolean) => void
  onOpen: () => void
  trailing?: ReactNode
}

/** A task or key date, with its checkbox. */
export function ItemRow({ item, today, detail, note, onTick, onOpen, trailing }: ItemRowProps) {
  const done = item.type === 'task' && item.task.done
  return (
    <View style={styles.row}>
      <Checkbox label={item.title} checked={done} onChange={onTick} />
      <Touchable
        aria-label={[spokenItem(item, today), detail].filter(Boolean).join(', ')}
        onPress={onOpen}
        style={styles.words}
      >
        <Text
          variant={item.type === 'keyDate' ? 'strong' : 'body'}
          tone={done ? 'secondary' : 'heading'}
          style={done && styles.done}
        >
          {item.title}
        </Text>
        {(item.dueOn !== null || !!detail) && (
          <View style={styles.details}>
            <DueChip item={item} today={today} />
            {!!detail && (
              <Text variant="small" tone="secondary" numberOfLines={2} style={styles.detail}>
                {detail}
              </Text>
            )}
          </View>
        )}
        {!!note && (
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {note}
          </Text>
        )}
      </Touchable>
      {trailing}
    </View>
  )
}

/** Items are made anew whenever their deal changes, so rows compare what they show instead. */
export function sameItem(a: Item, b: Item): boolean {
  const source = (item: Item) => (item.type === 'task' ? item.task : item.key)
  return source(a) === source(b) && a.dueOn === b.dueOn && a.deal.address === b.deal.address
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', padding: spacing.xs },
  words: { flex: 1, gap: spacing.xs, minHeight: sizes.touch, paddingTop: 11, paddingBottom: 7 },
  done: { textDecorationLine: 'line-through' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  detail: { maxWidth: '100%' },
})
