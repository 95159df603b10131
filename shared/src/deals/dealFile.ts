import type { Document } from '../documents/document'
import type { Counter } from '../offers/counter'
import type { Offer } from '../offers/offer'
import type { Task } from '../tasks/task'
import type { Deal, SeenState } from './deal'

/** One deal's rows. `deal` is null while a paged pull has brought only its children. */
export interface StoredFile {
  readonly id: string
  readonly deal: Deal | null
  readonly tasks: readonly Task[]
  readonly offers: readonly Offer[]
  readonly counters: readonly Counter[]
  readonly documents: readonly Document[]
}

/** A deal with all that is filed on it. Never changed in place, so it can key a cache. */
export interface DealFile extends StoredFile {
  readonly deal: Deal
}

export function emptyFile(id: string): StoredFile {
  return { id, deal: null, tasks: [], offers: [], counters: [], documents: [] }
}

export function hasDeal(file: StoredFile): file is DealFile {
  return file.deal !== null
}

export function acceptedOfferOf(file: StoredFile): Offer | undefined {
  return file.offers.find((offer) => offer.status === 'accepted')
}

export function seenStateOf(file: DealFile): SeenState {
  return { stage: file.deal.stage, acceptedOfferId: acceptedOfferOf(file)?.id ?? null }
}

/** Works a value out once for each version of a file, so one edit costs one deal's work. */
export function perFile<Value>(derive: (file: DealFile) => Value): (file: DealFile) => Value {
  const cache = new WeakMap<DealFile, { value: Value }>()
  return (file) => {
    let cached = cache.get(file)
    if (!cached) cache.set(file, (cached = { value: derive(file) }))
    return cached.value
  }
}
