import * as z from 'zod'

/** Null marks the first terms, which apply from the start. */
const effectiveOn = z.string().nullable()

export const userProfileSchema = z.object({
  id: z.string(),
  brokerageId: z.string(),
  role: z.enum(['agent', 'admin']),
  email: z.string(),
  displayName: z.string(),
  splitPct: z.number(),
  perDealFee: z.number(),
  annualCapFee: z.number().nullable(),
  status: z.enum(['invited', 'active', 'disabled']),
  termsHistory: z.array(z.object({ effectiveOn, splitPct: z.number(), perDealFee: z.number() })),
})

export const brokerageSchema = z.object({
  id: z.string(),
  name: z.string(),
  franchiseFeePct: z.number(),
  createdAt: z.string(),
  termsHistory: z.array(z.object({ effectiveOn, franchiseFeePct: z.number() })),
})

export type UserProfile = z.infer<typeof userProfileSchema>
export type Brokerage = z.infer<typeof brokerageSchema>
