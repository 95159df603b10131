import { sql } from 'kysely'
import type { Db } from '../db'

export async function pingDatabase(db: Db) {
  await sql`select 1`.execute(db)
}

export async function deleteExpiredRows(db: Db, now: number) {
  for (const table of ['signIns', 'links', 'attempts'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute()
  }
}
