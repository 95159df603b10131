import {
  addDays,
  type CalendarDate,
  dateWithDayOff,
  type Deal,
  daysBetween,
  describeCountdown,
  type DealFile,
  isDeadline,
  isOpenStage,
  KEY_DATE_NOUNS,
  type Milestone,
  shareableDates,
  shortDate,
  STAGE_MOVES,
  tickDeadline,
  timelineOf,
  unsetContractDates,
  urgencyOf,
} from '@agent-deal/shared'
import { memo, type PropsWithChildren } from 'react'
import { View } from 'react-native'
import { Card, Checkbox, Chip, ListRow, Section, Text, themed, Touchable } from '@/components/ui'
import { sizes, spacing } from '@/constants'
import { saveAtOnce, whenSame } from '@/features/saving'
import { DueChip } from '@/features/tasks'
import { useToday } from '@/hooks'
import { editDates, shareDates } from './dealMenu'

interface TimelineProps {
  file: DealFile
  onTickClosing: () => void
}

export const Timeline = memo(function Timeline({ file, onTickClosing }: TimelineProps) {
  const { deal } = file
  const styles = useStyles()
  const today = useToday()
  const entries = timelineOf(file, today)
  const unset = unsetContractDates(deal).map((field) => KEY_DATE_NOUNS[field])
  const share = () => void shareDates(shareableDates(file) ?? '')
  if (entries.length === 0 && !isOpenStage(deal.stage)) return null
  return (
    <Section
      title="Key dates"
      action={entries.length > 0 ? { label: 'Share dates', onPress: share } : undefined}
    >
      <Card flush>
        {entries.length > 0 && (
          <View style={styles.entries}>
            {entries.map((entry, index) => (
              <Stop
                key={entry === 'today' ? entry : entry.field}
                first={index === 0}
                last={index === entries.length - 1}
              >
                {entry === 'today' ? (
                  <TodayMark today={today} />
                ) : (
                  <MilestoneRow {...{ deal, today, onTickClosing }} milestone={entry} />
                )}
              </Stop>
            ))}
          </View>
        )}
        {(unset.length > 0 || entries.length === 0) && (
          <ListRow
            chevron
            icon="calendar"
            tone="accent"
            title="Add dates"
            subtitle={
              unset.length > 0 ? `Not set: ${unset.join(', ')}` : 'Tasks can follow a key date.'
            }
            style={entries.length > 0 && styles.below}
            onPress={() => editDates(deal.id)}
          />
        )}
      </Card>
    </Section>
  )
}, whenSame('deal'))

/** A row with its stretch of the line that joins the dates. */
function Stop({ first, last, children }: PropsWithChildren<{ first: boolean; last: boolean }>) {
  const styles = useStyles()
  return (
    <View style={styles.stop}>
      <View style={[styles.rail, first && styles.railFirst, last && styles.railLast]} />
      {children}
    </View>
  )
}

function TodayMark({ today }: { today: CalendarDate }) {
  const styles = useStyles()
  return (
    <>
      <View style={styles.marker}>
        <View style={[styles.dot, styles.now]} />
      </View>
      <Text variant="label" tone="accent" style={styles.today}>
        Today · {shortDate(today, today)}
      </Text>
      <View style={styles.todayLine} />
    </>
  )
}

interface MilestoneRowProps {
  deal: Deal
  milestone: Milestone
  today: CalendarDate
  onTickClosing: () => void
}

function MilestoneRow({ deal, milestone, today, onTickClosing }: MilestoneRowProps) {
  const styles = useStyles()
  const { field, label, date, met, item } = milestone
  const canClose = field === 'closingOn' && STAGE_MOVES[deal.stage].includes('closed')

  function tick(checked: boolean) {
    if (!isDeadline(field)) return onTickClosing()
    void saveAtOnce([tickDeadline(deal, field, checked)])
  }

  return (
    <>
      <View style={styles.marker}>
        {canClose || (met !== null && isOpenStage(deal.stage)) ? (
          <>
            <View style={styles.behindBox} />
            <Checkbox label={label} checked={met ?? false} onChange={tick} />
          </>
        ) : (
          <View style={[styles.dot, field === 'closedOn' && styles.closed]} />
        )}
      </View>
      <Touchable
        accessibilityHint="Changes the date"
        onPress={() => editDates(deal.id)}
        style={styles.words}
      >
        <View style={styles.names}>
          <Text variant={item ? 'strong' : 'body'}>{label}</Text>
          <Text variant="small" tone="secondary">
            {dateWithDayOff(date, today)}
          </Text>
        </View>
        {met && <Chip label="Met" tone="success" />}
        {item &&
          (date > addDays(today, 1) ? (
            <Chip
              label={`In ${describeCountdown(daysBetween(today, date))}`}
              tone={urgencyOf(item, today) === 'soon' ? 'warning' : 'secondary'}
            />
          ) : (
            <DueChip item={item} today={today} />
          ))}
      </Touchable>
    </>
  )
}

const RAIL_WIDTH = 2

const useStyles = themed((colors) => ({
  entries: { paddingVertical: spacing.xs, paddingLeft: spacing.xs, paddingRight: spacing.md },
  below: { borderTopWidth: 1, borderTopColor: colors.border },
  stop: { flexDirection: 'row', alignItems: 'center' },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: (sizes.touch - RAIL_WIDTH) / 2,
    width: RAIL_WIDTH,
    backgroundColor: colors.outline,
    opacity: 0.4,
  },
  railFirst: { top: '50%' },
  railLast: { bottom: '50%' },
  marker: { width: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  behindBox: { position: 'absolute', width: 28, height: 28, backgroundColor: colors.card },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.outline },
  now: { backgroundColor: colors.accent },
  closed: { backgroundColor: colors.success },
  today: { flexShrink: 1, paddingVertical: 6 },
  todayLine: { flex: 1, height: 1, marginLeft: spacing.sm, backgroundColor: colors.accent },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: 6,
  },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
}))
