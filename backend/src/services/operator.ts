import { randomUUID } from 'node:crypto'
import { RefusalError } from '@agent-deal/shared'
import type { DataContext } from '../core/context'
import type { Db } from '../db'
import { insertBrokerage } from '../repositories/brokerages'
import { deleteAllLinks } from '../repositories/links'
import { deleteAllSignIns } from '../repositories/signIns'
import { findUserByEmail, insertUser } from '../repositories/users'
import { issueLink, type Link } from './links'
import { newUser } from './newUser'

// What only the server's operator may do. No route leads here.

export interface NewBrokerage {
  name: string
  adminEmail: string
  franchiseFeePct: number
}

export async function addAdmin(context: DataContext, brokerageId: string, email: string) {
  const row = newUser(brokerageId, 'admin', { email, splitPct: 0, perDealFee: 0 })
  const admin = await insertUser(context.db, row)
  if (!admin) {
    throw new RefusalError(
      'conflict',
      `${email} already has an account. The reset-link command prints a new link for it.`,
    )
  }
  return issueLink(context, admin)
}

export function createBrokerage(context: DataContext, input: NewBrokerage) {
  return context.db.transaction().execute(async (trx) => {
    const brokerage = await insertBrokerage(trx, {
      id: randomUUID(),
      name: input.name,
      termsHistory: JSON.stringify([{ effectiveOn: null, franchiseFeePct: input.franchiseFeePct }]),
      createdAt: new Date(context.clock.now()).toISOString(),
    })
    const link = await addAdmin({ ...context, db: trx }, brokerage.id, input.adminEmail)
    return { brokerage, link }
  })
}

export async function resetLinkFor(context: DataContext, email: string): Promise<Link> {
  const user = await findUserByEmail(context.db, email)
  if (!user) throw new RefusalError('not_found', `No account has the email ${email}.`)
  if (user.disabled) {
    throw new RefusalError('disabled', `${email} is disabled. An admin can enable it in Team.`)
  }
  return issueLink(context, user)
}

/** Links go too: a restored database holds links that have since been used. */
export function signOutEveryone(db: Db): Promise<number> {
  return db.transaction().execute(async (trx) => {
    await deleteAllLinks(trx)
    return deleteAllSignIns(trx)
  })
}
