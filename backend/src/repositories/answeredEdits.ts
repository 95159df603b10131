import type { Refusal } from '@agent-deal/shared'
import type { Db } from '../db'

/** By edit id: its refusal, or null if it was applied. */
export type Answers = Map<string, Refusal | null>

export async function findAnswers(db: Db, ownerId: string, ids: string[]): Promise<Answers> {
  if (ids.length === 0) return new Map()
  const rows = await db
    .selectFrom('answeredEdits')
    .select(['id', 'refusal'])
    .where('ownerId', '=', ownerId)
    .where('id', 'in', ids)
    .execute()
  return new Map(
    rows.map(({ id, refusal }) => [id, refusal === null ? null : (JSON.parse(refusal) as Refusal)]),
  )
}

export async function insertAnswers(db: Db, ownerId: string, answers: Answers): Promise<void> {
  if (answers.size === 0) return
  const rows = [...answers].map(([id, refusal]) => ({
    ownerId,
    id,
    refusal: refusal && JSON.stringify(refusal),
  }))
  await db.insertInto('answeredEdits').values(rows).execute()
}
