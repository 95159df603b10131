import { prepareSearch } from '@agent-deal/shared'
import { memo, startTransition, useState } from 'react'
import { IconButton, Input } from '@/components/ui'
import { records } from '@/stores'

// Done while the keyboard opens, so that the first key doesn't pay for ten years of deals.
const prepare = () => setTimeout(() => prepareSearch(records.store.getState().files.all()))

/** Shows each key at once, and lets the results follow. */
export const SearchBox = memo(function SearchBox({
  onQuery,
}: {
  onQuery: (query: string) => void
}) {
  const [typed, setTyped] = useState('')

  function type(text: string) {
    setTyped(text)
    startTransition(() => onQuery(text))
  }

  return (
    <Input
      label="Search deals"
      icon="search"
      placeholder="Search all deals"
      inputMode="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={200}
      value={typed}
      onFocus={prepare}
      onChangeText={type}
      trailing={
        typed !== '' && (
          <IconButton icon="x" label="Clear search" tone="secondary" onPress={() => type('')} />
        )
      }
    />
  )
})
