import { BLANK_TASK, type DealFile, findRow } from '@agent-deal/shared'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { EmptyState, goBack, Screen } from '@/components/ui'
import { WithDeal } from '@/features/saving'
import { TaskForm } from './TaskForm'

type Params = { id: string; taskId?: string; title?: string; dueOn?: string }

/** Without a `taskId` it adds a task, starting from whatever was typed in quick add. */
export function TaskEditScreen() {
  const { id, taskId, title = '', dueOn = null } = useLocalSearchParams<Params>()
  return (
    <WithDeal id={id}>
      {(file) =>
        taskId ? (
          <StoredTask key={taskId} file={file} taskId={taskId} />
        ) : (
          <TaskForm file={file} draft={{ ...BLANK_TASK, title, dueOn }} />
        )
      }
    </WithDeal>
  )
}

/** Holds on to the task as it first saw it, so that a sync can't disturb the form. */
function StoredTask({ file, taskId }: { file: DealFile; taskId: string }) {
  const current = findRow(file, 'tasks', taskId)
  const [opened, setOpened] = useState(current)
  if (current && !opened) setOpened(current)
  if (opened) return <TaskForm file={file} draft={opened} opened={opened} />

  const dealPath = `/deals/${file.id}` as const
  return (
    <Screen title="Task" back={dealPath}>
      <EmptyState
        icon="listChecks"
        title="This task is gone"
        message="It was deleted, here or on another device."
        action={{ label: 'Go back', onPress: () => goBack(dealPath) }}
      />
    </Screen>
  )
}
