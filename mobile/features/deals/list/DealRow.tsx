import {
  type CalendarDate,
  type DealFile,
  formatMoney,
  fullDate,
  isOpenStage,
  type Item,
  type MatchReason,
  shownPrice,
  spokenDeal,
  STAGE_LABELS,
  summarizeDeal,
} from '@agent-deal/shared'
import { router } from 'expo-router'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Chip, Icon, Text, Touchable, useCardStyles } from '@/components/ui'
import { spacing } from '@/constants'
import { DueChip } from '@/features/tasks'
import { StageChip } from '../StageChip'

interface DealRowProps {
  file: DealFile
  today: CalendarDate
  /** For lists that mix stages. */
  showStage?: boolean
  reason?: MatchReason | null
}

export const DealRow = memo(function DealRow({ file, today, showStage, reason }: DealRowProps) {
  const { deal } = file
  const { next, alsoDue, datesMissing } = summarizeDeal(file, today)
  const price = shownPrice(deal)
  const closedOn = deal.closedOn && fullDate(deal.closedOn)
  const place = [closedOn, deal.city].filter(Boolean).join(' · ')
  const why = reason && `${reason.source}: ${reason.text}`
  const name = [spokenDeal(file, today), showStage && STAGE_LABELS[deal.stage], closedOn, why]
  return (
    <Touchable
      aria-label={name.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/deals/${deal.id}`)}
      style={[useCardStyles().card, styles.row]}
    >
      <View style={styles.heading}>
        <Text variant="subheading" style={styles.address}>
          {deal.address}
        </Text>
        {price !== null && <Text variant="figureSmall">{formatMoney(price)}</Text>}
      </View>
      {(showStage || place !== '') && (
        <View style={styles.line}>
          {showStage && <StageChip stage={deal.stage} />}
          <Text variant="small" tone="secondary" numberOfLines={2} style={styles.grow}>
            {place}
          </Text>
        </View>
      )}
      {next && <ItemLine item={next} today={today} />}
      {alsoDue.map((item) => (
        <ItemLine key={item.keyDate} item={item} today={today} />
      ))}
      {!next && isOpenStage(deal.stage) && (
        <Text variant="small" tone="secondary" style={styles.item}>
          Nothing due
        </Text>
      )}
      {datesMissing && <Chip label="Dates missing" tone="warning" style={styles.missing} />}
      {!!why && (
        <View style={[styles.line, styles.item]}>
          <Icon name="search" size={14} tone="accent" />
          <Text variant="small" tone="accent" numberOfLines={2} style={styles.grow}>
            {why}
          </Text>
        </View>
      )}
    </Touchable>
  )
})

function ItemLine({ item, today }: { item: Item; today: CalendarDate }) {
  return (
    <View style={[styles.heading, styles.item]}>
      <Text
        variant={item.type === 'keyDate' ? 'smallStrong' : 'small'}
        numberOfLines={2}
        style={styles.title}
      >
        {item.title}
      </Text>
      {item.dueOn !== null && <DueChip item={item} today={today} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 12, gap: 2 },
  // Wraps, so that a long address or large text puts the price or the date on a line of its own.
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
  address: { flexGrow: 1, flexShrink: 1 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
  item: { marginTop: 6 },
  missing: { alignSelf: 'flex-start', marginTop: 6 },
})
