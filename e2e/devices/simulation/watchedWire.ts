import type { Batch, BatchReply } from '@agent-deal/shared'
import { type AxiosAdapter, type AxiosError, getAdapter } from 'axios'
import type { TestClock, TestServer, TestUser } from '../../../backend/test/support'
import type { Ledger } from './Ledger'

export interface World {
  server: TestServer
  clock: TestClock
  agent: TestUser
  without?: Safeguard
}

/** Each is switched off from outside the product, by wiping what the server keeps for it. */
const SAFEGUARDS = {
  'edit ids': ({ db }: TestServer) => db.deleteFrom('answeredEdits').execute(),
  'delete markers': ({ db }: TestServer) =>
    db.deleteFrom('records').where('content', 'is', null).execute(),
  'field stamps': ({ db }: TestServer) =>
    db.updateTable('records').set({ fieldStamps: '{}' }).where('fieldStamps', '!=', '{}').execute(),
}

export type Safeguard = keyof typeof SAFEGUARDS

/** Reaches the real server, and tells the ledger of its answer to each edit. */
export function watchedWire({ server, clock, without }: World, ledger: Ledger): AxiosAdapter {
  const http = getAdapter('http')
  return async (request) => {
    // Keeps the server's stamp equal to the clock, which the ledger relies on.
    clock.advance(10)
    if (without) await SAFEGUARDS[without](server)
    const delivered = http(request)
    const reply = await delivered.catch((error: AxiosError) => error.response)
    if (!reply || reply.status === 401) return delivered

    const serverTime = new Date(clock.now()).toISOString()
    const editId = request.headers.get('idempotency-key')
    if (editId) ledger.noteArrival(String(editId), reply.status, serverTime)
    if (request.url === '/sync' && request.data) {
      const { results } = JSON.parse(reply.data as string) as Partial<BatchReply>
      for (const [index, { id }] of (JSON.parse(request.data) as Batch).edits.entries()) {
        ledger.noteArrival(id, results?.[index]?.status ?? reply.status, serverTime)
      }
    }
    return delivered
  }
}
