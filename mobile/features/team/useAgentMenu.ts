import type { InviteReply, UserProfile } from '@agent-deal/shared'
import { confirm, type MenuAction, showMenu, showToast } from '@/components/ui'
import { showFailure } from '@/features/saving'
import { nameOf } from './agentLabels'
import { useTeamChanges } from './useTeam'

interface AgentMenuOptions {
  onEditTerms: (agent: UserProfile) => void
  onInvited: (reply: InviteReply) => void
}

const orShowFailure = (action: () => Promise<unknown>) => () => void action().catch(showFailure)

export function useAgentMenu({ onEditTerms, onInvited }: AgentMenuOptions) {
  const team = useTeamChanges()

  return (agent: UserProfile) => {
    const { id, email, splitPct, perDealFee, status } = agent
    const name = nameOf(agent)

    const editTerms: MenuAction = {
      label: 'Edit split and fee',
      icon: 'pencil',
      onPress: () => onEditTerms(agent),
    }
    const resend: MenuAction = {
      label: 'Resend invite',
      hint: 'Makes a new link. The earlier one stops working.',
      icon: 'mail',
      onPress: orShowFailure(async () =>
        onInvited(await team.invite({ email, splitPct, perDealFee })),
      ),
    }
    const enable: MenuAction = {
      label: 'Enable',
      icon: 'rotateCcw',
      onPress: orShowFailure(async () => {
        await team.change(id, { status: 'active' })
        showToast({ message: `${name} is enabled` })
      }),
    }
    const disable: MenuAction = {
      label: 'Disable',
      icon: 'lock',
      destructive: true,
      onPress: orShowFailure(async () => {
        const agreed = await confirm({
          title: `Disable ${name}?`,
          message:
            'They are signed out, and nobody will be able to see their deals until you enable them again. Nothing is deleted.',
          confirmLabel: 'Disable',
          destructive: true,
        })
        if (!agreed) return
        await team.change(id, { status: 'disabled' })
        showToast({ message: `${name} is disabled` })
      }),
    }

    const byStatus = { invited: [resend, disable], active: [disable], disabled: [enable] }
    showMenu({ title: name, actions: [editTerms, ...byStatus[status]] })
  }
}
