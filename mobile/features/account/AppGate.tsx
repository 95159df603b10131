import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { SplashScreen } from 'expo-router'
import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from 'react'
import { closeDialogs, dismissToast, EmptyState, ErrorState, Screen } from '@/components/ui'
import { type ActiveTab, runInActiveTab, type TabState } from '@/services/device/activeTab'
import { session, startStores, useSession } from '@/stores'

void SplashScreen.preventAutoHideAsync()

// Requests are tried whatever the device says of its network, so that a failure gets its message.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
})

session.store.subscribe((next, previous) => {
  if (!previous.user || next.user?.id === previous.user.id) return
  queryClient.clear()
  closeDialogs()
  dismissToast()
})

/** Opens the device's data, and shows the app once it is known who is signed in. */
export function AppGate({ children }: PropsWithChildren) {
  const [tabState, setTabState] = useState<TabState>()
  const tab = useRef<ActiveTab>(undefined)
  const status = useSession((state) => state.status)
  const message = useSession((state) => state.message)

  useEffect(() => {
    tab.current = runInActiveTab({ start: startStores, onState: setTabState })
    return tab.current.release
  }, [])

  useEffect(() => {
    if (status !== 'starting') void SplashScreen.hideAsync()
  }, [status])

  let obstacle: ReactNode
  if (tabState === 'insecure') {
    obstacle = (
      <ErrorState
        title="This page needs HTTPS"
        message="A browser runs Agent Deal only on a secure page. Open its https:// address, or ask your brokerage for it."
      />
    )
  } else if (tabState === 'elsewhere') {
    obstacle = (
      <EmptyState
        icon="house"
        title="Agent Deal is open in another tab"
        message="It runs in one tab at a time. Using it here closes any form that is open there."
        action={{ label: 'Use here', onPress: () => tab.current?.takeOver() }}
      />
    )
  } else if (status === 'failed') {
    obstacle = (
      <ErrorState title="The app couldn't start" message={message ?? ''} onRetry={session.start} />
    )
  }

  if (obstacle) return <Screen title="Agent Deal">{obstacle}</Screen>
  if (status === 'starting') return null
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}
