import { LIMITS } from '../validation'
import type { Document } from './document'

export const PAGE_TYPE = 'image/jpeg'

export const PAGE_LIMIT_LABEL = `${LIMITS.pageBytes / 2 ** 20} MB`

export function startsAsJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff
}

/** A page's route, under `/api`. */
export function pagePath(documentId: string, page: number): string {
  return `/documents/${documentId}/pages/${page}`
}

const pageUrl = (documentId: string, page: number) => `/api${pagePath(documentId, page)}`

export function pageNumbers(pageCount: number): number[] {
  return Array.from({ length: pageCount }, (_, index) => index + 1)
}

export function hasPage({ id, pageUrls }: Document, page: number): boolean {
  return pageUrls.includes(pageUrl(id, page))
}

/** The document once the server has this page too. Pages may arrive in any order. */
export function withPage(document: Document, arrived: number): Document {
  const pageUrls = pageNumbers(document.pageCount)
    .filter((page) => page === arrived || hasPage(document, page))
    .map((page) => pageUrl(document.id, page))
  const uploadState = pageUrls.length === document.pageCount ? 'done' : 'uploading'
  return { ...document, pageUrls, uploadState }
}
