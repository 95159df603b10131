import { latestTerms, type UserProfile } from '@agent-deal/shared'
import type { Db, UsersTable } from '../db'

export type UserRow = UsersTable

export function toProfile(row: UserRow): UserProfile {
  const { id, brokerageId, role, email, displayName, annualCapFee } = row
  const termsHistory = JSON.parse(row.termsHistory) as UserProfile['termsHistory']
  const { splitPct, perDealFee } = latestTerms(termsHistory)
  const status = row.disabled ? 'disabled' : row.passwordHash ? 'active' : 'invited'
  const identity = { id, brokerageId, role, email, displayName }
  return { ...identity, splitPct, perDealFee, annualCapFee, status, termsHistory }
}

export function findUserByEmail(db: Db, email: string) {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst()
}

export function listMembers(db: Db, brokerageId: string) {
  return db.selectFrom('users').selectAll().where('brokerageId', '=', brokerageId).execute()
}

/** Does nothing when the email is taken. */
export function insertUser(db: Db, row: UserRow) {
  return db
    .insertInto('users')
    .values(row)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst()
}

/** Reads a user by an empty write, which holds the row until the transaction ends. */
export function lockUser(trx: Db, match: Partial<Pick<UserRow, 'id' | 'email' | 'brokerageId'>>) {
  return trx
    .updateTable('users')
    .set((eb) => ({ role: eb.ref('role') }))
    .where((eb) => eb.and(match))
    .returningAll()
    .executeTakeFirst()
}

export function updateUser(
  db: Db,
  id: string,
  changes: Partial<Pick<UserRow, 'displayName' | 'passwordHash' | 'disabled' | 'termsHistory'>>,
) {
  return db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow()
}
