import { join, resolve } from 'node:path'
import type { Command } from 'commander'
import { loadConfig } from '../core/config'
import { OperatorError } from '../core/OperatorError'
import { backUp } from '../db/backup'
import { restore } from '../db/restore'
import { replaceAppSecret } from '../services/appSecret'
import { signOutEveryone } from '../services/operator'
import { withDatabase } from './withDatabase'

/** Without colons, which Windows refuses in a file's name. */
const timeLabel = () => new Date().toISOString().replace(/[:.]/g, '-')

function embeddedDataDir(onPostgres: string): string {
  const { databaseUrl, dataDir } = loadConfig()
  if (databaseUrl) throw new OperatorError(`DATABASE_URL is set. For PostgreSQL, ${onPostgres}.`)
  return dataDir
}

export function addDataCommands(program: Command) {
  program
    .command('backup')
    .description('copy the embedded database to a new file; the server may keep running')
    .argument('[file]', 'default: a dated file in DATA_DIR/backups')
    .action((file: string | undefined) => {
      const dataDir = embeddedDataDir('back up with pg_dump')
      const target = resolve(file ?? join(dataDir, 'backups', `agent-deal-${timeLabel()}.sqlite`))
      backUp(dataDir, target)
      console.log(`Backed up to ${target}`)
      console.log('APP_SECRET is not in the backup. Keep a copy: lockbox codes need it.')
    })

  program
    .command('restore')
    .description('replace the embedded database with a backup; stop the server first')
    .argument('<file>', 'a file made by backup')
    .action(async (file: string) => {
      const dataDir = embeddedDataDir('restore with pg_restore, then run sign-out-all')
      const backup = resolve(file)
      const kept = await restore(dataDir, backup, { label: timeLabel(), prepare: signOutEveryone })
      console.log(`Restored ${backup}`)
      if (kept) console.log(`The replaced database is kept as ${kept}`)
      console.log(
        'Work synced since the backup is lost, and passwords and disabled accounts are as they were then.\n' +
          'Everyone is signed out. Devices send their unsent work at the next sign-in.',
      )
    })

  program
    .command('replace-secret')
    .description('switch to a new APP_SECRET after losing or leaking it; stop every server first')
    .requiredOption('--delete-lockbox-codes', 'confirm: codes are unreadable under a new secret')
    .action(() =>
      withDatabase(async ({ db }, config) => {
        await replaceAppSecret(config, db)
        console.log('The database now uses the new secret. Agents must enter their codes again.')
      }),
    )
}
