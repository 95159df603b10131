import AsyncStorage from '@react-native-async-storage/async-storage'
import type { KeyValueStore } from '../storage'

export const keyValueStore: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  async read(keys) {
    // Android returns the pairs in its own order.
    const found = new Map(await AsyncStorage.multiGet(keys))
    return keys.map((key) => found.get(key) ?? undefined)
  },
  write: (entries) => AsyncStorage.multiSet(entries),
  remove: (keys) => AsyncStorage.multiRemove(keys),
}
