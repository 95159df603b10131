import { linkQuerySchema } from '@agent-deal/shared'
import { useQuery } from '@tanstack/react-query'
import { openURL } from 'expo-linking'
import { router, useLocalSearchParams } from 'expo-router'
import { Platform } from 'react-native'
import { Button, ErrorState, LoadingState } from '@/components/ui'
import { ApiError, session } from '@/stores'
import { AuthScreen } from './AuthScreen'
import { SetPasswordForm } from './SetPasswordForm'
import { useRole } from './useRole'

const INCOMPLETE_LINK =
  'Part of the link is missing. Open it again from your email, or ask for a new one.'

export function SetPasswordScreen() {
  const token = linkQuerySchema.safeParse(useLocalSearchParams()).data?.token
  const signedIn = useRole() !== undefined
  const link = useQuery({
    queryKey: ['link', token],
    queryFn: () => session.describeLink(token ?? ''),
    enabled: token !== undefined,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
  })

  if (token && link.data) {
    return (
      <AuthScreen title="Set password" subtitle={`For ${link.data.email}`}>
        <SetPasswordForm key={token} token={token} link={link.data} />
        {Platform.OS === 'web' && (
          <Button
            label="Open in the phone app"
            variant="ghost"
            small
            onPress={() => openURL(`agentdeal://set-password?token=${encodeURIComponent(token)}`)}
          />
        )}
      </AuthScreen>
    )
  }

  const isFinal = !token || (link.error instanceof ApiError && link.error.failure === 'refused')
  return (
    <AuthScreen title="Set password">
      {token && !link.error ? (
        <LoadingState label="Checking the link" />
      ) : (
        <>
          <ErrorState
            title={isFinal ? "This link doesn't work" : "The link couldn't be checked"}
            message={link.error?.message ?? INCOMPLETE_LINK}
            onRetry={isFinal ? undefined : link.refetch}
          />
          <Button
            label={signedIn ? 'Back to the app' : 'Go to sign in'}
            variant="secondary"
            onPress={() => router.dismissTo(signedIn ? '/' : '/sign-in')}
          />
        </>
      )}
    </AuthScreen>
  )
}
