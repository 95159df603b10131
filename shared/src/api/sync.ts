import * as z from 'zod'
import { brokerageSchema, userProfileSchema } from '../accounts/profile'
import { dealSchema } from '../deals/deal'
import { documentSchema } from '../documents/document'
import { RECORD_KINDS } from '../edits/recordKinds'
import { counterSchema } from '../offers/counter'
import { offerSchema } from '../offers/offer'
import { taskSchema } from '../tasks/task'
import { bodyObject, instantField, LIMITS } from '../validation'

/** A cursor before every change, for asking `POST /sync` to return everything. */
export const FIRST_CURSOR = '1970-01-01T00:00:00.000Z'

export const pullQuerySchema = z.object({ since: instantField.optional() })

export const pullSchema = z.object({
  deals: z.array(dealSchema),
  tasks: z.array(taskSchema),
  offers: z.array(offerSchema),
  counters: z.array(counterSchema),
  documents: z.array(documentSchema),
  deleted: z.array(z.object({ kind: z.enum(RECORD_KINDS), id: z.string() })),
  brokerage: brokerageSchema,
  user: userProfileSchema,
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: z.string(),
})

export type Pull = z.infer<typeof pullSchema>

const EDIT_ID = "An edit's id must be 1 to 100 letters, digits, dashes or underscores."

export const editIdField = z.string({ error: EDIT_ID }).regex(/^[\w-]{1,100}$/, EDIT_ID)

export const batchSchema = bodyObject({
  edits: z
    .array(
      bodyObject({
        id: editIdField,
        method: z.enum(['PUT', 'DELETE'], { error: "An edit's method must be PUT or DELETE." }),
        path: z.string({ error: "An edit's path must look like /tasks/<id>." }),
        body: z.unknown().optional(),
      }),
      { error: 'Send the edits as a list.' },
    )
    .max(LIMITS.editsPerBatch, `Send at most ${LIMITS.editsPerBatch} edits at once.`),
  since: instantField.optional(),
})

export type Batch = z.infer<typeof batchSchema>

export const batchReplySchema = z.object({
  results: z.array(z.object({ status: z.number(), body: z.unknown().optional() })),
  pull: pullSchema.optional(),
})

export type BatchReply = z.infer<typeof batchReplySchema>
export type EditResult = BatchReply['results'][number]
