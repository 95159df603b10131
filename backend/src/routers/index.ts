import { authRouter } from './auth'
import { metaRouter } from './meta'
import type { Router } from './router'
import { teamRouter } from './team'

export const routers: Router[] = [metaRouter, authRouter, teamRouter]
