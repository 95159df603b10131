import { addTask, quickDates, taskFields } from '@agent-deal/shared'
import { router, useIsFocused } from 'expo-router'
import { memo, useRef, useState } from 'react'
import type { TextInput } from 'react-native'
import { ChoiceChips, IconButton, Input, Notice, showToast, useLeaveGuard } from '@/components/ui'
import { useToday } from '@/hooks'
import { newId, records } from '@/stores'

interface QuickAddProps {
  dealId: string
  /** For a list so long that the new task may land out of sight. */
  confirms: boolean
}

export const QuickAdd = memo(function QuickAdd({ dealId, confirms }: QuickAddProps) {
  const input = useRef<TextInput>(null)
  const [typed, setTyped] = useState('')
  // By its label, so that "Today" still means today after midnight.
  const [when, setWhen] = useState<string | null>(null)
  const [started, setStarted] = useState(false)
  const [problem, setProblem] = useState<string>()
  const dates = quickDates(useToday())
  const dueOn = dates.find(({ label }) => label === when)?.date ?? null
  const hasText = typed.trim() !== ''
  useLeaveGuard(useIsFocused() && hasText)

  function clear() {
    setTyped('')
    setWhen(null)
    setProblem(undefined)
  }

  async function add() {
    input.current?.focus()
    if (!hasText) return
    const { data: title, error } = taskFields.title.safeParse(typed)
    if (error) return setProblem(error.issues[0]?.message)
    // Cleared before the save ends, since a quick typist has already begun the next one.
    clear()
    try {
      await records.save([addTask({ id: newId(), dealId }, { title, dueOn })])
      if (confirms) showToast({ message: `Added: ${title}` })
    } catch (failure) {
      setTyped((since) => (since ? `${typed}; ${since}` : typed))
      setWhen(when)
      setProblem((failure as Error).message)
    }
  }

  function continueInForm() {
    router.navigate({
      pathname: '/deals/[id]/tasks/new',
      params: { id: dealId, ...(hasText && { title: typed }), ...(dueOn && { dueOn }) },
    })
    clear()
  }

  return (
    <>
      <Input
        ref={input}
        label="New task"
        placeholder="Add a task"
        value={typed}
        invalid={!!problem}
        returnKeyType="done"
        submitBehavior="submit"
        // The browser build knows only the older name for `submitBehavior`.
        blurOnSubmit={false}
        onFocus={() => setStarted(true)}
        onChangeText={(text) => {
          setTyped(text)
          setProblem(undefined)
        }}
        onSubmitEditing={add}
        trailing={
          <>
            <IconButton
              icon="calendar"
              tone="secondary"
              label="Add with another date or a note"
              onPress={continueInForm}
            />
            <IconButton icon="plus" tone="accent" label="Add task" onPress={add} />
          </>
        }
      />
      {!!problem && <Notice tone="danger" message={problem} />}
      {(started || hasText) && (
        <ChoiceChips
          label="Due"
          choices={dates.map(({ label }) => ({ label, value: label }))}
          value={when}
          onChange={(label) => {
            setWhen(label === when ? null : label)
            input.current?.focus()
          }}
        />
      )}
    </>
  )
})
