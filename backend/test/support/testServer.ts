import type { Clock } from '../../src/core/clock'
import { loadConfig, type Env } from '../../src/core/config'
import { connectSqlite, migrate } from '../../src/db'
import { startServer, type RunningServer } from '../../src/server'
import {
  createTestBrokerage,
  type AgentOptions,
  type BrokerageOptions,
  type TestBrokerage,
  type TestUser,
} from './accounts'
import { apiClient, type ApiClient } from './apiClient'
import { createTestDatabase, TEST_DATABASE_URL } from './testDatabase'

export const TEST_APP_SECRET = 'a secret for tests and for nothing else'

export interface TestServerOptions {
  /** Keeps a SQLite database in this folder, even when TEST_DATABASE_URL is set. */
  dataDir?: string
  webDir?: string
  clock?: Clock
  /** Settings, such as PORT to restart on the same address or DATABASE_URL to share a database. */
  env?: Env
}

export interface TestServer extends RunningServer {
  /** Signed out. */
  api: ApiClient
  /** The lines logged so far: errors only, unless `env` sets LOG_LEVEL. */
  logs: string[]
  /** With a signed-in admin and a 5% franchise fee. */
  createBrokerage(options?: BrokerageOptions): Promise<TestBrokerage>
  /** A signed-in agent, in a brokerage of their own. */
  createAgent(options?: AgentOptions): Promise<TestUser>
}

async function inMemoryDatabase() {
  const db = connectSqlite(':memory:')
  await migrate(db)
  return db
}

/** The real server on loopback: in memory, or on a new PostgreSQL database if one is on offer. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { dataDir, webDir, clock, env } = options
  const needsDatabase = !(dataDir ?? env?.DATA_DIR ?? env?.DATABASE_URL)
  const postgres = needsDatabase && TEST_DATABASE_URL ? await createTestDatabase() : undefined
  const config = loadConfig({
    PORT: '0',
    LOG_LEVEL: 'error',
    APP_SECRET: TEST_APP_SECRET,
    DATA_DIR: dataDir,
    WEB_DIR: webDir,
    DATABASE_URL: postgres?.url,
    ...env,
  })
  const logs: string[] = []
  const server = await startServer(config, {
    clock,
    db: needsDatabase && !postgres ? await inMemoryDatabase() : undefined,
    logStream: { write: (line) => void logs.push(line) },
  })

  let closing: Promise<void> | undefined
  return {
    ...server,
    logs,
    api: apiClient(server.url),
    createBrokerage: (brokerage) => createTestBrokerage(server, brokerage),
    createAgent: async (agent) => (await createTestBrokerage(server)).createAgent(agent),
    close: () => (closing ??= server.close().then(() => postgres?.drop())),
  }
}
