import type { CreateAxiosDefaults } from 'axios'
import type { KeyValueStore, TokenVault } from '@/services/storage'
import type { Later } from '@/services/sync'
import type { PageFiles } from '@/services/uploads'

/** All that the stores take from the device, so that tests and benchmarks can run them in Node. */
export interface Platform {
  /** At least `baseURL`, the server's address with `/api`. */
  http: CreateAxiosDefaults
  keyValueStore: KeyValueStore
  tokenVault: TokenVault
  pageFiles: PageFiles
  now: () => number
  newId: () => string
  later: Later
}
