import type { DealFile } from '../deals/dealFile'
import { compareText } from '../items/openItems'
import type { Document } from './document'

/** A deal's documents, newest first. One that this device is still sending stands for its row. */
export function documentsOf<Local extends Document>(
  file: DealFile,
  onDevice: readonly Local[],
): (Document | Local)[] {
  const local = onDevice.filter(({ dealId }) => dealId === file.id)
  const byId = new Map([...file.documents, ...local].map((document) => [document.id, document]))
  return [...byId.values()].sort(
    (a, b) => compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id),
  )
}
