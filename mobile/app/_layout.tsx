import { Stack } from 'expo-router'
import { AppFrame, stackProps } from '@/components/ui'
import { AppGate, useRole } from '@/features/account'
import { Reminders } from '@/features/reminders'
import { SyncBanners } from '@/features/sync'

export { CrashScreen as ErrorBoundary } from '@/components/ui'

export default function RootLayout() {
  const role = useRole()
  // A screen that the user may not see gives way to the first one here that they may.
  return (
    <AppFrame>
      <AppGate>
        <SyncBanners />
        <Stack {...stackProps}>
          <Stack.Protected guard={role !== undefined}>
            <Stack.Screen name="(tabs)" />
          </Stack.Protected>
          <Stack.Protected guard={role === 'agent'}>
            <Stack.Screen name="(protected)" />
          </Stack.Protected>
          <Stack.Protected guard={role === undefined}>
            <Stack.Screen name="(auth)/sign-in" />
            <Stack.Screen name="(auth)/forgot-password" />
          </Stack.Protected>
          <Stack.Screen name="(auth)/set-password" />
        </Stack>
        <Reminders />
      </AppGate>
    </AppFrame>
  )
}
