import type { Migration } from 'kysely'
import * as accounts from './0001_accounts'
import * as records from './0002_records'
import * as pages from './0003_pages'
import * as lockbox from './0004_lockbox'

/** Listed by hand because the server ships as one bundle. A released migration never changes. */
export const migrations: Record<string, Migration> = {
  '0001_accounts': accounts,
  '0002_records': records,
  '0003_pages': pages,
  '0004_lockbox': lockbox,
}
