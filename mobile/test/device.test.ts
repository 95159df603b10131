import AsyncStorage from '@react-native-async-storage/async-storage'
import { type AxiosAdapter, AxiosError } from 'axios'
import * as Haptics from 'expo-haptics'
import * as SecureStore from 'expo-secure-store'
import { Linking, Share } from 'react-native'
import { createTransport } from '@/services/api'
import { runInActiveTab } from '@/services/device/activeTab'
import { hapticTick } from '@/services/device/haptics'
import { keyValueStore } from '@/services/device/keyValueStore'
import { watchLifecycle } from '@/services/device/lifecycle'
import { holdPageExit } from '@/services/device/pageExit'
import { serverUrl } from '@/services/device/serverUrl'
import { shareText } from '@/services/device/share'
import { openSystemSettings } from '@/services/device/systemSettings'
import { tokenVault } from '@/services/device/tokenVault'
import { setOnline } from './support/device'

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }))

test('sharing tells a share from a dismissal', async () => {
  const share = jest.spyOn(Share, 'share')
  share.mockResolvedValueOnce({ action: Share.sharedAction })
  expect(await shareText('Closing: March 10')).toBe('shared')
  expect(share).toHaveBeenCalledWith({ message: 'Closing: March 10' })
  share.mockResolvedValueOnce({ action: Share.dismissedAction })
  expect(await shareText('Closing: March 10')).toBe('dismissed')
})

test("the system's settings open", async () => {
  await openSystemSettings()
  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})

test('a tick asks for a haptic, and a phone without one is no error', () => {
  jest.mocked(Haptics.selectionAsync).mockRejectedValue(new Error('No motor'))
  expect(hapticTick).not.toThrow()
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1)
})

test('a phone is always the active copy', () => {
  const stop = jest.fn(async () => {})
  const onState = jest.fn()
  const tab = runInActiveTab({ start: () => stop, onState })
  expect(onState.mock.calls).toEqual([['active']])
  expect(stop).not.toHaveBeenCalled()
  tab.release()
  expect(stop).toHaveBeenCalledTimes(1)
})

test('a phone has no page to hold', () => {
  const onBack = jest.fn()
  holdPageExit(onBack)()
  expect(onBack).not.toHaveBeenCalled()
})

test('entries are read in the order asked, whatever order the phone answers in', async () => {
  await keyValueStore.write([
    ['a', '1'],
    ['b', '2'],
    ['c', '3'],
  ])
  await keyValueStore.remove(['b'])
  expect(await keyValueStore.keys()).toEqual(['a', 'c'])
  const backwards = await AsyncStorage.multiGet(['c', 'b', 'a'])
  jest.mocked(AsyncStorage.multiGet).mockResolvedValueOnce(backwards)
  expect(await keyValueStore.read(['a', 'b', 'c'])).toEqual(['1', undefined, '3'])
})

test('the refresh token is kept in the keychain, for this phone only, until it is cleared', async () => {
  const set = jest.spyOn(SecureStore, 'setItemAsync')
  await tokenVault.write('secret')
  expect(set).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), 'secret', {
    keychainAccessible: 'after first unlock, this device only',
  })
  expect(await tokenVault.read()).toBe('secret')
  expect(await AsyncStorage.getAllKeys()).toEqual([])
  await tokenVault.write(undefined)
  expect(await tokenVault.read()).toBeUndefined()
})

test('a network state that is repeated is heard once', () => {
  const onConnectivity = jest.fn()
  const unwatch = watchLifecycle({ onConnectivity, onForeground() {}, onBackground() {} })
  for (const online of [true, true, false, false, true]) setOnline(online)
  unwatch()
  setOnline(false)
  expect(onConnectivity.mock.calls).toEqual([[true], [false], [true]])
})

test.each([
  [15_000, 'timeout'],
  [200, 'offline'],
])('a network error after %i ms counts as %s', async (waitedMs, failure) => {
  jest.useFakeTimers()
  const adapter: AxiosAdapter = async (request) => {
    jest.advanceTimersByTime(waitedMs)
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request)
  }
  await expect(createTransport({ adapter })({ url: '/sync' })).rejects.toMatchObject({ failure })
})

describe("the server's address", () => {
  const configured = process.env.EXPO_PUBLIC_API_URL
  afterEach(() => void (process.env.EXPO_PUBLIC_API_URL = configured))

  test.each(['', '/', '/api', '/api/ '])('may end in "%s"', (ending) => {
    process.env.EXPO_PUBLIC_API_URL = `https://deals.example.com${ending}`
    expect(serverUrl()).toBe('https://deals.example.com')
  })

  test('may be plain HTTP only in development', () => {
    process.env.EXPO_PUBLIC_API_URL = 'http://192.168.1.20:3000'
    expect(serverUrl()).toBe('http://192.168.1.20:3000')
    const release = jest.replaceProperty(globalThis as { __DEV__?: boolean }, '__DEV__', false)
    expect(serverUrl).toThrow('https://')
    release.restore()
  })

  test('is asked for by name when it is missing', () => {
    process.env.EXPO_PUBLIC_API_URL = ''
    expect(serverUrl).toThrow('EXPO_PUBLIC_API_URL')
  })
})
