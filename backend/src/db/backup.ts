import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'
import Sqlite from 'better-sqlite3'
import { OperatorError } from '../core/OperatorError'
import { databaseFile } from './openDatabase'

/** A consistent copy, even of a database in use. Copying the file would miss its latest rows. */
export function copyDatabase(source: string, target: string) {
  const database = new Sqlite(source, { readonly: true })
  try {
    writeFileSync(target, '', { mode: 0o600 })
    database.pragma('synchronous = FULL')
    database.prepare('vacuum into ?').run(target)
  } finally {
    database.close()
  }
}

/** Never migrates, so a backup taken just before an upgrade still suits the older release. */
export function backUp(dataDir: string, target: string) {
  const source = databaseFile(dataDir)
  if (!existsSync(source)) throw new OperatorError(`There is no database in DATA_DIR (${dataDir}).`)
  if (existsSync(target)) throw new OperatorError(`${target} already exists. Name a new file.`)

  // Renamed only once whole, so an interrupted backup can't be mistaken for a good one.
  const partial = `${target}.partial`
  try {
    mkdirSync(dirname(target), { recursive: true })
    copyDatabase(source, partial)
    renameSync(partial, target)
  } catch (error) {
    if (existsSync(partial)) rmSync(partial)
    throw OperatorError.from(`Can't write the backup ${target}`, error)
  }
}
