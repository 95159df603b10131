import { blankAs, type InviteReply, inviteSchema, perDealFeeField } from '@agent-deal/shared'
import { FormSheet, TextField, useSchemaForm } from '@/components/ui'
import { useTeamChanges } from './useTeam'

const formSchema = inviteSchema.extend({ perDealFee: blankAs(0, perDealFeeField) })

interface InviteSheetProps {
  onInvited: (reply: InviteReply) => void
  onClose: () => void
}

export function InviteSheet({ onInvited, onClose }: InviteSheetProps) {
  const team = useTeamChanges()
  const form = useSchemaForm(formSchema, { email: '', splitPct: '', perDealFee: '' })
  const { control } = form
  return (
    <FormSheet
      title="Invite an agent"
      saveLabel="Send invite"
      form={form}
      onSave={async (invite) => onInvited(await team.invite(invite))}
      onClose={onClose}
    >
      <TextField control={control} name="email" label="Email" kind="email" autoComplete="off" />
      <TextField control={control} name="splitPct" label="Agent's split" kind="percent" />
      <TextField
        control={control}
        name="perDealFee"
        label="Per-deal fee"
        kind="money"
        placeholder="0"
      />
    </FormSheet>
  )
}
