import type { PropsWithChildren } from 'react'
import { ErrorState, LoadingState } from '@/components/ui'
import { records, useRecords } from '@/stores'

/** Holds back an empty state until every record is on the device, when "none" is known to be true. */
export function OnceKnown({ children }: PropsWithChildren) {
  const hasEverything = useRecords(({ loaded, syncedAt }) => loaded === 'all' && syncedAt !== null)
  const failure = useRecords(({ loadError, problem }) => loadError ?? problem?.message)
  if (hasEverything) return children
  return failure ? (
    <ErrorState message={failure} onRetry={() => void records.sync()} />
  ) : (
    <LoadingState />
  )
}
