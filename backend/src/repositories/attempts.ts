import type { AttemptsTable, Db } from '../db'

type AttemptKey = Pick<AttemptsTable, 'emailHash' | 'scope'>

/** Counts in one statement, so that parallel attempts on any number of servers all count. */
export function countAttempt(db: Db, key: AttemptKey, now: number, windowMs: number) {
  return db
    .insertInto('attempts')
    .values({ ...key, count: 1, expiresAt: now + windowMs })
    .onConflict((conflict) =>
      conflict.columns(['emailHash', 'scope']).doUpdateSet((eb) => {
        const ifLapsed = eb.case().when('attempts.expiresAt', '<=', now)
        return {
          count: ifLapsed
            .then(1)
            .else(eb('attempts.count', '+', 1))
            .end(),
          expiresAt: ifLapsed
            .then(eb.ref('excluded.expiresAt'))
            .else(eb.ref('attempts.expiresAt'))
            .end(),
        }
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow()
}

export async function uncountAttempt(db: Db, key: AttemptKey) {
  await db
    .updateTable('attempts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where((eb) => eb.and(key))
    .execute()
}

export async function deleteAttempts(db: Db, match: { emailHash: string; scope?: string }) {
  await db
    .deleteFrom('attempts')
    .where((eb) => eb.and(match))
    .execute()
}
