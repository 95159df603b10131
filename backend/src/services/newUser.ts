import { randomUUID } from 'node:crypto'
import type { Invite } from '@agent-deal/shared'
import type { UserRow } from '../repositories/users'

export function newUser(brokerageId: string, role: UserRow['role'], invite: Invite): UserRow {
  const { email, splitPct, perDealFee } = invite
  return {
    id: randomUUID(),
    brokerageId,
    role,
    email,
    displayName: '',
    passwordHash: null,
    disabled: 0,
    termsHistory: JSON.stringify([{ effectiveOn: null, splitPct, perDealFee }]),
    annualCapFee: null,
  }
}
