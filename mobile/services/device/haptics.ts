import * as Haptics from 'expo-haptics'

/** A light tap under the finger. A phone that cannot vibrate loses nothing. */
export function hapticTick(): void {
  Haptics.selectionAsync().catch(() => {})
}
