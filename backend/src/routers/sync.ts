import { batchReplySchema, batchSchema, pullQuerySchema, pullSchema } from '@agent-deal/shared'
import type { FastifyReply } from 'fastify'
import { applyEdits } from '../services/edits'
import { pullAsJson } from '../services/pull'
import { requireUser } from './requireUser'
import type { Router } from './router'

const tags = ['Sync']

const sendJson = (reply: FastifyReply, json: string) => reply.type('application/json').send(json)

export const syncRouter: Router = async (app, { context }) => {
  // Open to admins, who have no records but learn of their profile and brokerage here.
  app.get(
    '/sync',
    {
      onRequest: requireUser(context),
      schema: { tags, querystring: pullQuerySchema, response: { 200: pullSchema } },
    },
    async (request, reply) =>
      sendJson(reply, await pullAsJson(context, request, request.query.since)),
  )

  app.post(
    '/sync',
    {
      onRequest: requireUser(context, 'agent'),
      schema: { tags, body: batchSchema, response: { 200: batchReplySchema } },
    },
    async (request, reply) => {
      const { edits, since } = request.body
      const results = edits.length > 0 ? await applyEdits(context, request.user.id, edits) : []
      const pull = since === undefined ? '' : `,"pull":${await pullAsJson(context, request, since)}`
      return sendJson(reply, `{"results":${JSON.stringify(results)}${pull}}`)
    },
  )
}
