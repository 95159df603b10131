import * as z from 'zod'
import {
  bodyObject,
  choiceField,
  idField,
  instantField,
  LIMITS,
  wholeNumberField,
} from '../validation'

export const DOCUMENT_TYPES = [
  'contract',
  'addendum',
  'disclosure',
  'inspection',
  'appraisal',
  'other',
] as const

export const documentSchema = z.object({
  id: z.string(),
  dealId: z.string(),
  type: z.enum(DOCUMENT_TYPES),
  /** The pages that the server has, in order, as paths like `/api/documents/<id>/pages/1`. */
  pageUrls: z.array(z.string()),
  pageCount: z.number(),
  uploadState: z.enum(['queued', 'uploading', 'done', 'failed']),
  createdAt: z.string(),
  updatedAt: z.string(),
})

export type Document = z.infer<typeof documentSchema>
export type DocumentType = Document['type']
export type UploadState = Document['uploadState']

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  contract: 'Contract',
  addendum: 'Addendum',
  disclosure: 'Disclosure',
  inspection: 'Inspection',
  appraisal: 'Appraisal',
  other: 'Other',
}

export const pageNumberField = wholeNumberField(
  1,
  LIMITS.pagesPerDocument,
  `A document has 1 to ${LIMITS.pagesPerDocument} pages.`,
)

export const newDocumentSchema = bodyObject({
  id: idField,
  dealId: idField,
  type: choiceField('The document type', DOCUMENT_TYPES),
  pageCount: pageNumberField,
  /** When the pages were filed on the device, which may be days before they can be sent. */
  createdAt: instantField.optional(),
})

export type NewDocument = z.infer<typeof newDocumentSchema>
