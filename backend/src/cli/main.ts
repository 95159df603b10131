import { RefusalError } from '@agent-deal/shared'
import { Command } from 'commander'
import { OperatorError } from '../core/OperatorError'
import { addAccountCommands } from './accountCommands'
import { addDataCommands } from './dataCommands'

const program = new Command('agent-deal').description(
  "Runs and looks after a brokerage's Agent Deal server. Settings are environment variables.",
)

program
  .command('serve')
  .description('run the server')
  // Imported here so that the other commands start without loading the web framework.
  .action(async () => (await import('./serve')).serve())

program
  .command('demo')
  .description('run the server on a throw-away database with a sample brokerage')
  .action(async () => void (await (await import('./demo')).demo()))

addAccountCommands(program)
addDataCommands(program)

try {
  await program.parseAsync()
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof RefusalError)) throw error
  program.error(`error: ${error.message}`)
}
