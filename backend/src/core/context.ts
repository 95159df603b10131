import type { Db } from '../db'
import type { Clock } from './clock'
import type { Config } from './config'
import type { Mailer } from './mailer'

/** What a service needs to work on the database. The CLI has only this much. */
export interface DataContext {
  db: Db
  clock: Clock
  /** The start of every link. It is a setting, never taken from a request. */
  publicUrl: string
}

export interface AppContext extends DataContext {
  config: Config
  /** Never used as a key itself: see `deriveKey`. */
  appSecret: string
  mailer: Mailer | undefined
}
