import type { Instant } from '@agent-deal/shared'
import type { DataContext } from '../core/context'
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
async function dropUnsyncedRows(_records: OwnerRecords) {}
