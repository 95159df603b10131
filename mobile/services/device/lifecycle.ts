import { addNetworkStateListener } from 'expo-network'
import { AppState } from 'react-native'

export interface LifecycleListeners {
  onForeground(): void
  onBackground(): void
  onConnectivity(connected: boolean): void
}

export function watchLifecycle(listeners: LifecycleListeners): () => void {
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') listeners.onForeground()
    if (state === 'background') listeners.onBackground()
  })
  // Not `isInternetReachable`: the brokerage's server may be on the local network.
  const network = addNetworkStateListener(({ isConnected }) =>
    listeners.onConnectivity(isConnected !== false),
  )
  return () => {
    appState.remove()
    network.remove()
  }
}

export function isInForeground(): boolean {
  return AppState.currentState !== 'background'
}
