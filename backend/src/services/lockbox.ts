import {
  compareText,
  type Instant,
  invalidField,
  keepsLockboxCodes,
  type LockboxCode,
  type LockboxPatch,
  NOT_A_CODE,
  RefusalError,
  runsForwards,
  stampFields,
  VALID_FROM_REQUIRED,
  VALID_UNTIL_REQUIRED,
  VALIDITY_BACKWARDS,
  validityAt,
  winningFields,
} from '@agent-deal/shared'
import type { AppContext } from '../core/context'
import { seal, unseal } from '../core/sealedText'
import { deriveKey } from '../core/secrets'
import {
  findCode,
  findCodesOfDeal,
  insertCode,
  removeCode,
  type StoredCode,
  updateCode,
} from '../repositories/lockboxCodes'
import { OwnerRecords } from './OwnerRecords'
import { writeRecords } from './writeRecords'

const LONGEST_CODE = 8

const keyOf = ({ appSecret }: AppContext) => deriveKey(appSecret, 'lockbox codes')

/** Digits copied into another row, deal or account don't open there. */
const bindingOf = ({ ownerId, dealId, id }: StoredCode) => `${ownerId}/${dealId}/${id}`

const codeNotFound = () => new RefusalError('not_found', 'That lockbox code was not found.')

function toReply(context: AppContext, stored: StoredCode): LockboxCode {
  const { ownerId, sealedCode, stamps, ...row } = stored
  const code = sealedCode && unseal(keyOf(context), bindingOf(stored), sealedCode)?.trim()
  if (!code) return { ...row, unreadable: true }
  const now = new Date(context.clock.now()).toISOString()
  return validityAt(row, now) === 'valid' ? { ...row, code } : row
}

/** The longest-lasting first, which puts expired codes last. */
export async function listCodes(context: AppContext, ownerId: string, dealId: string) {
  await new OwnerRecords(context.db, ownerId).get('deals', dealId)
  const stored = await findCodesOfDeal(context.db, dealId)
  return stored
    .sort((a, b) => compareText(b.validUntil, a.validUntil) || compareText(a.id, b.id))
    .map((code) => toReply(context, code))
}

function newCode(ownerId: string, id: string, patch: LockboxPatch, at: Instant): StoredCode {
  const { dealId, code, validFrom, validUntil } = patch
  if (!dealId) throw invalidField('dealId', 'A new lockbox code must name its deal.')
  if (!code) throw invalidField('code', NOT_A_CODE)
  if (!validFrom) throw invalidField('validFrom', VALID_FROM_REQUIRED)
  if (!validUntil) throw invalidField('validUntil', VALID_UNTIL_REQUIRED)
  const blank = { sealedCode: null, locationNote: '', lastSharedAt: null, stamps: {} }
  return { ...blank, id, ownerId, dealId, validFrom, validUntil, updatedAt: at }
}

/** Writes the fields that no later edit has written. */
function merge(context: AppContext, before: StoredCode, patch: LockboxPatch, at: Instant) {
  const { dealId, ...fields } = patch
  const winners = winningFields(before.stamps, fields, Date.parse(at))
  const { code, ...details } = winners
  const merged: StoredCode = {
    ...before,
    ...details,
    stamps: stampFields(before.stamps, winners, Date.parse(at)),
    updatedAt: at > before.updatedAt ? at : before.updatedAt,
  }
  // Padded, so that the stored text doesn't tell how many digits there are.
  if (code) merged.sealedCode = seal(keyOf(context), bindingOf(before), code.padEnd(LONGEST_CODE))
  return merged
}

export function putCode(
  context: AppContext,
  ownerId: string,
  id: string,
  { updatedAt, ...patch }: LockboxPatch & { updatedAt: Instant },
): Promise<LockboxCode> {
  return writeRecords(context, ownerId, async (records, latestStamp) => {
    const stored = await findCode(records.db, id)
    if (stored && stored.ownerId !== ownerId) throw codeNotFound()
    if (stored?.dealId === null) throw new RefusalError('deleted', 'That lockbox code was deleted.')

    const at = updatedAt < latestStamp ? updatedAt : latestStamp
    const before = stored ?? newCode(ownerId, id, patch, at)
    const deal = await records.get('deals', patch.dealId ?? before.dealId)
    if (deal.id !== before.dealId) {
      throw new RefusalError('conflict', "A lockbox code can't be moved to another deal.")
    }
    if (!keepsLockboxCodes(deal.stage)) {
      throw new RefusalError('conflict', "A closed deal can't have lockbox codes.")
    }

    const merged = merge(context, before, patch, at)
    if (!runsForwards(merged)) throw invalidField('validUntil', VALIDITY_BACKWARDS)
    await (stored ? updateCode : insertCode)(records.db, merged)
    return toReply(context, merged)
  })
}

export function deleteCode(context: AppContext, ownerId: string, id: string): Promise<void> {
  return writeRecords(context, ownerId, async ({ db }) => {
    if ((await findCode(db, id))?.ownerId !== ownerId) throw codeNotFound()
    await removeCode(db, id)
  })
}
