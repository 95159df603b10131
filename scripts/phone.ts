// Usage: npm run phone [-- options for `expo start`]. HOST picks the address when there are several.
import { networkInterfaces } from 'node:os'
import { demo } from '../backend/src/cli/demo'
import { WEB } from './support/paths'
import { runExpo } from './support/run'

const HOME_NETWORKS = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./]

function localNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((each) => each ?? [])
  const [likeliest] = HOME_NETWORKS.flatMap((network) =>
    addresses.filter(({ address }) => network.test(address)),
  )
  if (likeliest) return likeliest.address
  console.error("No local network was found. Join your phone's Wi-Fi, or set HOST to an address.")
  process.exit(1)
}

// A phone cannot call "every address", so that HOST names none.
const { HOST, PORT } = process.env
const host = !HOST || HOST === '0.0.0.0' || HOST === '::' ? localNetworkAddress() : HOST
const server = await demo({ HOST: host, PORT, WEB_DIR: WEB })
console.log('\nScan the code below with a phone that has Expo Go and is on the same network.\n')

const stopping = new AbortController()
process.on('SIGINT', () => stopping.abort()).on('SIGTERM', () => stopping.abort())
const reach = ['127.0.0.1', 'localhost'].includes(host) ? ['--localhost'] : []
try {
  await runExpo(
    ['start', ...reach, ...process.argv.slice(2)],
    { EXPO_PUBLIC_API_URL: server.url, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    stopping.signal,
  )
} catch (error) {
  if (!stopping.signal.aborted) throw error
} finally {
  if (!stopping.signal.aborted) await server.close()
}
