import { displayNameField, LIMITS, type LinkInfo, newPasswordField } from '@agent-deal/shared'
import { router } from 'expo-router'
import * as z from 'zod'
import { Button, FormError, Notice, submitWith, TextField, useSchemaForm } from '@/components/ui'
import { session, useSession } from '@/stores'

const formSchema = z
  .object({
    displayName: displayNameField.optional(),
    password: newPasswordField,
    repeated: z.string(),
  })
  .refine(({ password, repeated }) => password === repeated, {
    path: ['repeated'],
    error: "The passwords don't match.",
  })

export function SetPasswordForm({ token, link }: { token: string; link: LinkInfo }) {
  const signedInAs = useSession((state) => state.user?.email)
  const form = useSchemaForm(formSchema, {
    displayName: link.needsName ? '' : undefined,
    password: '',
    repeated: '',
  })
  const submit = submitWith(form, async ({ password, displayName }) => {
    await session.setPassword({ token, password, displayName })
    router.replace(session.store.getState().user?.role === 'admin' ? '/team' : '/')
  })
  const shared = { control: form.control, submitBehavior: 'submit', returnKeyType: 'next' } as const

  return (
    <>
      {signedInAs && signedInAs !== link.email && (
        <Notice
          message={`This signs out ${signedInAs}. Anything they haven't synced waits here for their next sign-in.`}
        />
      )}
      {link.needsName && (
        <TextField
          {...shared}
          name="displayName"
          label="Your name"
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <TextField
        {...shared}
        name="password"
        label="New password"
        hint={`At least ${LIMITS.minPasswordLength} characters.`}
        kind="password"
        autoComplete="new-password"
        onSubmitEditing={() => form.setFocus('repeated')}
      />
      <TextField
        {...shared}
        name="repeated"
        label="Repeat password"
        kind="password"
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <Button label="Set password" loading={form.formState.isSubmitting} onPress={submit} />
    </>
  )
}
