import { Linking } from 'react-native'

/** False in a browser, where the screen has to say where the setting is. */
export const canOpenSystemSettings: boolean = true

export function openSystemSettings(): Promise<void> {
  return Linking.openSettings()
}
