import type { Db, LinksTable } from '../db'

export async function insertLink(db: Db, row: LinksTable) {
  await db.insertInto('links').values(row).execute()
}

export function findLinkUser(db: Db, tokenHash: string, now: number) {
  return db
    .selectFrom('links')
    .innerJoin('users', 'users.id', 'links.userId')
    .selectAll('users')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst()
}

export async function deleteLinksOf(db: Db, userId: string) {
  await db.deleteFrom('links').where('userId', '=', userId).execute()
}

export async function deleteAllLinks(db: Db) {
  await db.deleteFrom('links').execute()
}
