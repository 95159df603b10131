import {
  brokeragePatchSchema,
  brokerageSchema,
  idField,
  inviteReplySchema,
  inviteSchema,
  memberPatchSchema,
  teamSchema,
  userProfileSchema,
} from '@agent-deal/shared'
import * as z from 'zod'
import { inviteMail } from '../services/accountMail'
import { inviteAgent, mailOutcome } from '../services/invites'
import { changeBrokerage, changeMember, listTeam } from '../services/team'
import { backgroundWork } from './backgroundWork'
import { requireUser } from './requireUser'
import type { Router } from './router'

const tags = ['Team']

export const teamRouter: Router = async (app, { context }) => {
  app.addHook('onRequest', requireUser(context, 'admin'))
  const inBackground = backgroundWork(app)

  app.get('/team', { schema: { tags, response: { 200: teamSchema } } }, async ({ brokerage }) => ({
    members: await listTeam(context, brokerage.id),
  }))

  app.post(
    '/team/invite',
    { schema: { tags, body: inviteSchema, response: { 200: inviteReplySchema } } },
    async ({ brokerage, body, user: admin, log }) => {
      const { user, link } = await inviteAgent(context, brokerage.id, body)
      log.info({ adminId: admin.id, userId: user.id }, 'Agent invited')
      const sending = context.mailer?.send(inviteMail(user.email, brokerage.name, link))
      const mail = sending && (await mailOutcome(inBackground('An invite was not mailed', sending)))
      return { user, inviteUrl: link.url, mail: mail ?? ('off' as const) }
    },
  )

  app.patch(
    '/team/:id',
    {
      schema: {
        tags,
        params: z.object({ id: idField }),
        body: memberPatchSchema,
        response: { 200: userProfileSchema },
      },
    },
    async ({ brokerage, params, body, user: admin, log }) => {
      const user = await changeMember(context, { id: params.id, brokerageId: brokerage.id }, body)
      log.info({ adminId: admin.id, userId: user.id, status: user.status }, 'Agent changed')
      return user
    },
  )

  app.patch(
    '/brokerage',
    { schema: { tags, body: brokeragePatchSchema, response: { 200: brokerageSchema } } },
    ({ brokerage, body }) => changeBrokerage(context, brokerage.id, body),
  )
}
