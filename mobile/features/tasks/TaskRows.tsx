import type { TaskItem } from '@agent-deal/shared'
import { Fragment, useState } from 'react'
import { Divider, ListRow, usePainted } from '@/components/ui'
import { useToday } from '@/hooks'
import { TaskRow } from './TaskRow'

/** More than a contract's checklist, and few enough for any deal to open at once. */
export const TASKS_PER_PAGE = 25

/** About as many as can be in sight when a deal opens. */
const FIRST_PAINT = 5

interface TaskRowsProps {
  items: readonly TaskItem[]
  onMove: (item: TaskItem) => void
}

export function TaskRows({ items, onMove }: TaskRowsProps) {
  const today = useToday()
  const [shown, setShown] = useState(TASKS_PER_PAGE)
  const painted = usePainted()
  const hidden = items.length - shown
  return (
    <>
      {items.slice(0, painted ? shown : FIRST_PAINT).map((item, index) => (
        <Fragment key={item.key}>
          {index > 0 && <Divider />}
          <TaskRow item={item} today={today} onMove={onMove} />
        </Fragment>
      ))}
      {painted && hidden > 0 && (
        <>
          <Divider />
          <ListRow
            icon="chevronDown"
            tone="accent"
            title="Show more"
            value={`${hidden} left`}
            onPress={() => setShown(shown * 2)}
          />
        </>
      )}
    </>
  )
}
