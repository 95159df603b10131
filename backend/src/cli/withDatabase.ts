import { systemClock } from '../core/clock'
import { loadConfig, localUrl, type Config } from '../core/config'
import type { DataContext } from '../core/context'
import { openDatabase } from '../db'
import { findFact } from '../repositories/serverFacts'

/** Runs one command on the server's database, which may be in use. */
export async function withDatabase(run: (context: DataContext, config: Config) => Promise<void>) {
  const config = loadConfig()
  const db = await openDatabase(config)
  try {
    const publicUrl =
      config.publicUrl ?? (await findFact(db, 'publicUrl')) ?? localUrl(config.host, config.port)
    await run({ db, clock: systemClock, publicUrl }, config)
  } finally {
    await db.destroy()
  }
}
