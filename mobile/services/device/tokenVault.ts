import * as SecureStore from 'expo-secure-store'
import type { TokenVault } from '../storage'

const KEY = 'refresh-token'
// Readable while the phone is locked, so a sync that outlasts the screen can finish.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const tokenVault: TokenVault = {
  usesCookie: false,
  read: async () => (await SecureStore.getItemAsync(KEY, OPTIONS)) ?? undefined,
  write: (token) =>
    token === undefined
      ? SecureStore.deleteItemAsync(KEY, OPTIONS)
      : SecureStore.setItemAsync(KEY, token, OPTIONS),
}
