import { randomUUID } from 'node:crypto'
import {
  acceptOffer,
  addDays,
  addOffer,
  addTask,
  type Change,
  CHILD_KINDS,
  counterOffer,
  type DealFile,
  declineOffer,
  deleteChild,
  deleteDeal,
  KEY_DATES,
  moveStage,
  OPEN_STAGES,
  putDeal,
  putOffer,
  putTask,
  reopenOffer,
  STAGE_MOVES,
  tickDeadline,
  tickTask,
} from '@agent-deal/shared'
import type { Chance } from './chance'

/** Few deals, so that the devices collide. */
const MOST_DEALS = 2

export function openingChanges(): Change[] {
  const dealId = randomUUID()
  const fresh = () => ({ id: randomUUID(), dealId })
  return [
    putDeal(dealId, { address: '12 Alder Way' }),
    ...['Stage the house', 'Order photos'].map((title) => addTask(fresh(), { title })),
    ...[400_000, 410_000].map((price) => addOffer(fresh(), { price })),
  ]
}

/** What an agent might do to the deals on screen. Every text is unique, so it can be traced. */
export function randomChanges(chance: Chance, files: readonly DealFile[]): Change[] {
  const { pick, below, percent } = chance
  const text = () => `text ${randomUUID()}`
  const date = () => addDays('2027-03-01', below(40))
  const price = () => 300_000 + below(200) * 1_000
  const file = pick(files)
  if (!file || (files.length < MOST_DEALS && percent(5))) {
    const stage = percent(70) ? 'listing' : pick(OPEN_STAGES)
    return [putDeal(randomUUID(), { address: text(), stage })]
  }

  const fresh = () => ({ id: randomUUID(), dealId: file.id })
  const rule = () =>
    ({ anchor: pick(KEY_DATES)!, days: below(9) - 4, count: 'business', roll: false }) as const
  const task = pick(file.tasks)
  const offer = pick(file.offers)
  const stage = pick(STAGE_MOVES[file.deal.stage])
  const childKind = pick(CHILD_KINDS)!
  const child = pick<{ id: string; dealId: string }>(file[childKind])
  const closing = stage === 'closed' ? { closedOn: date(), contractPrice: price() } : {}

  const choices = [
    putDeal(file.id, { city: text() }),
    putDeal(file.id, { city: text(), note: text() }),
    putDeal(file.id, { [pick(KEY_DATES)!]: percent(85) ? date() : null }),
    tickDeadline(file.deal, 'inspectionBy', !file.deal.inspectionMet),
    stage && moveStage(file, stage, closing),
    percent(20) && deleteDeal(file.id),
    child && deleteChild(childKind, child),
    addTask(fresh(), { title: text(), dueOn: date() }),
    [1, 2, 3].map(() => addTask(fresh(), { title: text(), dueRule: rule() })),
    task && putTask(task, { title: text() }),
    task && putTask(task, { title: text(), note: text() }),
    task && putTask(task, { dueOn: date(), dueRule: null }),
    task && putTask(task, { dueOn: null, dueRule: rule() }),
    task && tickTask(task, file.deal, !task.done),
    [1, 2].map(() => addOffer(fresh(), { buyerLabel: text(), price: price() })),
    offer && putOffer(offer, { buyerLabel: text(), price: price() }),
    offer && acceptOffer(file, offer, date()),
    offer && (offer.status === 'superseded' ? reopenOffer : declineOffer)(file, offer),
    offer && counterOffer(file, randomUUID(), { offerId: offer.id, price: price(), note: text() }),
  ]
  return [pick(choices.filter((choice) => typeof choice === 'object'))!].flat()
}
