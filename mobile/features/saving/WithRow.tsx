import {
  type ChildKind,
  type DealFile,
  findRow,
  KIND_NOUNS,
  type RowOfKind,
} from '@agent-deal/shared'
import { type ReactNode, useState } from 'react'
import { EmptyState, goBack, Screen } from '@/components/ui'

interface WithRowProps<Kind extends ChildKind> {
  file: DealFile
  kind: Kind
  id: string
  children: (opened: RowOfKind[Kind]) => ReactNode
}

/** Holds on to a row as it first saw it, so that a sync can't disturb the form that edits it. */
export function WithRow<Kind extends ChildKind>({ file, kind, id, children }: WithRowProps<Kind>) {
  const current = findRow(file, kind, id)
  const [opened, setOpened] = useState(current)
  if (current && opened?.id !== id) setOpened(current)
  if (opened?.id === id) return children(opened)

  const dealPath = `/deals/${file.id}` as const
  return (
    <Screen back={dealPath}>
      <EmptyState
        icon="trash"
        title={`This ${KIND_NOUNS[kind]} is gone`}
        message="It was deleted, here or on another device."
        action={{ label: 'Go back', onPress: () => goBack(dealPath) }}
      />
    </Screen>
  )
}
