import { forgotSchema } from '@agent-deal/shared'
import { useState } from 'react'
import {
  Button,
  EmptyState,
  FormError,
  goBack,
  submitWith,
  TextField,
  useSchemaForm,
} from '@/components/ui'
import { session } from '@/stores'
import { AuthScreen } from './AuthScreen'

export function ForgotPasswordScreen() {
  const form = useSchemaForm(forgotSchema, { email: '' })
  const [asked, setAsked] = useState<{ email: string; byMail: boolean }>()
  const submit = submitWith(form, async ({ email }) =>
    setAsked({ email, ...(await session.forgotPassword(email)) }),
  )

  return (
    <AuthScreen
      title="Forgot password"
      subtitle={asked ? undefined : 'Enter your email to get a link that sets a new one.'}
    >
      {!asked && (
        <>
          <TextField
            control={form.control}
            name="email"
            label="Email"
            kind="email"
            returnKeyType="send"
            onSubmitEditing={submit}
          />
          <FormError control={form.control} />
          <Button label="Send link" loading={form.formState.isSubmitting} onPress={submit} />
        </>
      )}
      {asked?.byMail === true && (
        <EmptyState
          icon="mail"
          title="Check your email"
          message={`If ${asked.email} has an account, a link is on its way.`}
        />
      )}
      {asked?.byMail === false && (
        <EmptyState
          icon="keyRound"
          tone="warning"
          title="Ask for a reset link"
          message="Your brokerage's server doesn't send email. The person who runs it can print a reset link for you."
        />
      )}
      <Button label="Back to sign in" variant="ghost" small onPress={() => goBack('/sign-in')} />
    </AuthScreen>
  )
}
