import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval'
import type { KeyValueStore } from '../storage'

// AsyncStorage is localStorage in a browser, which holds only 5 MB.
const store = createStore('agent-deal', 'entries')

export const keyValueStore: KeyValueStore = {
  keys: () => keys<string>(store),
  read: (names) => getMany<string | undefined>(names, store),
  write: (entries) => setMany(entries, store),
  remove: (names) => delMany(names, store),
}
