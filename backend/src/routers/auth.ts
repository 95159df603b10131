import {
  COOKIE_TRANSPORT_HEADER,
  forgotReplySchema,
  forgotSchema,
  linkInfoSchema,
  linkQuerySchema,
  loginSchema,
  refreshSchema,
  setPasswordSchema,
  signInReplySchema,
  type SignInReply,
} from '@agent-deal/shared'
import cookie from '@fastify/cookie'
import type { FastifyReply, FastifyRequest } from 'fastify'
import * as z from 'zod'
import { describeLink, mailResetLink, setPassword } from '../services/passwordReset'
import {
  logIn,
  logOut,
  refreshSignIn,
  SIGN_IN_LIFE_MS,
  type SignInTokens,
} from '../services/signIns'
import { backgroundWork } from './backgroundWork'
import type { Router } from './router'

const COOKIE = 'refresh_token'

// Another site's page can't send this header, so the cookie is useless for forged requests.
const usesCookie = (request: FastifyRequest) =>
  request.headers[COOKIE_TRANSPORT_HEADER.name] === COOKIE_TRANSPORT_HEADER.value

const tokenBody = refreshSchema.nullish()

function refreshTokenOf(request: FastifyRequest<{ Body: z.infer<typeof tokenBody> }>) {
  return usesCookie(request) ? request.cookies[COOKIE] : request.body?.refreshToken
}

const open = { tags: ['Accounts'], security: [] }
const signsIn = { ...open, response: { 200: signInReplySchema } }

export const authRouter: Router = async (app, { context }) => {
  await app.register(cookie)
  const inBackground = backgroundWork(app)

  const cookieOptions = () => ({
    httpOnly: true,
    sameSite: 'strict' as const,
    secure: context.publicUrl.startsWith('https:'),
    path: '/api/auth',
  })

  function deliver(reply: FastifyReply, tokens: SignInTokens): SignInReply {
    if (!usesCookie(reply.request)) return tokens
    const { refreshToken, ...rest } = tokens
    reply.setCookie(COOKIE, refreshToken, { ...cookieOptions(), maxAge: SIGN_IN_LIFE_MS / 1000 })
    return rest
  }

  app.post('/auth/login', { schema: { ...signsIn, body: loginSchema } }, async (request, reply) => {
    const tokens = await logIn(context, request.body, request.ip)
    request.log.info({ req: request, userId: tokens.user.id }, 'Signed in')
    return deliver(reply, tokens)
  })

  app.post(
    '/auth/set-password',
    { schema: { ...signsIn, body: setPasswordSchema } },
    async (request, reply) => {
      const tokens = await setPassword(context, request.body)
      request.log.info({ req: request, userId: tokens.user.id }, 'Password set')
      return deliver(reply, tokens)
    },
  )

  app.post('/auth/refresh', { schema: { ...signsIn, body: tokenBody } }, async (request, reply) =>
    deliver(reply, await refreshSignIn(context, refreshTokenOf(request))),
  )

  app.post(
    '/auth/logout',
    { schema: { ...open, body: tokenBody, response: { 204: z.undefined() } } },
    async (request, reply) => {
      await logOut(context, refreshTokenOf(request))
      if (usesCookie(request)) reply.clearCookie(COOKIE, cookieOptions())
      return reply.code(204).send()
    },
  )

  app.post(
    '/auth/link',
    { schema: { ...open, body: linkQuerySchema, response: { 200: linkInfoSchema } } },
    (request) => describeLink(context, request.body.token),
  )

  app.post(
    '/auth/forgot',
    {
      schema: { ...open, body: forgotSchema, response: { 202: forgotReplySchema } },
      // After the reply, so that neither it nor its timing depends on the email.
      onResponse: async (request, reply) => {
        if (reply.statusCode !== 202) return
        void inBackground('A reset mail was not sent', mailResetLink(context, request.body.email))
      },
    },
    async (_request, reply) => reply.code(202).send({ byMail: context.mailer !== undefined }),
  )
}
