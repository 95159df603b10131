import 'react-native-gesture-handler/jestSetup'
import { Agent } from 'node:http'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { cleanupAsync, configure } from '@testing-library/react-native'
import axios, { AxiosError, getAdapter } from 'axios'
import { AppState } from 'react-native'
import { device, listenToAppState } from './device'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
jest.mock('expo-secure-store', () => {
  const { keychain } = jest.requireActual('./device').device
  return {
    __esModule: true,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  }
})
jest.mock('expo-network', () => {
  const phone: typeof device = jest.requireActual('./device').device
  const { useSyncExternalStore } = jest.requireActual('react')
  const subscribe = (listener: () => void) => {
    phone.networkListeners.add(listener)
    return () => phone.networkListeners.delete(listener)
  }
  return {
    addNetworkStateListener: (listener: () => void) => ({ remove: subscribe(listener) }),
    useNetworkState: () => ({ isConnected: useSyncExternalStore(subscribe, () => phone.online) }),
  }
})
// Android's dialogs are native modules that must exist at import. `pickMoment` answers for them.
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({}))
}
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null] }))
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(80),
  }
})

Object.assign(jest.requireMock<{ uuid: object }>('expo-modules-core').uuid, {
  v4: jest.requireActual('node:crypto').randomUUID,
})
AppState.addEventListener = listenToAppState

const sendOverHttp = getAdapter('http')
axios.defaults.proxy = false
// A test can block this thread for longer than a server keeps an idle connection open.
axios.defaults.httpAgent = new Agent({ keepAlive: false })
axios.defaults.adapter = (config) =>
  device.online
    ? sendOverHttp(config)
    : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))

configure({ asyncUtilTimeout: 15_000 })

// Replies from a real server arrive when they will, so they can't be wrapped in `act`.
const logError = console.error
console.error = (...parts) => {
  if (!String(parts[0]).includes('not wrapped in act')) logError(...parts)
}

afterEach(async () => {
  await cleanupAsync()
  jest.useRealTimers()
  const { closeDialogs, dismissToast } = jest.requireActual('@/components/ui')
  dismissToast()
  closeDialogs()
  await jest.requireActual('@/stores').session.stop()
  await AsyncStorage.clear()
  device.keychain.clear()
  device.online = true
  AppState.currentState = 'active'
})
