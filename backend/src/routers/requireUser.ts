import { RefusalError, type Brokerage, type UserProfile } from '@agent-deal/shared'
import type { FastifyRequest } from 'fastify'
import type { AppContext } from '../core/context'
import { authenticate } from '../services/signIns'

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `requireUser`. */
    user: UserProfile
    /** Set by `requireUser`. */
    brokerage: Brokerage
  }
}

const ONLY_FOR = {
  agent: 'Only agents have deals. Admins manage the team.',
  admin: "Only your brokerage's admins can do this.",
}

/** An `onRequest` hook, so that a stranger's body is never read. With no role, either passes. */
export function requireUser(context: AppContext, role?: UserProfile['role']) {
  return async (request: FastifyRequest): Promise<void> => {
    const [, token = ''] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? []
    const { user, brokerage } = await authenticate(context, token)
    if (role && user.role !== role) throw new RefusalError('forbidden', ONLY_FOR[role])
    request.user = user
    request.brokerage = brokerage
  }
}
