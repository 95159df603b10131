import type { Migration } from 'kysely'
import * as accounts from './0001_accounts'

/** Listed by hand because the server ships as one bundle. A released migration never changes. */
export const migrations: Record<string, Migration> = {
  '0001_accounts': accounts,
}
