import { countOf, type Task } from '@agent-deal/shared'
import type { PropsWithChildren } from 'react'
import { Button, Notice, Sheet, SwitchRow, TapShield, Text } from '@/components/ui'

interface FrameProps extends PropsWithChildren {
  title: string
  address: string
  confirmLabel: string
  saving: boolean
  problem: string | null
  isDirty?: boolean
  onConfirm: () => void
  onClose: () => void
}

export function StageSheetFrame(props: FrameProps) {
  const { address, confirmLabel, saving, problem, onConfirm, children, ...sheet } = props
  const footer = (
    <>
      {problem && <Notice tone="danger" message={problem} />}
      <Button label={confirmLabel} loading={saving} onPress={onConfirm} />
      <Button label="Cancel" variant="secondary" onPress={props.onClose} />
      <TapShield />
    </>
  )
  return (
    <Sheet {...sheet} footer={footer}>
      <Text variant="strong">{address}</Text>
      {children}
    </Sheet>
  )
}

const TITLES_NAMED = 3

interface TaskSwitchProps {
  /** Given "3 tasks". */
  label: (count: string) => string
  tasks: readonly Task[]
  value: boolean
  onChange: (value: boolean) => void
}

/** An offer to do something to a few tasks, which it names. Nothing when there are none. */
export function TaskSwitch({ label, tasks, ...state }: TaskSwitchProps) {
  if (tasks.length === 0) return null
  const named = tasks.slice(0, TITLES_NAMED).map(({ title }) => title)
  const more = tasks.length - named.length
  const hint = [...named, ...(more > 0 ? [`and ${more} more`] : [])].join('\n')
  return <SwitchRow bare label={label(countOf(tasks.length, 'task'))} hint={hint} {...state} />
}
