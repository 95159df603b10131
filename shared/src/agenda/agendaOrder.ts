import type { DealFile } from '../deals/dealFile'
import { compareItems, type Item, openItemsOf } from '../items'

/**
 * Gives every open item of the files, in order. It remembers its last answer and sorts only the
 * files that have changed since, so a tick never sorts the whole agenda.
 */
export function createAgendaOrder(): (files: readonly DealFile[]) => readonly Item[] {
  let known = new Set<DealFile>()
  let ordered: readonly Item[] = []

  return (files) => {
    const unchangedIds = new Set(files.filter((file) => known.has(file)).map(({ id }) => id))
    const kept = ordered.filter(({ deal }) => unchangedIds.has(deal.id))
    const added = files.filter((file) => !known.has(file)).flatMap(openItemsOf)
    known = new Set(files)
    ordered = merge(kept, added.sort(compareItems))
    return ordered
  }
}

function merge(kept: readonly Item[], added: readonly Item[]) {
  const merged: Item[] = []
  let next = 0
  for (const item of kept) {
    for (let early = added[next]; early && compareItems(early, item) < 0; early = added[++next]) {
      merged.push(early)
    }
    merged.push(item)
  }
  return merged.concat(added.slice(next))
}
