import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import type { Config } from '../core/config'
import { OperatorError } from '../core/OperatorError'
import { deriveKey, randomToken } from '../core/secrets'
import type { Db } from '../db'
import { eraseAllDigits } from '../repositories/lockboxCodes'
import { findFact, setFact, settleFact } from '../repositories/serverFacts'

const secretFile = (config: Config) => join(config.dataDir, 'app-secret')

const fingerprintOf = (secret: string) => deriveKey(secret, 'fingerprint').toString('hex')

function givenSecret(config: Config): string | undefined {
  if (config.appSecret) return config.appSecret
  if (!existsSync(secretFile(config))) return undefined
  return readFileSync(secretFile(config), 'utf8').trim() || undefined
}

function givenOrNewSecret(config: Config): string {
  const given = givenSecret(config)
  if (given) return given
  const secret = randomToken()
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 })
  writeFileSync(secretFile(config), `${secret}\n`, { mode: 0o600, flush: true })
  return secret
}

/**
 * A database is tied to the first secret that it is used with. Under another, its lockbox codes
 * would be unreadable, and servers sharing it would refuse each other's tokens.
 */
export async function loadAppSecret(config: Config, db: Db): Promise<string> {
  const isTied = (await findFact(db, 'secretFingerprint')) !== undefined
  const secret = isTied ? givenSecret(config) : givenOrNewSecret(config)
  if (secret) {
    const fingerprint = fingerprintOf(secret)
    if ((await settleFact(db, 'secretFingerprint', fingerprint)) === fingerprint) return secret
  }
  throw new OperatorError(
    'APP_SECRET is not the one that this database was set up with. Set it to that value, which is ' +
      "in the file app-secret in the first server's DATA_DIR unless you chose your own. If it is " +
      'lost, run the replace-secret command.',
  )
}

/** Ties the database to the configured secret, or to a new one if none is configured. */
export async function replaceAppSecret(config: Config, db: Db): Promise<void> {
  const fingerprint = fingerprintOf(givenOrNewSecret(config))
  if ((await findFact(db, 'secretFingerprint')) === fingerprint) {
    throw new OperatorError(
      'The database already uses this secret. First set a new APP_SECRET, or remove the file ' +
        'app-secret from DATA_DIR.',
    )
  }
  await db.transaction().execute(async (trx) => {
    await setFact(trx, 'secretFingerprint', fingerprint)
    await eraseAllDigits(trx)
  })
}
