import * as z from 'zod'
import {
  amountField,
  bodyObject,
  choiceField,
  dateField,
  LIMITS,
  lineField,
  percentField,
} from '../validation'
import { emailField } from './auth'
import { userProfileSchema } from './profile'

export const splitField = percentField('The split', 100)
export const perDealFeeField = amountField('The per-deal fee')
export const franchiseFeeField = percentField('The franchise fee', LIMITS.franchiseFeePct)
export const brokerageNameField = lineField('The name', { ifEmpty: "Enter the brokerage's name." })

export const teamSchema = z.object({ members: z.array(userProfileSchema) })

export const inviteSchema = bodyObject({
  email: emailField,
  splitPct: splitField,
  perDealFee: perDealFeeField,
})

export const inviteReplySchema = z.object({
  user: userProfileSchema,
  inviteUrl: z.string(),
  /** `off` when the server has no mail server. The link works whatever this says. */
  mail: z.enum(['sent', 'failed', 'off']),
})

export const memberPatchSchema = bodyObject({
  splitPct: splitField,
  perDealFee: perDealFeeField,
  effectiveOn: dateField,
  status: choiceField('The status', ['active', 'disabled']),
}).partial()

export const brokeragePatchSchema = bodyObject({
  name: brokerageNameField,
  franchiseFeePct: franchiseFeeField,
  effectiveOn: dateField,
}).partial()

export type Invite = z.infer<typeof inviteSchema>
export type InviteReply = z.infer<typeof inviteReplySchema>
export type MemberPatch = z.infer<typeof memberPatchSchema>
export type BrokeragePatch = z.infer<typeof brokeragePatchSchema>
