import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import Sqlite from 'better-sqlite3'
import { OperatorError } from '../core/OperatorError'
import { copyDatabase } from './backup'
import { connectSqlite } from './connect'
import { migrate } from './migrate'
import { databaseFile } from './openDatabase'
import type { Db } from './tables'

/** A database is its file and, after a crash, the logs beside it. */
const PARTS = ['', '-wal', '-shm', '-journal']

function checkBackup(backup: string) {
  if (!existsSync(backup)) throw new OperatorError(`There is no file ${backup}.`)
  let database: Sqlite.Database | undefined
  try {
    database = new Sqlite(backup, { readonly: true })
    database.prepare('select 1 from kysely_migration, brokerages, serverFacts')
    const verdict = database.pragma('integrity_check(1)', { simple: true })
    if (verdict !== 'ok') throw new Error(String(verdict))
  } catch (error) {
    throw OperatorError.from(`${backup} is damaged, or is not an Agent Deal backup`, error)
  } finally {
    database?.close()
  }
}

/** Every open connection holds a shared lock, which the system drops however its process ends. */
function refuseIfInUse(file: string) {
  if (!existsSync(file)) return
  const database = new Sqlite(file, { timeout: 0 })
  try {
    database.pragma('locking_mode = EXCLUSIVE')
    database.exec('begin exclusive; commit')
  } catch (error) {
    // Any other fault is damage, which is what a restore is for.
    if (error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY')) {
      throw new OperatorError('The database is in use. Stop the server, then restore.')
    }
  } finally {
    database.close()
  }
}

function moveDatabase(from: string, to: string) {
  for (const part of PARTS) if (existsSync(from + part)) renameSync(from + part, to + part)
}

function removeDatabase(file: string) {
  for (const part of PARTS) rmSync(file + part, { force: true })
}

/**
 * Checks, migrates and prepares a copy of the backup before anything is replaced. Returns where
 * the replaced database is kept, if there was one.
 */
export async function restore(
  dataDir: string,
  backup: string,
  options: { label: string; prepare(db: Db): Promise<unknown> },
): Promise<string | undefined> {
  const live = databaseFile(dataDir)
  const staged = `${live}.restoring`
  refuseIfInUse(live)
  checkBackup(backup)
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 })
    removeDatabase(staged)
    copyDatabase(backup, staged)
    const db = connectSqlite(staged)
    await migrate(db)
      .then(() => options.prepare(db))
      .finally(() => db.destroy())

    // A supervisor may have restarted the server meanwhile.
    refuseIfInUse(live)
    const kept = join(dataDir, `replaced-${options.label}.sqlite`)
    moveDatabase(live, kept)
    moveDatabase(staged, live)
    return existsSync(kept) ? kept : undefined
  } catch (error) {
    if (existsSync(staged)) removeDatabase(staged)
    throw OperatorError.from(`Can't restore ${backup}`, error)
  }
}
