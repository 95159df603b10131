import type { Db, PagesTable } from '../db'

export async function upsertPage(db: Db, page: PagesTable): Promise<void> {
  await db
    .insertInto('pages')
    .values(page)
    .onConflict((conflict) =>
      conflict
        .columns(['documentId', 'number'])
        .doUpdateSet((eb) => ({ jpeg: eb.ref('excluded.jpeg') })),
    )
    .execute()
}

export async function findPage(db: Db, documentId: string, number: number) {
  const page = await db
    .selectFrom('pages')
    .select('jpeg')
    .where('documentId', '=', documentId)
    .where('number', '=', number)
    .executeTakeFirst()
  return page?.jpeg
}

export async function deletePages(db: Db, documentIds: string[]): Promise<void> {
  if (documentIds.length === 0) return
  await db.deleteFrom('pages').where('documentId', 'in', documentIds).execute()
}
