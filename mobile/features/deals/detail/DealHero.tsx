import {
  type CalendarDate,
  daysToClosing,
  type Deal,
  type DealFile,
  describeCountdown,
  formatMoney,
  shownPrice,
  SOON_DAYS,
} from '@agent-deal/shared'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, type Figure, Figures, Section, Text } from '@/components/ui'
import { spacing } from '@/constants'
import { useToday } from '@/hooks'
import { StageChip } from '../StageChip'

function figuresOf({ deal, tasks }: DealFile, today: CalendarDate): Figure[] {
  const price = shownPrice(deal)
  const days = daysToClosing(deal, today)
  const done = tasks.filter((task) => task.done).length
  const figures: (Figure | false)[] = [
    price !== null && {
      label: deal.contractPrice === null ? 'List price' : 'Contract price',
      value: formatMoney(price),
    },
    days !== null && {
      label: days > 0 ? 'Closes in' : 'Closing',
      value: describeCountdown(days),
      tone: days < 0 ? 'danger' : days <= SOON_DAYS ? 'warning' : undefined,
    },
    tasks.length > 0 && {
      label: 'Tasks done',
      value: `${done} of ${tasks.length}`,
      tone: done === tasks.length ? 'success' : undefined,
    },
  ]
  return figures.filter((figure) => figure !== false)
}

export function DealHero({ file }: { file: DealFile }) {
  const figures = figuresOf(file, useToday())
  return (
    <>
      <Place deal={file.deal} />
      {figures.length > 0 && <Figures figures={figures} />}
    </>
  )
}

const Place = memo(function Place({ deal: { address, city, stage } }: { deal: Deal }) {
  return (
    <View style={styles.hero}>
      <Text variant={address.length > LONG_ADDRESS ? 'title' : 'hero'} role="heading" selectable>
        {address}
      </Text>
      <View style={styles.byline}>
        <StageChip stage={stage} />
        {city !== '' && (
          <Text tone="secondary" style={styles.city}>
            {city}
          </Text>
        )}
      </View>
    </View>
  )
})

export const DealNote = memo(function DealNote({ note }: { note: string }) {
  if (note === '') return null
  return (
    <Section title="Note">
      <Card>
        <Text selectable>{note}</Text>
      </Card>
    </Section>
  )
})

const LONG_ADDRESS = 40

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  city: { flex: 1 },
})
