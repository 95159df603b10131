import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { AppContext } from '../core/context'

/** A group of routes under `/api`. Hooks that it adds apply to its own routes only. */
export type Router = FastifyPluginAsyncZod<{ context: AppContext }>
