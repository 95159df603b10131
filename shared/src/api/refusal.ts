import * as z from 'zod'

export const REFUSAL_STATUS = {
  invalid: 400,
  unauthorized: 401,
  disabled: 403,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  deleted: 410,
  too_large: 413,
  rate_limited: 429,
} as const

export type RefusalReason = keyof typeof REFUSAL_STATUS

export const refusalSchema = z.object({
  reason: z.enum(Object.keys(REFUSAL_STATUS) as RefusalReason[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
})

export type Refusal = z.infer<typeof refusalSchema>

export class RefusalError extends Error {
  readonly refusal: Refusal

  constructor(reason: RefusalReason, message: string, fields?: Record<string, string>) {
    super(message)
    this.name = 'RefusalError'
    this.refusal = fields ? { reason, message, fields } : { reason, message }
  }
}

export function invalidField(field: string, message: string): RefusalError {
  return new RefusalError('invalid', message, { [field]: message })
}

/** Names each field at fault once; the first of them is the refusal's message. */
export function invalidInput(
  issues: readonly { path: readonly PropertyKey[]; message: string }[],
): RefusalError {
  const fields: Record<string, string> = {}
  for (const { path, message } of issues) {
    if (path.length > 0) fields[String(path[0])] ??= message
  }
  const message = issues[0]?.message ?? 'That input is not valid.'
  return new RefusalError('invalid', message, Object.keys(fields).length ? fields : undefined)
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input)
  if (!parsed.success) throw invalidInput(parsed.error.issues)
  return parsed.data
}
