import { countOf, localDateTime } from '@agent-deal/shared'
import { useState } from 'react'
import { Card, ListRow, Section } from '@/components/ui'
import { records, useRecords } from '@/stores'

export function SyncStatus() {
  const unsentCount = useRecords((state) => state.unsentCount)
  const syncedAt = useRecords((state) => state.syncedAt)
  const problem = useRecords((state) => state.problem)
  const [syncing, setSyncing] = useState(false)
  const upToDate = unsentCount === 0 && !problem && syncedAt !== null

  async function syncNow() {
    setSyncing(true)
    await records.sync()
    setSyncing(false)
  }

  const waiting =
    unsentCount > 0
      ? `${countOf(unsentCount, 'change')} waiting to sync`
      : 'Nothing waiting to sync'
  const lastSync = syncedAt ? `Last synced ${localDateTime(syncedAt)}` : 'Not synced yet'
  return (
    <Section title="Sync" action={{ label: 'Sync now', loading: syncing, onPress: syncNow }}>
      <Card flush>
        <ListRow
          icon={upToDate ? 'circleCheck' : 'refreshCw'}
          tone={upToDate ? 'success' : undefined}
          title={upToDate ? 'Up to date' : waiting}
          subtitle={problem ? `${lastSync}\n${problem.message}` : lastSync}
        />
      </Card>
    </Section>
  )
}
