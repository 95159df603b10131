import { sql } from 'kysely'
import type { Db, RecordsTable } from '../db'

/** Keeps a statement under both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 1_000

/**
 * Must be a write transaction's first statement: the lock that it takes makes one owner's writes
 * commit in the order of their stamps.
 */
export async function raiseStamp(db: Db, ownerId: string, now: number): Promise<number> {
  const last = sql.ref('ownerStamps.stamp')
  const raised = sql<number>`case when excluded.stamp > ${last} then excluded.stamp else ${last} + 1 end`
  const { stamp } = await db
    .insertInto('ownerStamps')
    .values({ ownerId, stamp: now })
    .onConflict((conflict) => conflict.column('ownerId').doUpdateSet({ stamp: raised }))
    .returning('stamp')
    .executeTakeFirstOrThrow()
  return stamp
}

/** Anyone's, so that a caller can tell an id in use from a new one. Check `ownerId`. */
export async function findRecords(db: Db, ids: string[]): Promise<RecordsTable[]> {
  if (ids.length === 0) return []
  return db.selectFrom('records').selectAll().where('id', 'in', ids).execute()
}

export async function findRecordsOfDeals(
  db: Db,
  ownerId: string,
  dealIds: string[],
  kinds: readonly RecordsTable['kind'][],
): Promise<RecordsTable[]> {
  if (dealIds.length === 0) return []
  return db
    .selectFrom('records')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('dealId', 'in', dealIds)
    .where('kind', 'in', kinds)
    .execute()
}

export async function upsertRecords(db: Db, records: RecordsTable[]): Promise<void> {
  for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
    const values = records.slice(start, start + ROWS_PER_STATEMENT)
    const { numInsertedOrUpdatedRows } = await db
      .insertInto('records')
      .values(values)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet((row) => ({
            dealId: row.ref('excluded.dealId'),
            stamp: row.ref('excluded.stamp'),
            content: row.ref('excluded.content'),
            fieldStamps: row.ref('excluded.fieldStamps'),
          }))
          .whereRef('records.ownerId', '=', 'excluded.ownerId'),
      )
      .executeTakeFirstOrThrow()
    if (Number(numInsertedOrUpdatedRows) !== values.length) {
      throw new Error('Two owners created a record with one id at the same moment.')
    }
  }
}

/**
 * At least `pageSize` changes if there are that many, never splitting one stamp. Being a single
 * statement, it sees each transaction whole or not at all.
 */
export function findChanges(db: Db, ownerId: string, since: number, pageSize: number) {
  const changes = db.selectFrom('records').where('ownerId', '=', ownerId).where('stamp', '>', since)
  const lastStamp = changes
    .select('stamp')
    .orderBy('stamp')
    .limit(1)
    .offset(pageSize - 1)
  return changes
    .select(['id', 'kind', 'stamp', 'content'])
    .where('stamp', '<=', sql<number>`coalesce(${lastStamp}, ${sql.lit(Number.MAX_SAFE_INTEGER)})`)
    .orderBy('stamp')
    .execute()
}
