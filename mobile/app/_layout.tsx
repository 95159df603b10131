import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { Stack } from 'expo-router'
import { AppFrame, stackProps } from '@/components/ui'

export { CrashScreen as ErrorBoundary } from '@/components/ui'

const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
})

export default function RootLayout() {
  return (
    <QueryClientProvider client={queryClient}>
      <AppFrame>
        <Stack {...stackProps} />
      </AppFrame>
    </QueryClientProvider>
  )
}
