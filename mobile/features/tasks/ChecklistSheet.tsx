import {
  addUsualTasks,
  type CalendarDate,
  type ChecklistEntry,
  checklistFor,
  checklistStages,
  countOf,
  dateWithDayOff,
  type DealFile,
  describeRule,
  describeWaitingRule,
  likelySide,
  SIDE_LABELS,
  SIDES,
  STAGE_LABELS,
} from '@agent-deal/shared'
import { useState } from 'react'
import { Button, Checkbox, Section, Segments, Sheet, Text } from '@/components/ui'
import { saveWithUndo } from '@/features/saving'
import { useToday } from '@/hooks'
import { newId } from '@/stores'

const SIDE_SEGMENTS = SIDES.map((value) => ({ value, label: SIDE_LABELS[value] }))
const STANDING_WORDS = { doneBefore: 'Done before', datePassed: 'Date has passed' }

export function ChecklistSheet({ file, onClose }: { file: DealFile; onClose: () => void }) {
  const today = useToday()
  const [side, setSide] = useState(() => likelySide(file))
  const [ticks, setTicks] = useState<Record<string, boolean>>({})
  const entries = checklistFor(file, side, today)
  const isTicked = ({ title, standing }: ChecklistEntry) => ticks[title] ?? standing === 'new'
  const chosen = entries.filter(isTicked)

  function tick(changed: ChecklistEntry[], ticked: boolean) {
    setTicks({ ...ticks, ...Object.fromEntries(changed.map(({ title }) => [title, ticked])) })
  }

  function add() {
    onClose()
    void saveWithUndo({
      changes: addUsualTasks(file.id, chosen, newId),
      message: `Added ${countOf(chosen.length, 'task')}`,
    })
  }

  return (
    <Sheet
      title="Usual tasks"
      onClose={onClose}
      footer={
        entries.length > 0 && (
          <Button
            label={`Add ${countOf(chosen.length, 'task')}`}
            disabled={chosen.length === 0}
            onPress={add}
          />
        )
      }
    >
      <Segments label="Your side" segments={SIDE_SEGMENTS} value={side} onChange={setSide} />
      <Text variant="small" tone="secondary">
        {entries.length > 0
          ? 'These dates are starting points. Check them against the contract.'
          : 'This deal already has all of these tasks.'}
      </Text>
      {checklistStages(file.deal.stage).map((stage) => {
        const listed = entries.filter((entry) => entry.stage === stage)
        if (listed.length === 0) return null
        const allTicked = listed.every(isTicked)
        const label = allTicked ? 'Untick all' : 'Tick all'
        const action = {
          label,
          'aria-label': `${label} in ${STAGE_LABELS[stage]}`,
          onPress: () => tick(listed, !allTicked),
        }
        return (
          <Section key={stage} title={STAGE_LABELS[stage]} action={action}>
            {listed.map((entry) => (
              <Checkbox
                key={entry.title}
                showLabel
                label={entry.title}
                checked={isTicked(entry)}
                onChange={(ticked) => tick([entry], ticked)}
              >
                <EntryDate entry={entry} today={today} />
              </Checkbox>
            ))}
          </Section>
        )
      })}
    </Sheet>
  )
}

function EntryDate({ entry, today }: { entry: ChecklistEntry; today: CalendarDate }) {
  const { dueOn, dueRule, standing } = entry
  return (
    <Text variant="small" tone="secondary">
      {standing !== 'new' && (
        <Text variant="smallStrong" tone="warning">{`${STANDING_WORDS[standing]} · `}</Text>
      )}
      {dueOn
        ? `${dateWithDayOff(dueOn, today)} · ${describeRule(dueRule)}`
        : describeWaitingRule(dueRule)}
    </Text>
  )
}
