import type { Kysely } from 'kysely'
import { key, required, user } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('records')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', user)
    .addColumn('kind', 'text', required)
    .addColumn('dealId', 'text')
    .addColumn('stamp', 'bigint', required)
    .addColumn('content', 'text')
    .addColumn('fieldStamps', 'text')
    .execute()
  await schema.createIndex('recordsByChange').on('records').columns(['ownerId', 'stamp']).execute()
  await schema
    .createIndex('recordsByDeal')
    .on('records')
    .columns(['ownerId', 'dealId', 'kind'])
    .execute()

  await schema
    .createTable('ownerStamps')
    .addColumn('ownerId', 'text', (column) => user(column).primaryKey())
    .addColumn('stamp', 'bigint', required)
    .execute()

  await schema
    .createTable('answeredEdits')
    .addColumn('ownerId', 'text', user)
    .addColumn('id', 'text', required)
    .addColumn('refusal', 'text')
    .addPrimaryKeyConstraint('answeredEditsKey', ['ownerId', 'id'])
    .execute()
}
