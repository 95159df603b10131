import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { onTestFinished } from 'vitest'
import {
  createTestDatabase,
  startMailServer,
  startTestServer,
  TEST_DATABASE_URL,
  type TestServerOptions,
} from './support'

// Things that last for one test, and are cleared away when it ends.

export async function serverForTest(options?: TestServerOptions) {
  const server = await startTestServer(options)
  onTestFinished(server.close)
  return server
}

export async function mailServerForTest(options?: Parameters<typeof startMailServer>[0]) {
  const mailServer = await startMailServer(options)
  onTestFinished(mailServer.close)
  return mailServer
}

export function folderForTest(): string {
  const folder = mkdtempSync(join(tmpdir(), 'agent-deal-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  return folder
}

/** Settings for a database that outlives a server: PostgreSQL when on offer, else a file. */
export async function storageForTest(): Promise<{ DATA_DIR: string; DATABASE_URL?: string }> {
  const DATA_DIR = folderForTest()
  if (!TEST_DATABASE_URL) return { DATA_DIR }
  const database = await createTestDatabase()
  onTestFinished(database.drop)
  return { DATA_DIR, DATABASE_URL: database.url }
}
