import type { Batch, BatchReply } from '@agent-deal/shared'
import {
  type AxiosAdapter,
  type AxiosError,
  getAdapter,
  type InternalAxiosRequestConfig,
} from 'axios'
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
export function watchedWire(
  { server, clock, agent, without }: World,
  ledger: Ledger,
): AxiosAdapter {
  const http = getAdapter('http')
  const lastChange = async () => {
    const records = server.db.selectFrom('records').where('ownerId', '=', agent.id)
    return (await records.select('stamp').orderBy('stamp', 'desc').executeTakeFirst())?.stamp
  }

  return async (request) => {
    // Keeps the server's stamp equal to the clock, which the ledger relies on.
    clock.advance(10)
    if (without) await SAFEGUARDS[without](server)
    const editIds = editIdsIn(request)
    const onlyRepeats = editIds.every((id) => ledger.arrivals.has(id))
    const changedBefore = await lastChange()
    const delivered = http(request)
    const reply = await delivered.catch((error: AxiosError) => error.response)
    if (!reply || reply.status === 401) return delivered

    if (reply.status >= 500) ledger.wireFaults.push(`The server answered ${reply.status}`)
    if (onlyRepeats && changedBefore !== (await lastChange())) {
      ledger.wireFaults.push('An edit was applied twice')
    }
    const { results } = JSON.parse((reply.data as string) || '{}') as Partial<BatchReply>
    const serverTime = new Date(clock.now()).toISOString()
    for (const [index, id] of editIds.entries()) {
      ledger.noteArrival(id, results?.[index]?.status ?? reply.status, serverTime)
    }
    return delivered
  }
}

function editIdsIn({ url, data, headers }: InternalAxiosRequestConfig): string[] {
  if (url === '/sync' && data) return (JSON.parse(data) as Batch).edits.map(({ id }) => id)
  return headers.has('idempotency-key') ? [String(headers.get('idempotency-key'))] : []
}
