import { loadConfig } from '../core/config'
import { listBrokerages } from '../repositories/brokerages'
import { startServer, type RunningServer } from '../server'

export function closeOnSignal(server: Pick<RunningServer, 'close'>) {
  let closing: Promise<void> | undefined
  // One Ctrl+C can arrive twice: from the terminal, and passed on by npm.
  const close = () => void (closing ??= server.close())
  process.on('SIGINT', close).on('SIGTERM', close)
}

export async function serve() {
  const server = await startServer(loadConfig())
  const isEmpty = (await listBrokerages(server.db)).length === 0
  closeOnSignal(server)
  console.log(`Ready on ${server.url}`)
  if (!server.context.config.publicUrl) {
    console.log('PUBLIC_URL is not set, so invite and reset links start with that address.')
  }
  if (isEmpty) {
    console.log(
      'There is no brokerage yet. In another terminal, create one and its first admin:\n' +
        '  npm run cli -- create-brokerage --name "Your Realty" --admin-email you@example.com',
    )
  }
}
