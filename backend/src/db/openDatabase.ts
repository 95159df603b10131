import { existsSync, mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import type { Config } from '../core/config'
import { OperatorError } from '../core/OperatorError'
import { connectPostgres, connectSqlite } from './connect'
import { migrate } from './migrate'
import type { Db } from './tables'

type Location = Pick<Config, 'dataDir' | 'databaseUrl'>

export const databaseFile = (dataDir: string) => join(dataDir, 'agent-deal.sqlite')

/** Made ahead of SQLite, which would let every user of the machine read it. */
export function createPrivateDatabaseFile(dataDir: string): string {
  const file = databaseFile(dataDir)
  mkdirSync(dataDir, { recursive: true, mode: 0o700 })
  // Closing a file drops every lock that this process holds on it, SQLite's included.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 })
  return file
}

/** Connects to the configured database and brings it up to date. */
export async function openDatabase({ dataDir, databaseUrl }: Location): Promise<Db> {
  let db: Db | undefined
  try {
    db = databaseUrl
      ? connectPostgres(databaseUrl)
      : connectSqlite(createPrivateDatabaseFile(dataDir))
    await migrate(db)
    return db
  } catch (error) {
    await db?.destroy()
    if (error instanceof OperatorError) throw error
    const place = databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${dataDir})`
    throw OperatorError.from(`Can't open the database ${place}`, error)
  }
}
