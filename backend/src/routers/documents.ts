import {
  documentSchema,
  idField,
  LIMITS,
  newDocumentSchema,
  PAGE_TYPE,
  pageNumberField,
} from '@agent-deal/shared'
import * as z from 'zod'
import { createDocument, readPage, storePage } from '../services/documents'
import { requireUser } from './requireUser'
import type { Router } from './router'

const tags = ['Documents']
const PAGE_URL = '/documents/:id/pages/:n'
const params = z.object({ id: idField, n: pageNumberField })

const jpegBody = z
  .custom<Buffer>((body) => Buffer.isBuffer(body), `Send the page as ${PAGE_TYPE}.`)
  .meta({ type: 'string', format: 'binary' })

/** `DELETE /documents/:id` is with the other records' routes. */
export const documentsRouter: Router = async (app, { context }) => {
  app.addHook('onRequest', requireUser(context, 'agent'))
  app.addContentTypeParser(PAGE_TYPE, { parseAs: 'buffer' }, (_, body, done) => done(null, body))

  app.post(
    '/documents',
    { schema: { tags, body: newDocumentSchema, response: { 200: documentSchema } } },
    ({ user, body }) => createDocument(context, user.id, body),
  )

  app.put(
    PAGE_URL,
    {
      bodyLimit: LIMITS.pageBytes,
      schema: {
        tags,
        params,
        consumes: [PAGE_TYPE],
        body: jpegBody,
        response: { 200: documentSchema },
      },
    },
    ({ user, params: { id, n }, body }) =>
      storePage(context, { ownerId: user.id, documentId: id, number: n }, body),
  )

  app.get(
    PAGE_URL,
    { schema: { tags, params, produces: [PAGE_TYPE], response: { 200: jpegBody } } },
    async ({ user, params: { id, n } }, reply) => {
      const jpeg = await readPage(context, { ownerId: user.id, documentId: id, number: n })
      return reply.type(PAGE_TYPE).send(jpeg)
    },
  )
}
