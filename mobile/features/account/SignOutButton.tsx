import { countOf } from '@agent-deal/shared'
import { useState } from 'react'
import { Button, confirm } from '@/components/ui'
import { showFailure } from '@/features/saving'
import { records, session, unsentWork } from '@/stores'

function describeUnsentWork(): string {
  const { edits, pages } = unsentWork()
  return [edits > 0 && countOf(edits, 'change'), pages > 0 && countOf(pages, 'photographed page')]
    .filter(Boolean)
    .join(' and ')
}

async function signOut() {
  records.endHolds()
  if (describeUnsentWork() && !records.store.getState().problem) await records.sync()
  const unsent = describeUnsentWork()
  const refused = records.store.getState().refused.length
  const warnings = [
    unsent &&
      `Not sent yet: ${unsent}. Signing out clears this device, so connect and let it sync first to keep that work.`,
    refused > 0 &&
      `${countOf(refused, 'change')} couldn't be saved. Tap Review first to see what you typed.`,
  ].filter(Boolean)
  const agreed =
    warnings.length === 0 ||
    (await confirm({
      title: 'Sign out and lose unsent work?',
      message: warnings.join(' '),
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      destructive: true,
    }))
  if (agreed) await session.signOut()
}

export function SignOutButton() {
  const [busy, setBusy] = useState(false)
  async function onPress() {
    setBusy(true)
    await signOut().catch(showFailure)
    setBusy(false)
  }
  return (
    <Button label="Sign out" variant="secondary" icon="logOut" loading={busy} onPress={onPress} />
  )
}
