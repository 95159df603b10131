import {
  type Document,
  documentSchema,
  type NewDocument,
  PAGE_TYPE,
  pagePath,
  startsAsJpeg,
} from '@agent-deal/shared'
import type { AxiosResponseTransformer } from 'axios'
import { fromByteArray } from 'base64-js'
import * as z from 'zod'
import type { Requester } from '../api'

/** A photo over a weak signal needs far longer than a record does. */
const PAGE_TIMEOUT_MS = 180_000

export function createDocument(api: Requester, document: NewDocument): Promise<Document> {
  const { id, dealId, type, pageCount, createdAt } = document
  const data = { id, dealId, type, pageCount, createdAt }
  return api({ method: 'POST', url: '/documents', data }, documentSchema)
}

export function uploadPage(api: Requester, id: string, page: number, body: object) {
  const request = {
    method: 'PUT',
    url: pagePath(id, page),
    data: body,
    // A phone's body is `{ uri }`, which axios would otherwise send as JSON.
    transformRequest: [],
    headers: { 'content-type': PAGE_TYPE },
    timeout: PAGE_TIMEOUT_MS,
  }
  return api(request, documentSchema)
}

/** A refusal comes as bytes too, and an expired token has to be recognised in it. */
const readPageOrRefusal: AxiosResponseTransformer = (data: ArrayBuffer, headers) => {
  const bytes = new Uint8Array(data)
  const isJson = String(headers['content-type']).startsWith('application/json')
  return isJson ? (JSON.parse(new TextDecoder().decode(bytes)) as unknown) : bytes
}

/** As a data URL: an image that fetched the page itself would leave it in the phone's cache. */
export async function downloadPage(api: Requester, id: string, page: number): Promise<string> {
  const bytes = await api(
    {
      url: pagePath(id, page),
      responseType: 'arraybuffer',
      transformResponse: readPageOrRefusal,
      timeout: PAGE_TIMEOUT_MS,
    },
    z.instanceof(Uint8Array).refine(startsAsJpeg),
  )
  return `data:${PAGE_TYPE};base64,${fromByteArray(bytes)}`
}
