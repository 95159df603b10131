import { BLANK_TASK } from '@agent-deal/shared'
import { useLocalSearchParams } from 'expo-router'
import { WithDeal, WithRow } from '@/features/saving'
import { TaskForm } from './TaskForm'

type Params = { id: string; taskId?: string; title?: string; dueOn?: string }

/** Without a `taskId` it adds a task, starting from whatever was typed in quick add. */
export function TaskEditScreen() {
  const { id, taskId, title = '', dueOn = null } = useLocalSearchParams<Params>()
  return (
    <WithDeal isForm id={id}>
      {(file) =>
        taskId ? (
          <WithRow file={file} kind="tasks" id={taskId}>
            {(task) => <TaskForm key={task.id} file={file} draft={task} opened={task} />}
          </WithRow>
        ) : (
          <TaskForm file={file} draft={{ ...BLANK_TASK, title, dueOn }} />
        )
      }
    </WithDeal>
  )
}
