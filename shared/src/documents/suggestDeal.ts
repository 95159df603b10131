import type { DealFile } from '../deals/dealFile'
import { isOpenStage } from '../deals/stages'
import { compareItems, compareText, openItemsOf } from '../items/openItems'
import { searchDeals } from '../search'
import type { DocumentType } from './document'

/** Whole words, so that "Call the contractor" is no contract and "another" no other. */
const TYPE_WORDS: Record<DocumentType, RegExp> = {
  contract: /\bcontracts?\b/i,
  addendum: /\baddend(ums?|a)\b/i,
  disclosure: /\bdisclosures?\b/i,
  inspection: /\b(re)?inspections?\b/i,
  appraisal: /\b(re)?appraisals?\b/i,
  other: /\bother\b/i,
}

function compareByLastUpdate(a: DealFile, b: DealFile): number {
  return compareText(b.deal.updatedAt, a.deal.updatedAt) || compareText(a.id, b.id)
}

/**
 * The id of the deal that the capture was opened from; else of the open deal with the nearest
 * undone task that names the type; else of the deal updated last.
 */
export function suggestDeal(
  files: readonly DealFile[],
  type: DocumentType,
  openedFromId?: string,
): string | undefined {
  if (files.some(({ id }) => id === openedFromId)) return openedFromId
  const [nearest] = files
    .filter(({ deal }) => isOpenStage(deal.stage))
    .flatMap((file) => openItemsOf(file))
    .filter((item) => item.type === 'task' && TYPE_WORDS[type].test(item.title))
    .sort(compareItems)
  return nearest?.deal.id ?? [...files].sort(compareByLastUpdate)[0]?.id
}

/** The picker's order: the suggestion, open deals, then past ones, each by last update. */
export function dealsToFileTo(
  files: readonly DealFile[],
  query: string,
  suggestedId: string | undefined,
): DealFile[] {
  const rank = ({ id, deal }: DealFile) =>
    id === suggestedId ? 0 : isOpenStage(deal.stage) ? 1 : 2
  const ordered = [...files].sort((a, b) => rank(a) - rank(b) || compareByLastUpdate(a, b))
  return query.trim() === '' ? ordered : searchDeals(ordered, query).map(({ file }) => file)
}
