import type { RecordKind } from '@agent-deal/shared'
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

/** Every synced row, of every kind. A deleted row stays as a marker, with its nullable columns null. */
export interface RecordsTable {
  id: string
  ownerId: string
  kind: RecordKind
  dealId: string | null
  /** The owner's stamp of the transaction that last changed it. */
  stamp: number
  /** JSON of the row, exactly as the API returns it. */
  content: string | null
  /** JSON of its `FieldStamps`. */
  fieldStamps: string | null
}

export interface OwnerStampsTable {
  ownerId: string
  stamp: number
}

export interface AnsweredEditsTable {
  ownerId: string
  id: string
  /** JSON of the refusal, or null if the edit was applied. */
  refusal: string | null
}

export interface PagesTable {
  documentId: string
  /** From 1. */
  number: number
  jpeg: Buffer
}

/** A deleted code stays as a marker, with its nullable columns null. */
export interface LockboxCodesTable {
  id: string
  ownerId: string
  dealId: string | null
  /** The encrypted digits. Also null once the secret that opened them has been replaced. */
  sealedCode: string | null
  /** JSON of the other fields and their `FieldStamps`. */
  details: string | null
}

export interface Database {
  brokerages: BrokeragesTable
  users: UsersTable
  signIns: SignInsTable
  links: LinksTable
  attempts: AttemptsTable
  serverFacts: ServerFactsTable
  lockboxCodes: LockboxCodesTable
  records: RecordsTable
  ownerStamps: OwnerStampsTable
  answeredEdits: AnsweredEditsTable
  pages: PagesTable
}

/** The database, or a transaction on it. */
export type Db = Kysely<Database>
