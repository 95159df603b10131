import { type DealFile, perFile } from '../deals/dealFile'
import { foldText, searchWords } from './foldText'

export interface DealMatch {
  file: DealFile
  /** The words that the address and city do not explain. */
  elsewhere: string[]
}

export interface MatchReason {
  source: 'Task' | 'Note'
  text: string
}

const placeOf = perFile(({ deal }) => foldText(`${deal.address}\n${deal.city}`))
const contentsOf = perFile(({ deal, tasks }) =>
  foldText([deal.note, ...tasks.map(({ title }) => title)].join('\n')),
)

/** Folds every deal's text ahead of the first query. */
export function prepareSearch(files: readonly DealFile[]): void {
  for (const file of files) for (const fold of [placeOf, contentsOf]) fold(file)
}

/**
 * The deals that hold every word of the query in their address, city, note or task titles. Those
 * found by their place come first; otherwise the files keep their order.
 */
export function searchDeals(files: readonly DealFile[], query: string): DealMatch[] {
  const words = searchWords(query)
  if (words.length === 0) return []
  const byPlace: DealMatch[] = []
  const byContents: DealMatch[] = []
  for (const file of files) {
    const elsewhere = words.filter((word) => !placeOf(file).includes(word))
    if (elsewhere.length === 0) byPlace.push({ file, elsewhere })
    else if (elsewhere.every((word) => contentsOf(file).includes(word))) {
      byContents.push({ file, elsewhere })
    }
  }
  return [...byPlace, ...byContents]
}

/** The task or the part of the note that holds most of the words. Null for a match by place. */
export function matchReason({ file, elsewhere }: DealMatch): MatchReason | null {
  if (elsewhere.length === 0) return null
  const candidates: MatchReason[] = [
    ...file.tasks.map(({ title }) => ({ source: 'Task' as const, text: title })),
    ...file.deal.note.split('\n').map((text) => ({ source: 'Note' as const, text })),
  ]
  let best: MatchReason | null = null
  let mostFound = 0
  for (const candidate of candidates) {
    const folded = foldText(candidate.text)
    const found = elsewhere.filter((word) => folded.includes(word)).length
    if (found > mostFound) [best, mostFound] = [candidate, found]
  }
  return best && { ...best, text: fromNearMatch(best.text, elsewhere) }
}

const LEAD_WORDS = 4

/** A row shows only the start of a long text, so it starts just before the match. */
function fromNearMatch(text: string, words: string[]) {
  const parts = text.trim().split(/\s+/)
  const first = parts.findIndex((part) => words.some((word) => foldText(part).includes(word)))
  return first > LEAD_WORDS ? `… ${parts.slice(first - LEAD_WORDS).join(' ')}` : parts.join(' ')
}
