import type { Db, ServerFactsTable } from '../db'

type Name = ServerFactsTable['name']

export async function findFact(db: Db, name: Name): Promise<string | undefined> {
  const query = db.selectFrom('serverFacts').select('value').where('name', '=', name)
  return (await query.executeTakeFirst())?.value
}

/** Writes nothing when the value is already stored, so a server can start on a full disk. */
export async function setFact(db: Db, name: Name, value: string) {
  if ((await findFact(db, name)) === value) return
  await db
    .insertInto('serverFacts')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute()
}

/** The first value offered stands. Returns it. */
export async function settleFact(db: Db, name: Name, value: string) {
  await db
    .insertInto('serverFacts')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doNothing())
    .execute()
  return findFact(db, name)
}
