import type { FieldStamps, LockboxCode } from '@agent-deal/shared'
import type { Db, LockboxCodesTable } from '../db'

export interface StoredCode extends Omit<LockboxCode, 'code' | 'unreadable'> {
  ownerId: string
  sealedCode: string | null
  stamps: FieldStamps
}

export interface DeletedCode {
  ownerId: string
  dealId: null
}

const MARKER = { dealId: null, sealedCode: null, details: null }

function fromRow({ details, ...columns }: LockboxCodesTable) {
  return { ...columns, ...(JSON.parse(details ?? '{}') as object) } as StoredCode | DeletedCode
}

function toRow({ id, ownerId, dealId, sealedCode, ...details }: StoredCode): LockboxCodesTable {
  return { id, ownerId, dealId, sealedCode, details: JSON.stringify(details) }
}

/** Anyone's, so that a caller can tell an id in use from a new one. Check `ownerId`. */
export async function findCode(db: Db, id: string): Promise<StoredCode | DeletedCode | undefined> {
  const row = await db
    .selectFrom('lockboxCodes')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst()
  return row && fromRow(row)
}

export async function findCodesOfDeal(db: Db, dealId: string): Promise<StoredCode[]> {
  const rows = await db
    .selectFrom('lockboxCodes')
    .selectAll()
    .where('dealId', '=', dealId)
    .execute()
  return rows.map(fromRow).filter((code) => code.dealId !== null)
}

export async function insertCode(db: Db, code: StoredCode): Promise<void> {
  await db.insertInto('lockboxCodes').values(toRow(code)).execute()
}

export async function updateCode(db: Db, code: StoredCode): Promise<void> {
  await db.updateTable('lockboxCodes').set(toRow(code)).where('id', '=', code.id).execute()
}

export async function removeCode(db: Db, id: string): Promise<void> {
  await db.updateTable('lockboxCodes').set(MARKER).where('id', '=', id).execute()
}

export async function removeCodesOfDeals(db: Db, dealIds: string[]): Promise<void> {
  if (dealIds.length === 0) return
  await db.updateTable('lockboxCodes').set(MARKER).where('dealId', 'in', dealIds).execute()
}

/** Notes and dates stay, so that agents can see which codes to enter again. */
export async function eraseAllDigits(db: Db): Promise<void> {
  await db.updateTable('lockboxCodes').set({ sealedCode: null }).execute()
}
