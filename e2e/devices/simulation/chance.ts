import fc from 'fast-check'

export type Chance = ReturnType<typeof chanceFrom>

export function chanceFrom(seed: number) {
  const [stream] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: 1 })
  const below = (limit: number) => (stream!.next().value as number) % limit
  return {
    below,
    percent: (odds: number) => below(100) < odds,
    pick: <Item>(items: readonly Item[]): Item | undefined => items[below(items.length || 1)],
  }
}
