import {
  addTask,
  type DealFile,
  editedTaskFields,
  findRow,
  putTask,
  type Task,
  taskFormSchema,
  type TaskValues,
  typedTaskOf,
} from '@agent-deal/shared'
import {
  CheckboxField,
  FormError,
  FormScreen,
  goBack,
  IconButton,
  Notice,
  submitWith,
  Text,
  TextField,
  useLeaveGuard,
  useSchemaForm,
} from '@/components/ui'
import { holdForUndo } from '@/features/saving'
import { useToday } from '@/hooks'
import { newId, records } from '@/stores'
import { DueFields } from './DueFields'
import { deleteTask, taskMove } from './taskActions'

interface TaskFormProps {
  file: DealFile
  /** What the fields start with. */
  draft: TaskValues
  /** The stored task as it was when the form opened. Absent for a new one. */
  opened?: Task
}

export function TaskForm({ file, draft, opened }: TaskFormProps) {
  const { deal } = file
  const today = useToday()
  const form = useSchemaForm(taskFormSchema, typedTaskOf(draft, deal))
  const { control, formState } = form
  const allowLeaving = useLeaveGuard(formState.isDirty || (!opened && draft.title !== ''))
  const current = opened && findRow(file, 'tasks', opened.id)
  const dealPath = `/deals/${file.id}` as const

  function leave() {
    allowLeaving()
    goBack(dealPath)
  }

  async function store(values: TaskValues) {
    if (!opened || !current)
      return records.save([addTask({ id: newId(), dealId: file.id }, values)])
    const changed = editedTaskFields(opened, values, deal)
    // Dropping a rule is an edit of its own, so that undoing it keeps what else was typed.
    const { dueOn = null, dueRule, ...others } = changed
    const dropsRule = dueRule === null && current.dueRule !== null
    const fields = dropsRule ? others : changed
    if (Object.keys(fields).length > 0) await records.save([putTask(opened, fields)])
    if (dropsRule) await holdForUndo(taskMove(current, dueOn, today))
  }

  const save = submitWith(form, (values) => store(values).then(leave))

  return (
    <FormScreen
      title={opened ? 'Edit task' : 'New task'}
      back={dealPath}
      onSave={save}
      saving={formState.isSubmitting}
      footer={<FormError control={control} />}
      actions={
        current && (
          <IconButton
            icon="trash"
            tone="danger"
            label="Delete task"
            onPress={() => {
              leave()
              deleteTask(current)
            }}
          />
        )
      }
    >
      <Text tone="secondary" numberOfLines={2}>
        {deal.address}
      </Text>
      {opened && !current && (
        <Notice tone="warning" message="This task was deleted. Saving adds it as a new one." />
      )}
      <TextField control={control} name="title" label="Title" autoFocus={draft.title === ''} />
      {opened && <CheckboxField control={control} name="done" label="Done" />}
      <DueFields form={form} deal={deal} openedRule={draft.dueRule} />
      <TextField control={control} name="note" label="Note" kind="multiline" />
    </FormScreen>
  )
}
