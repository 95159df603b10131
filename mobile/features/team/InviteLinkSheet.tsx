import type { InviteReply } from '@agent-deal/shared'
import { useState } from 'react'
import { Platform } from 'react-native'
import { Button, Card, Notice, Sheet, Text } from '@/components/ui'
import { shareText } from '@/services/device/share'

const MAIL_NOTICES = {
  sent: { tone: 'success', message: 'The invite was emailed. You can also pass on this link.' },
  failed: { tone: 'warning', message: "The email couldn't be sent. Pass on this link yourself." },
  off: { tone: 'accent', message: "This server doesn't send email. Pass on this link yourself." },
} as const

export function InviteLinkSheet({ invite, onClose }: { invite: InviteReply; onClose: () => void }) {
  const [outcome, setOutcome] = useState('')
  const [sharing, setSharing] = useState(false)

  async function share() {
    setSharing(true)
    try {
      if ((await shareText(invite.inviteUrl)) === 'copied') setOutcome('Link copied.')
    } catch {
      setOutcome("The link couldn't be shared. Select it and copy it.")
    }
    setSharing(false)
  }

  return (
    <Sheet
      title={`Invited ${invite.user.email}`}
      // On iOS it could otherwise cover the system's share sheet.
      visible={!sharing || Platform.OS !== 'ios'}
      onClose={onClose}
      footer={
        <>
          <Button label="Share link" icon="share" variant="secondary" onPress={share} />
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <Notice {...MAIL_NOTICES[invite.mail]} />
      <Card>
        <Text variant="small" selectable>
          {invite.inviteUrl}
        </Text>
      </Card>
      <Text variant="small" tone="secondary" aria-live="polite">
        {outcome || 'It works once. Give it only to this agent.'}
      </Text>
    </Sheet>
  )
}
