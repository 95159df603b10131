import { Migrator, sql } from 'kysely'
import { OperatorError } from '../core/OperatorError'
import { isSqlite } from './connect'
import { migrations } from './migrations'
import type { Db } from './tables'

async function runMigrations(db: Db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } })
  const { error } = await migrator.migrateToLatest()
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new OperatorError(
      'This database was last used by a newer release. Run that release, or restore a backup from before the upgrade.',
    )
  }
  if (error) throw error as Error
}

/**
 * Applies every missing migration or none, and is safe when several processes start at once.
 * After a failure the caller must close the database, which is what rolls SQLite back.
 */
export async function migrate(db: Db): Promise<void> {
  // On PostgreSQL Kysely takes a lock and a transaction itself; on SQLite it takes neither.
  if (!isSqlite(db)) return runMigrations(db)
  await sql`begin immediate`.execute(db)
  await runMigrations(db)
  await sql`commit`.execute(db)
}
