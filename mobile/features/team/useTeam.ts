import {
  type Invite,
  inviteReplySchema,
  type MemberPatch,
  teamSchema,
  type UserProfile,
  userProfileSchema,
} from '@agent-deal/shared'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { api } from '@/stores'

const queryKey = ['team']

export function useAgents() {
  return useQuery({
    queryKey,
    async queryFn() {
      const { members } = await api({ url: '/team' }, teamSchema)
      return members.filter(({ role }) => role === 'agent')
    },
  })
}

/** Each change shows in the list as soon as the server has it. */
export function useTeamChanges() {
  const queryClient = useQueryClient()

  function show(changed: UserProfile) {
    queryClient.setQueryData<UserProfile[]>(queryKey, (agents = []) =>
      agents.some(({ id }) => id === changed.id)
        ? agents.map((agent) => (agent.id === changed.id ? changed : agent))
        : [...agents, changed],
    )
    void queryClient.invalidateQueries({ queryKey })
  }

  return {
    invite: async (data: Invite) => {
      const reply = await api({ method: 'POST', url: '/team/invite', data }, inviteReplySchema)
      show(reply.user)
      return reply
    },
    change: async (id: string, data: MemberPatch) =>
      show(await api({ method: 'PATCH', url: `/team/${id}`, data }, userProfileSchema)),
  }
}
