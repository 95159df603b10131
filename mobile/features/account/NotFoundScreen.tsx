import { router } from 'expo-router'
import { EmptyState, Screen } from '@/components/ui'
import { useRole } from './useRole'

export function NotFoundScreen() {
  const home = useRole() ? '/' : '/sign-in'
  return (
    <Screen title="Not found">
      <EmptyState
        icon="search"
        title="There is nothing at this address"
        message="The link may be mistyped or out of date."
        action={{ label: 'Go to the app', onPress: () => router.dismissTo(home) }}
      />
    </Screen>
  )
}
