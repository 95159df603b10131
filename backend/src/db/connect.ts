import Sqlite from 'better-sqlite3'
import { Kysely, PostgresDialect, SqliteAdapter, SqliteDialect } from 'kysely'
import type { Database, Db } from './tables'

/**
 * The CLI writes from a second process, so a transaction that writes must do so in its first
 * statement: only then does SQLite wait for the other writer instead of failing.
 */
export function connectSqlite(file: string): Db {
  const database = new Sqlite(file, { timeout: 10_000 })
  database.pragma('journal_mode = WAL')
  // In WAL mode the default skips fsync, so a power cut could lose an acknowledged edit.
  database.pragma('synchronous = FULL')
  database.pragma('foreign_keys = ON')
  return new Kysely<Database>({ dialect: new SqliteDialect({ database }) })
}

export function connectPostgres(connectionString: string): Db {
  const pool = async () => {
    const { Pool, TypeOverrides, types } = await import('pg')
    const parsers = new TypeOverrides()
    parsers.setTypeParser(types.builtins.INT8, Number)
    // A dropped connection fails its own query and is replaced; unheard, it would end the process.
    const ignore = () => {}
    return new Pool({ connectionString, types: parsers, connectionTimeoutMillis: 10_000 })
      .on('error', ignore)
      .on('connect', (client) => client.on('error', ignore))
  }
  return new Kysely<Database>({ dialect: new PostgresDialect({ pool }) })
}

/** For the few things that differ, such as the column type for bytes. */
export function isSqlite<Tables>(db: Kysely<Tables>): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter
}
