import type { Kysely } from 'kysely'
import { key, user } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('lockboxCodes')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', user)
    .addColumn('dealId', 'text')
    .addColumn('sealedCode', 'text')
    .addColumn('details', 'text')
    .execute()
  await schema.createIndex('lockboxCodesByDeal').on('lockboxCodes').column('dealId').execute()
}
