import { type Instant, keepsLockboxCodes } from '@agent-deal/shared'
import type { DataContext } from '../core/context'
import { removeCodesOfDeals } from '../repositories/lockboxCodes'
import { deletePages } from '../repositories/pages'
import { raiseStamp, upsertRecords } from '../repositories/records'
import { OwnerRecords } from './OwnerRecords'

/**
 * The one way to change an owner's records: a transaction that stores whatever `change` puts in
 * or removes from `records`. Inside it, query through `records.db` only.
 */
export function writeRecords<Result>(
  { db, clock }: DataContext,
  ownerId: string,
  change: (records: OwnerRecords, stamp: Instant) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    const stamp = new Date(await raiseStamp(tx, ownerId, clock.now())).toISOString()
    const records = new OwnerRecords(tx, ownerId)
    const result = await change(records, stamp)
    await upsertRecords(tx, records.changedRecords(stamp))
    await dropUnsyncedRows(records)
    return result
  })
}

/** Pages and lockbox codes are never synced, but go with their document or deal. */
async function dropUnsyncedRows(records: OwnerRecords) {
  const documentIds = records.removed.flatMap(({ kind, id }) => (kind === 'documents' ? id : []))
  await deletePages(records.db, documentIds)
  await removeCodesOfDeals(records.db, dealsLosingCodes(records))
}

function dealsLosingCodes({ written, removed }: OwnerRecords) {
  const deleted = removed.filter(({ kind }) => kind === 'deals')
  const closed = [...written.values()]
    .map(({ row }) => row)
    .filter((row) => 'stage' in row && !keepsLockboxCodes(row.stage))
  return [...deleted, ...closed].map(({ id }) => id)
}
