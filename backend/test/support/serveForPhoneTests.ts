import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { startTestServer } from './testServer'

// The phone's tests run in another process, and the API has no way to create a brokerage.
const server = await startTestServer()
const accounts = createServer(async (_request, response) => {
  const { admin, createAgent } = await server.createBrokerage()
  response.end(JSON.stringify({ admin, agent: await createAgent() }))
})

accounts.listen(0, '127.0.0.1', () => {
  const { port } = accounts.address() as AddressInfo
  process.send?.({ url: server.url, accountsUrl: `http://127.0.0.1:${port}` })
})
process.on('disconnect', () => process.exit())
