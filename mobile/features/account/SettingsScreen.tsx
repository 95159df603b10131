import { amountAsTyped } from '@agent-deal/shared'
import type { PropsWithChildren } from 'react'
import { Card, Divider, Figures, ListRow, Screen, Section, Text } from '@/components/ui'
import { SyncStatus } from '@/features/sync'
import { BrokerageSection } from '@/features/team'
import { useSession } from '@/stores'
import { SignOutButton } from './SignOutButton'

/** `children` are further sections that only agents get. */
export function SettingsScreen({ children }: PropsWithChildren) {
  const user = useSession((state) => state.user)
  const brokerage = useSession((state) => state.brokerage)
  if (!user) return null
  const isAdmin = user.role === 'admin'

  return (
    <Screen title="Settings">
      <Card flush>
        <ListRow
          icon="user"
          title={user.displayName || user.email}
          subtitle={user.displayName && user.email}
        />
        <Divider />
        <ListRow
          icon="building"
          title={brokerage?.name ?? 'Your brokerage'}
          subtitle={isAdmin ? 'Broker admin' : 'Agent'}
        />
      </Card>
      {isAdmin ? (
        <BrokerageSection />
      ) : (
        <>
          <Section title="Split and fees">
            <Figures
              figures={[
                { label: 'Your split', value: `${user.splitPct}%` },
                { label: 'Per deal', value: `$${amountAsTyped(user.perDealFee)}` },
                { label: 'Franchise', value: brokerage ? `${brokerage.franchiseFeePct}%` : '–' },
              ]}
            />
            <Text variant="small" tone="secondary">
              Your brokerage sets these. A closed deal keeps the terms of the day it closed.
            </Text>
          </Section>
          {children}
          <SyncStatus />
        </>
      )}
      <SignOutButton />
    </Screen>
  )
}
