import { countOf } from '@agent-deal/shared'
import { useState } from 'react'
import { View } from 'react-native'
import { Notice } from '@/components/ui'
import { useRecords } from '@/stores'
import { RefusedChangesSheet } from './RefusedChangesSheet'

const BANNERS = {
  offline: { tone: 'warning', icon: 'cloudOff', message: 'Offline – changes will sync' },
  server: {
    tone: 'warning',
    icon: 'cloudOff',
    message: "Can't reach the server – changes will sync",
  },
  storage: { tone: 'danger' },
} as const

/** Above every signed-in screen. A banner stays up through retries, so the content moves only once. */
export function SyncBanners() {
  const problem = useRecords((state) => state.problem)
  const loadError = useRecords((state) => state.loadError)
  const refusedCount = useRecords((state) => state.refused.length)
  const [reviewing, setReviewing] = useState(false)
  if (reviewing && refusedCount === 0) setReviewing(false)

  return (
    <View aria-live="polite">
      {loadError ? (
        <Notice banner tone="danger" message={loadError} />
      ) : (
        problem && <Notice banner message={problem.message} {...BANNERS[problem.cause]} />
      )}
      {refusedCount > 0 && (
        <Notice
          banner
          tone="danger"
          message={`${countOf(refusedCount, 'change')} couldn't be saved`}
          action={{ label: 'Review', onPress: () => setReviewing(true) }}
        />
      )}
      {reviewing && <RefusedChangesSheet onClose={() => setReviewing(false)} />}
    </View>
  )
}
