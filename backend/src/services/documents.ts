import {
  countOf,
  type Document,
  type NewDocument,
  RefusalError,
  withPage,
} from '@agent-deal/shared'
import type { DataContext } from '../core/context'
import { findPage, upsertPage } from '../repositories/pages'
import { cleanPage } from './cleanPage'
import { OwnerRecords } from './OwnerRecords'
import { writeRecords } from './writeRecords'

export interface PageRef {
  ownerId: string
  documentId: string
  number: number
}

/** A repeat answers with the document as it stands, which tells a device what is left to send. */
export function createDocument(context: DataContext, ownerId: string, input: NewDocument) {
  return writeRecords(context, ownerId, async (records, stamp): Promise<Document> => {
    const { id, dealId, type, pageCount, createdAt = stamp } = input
    await records.load([id, dealId])
    const stored = records.find('documents', id)
    await records.get('deals', dealId)
    if (stored) {
      const same =
        stored.dealId === dealId && stored.type === type && stored.pageCount === pageCount
      if (same) return stored
      throw new RefusalError('conflict', 'A different document already has that id.')
    }

    const row: Document = {
      id,
      dealId,
      type,
      pageCount,
      pageUrls: [],
      uploadState: 'queued',
      createdAt: createdAt < stamp ? createdAt : stamp,
      updatedAt: stamp,
    }
    records.put({ kind: 'documents', row, stamps: {} })
    return row
  })
}

const readDocument = ({ db }: DataContext, { ownerId, documentId }: PageRef) =>
  new OwnerRecords(db, ownerId).get('documents', documentId)

export async function storePage(context: DataContext, page: PageRef, photo: Buffer) {
  const { ownerId, documentId, number } = page
  const { pageCount } = await readDocument(context, page)
  if (number > pageCount) {
    throw new RefusalError('invalid', `This document has only ${countOf(pageCount, 'page')}.`)
  }
  // Outside the transaction, which holds up this owner's other writes.
  const jpeg = await cleanPage(photo)

  return writeRecords(context, ownerId, async (records, stamp): Promise<Document> => {
    const row = {
      ...withPage(await records.get('documents', documentId), number),
      updatedAt: stamp,
    }
    await upsertPage(records.db, { documentId, number, jpeg })
    records.put({ kind: 'documents', row, stamps: {} })
    return row
  })
}

export async function readPage(context: DataContext, page: PageRef): Promise<Buffer> {
  await readDocument(context, page)
  const jpeg = await findPage(context.db, page.documentId, page.number)
  if (!jpeg) throw new RefusalError('not_found', `Page ${page.number} hasn't been uploaded.`)
  return jpeg
}
