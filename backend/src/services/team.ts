import {
  invalidField,
  localDateOf,
  RefusalError,
  termsOn,
  withTermsChange,
  type BrokeragePatch,
  type CalendarDate,
  type MemberPatch,
  type UserProfile,
} from '@agent-deal/shared'
import { HOUR_MS, type Clock } from '../core/clock'
import type { DataContext } from '../core/context'
import { lockBrokerage, updateBrokerage } from '../repositories/brokerages'
import { deleteLinksOf } from '../repositories/links'
import { deleteSignInsOf } from '../repositories/signIns'
import { listMembers, lockUser, toProfile, updateUser } from '../repositories/users'

const FURTHEST_ZONE_AHEAD_MS = 14 * HOUR_MS

/** "Today" is the admin's, so a date is in the future only if it is so in every time zone. */
function effectiveDate(clock: Clock, asked: CalendarDate | undefined): CalendarDate {
  const latestToday = new Date(clock.now() + FURTHEST_ZONE_AHEAD_MS).toISOString().slice(0, 10)
  if (asked && asked > latestToday) {
    throw invalidField('effectiveOn', "New terms can't start in the future.")
  }
  return asked ?? localDateOf(clock.now())
}

export async function listTeam({ db }: DataContext, brokerageId: string): Promise<UserProfile[]> {
  const label = (member: UserProfile) => member.displayName || member.email
  const members = (await listMembers(db, brokerageId)).map(toProfile)
  return members.sort((a, b) => label(a).localeCompare(label(b), 'en') || (a.id < b.id ? -1 : 1))
}

function changedTerms(clock: Clock, history: UserProfile['termsHistory'], patch: MemberPatch) {
  if (patch.splitPct === undefined && patch.perDealFee === undefined) return history
  const effectiveOn = effectiveDate(clock, patch.effectiveOn)
  const inForce = termsOn(history, effectiveOn)
  const { splitPct = inForce.splitPct, perDealFee = inForce.perDealFee } = patch
  return withTermsChange(history, { effectiveOn, splitPct, perDealFee })
}

export function changeMember(
  { db, clock }: DataContext,
  member: { id: string; brokerageId: string },
  patch: MemberPatch,
): Promise<UserProfile> {
  return db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, member)
    if (!user) throw new RefusalError('not_found', 'That agent is not on your team.')
    if (user.role !== 'agent') {
      throw new RefusalError('forbidden', "An admin's account can't be changed from Team.")
    }
    const disabled = patch.status ? (patch.status === 'disabled' ? 1 : 0) : user.disabled
    // Tokens outlive disabling only so that their holder can be told why they stopped working.
    if (user.disabled && !disabled) {
      await deleteSignInsOf(trx, user.id)
      await deleteLinksOf(trx, user.id)
    }
    const termsHistory = JSON.stringify(changedTerms(clock, toProfile(user).termsHistory, patch))
    return toProfile(await updateUser(trx, user.id, { disabled, termsHistory }))
  })
}

export function changeBrokerage({ db, clock }: DataContext, id: string, patch: BrokeragePatch) {
  return db.transaction().execute(async (trx) => {
    const { name, franchiseFeePct } = patch
    let { termsHistory } = await lockBrokerage(trx, id)
    if (franchiseFeePct !== undefined) {
      const effectiveOn = effectiveDate(clock, patch.effectiveOn)
      termsHistory = withTermsChange(termsHistory, { effectiveOn, franchiseFeePct })
    }
    return updateBrokerage(trx, id, { name, termsHistory: JSON.stringify(termsHistory) })
  })
}
