import { randomUUID } from 'node:crypto'
import { FIRST_CURSOR, type Pull } from '@agent-deal/shared'
import { stamped } from './routeTable'
import { ok, type ApiClient } from './support'

/** A batch that adds a deal and its two tasks. */
export function newDealBatch(note = '') {
  const dealId = randomUUID()
  const rows = [
    ['deals', dealId, { address: '12 Elm Street', note }],
    ['tasks', randomUUID(), { dealId, title: 'Order inspection', note }],
    ['tasks', randomUUID(), { dealId, title: 'Call lender', note }],
  ] as const
  return {
    ids: rows.map(([, id]) => id as string),
    edits: rows.map(([kind, id, fields]) => {
      return { id: randomUUID(), method: 'PUT', path: `/${kind}/${id}`, body: stamped(fields) }
    }),
  }
}

/** Several clients that write without pause until they are stopped or the server goes away. */
export function startWriters(api: ApiClient) {
  const acknowledged: string[] = []
  const unanswered: ReturnType<typeof newDealBatch>[] = []
  let isStopped = false

  async function write() {
    while (!isStopped) {
      const batch = newDealBatch()
      const reply = await api.post('/sync', batch).catch(() => undefined)
      if (!reply) return void unanswered.push(batch)
      if (reply.status !== 200) throw new Error(`A write was answered with ${reply.status}.`)
      acknowledged.push(...batch.ids)
    }
  }
  const writing = Promise.all([write(), write(), write()])
  const stop = () => {
    isStopped = true
    return writing
  }
  return { acknowledged, unanswered, stop }
}

export async function storedIds(api: ApiClient): Promise<Set<string>> {
  const ids = new Set<string>()
  for (let since = FIRST_CURSOR; ;) {
    const pull = await ok(api.get<Pull>(`/sync?since=${since}`))
    for (const { id } of [...pull.deals, ...pull.tasks]) ids.add(id)
    if (!pull.hasMore) return ids
    since = pull.cursor
  }
}
