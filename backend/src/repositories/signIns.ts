import type { Db, SignInsTable } from '../db'
import { toBrokerage } from './brokerages'
import { toProfile } from './users'

export async function insertSignIn(db: Db, row: SignInsTable) {
  await db.insertInto('signIns').values(row).execute()
}

/** The one query that every signed-in request makes. */
export async function findSignIn(db: Db, by: 'id' | 'tokenHash', value: string, now: number) {
  const row = await db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .innerJoin('brokerages', 'brokerages.id', 'users.brokerageId')
    .selectAll('users')
    .select([
      'signIns.id as signInId',
      'brokerages.name',
      'brokerages.createdAt',
      'brokerages.termsHistory as brokerageTerms',
    ])
    .where(`signIns.${by}`, '=', value)
    .where('signIns.expiresAt', '>', now)
    .executeTakeFirst()
  if (!row) return undefined
  const { signInId, brokerageId, name, createdAt, brokerageTerms } = row
  const brokerage = toBrokerage({ id: brokerageId, name, createdAt, termsHistory: brokerageTerms })
  return { id: signInId, user: toProfile(row), brokerage }
}

export async function extendSignIn(db: Db, id: string, expiresAt: number) {
  await db.updateTable('signIns').set({ expiresAt }).where('id', '=', id).execute()
}

export async function deleteSignIn(db: Db, tokenHash: string) {
  await db.deleteFrom('signIns').where('tokenHash', '=', tokenHash).execute()
}

export async function deleteSignInsOf(db: Db, userId: string) {
  await db.deleteFrom('signIns').where('userId', '=', userId).execute()
}

/** Returns how many there were. */
export async function deleteAllSignIns(db: Db): Promise<number> {
  const { numDeletedRows } = await db.deleteFrom('signIns').executeTakeFirstOrThrow()
  return Number(numDeletedRows)
}
