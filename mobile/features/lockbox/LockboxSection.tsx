import { type Deal, keepsLockboxCodes, type LockboxCode } from '@agent-deal/shared'
import { Fragment, memo, useState } from 'react'
import { Card, Divider, Notice, Section, Text } from '@/components/ui'
import { useRecords } from '@/stores'
import { CodeRow } from './CodeRow'
import { CodeSheet } from './CodeSheet'
import { NEEDS_CONNECTION, useCodes } from './useLockbox'

export const LockboxSection = memo(function LockboxSection({ deal }: { deal: Deal }) {
  const [editing, setEditing] = useState<LockboxCode | 'new' | null>(null)
  const isOffline = useRecords(({ problem }) => problem?.cause === 'offline')
  const keepsCodes = keepsLockboxCodes(deal.stage)
  const { data: codes, error, refetch } = useCodes(deal.id, keepsCodes && !isOffline)
  if (!keepsCodes) return null

  function body() {
    if (isOffline) return <Notice tone="secondary" icon="cloudOff" message={NEEDS_CONNECTION} />
    if (error) {
      const action = { label: 'Try again', onPress: () => void refetch() }
      return <Notice tone="warning" message={error.message} action={action} />
    }
    if (!codes?.length) {
      return (
        <Card>
          <Text tone="secondary">{codes ? 'No lockbox codes yet.' : 'Loading codes…'}</Text>
        </Card>
      )
    }
    return (
      <Card flush>
        {codes.map((code, index) => (
          <Fragment key={code.id}>
            {index > 0 && <Divider />}
            <CodeRow deal={deal} code={code} onEdit={() => setEditing(code)} />
          </Fragment>
        ))}
      </Card>
    )
  }

  const add = { label: '+ Code', disabled: isOffline, onPress: () => setEditing('new') }
  return (
    <Section title="Lockbox" action={add}>
      {body()}
      {editing && (
        <CodeSheet
          dealId={deal.id}
          opened={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  )
})
