import { useNetworkState } from 'expo-network'

/** What the device says of itself. Once signed in, the records' `problem` knows better. */
export function useHasNoNetwork(): boolean {
  return useNetworkState().isConnected === false
}
