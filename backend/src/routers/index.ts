import { authRouter } from './auth'
import { documentsRouter } from './documents'
import { lockboxRouter } from './lockbox'
import { metaRouter } from './meta'
import { recordsRouter } from './records'
import type { Router } from './router'
import { syncRouter } from './sync'
import { teamRouter } from './team'

export const routers: Router[] = [
  metaRouter,
  authRouter,
  teamRouter,
  recordsRouter,
  documentsRouter,
  lockboxRouter,
  syncRouter,
]
