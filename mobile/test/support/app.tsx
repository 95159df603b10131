import { join } from 'node:path'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/build/testing-library/mock-config'
import { records, session } from '@/stores'
import { setOnline } from './device'
import type { Account } from './server'

const routes = getMockContext(join(__dirname, '../../app'))

/**
 * Renders the whole app at a path. With an account, it is signed in and synced first.
 * The router's own `renderRouter` is not used: its fake timers would stall a real server's replies.
 */
export async function openApp(path = '/', account?: Account): Promise<void> {
  if (account) {
    await session.signIn(account)
    await records.sync()
  }
  render(<ExpoRoot context={routes} location={path} />)
  await waitFor(() => expect(session.store.getState().status).not.toBe('starting'))
}

/** Closes the app and opens it again, keeping what is on the phone. */
export async function restartApp(path = '/'): Promise<void> {
  await screen.unmountAsync()
  await session.stop()
  await openApp(path)
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name })
  await act(async () => void fireEvent.press(control))
}

export async function fill(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label)
  await act(async () => void fireEvent.changeText(input, text))
}

export const goOffline = () => act(async () => setOnline(false))
export const goOnline = () => act(async () => setOnline(true))
