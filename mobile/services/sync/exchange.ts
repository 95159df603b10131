import {
  type EditResult,
  FIRST_CURSOR,
  LIMITS,
  type Pull,
  pullSchema,
  RECORD_KINDS,
  type Refusal,
} from '@agent-deal/shared'
import * as z from 'zod'
import { ApiError, refusalIn, type Requester } from '../api'
import { dependsOn, type QueuedEdit, type Refused } from './queuedEdit'

/** At three bytes a character this stays under 1 MB, a common limit in reverse proxies. */
const BATCH_CHARACTERS = 300_000

/** A full page over a weak signal can need longer than the usual timeout. */
const FULL_PAGE_TIMEOUT_MS = 120_000

/** The server validated the rows as it stored them, so only the envelope is checked here. */
const pullReply = pullSchema.extend(
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, z.custom(Array.isArray)])),
) as z.ZodType as z.ZodType<Pull>

const batchReply = z.object({
  results: z.array(z.object({ status: z.number(), body: z.unknown().optional() })),
  pull: pullReply,
})

const rowReply = z.object({ id: z.string() })

export interface Exchange {
  accepted: QueuedEdit[]
  refused: Refused[]
  /** The first page of a pull made after these edits were decided. */
  pull: Pull
}

const timeoutFor = (expectsFullPage: boolean) =>
  expectsFullPage ? FULL_PAGE_TIMEOUT_MS : undefined

export function pullSince(api: Requester, since: string | undefined, patient = false) {
  const timeout = timeoutFor(patient || !since)
  return api({ url: '/sync', params: { since }, timeout }, pullReply)
}

/** Sends the front of the queue, then pulls. */
export async function exchange(
  api: Requester,
  sendable: QueuedEdit[],
  since: string | undefined,
): Promise<Exchange> {
  const [first] = sendable
  if (sendable.length > 1) {
    const edits = cutBatch(sendable)
    const data = { edits, since: since ?? FIRST_CURSOR }
    const request = { method: 'POST', url: '/sync', data, timeout: timeoutFor(!since) }
    const { results, pull } = await api(request, batchReply)
    return { ...sortOutcomes(sendable, results.slice(0, edits.length)), pull }
  }
  const results = first ? [await sendAlone(api, first)] : []
  return { ...sortOutcomes(sendable, results), pull: await pullSince(api, since) }
}

const pathOf = ({ kind, rowId }: QueuedEdit) => `/${kind}/${rowId}`

function cutBatch(sendable: QueuedEdit[]) {
  const batch = []
  let characters = 0
  for (const edit of sendable.slice(0, LIMITS.editsPerBatch)) {
    const entry = { id: edit.id, method: edit.method, path: pathOf(edit), body: edit.body }
    characters += JSON.stringify(entry).length
    if (characters > BATCH_CHARACTERS && batch.length > 0) break
    batch.push(entry)
  }
  return batch
}

async function sendAlone(api: Requester, edit: QueuedEdit): Promise<EditResult> {
  const { method, body: data } = edit
  const request = { method, url: pathOf(edit), data, headers: { 'idempotency-key': edit.id } }
  try {
    await (method === 'PUT' ? api(request, rowReply) : api(request))
    return { status: 200 }
  } catch (error) {
    if (error instanceof ApiError && error.refusal) return { status: 400, body: error.refusal }
    throw error
  }
}

const WORTH_RETRYING: Refusal['reason'][] = ['unauthorized', 'disabled', 'rate_limited']

/** The row is gone, and this device deletes it too, so there is nothing to tell the agent. */
function isMoot(edit: QueuedEdit, { reason }: Refusal, deletes: QueuedEdit[]) {
  const gone = reason === 'deleted' || (reason === 'not_found' && edit.method === 'DELETE')
  return gone && deletes.some((deletion) => dependsOn(edit, deletion))
}

function sortOutcomes(edits: QueuedEdit[], results: EditResult[]) {
  const accepted: QueuedEdit[] = []
  const refused: Refused[] = []
  const deletes = edits.filter(({ method }) => method === 'DELETE')
  for (const [index, edit] of edits.entries()) {
    const result = results[index]
    if (!result) break
    const refusal = refusalIn(result.status, result.body)
    if (result.status < 300 || (refusal && isMoot(edit, refusal, deletes))) accepted.push(edit)
    else if (refusal && !WORTH_RETRYING.includes(refusal.reason)) refused.push({ edit, refusal })
    else break
  }
  if (edits.length > 0 && accepted.length + refused.length === 0) throw new ApiError('unavailable')
  return { accepted, refused }
}
