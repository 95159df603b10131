import { zodResolver } from '@hookform/resolvers/zod'
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form'
import type * as z from 'zod'

/** A form that holds what was typed, and hands `handleSubmit` what the schema makes of it. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
) {
  return useForm<Typed, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues })
}
