import type { Kysely } from 'kysely'
import { isSqlite } from '../connect'
import { required } from './columns'

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('pages')
    .addColumn('documentId', 'text', (column) => required(column).references('records.id'))
    .addColumn('number', 'integer', required)
    .addColumn('jpeg', isSqlite(db) ? 'blob' : 'bytea', required)
    .addPrimaryKeyConstraint('pagesKey', ['documentId', 'number'])
    .execute()
}
