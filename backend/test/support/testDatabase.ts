import { randomUUID } from 'node:crypto'
import { sql } from 'kysely'
import { connectPostgres } from '../../src/db'

/** A PostgreSQL server on which tests may create databases. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || undefined

export interface TestDatabase {
  url: string
  drop(): Promise<void>
}

/** An empty PostgreSQL database. Give its `url` to several servers as DATABASE_URL to share it. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = TEST_DATABASE_URL
  if (!serverUrl) throw new Error('Set TEST_DATABASE_URL to test on PostgreSQL.')
  const run = async (statement: string) => {
    const db = connectPostgres(serverUrl)
    await sql
      .raw(statement)
      .execute(db)
      .finally(() => db.destroy())
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`
  await run(`create database ${name}`)
  const url = new URL(serverUrl)
  url.pathname = name
  return { url: url.href, drop: () => run(`drop database ${name} with (force)`) }
}
