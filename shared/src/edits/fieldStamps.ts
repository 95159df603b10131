/** When each field of a row was last written, in milliseconds. Only the server keeps these. */
export type FieldStamps = Readonly<Record<string, number>>

/** Fields that win or lose a conflict together with another, and so share its stamp. */
const SHARED_STAMPS: Record<string, string> = { dueRule: 'dueOn', doneDueOn: 'done' }

const stampKey = (field: string) => SHARED_STAMPS[field] ?? field

/** The later write wins, and on a tie the later arrival. */
export function winsField(stamps: FieldStamps, field: string, stampMs: number): boolean {
  return stampMs >= (stamps[stampKey(field)] ?? -Infinity)
}

export function winningFields<Fields extends object>(
  stamps: FieldStamps,
  fields: Fields,
  stampMs: number,
): Partial<Fields> {
  const winners = Object.entries(fields).filter(
    ([field, value]) => value !== undefined && winsField(stamps, field, stampMs),
  )
  return Object.fromEntries(winners) as Partial<Fields>
}

export function stampFields(stamps: FieldStamps, fields: object, stampMs: number): FieldStamps {
  const next = { ...stamps }
  for (const field of Object.keys(fields)) {
    if (winsField(next, field, stampMs)) next[stampKey(field)] = stampMs
  }
  return next
}
