import type { InviteReply, UserProfile } from '@agent-deal/shared'
import { FlashList } from '@shopify/flash-list'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { StyleSheet } from 'react-native'
import {
  Chip,
  EmptyState,
  ErrorState,
  IconButton,
  ListRow,
  LoadingState,
  Screen,
  screenStyles,
  useCardStyles,
} from '@/components/ui'
import { spacing } from '@/constants'
import { describeTerms, nameOf, STATUS_CHIPS } from './agentLabels'
import { InviteLinkSheet } from './InviteLinkSheet'
import { InviteSheet } from './InviteSheet'
import { TermsSheet } from './TermsSheet'
import { useAgentMenu } from './useAgentMenu'
import { useAgents } from './useTeam'

export function TeamScreen() {
  const { card } = useCardStyles()
  const { data: agents, error, isPending, refetch } = useAgents()
  const [refreshing, setRefreshing] = useState(false)
  const [inviting, setInviting] = useState(false)
  const [invited, setInvited] = useState<InviteReply>()
  const [editing, setEditing] = useState<UserProfile>()
  const openMenu = useAgentMenu({ onEditTerms: setEditing, onInvited: setInvited })
  const invite = () => setInviting(true)
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]))

  async function refresh() {
    setRefreshing(true)
    await refetch()
    setRefreshing(false)
  }

  const whenEmpty = isPending ? (
    <LoadingState label="Loading the team" />
  ) : error ? (
    <ErrorState title="The team didn't load" message={error.message} onRetry={refetch} />
  ) : (
    <EmptyState
      icon="users"
      title="No agents yet"
      message="Agents can't sign themselves up, so invite each one here."
      action={{ label: 'Invite your first agent', onPress: invite }}
    />
  )

  return (
    <Screen
      title="Team"
      scroll={false}
      actions={<IconButton filled icon="userPlus" label="Invite an agent" onPress={invite} />}
    >
      <FlashList
        data={agents}
        keyExtractor={({ id }) => id}
        contentContainerStyle={screenStyles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={refreshing}
        onRefresh={refresh}
        ListEmptyComponent={whenEmpty}
        renderItem={({ item: agent }) => (
          <ListRow
            title={nameOf(agent)}
            subtitle={[agent.displayName && agent.email, describeTerms(agent)]
              .filter(Boolean)
              .join('\n')}
            trailing={<Chip {...STATUS_CHIPS[agent.status]} />}
            onPress={() => openMenu(agent)}
            style={[card, styles.row]}
          />
        )}
      />
      {inviting && <InviteSheet onInvited={setInvited} onClose={() => setInviting(false)} />}
      {invited && <InviteLinkSheet invite={invited} onClose={() => setInvited(undefined)} />}
      {editing && <TermsSheet agent={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({ row: { marginBottom: spacing.sm, paddingVertical: 12 } })
