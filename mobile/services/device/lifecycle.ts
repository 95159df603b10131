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
  let lastHeard: string | undefined
  const network = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android repeats itself whenever the signal's strength changes, in the background too.
    const heard = [type, isConnected, isInternetReachable].join()
    if (heard === lastHeard) return
    lastHeard = heard
    // Not `isInternetReachable`: the brokerage's server may be on the local network.
    listeners.onConnectivity(isConnected !== false)
  })
  return () => {
    appState.remove()
    network.remove()
  }
}

export function isInForeground(): boolean {
  return AppState.currentState !== 'background'
}
