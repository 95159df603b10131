import { latestTerms, type Brokerage } from '@agent-deal/shared'
import type { BrokeragesTable, Db } from '../db'

export function toBrokerage(row: BrokeragesTable): Brokerage {
  const termsHistory = JSON.parse(row.termsHistory) as Brokerage['termsHistory']
  return { ...row, termsHistory, franchiseFeePct: latestTerms(termsHistory).franchiseFeePct }
}

export async function listBrokerages(db: Db): Promise<Brokerage[]> {
  const rows = await db.selectFrom('brokerages').selectAll().orderBy('createdAt').execute()
  return rows.map(toBrokerage)
}

export async function insertBrokerage(db: Db, row: BrokeragesTable): Promise<Brokerage> {
  await db.insertInto('brokerages').values(row).execute()
  return toBrokerage(row)
}

export async function updateBrokerage(
  db: Db,
  id: string,
  changes: Partial<Pick<BrokeragesTable, 'name' | 'termsHistory'>>,
): Promise<Brokerage> {
  const row = await db
    .updateTable('brokerages')
    .set((eb) => ({ ...changes, name: changes.name ?? eb.ref('name') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow()
  return toBrokerage(row)
}

/** Reads a brokerage by an empty write, which holds the row until the transaction ends. */
export const lockBrokerage = (trx: Db, id: string) => updateBrokerage(trx, id, {})
