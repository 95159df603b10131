import { loginSchema } from '@agent-deal/shared'
import { router } from 'expo-router'
import { Button, Notice, submitWith, TextField, useSchemaForm } from '@/components/ui'
import { useHasNoNetwork } from '@/hooks'
import { ApiError, session, useSession } from '@/stores'
import { AuthScreen } from './AuthScreen'

const CONNECT_TO_SIGN_IN = 'Connect to sign in.'

export function SignInScreen() {
  const whySignedOut = useSession((state) => state.message)
  const hasNoNetwork = useHasNoNetwork()
  const form = useSchemaForm(loginSchema, { email: '', password: '' })
  const { errors, isSubmitting, submitCount } = form.formState

  const submit = submitWith(form, (login) =>
    session.signIn(login).catch((error: unknown) => {
      const offline = error instanceof ApiError && error.failure === 'offline'
      throw offline ? new Error(CONNECT_TO_SIGN_IN) : error
    }),
  )
  const problem = hasNoNetwork
    ? CONNECT_TO_SIGN_IN
    : submitCount > 0
      ? errors.root?.message
      : whySignedOut

  return (
    <AuthScreen title="Sign in" subtitle="Use the account that your brokerage gave you.">
      <TextField
        control={form.control}
        name="email"
        label="Email"
        kind="email"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        kind="password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {!!problem && <Notice tone="danger" message={problem} />}
      <Button label="Sign in" loading={isSubmitting} onPress={submit} />
      <Button
        label="Forgot password"
        variant="ghost"
        small
        onPress={() => router.navigate('/forgot-password')}
      />
    </AuthScreen>
  )
}
