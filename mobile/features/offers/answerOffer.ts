import {
  acceptOffer,
  buyerName,
  type CalendarDate,
  declineOffer,
  formatMoney,
  type Offer,
  type OfferAction,
  reopenOffer,
  standingPrice,
} from '@agent-deal/shared'
import { saveAtOnce, saveWithUndo } from '@/features/saving'
import { records } from '@/stores'

const UNDO_MS = 4_000

/** Reads the deal at the tap, so that a card need not redraw whenever a task changes. */
export function answerOffer(
  action: Exclude<OfferAction, 'counter'>,
  offer: Offer,
  today: CalendarDate,
): void {
  const file = records.store.getState().files.get(offer.dealId)
  if (!file) return
  if (action === 'reopen') return void saveAtOnce([reopenOffer(file, offer)])

  const price = formatMoney(standingPrice(offer, file.counters))
  const answer =
    action === 'accept'
      ? { changes: [acceptOffer(file, offer, today)], message: `Accepted at ${price}` }
      : { changes: [declineOffer(file, offer)], message: `Declined: ${buyerName(offer)}` }
  void saveWithUndo({ ...answer, durationMs: UNDO_MS })
}
