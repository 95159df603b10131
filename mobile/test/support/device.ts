import { AppState, type AppStateStatus } from 'react-native'

type NetworkListener = (state: { isConnected: boolean }) => void

/** The parts of a phone that the tests stand in for. Each test starts with them reset. */
export const device = {
  online: true,
  networkListeners: new Set<NetworkListener>(),
  keychain: new Map<string, string>(),
}

export function setOnline(online: boolean) {
  device.online = online
  device.networkListeners.forEach((listener) => listener({ isConnected: online }))
}

const appStateListeners = new Set<(state: AppStateStatus) => void>()

export function listenToAppState(event: string, listener: (state: AppStateStatus) => void) {
  if (event === 'change') appStateListeners.add(listener)
  return { remove: () => void appStateListeners.delete(listener) }
}

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state
  appStateListeners.forEach((listener) => listener(state))
}
