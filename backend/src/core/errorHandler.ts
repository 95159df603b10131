import { LIMITS, REFUSAL_STATUS, RefusalError } from '@agent-deal/shared'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'

/** From SQLite, PostgreSQL and the file system. */
const DISK_FULL_CODES = new Set(['SQLITE_FULL', '53100', 'ENOSPC'])

/** A full disk aborts the transaction, so it may come as the cause of a later error. */
function isDiskFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false
  return DISK_FULL_CODES.has((error as NodeJS.ErrnoException).code ?? '') || isDiskFull(error.cause)
}

const FRAMEWORK_MESSAGES: Record<string, string> = {
  FST_ERR_CTP_INVALID_JSON_BODY: 'The body is not valid JSON.',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: "This route doesn't take that Content-Type.",
  FST_ERR_CTP_INVALID_CONTENT_LENGTH: "The body doesn't match its Content-Length.",
  FST_ERR_BAD_URL: 'The address is not a valid URL.',
}

function asRefusal(error: FastifyError, request: FastifyRequest): RefusalError | undefined {
  if (error instanceof RefusalError) return error
  const { statusCode = 500, code } = error
  if (statusCode === 413) {
    const megabytes = (request.routeOptions.bodyLimit ?? LIMITS.jsonBodyBytes) / 2 ** 20
    return new RefusalError('too_large', `This request can be at most ${megabytes} MB.`)
  }
  if (statusCode >= 400 && statusCode < 500) {
    return new RefusalError('invalid', FRAMEWORK_MESSAGES[code] ?? 'That request is not valid.')
  }
  return undefined
}

/** A 5xx never has a `reason`: the app drops an edit only when it is refused. */
function answerTo(error: FastifyError, request: FastifyRequest) {
  const refusal = asRefusal(error, request)?.refusal
  if (refusal) return { status: REFUSAL_STATUS[refusal.reason], body: refusal }

  request.log.error({ req: request, err: error }, 'Request failed')
  if (isDiskFull(error)) {
    const message = "The server's disk is full, so this was not saved. Tell your brokerage."
    return { status: 507, body: { message } }
  }
  return { status: 500, body: { message: 'Something went wrong on the server. Try again.' } }
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, body } = answerTo(error, request)
  reply.code(status).send(body)
}
