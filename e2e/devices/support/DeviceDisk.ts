import type { KeyValueStore, TokenVault } from '@/services/storage'

/** What survives a restart of the app. */
export class DeviceDisk {
  readonly entries = new Map<string, string>()
  refreshToken: string | undefined
  /** While set, every write fails as on a full disk. Removing still works. */
  full = false
  /** Called before each change. It may wait, or throw to cut the change short. */
  beforeChange: () => void | Promise<void> = () => {}

  /** Once `isAlive` turns false, as when the app is killed, nothing more reaches the disk. */
  open(isAlive: () => boolean): { keyValueStore: KeyValueStore; tokenVault: TokenVault } {
    const change = async (apply: () => void) => {
      if (isAlive()) await this.beforeChange()
      if (!isAlive()) throw new Error('The app was closed')
      apply()
    }
    return {
      keyValueStore: {
        keys: async () => [...this.entries.keys()],
        read: async (keys) => keys.map((key) => this.entries.get(key)),
        write: (entries) =>
          change(() => {
            if (this.full) throw new Error('database or disk is full')
            for (const [key, value] of entries) this.entries.set(key, value)
          }),
        remove: (keys) => change(() => keys.forEach((key) => this.entries.delete(key))),
      },
      tokenVault: {
        usesCookie: false,
        read: async () => this.refreshToken,
        write: (token) => change(() => (this.refreshToken = token)),
      },
    }
  }

  dump(): string {
    return [...this.entries].flat().join('\n')
  }
}
