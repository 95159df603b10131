import { randomUUID } from 'node:crypto'
import {
  addDays,
  type Counter,
  type CounterPatch,
  type Deal,
  type DealPatch,
  isOpenStage,
  localDateOf,
  type Offer,
  type OfferPatch,
  type Pull,
  type Task,
  type TaskPatch,
} from '@agent-deal/shared'
import { ok, type TestUser } from '../../../backend/test/support'

/** In this computer's zone, which is also the browser's unless the test sets one. */
export const daysFromToday = (days: number) => addDays(localDateOf(Date.now()), days)

type Parent = { id: string }

/** Enters records through the API, as another of that agent's devices would. */
export function seedFor({ api }: TestUser) {
  const put = <Row>(kind: string, fields: object, id: string = randomUUID()) =>
    ok(api.put<Row>(`/${kind}/${id}`, { ...fields, updatedAt: new Date().toISOString() }))

  return {
    put,
    /** In any stage. A closed one needs `contractPrice`, and closes today unless told otherwise. */
    async deal({ stage = 'listing', closedOn, ...rest }: DealPatch = {}) {
      const fields = { address: '12 Oak St', ...rest }
      if (isOpenStage(stage)) return put<Deal>('deals', { ...fields, stage })
      const { id } = await put<Deal>('deals', { ...fields, stage: 'contract' })
      if (stage === 'closed') closedOn ??= daysFromToday(0)
      return put<Deal>('deals', { stage, closedOn }, id)
    },
    task: (deal: Parent, fields: TaskPatch) => put<Task>('tasks', { dealId: deal.id, ...fields }),
    offer: (deal: Parent, fields: OfferPatch) =>
      put<Offer>('offers', { dealId: deal.id, ...fields }),
    counter: (offer: Parent, fields: CounterPatch) =>
      put<Counter>('counters', { offerId: offer.id, ...fields }),
    /** All that the server holds for this agent. */
    pull: () => ok(api.get<Pull>('/sync')),
  }
}

export type Seed = ReturnType<typeof seedFor>
