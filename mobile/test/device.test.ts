import * as Haptics from 'expo-haptics'
import { Linking, Share } from 'react-native'
import { runInActiveTab } from '@/services/device/activeTab'
import { hapticTick } from '@/services/device/haptics'
import { serverUrl } from '@/services/device/serverUrl'
import { shareText } from '@/services/device/share'
import { openSystemSettings } from '@/services/device/systemSettings'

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

describe("the server's address", () => {
  const configured = process.env.EXPO_PUBLIC_API_URL
  afterEach(() => void (process.env.EXPO_PUBLIC_API_URL = configured))

  test.each(['', '/', '/api', '/api/ '])('may end in "%s"', (ending) => {
    process.env.EXPO_PUBLIC_API_URL = `https://deals.example.com${ending}`
    expect(serverUrl()).toBe('https://deals.example.com')
  })

  test('is asked for by name when it is missing', () => {
    process.env.EXPO_PUBLIC_API_URL = ''
    expect(serverUrl).toThrow('EXPO_PUBLIC_API_URL')
  })
})
