import type { AddressInfo } from 'node:net'
import type { FastifyInstance } from 'fastify'
import { buildApp } from './app'
import { HOUR_MS, systemClock, type Clock } from './core/clock'
import { localUrl, type Config } from './core/config'
import type { AppContext } from './core/context'
import type { LogStream } from './core/logging'
import { createMailer } from './core/mailer'
import { OperatorError } from './core/OperatorError'
import { openDatabase, type Db } from './db'
import { setFact } from './repositories/serverFacts'
import { loadAppSecret } from './services/appSecret'
import { pruneExpired } from './services/upkeep'

export interface ServerOverrides {
  clock?: Clock
  /** A migrated database to use instead of the configured one. The server closes it. */
  db?: Db
  logStream?: LogStream
}

export interface RunningServer {
  /** Where it listens. Links use `context.publicUrl`. */
  url: string
  app: FastifyInstance
  db: Db
  context: AppContext
  /** Finishes the requests in hand, then closes the database. */
  close(): Promise<void>
}

const SHUTDOWN_GRACE_MS = 10_000

async function listen(app: FastifyInstance, { host, port }: Config): Promise<string> {
  await app.ready()
  await app.listen({ host, port }).catch((error: unknown) => {
    throw OperatorError.from(`Can't listen on HOST ${host} and PORT ${port}`, error)
  })
  return localUrl(host, (app.server.address() as AddressInfo).port)
}

async function pruneHourly(app: FastifyInstance, context: AppContext) {
  const prune = () =>
    pruneExpired(context).catch((err: unknown) => {
      app.log.error({ err }, 'Expired sign-ins and links were not removed')
    })
  await prune()
  const timer = setInterval(() => void prune(), HOUR_MS).unref()
  app.addHook('onClose', async () => clearInterval(timer))
}

async function drain(app: FastifyInstance) {
  const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS)
  // A kept-alive connection would otherwise stay open after its last reply.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50)
  await app.close()
  clearTimeout(cutOff)
  clearInterval(sweep)
}

export async function startServer(
  config: Config,
  overrides: ServerOverrides = {},
): Promise<RunningServer> {
  const db = overrides.db ?? (await openDatabase(config))
  let app: FastifyInstance | undefined
  const close = async () => {
    if (app) await drain(app)
    await db.destroy()
  }
  try {
    const context: AppContext = {
      config,
      db,
      clock: overrides.clock ?? systemClock,
      appSecret: await loadAppSecret(config, db),
      mailer: config.mail && createMailer(config.mail),
      publicUrl: config.publicUrl ?? localUrl(config.host, config.port),
    }
    app = await buildApp(context, overrides.logStream)
    await pruneHourly(app, context)
    const url = await listen(app, config)
    // With PORT=0 the address is known only now. The CLI builds its links from the stored one.
    context.publicUrl = config.publicUrl ?? url
    await setFact(db, 'publicUrl', context.publicUrl)
    return { url, app, db, context, close }
  } catch (error) {
    await close()
    throw error
  }
}
