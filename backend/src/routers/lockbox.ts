import {
  idField,
  lockboxCodeSchema,
  lockboxListSchema,
  lockboxPatchSchema,
  stamped,
} from '@agent-deal/shared'
import * as z from 'zod'
import { deleteCode, listCodes, putCode } from '../services/lockbox'
import { requireUser } from './requireUser'
import type { Router } from './router'

const common = { tags: ['Lockbox'], params: z.object({ id: idField }) }

export const lockboxRouter: Router = async (app, { context }) => {
  app.addHook('onRequest', requireUser(context, 'agent'))

  app.get(
    '/deals/:id/lockbox',
    { schema: { ...common, response: { 200: lockboxListSchema } } },
    async ({ user, params }) => ({ codes: await listCodes(context, user.id, params.id) }),
  )

  app.put(
    '/lockbox/:id',
    {
      schema: {
        ...common,
        body: stamped(lockboxPatchSchema),
        response: { 200: lockboxCodeSchema },
      },
    },
    ({ user, params, body }) => putCode(context, user.id, params.id, body),
  )

  app.delete(
    '/lockbox/:id',
    { schema: { ...common, response: { 204: z.undefined() } } },
    async ({ user, params }, reply) => {
      await deleteCode(context, user.id, params.id)
      return reply.code(204).send()
    },
  )
}
