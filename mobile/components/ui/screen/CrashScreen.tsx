import type { ErrorBoundaryProps } from 'expo-router'
import { ErrorState } from '../states'
import { AppFrame } from './AppFrame'
import { Screen } from './Screen'

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <AppFrame>
      <Screen>
        <ErrorState
          title="Something went wrong"
          message={`What you saved is safe. (${error.message})`}
          onRetry={retry}
        />
      </Screen>
    </AppFrame>
  )
}
