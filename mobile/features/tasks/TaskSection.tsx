import {
  type DealFile,
  doneItemsOf,
  isOpenStage,
  openItemsOf,
  type TaskItem,
} from '@agent-deal/shared'
import { useState } from 'react'
import { Card, Divider, Icon, ListRow, Section, Text } from '@/components/ui'
import { ChecklistSheet } from './ChecklistSheet'
import { MoveSheet } from './MoveSheet'
import { QuickAdd } from './QuickAdd'
import { TaskRows, TASKS_PER_PAGE } from './TaskRows'

export function TaskSection({ file }: { file: DealFile }) {
  const [moving, setMoving] = useState<TaskItem>()
  const [choosing, setChoosing] = useState(false)
  const [showsDone, setShowsDone] = useState(false)
  const open = openItemsOf(file).filter((item) => item.type === 'task')
  const doneCount = file.tasks.length - open.length
  const addUsual = { label: 'Add usual tasks', onPress: () => setChoosing(true) }

  return (
    <Section title="Tasks" action={isOpenStage(file.deal.stage) ? addUsual : undefined}>
      {/* Above the list, so that a new task never pushes it under the keyboard. */}
      <QuickAdd dealId={file.id} confirms={open.length >= TASKS_PER_PAGE} />
      {open.length > 0 ? (
        <Card flush>
          <TaskRows items={open} onMove={setMoving} />
        </Card>
      ) : (
        <Card>
          <Text tone="secondary">
            {doneCount > 0 ? 'Every task is done.' : 'No tasks yet. Type the next thing to do.'}
          </Text>
        </Card>
      )}
      {doneCount > 0 && (
        <Card flush>
          <ListRow
            title={`Done (${doneCount})`}
            tone="secondary"
            aria-expanded={showsDone}
            trailing={<Icon name={showsDone ? 'chevronUp' : 'chevronDown'} />}
            onPress={() => setShowsDone(!showsDone)}
          />
          {showsDone && (
            <>
              <Divider />
              <TaskRows items={doneItemsOf(file)} onMove={setMoving} />
            </>
          )}
        </Card>
      )}
      {moving && <MoveSheet item={moving} onClose={() => setMoving(undefined)} />}
      {choosing && <ChecklistSheet file={file} onClose={() => setChoosing(false)} />}
    </Section>
  )
}
