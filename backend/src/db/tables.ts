import type { Kysely } from 'kysely'

// Columns keep to what SQLite and PostgreSQL share: booleans are 0 or 1, JSON is text, and
// expiry times are milliseconds since 1970.

export interface BrokeragesTable {
  id: string
  name: string
  /** JSON of `Brokerage['termsHistory']`. Its last entry is in force today. */
  termsHistory: string
  createdAt: string
}

export interface UsersTable {
  id: string
  brokerageId: string
  role: 'agent' | 'admin'
  email: string
  displayName: string
  /** Null until the invite is taken up, and never null again. */
  passwordHash: string | null
  disabled: 0 | 1
  /** JSON of `UserProfile['termsHistory']`. Its last entry is in force today. */
  termsHistory: string
  annualCapFee: number | null
}

export interface SignInsTable {
  id: string
  userId: string
  tokenHash: string
  expiresAt: number
}

export interface LinksTable {
  tokenHash: string
  userId: string
  expiresAt: number
}

export interface AttemptsTable {
  emailHash: string
  scope: string
  count: number
  expiresAt: number
}

export interface ServerFactsTable {
  name: 'secretFingerprint' | 'publicUrl'
  value: string
}

export interface Database {
  brokerages: BrokeragesTable
  users: UsersTable
  signIns: SignInsTable
  links: LinksTable
  attempts: AttemptsTable
  serverFacts: ServerFactsTable
}

/** The database, or a transaction on it. */
export type Db = Kysely<Database>
