import { editIdField, idField, KIND_RULES, RECORD_KINDS } from '@agent-deal/shared'
import type { FastifyReply, FastifyRequest } from 'fastify'
import * as z from 'zod'
import { applyEdits } from '../services/edits'
import { requireUser } from './requireUser'
import type { Router } from './router'

const common = {
  tags: ['Records'],
  params: z.object({ id: idField }),
  headers: z.looseObject({ 'idempotency-key': editIdField.optional() }),
}

type EditRoute = FastifyRequest<{
  Params: z.infer<typeof common.params>
  Headers: z.infer<typeof common.headers>
}>

export const recordsRouter: Router = async (app, { context }) => {
  app.addHook('onRequest', requireUser(context, 'agent'))

  for (const kind of RECORD_KINDS) {
    const answer =
      (method: 'PUT' | 'DELETE') => async (request: EditRoute, reply: FastifyReply) => {
        const { user, params, headers, body } = request
        const edit = { id: headers['idempotency-key'], method, path: `/${kind}/${params.id}`, body }
        const [result] = await applyEdits(context, user.id, [edit])
        return reply.code(result?.status ?? 500).send(result?.body)
      }

    const { put, rowSchema } = KIND_RULES[kind]
    const url = `/${kind}/:id`
    if (put) {
      const schema = { ...common, body: put.bodySchema, response: { 200: rowSchema } }
      app.put(url, { schema }, answer('PUT'))
    }
    app.delete(url, { schema: { ...common, response: { 204: z.undefined() } } }, answer('DELETE'))
  }
}
