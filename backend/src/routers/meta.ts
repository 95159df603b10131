import * as z from 'zod'
import { checkHealth } from '../services/upkeep'
import type { Router } from './router'

const open = { tags: ['Server'], security: [] }

export const metaRouter: Router = async (app, { context }) => {
  app.get(
    '/health',
    { schema: { ...open, response: { 200: z.object({ status: z.literal('ok') }) } } },
    async () => {
      await checkHealth(context)
      return { status: 'ok' as const }
    },
  )

  app.get('/openapi.json', { schema: open }, async () => app.swagger())
}
