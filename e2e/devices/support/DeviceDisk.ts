import type { Platform } from '@/stores/platform'

const bytesOf = (dataUrl?: string) =>
  dataUrl === undefined ? undefined : Buffer.from(dataUrl.split(',')[1]!, 'base64')

/** What survives a restart of the app. */
export class DeviceDisk {
  readonly entries = new Map<string, string>()
  /** Each page as the data URL that it was photographed as, by `<user id>/<name>`. */
  readonly pages = new Map<string, string>()
  refreshToken: string | undefined
  /** While set, every write fails as on a full disk. Removing still works. */
  full = false
  /** Called before each change. It may wait, or throw to cut the change short. */
  beforeChange: () => void | Promise<void> = () => {}

  /** Once `isAlive` turns false, as when the app is killed, nothing more reaches the disk. */
  open(isAlive: () => boolean): Pick<Platform, 'keyValueStore' | 'tokenVault' | 'pageFiles'> {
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
      pageFiles: (userId) => {
        const folder = `${userId}/`
        return {
          keep: async (name, photoUri) => {
            await change(() => {
              if (this.full) throw new Error('No space left on device')
              this.pages.set(folder + name, photoUri)
            })
            return bytesOf(photoUri)!.length
          },
          names: async () =>
            [...this.pages.keys()].flatMap((key) =>
              key.startsWith(folder) ? key.slice(folder.length) : [],
            ),
          body: async (name) => bytesOf(this.pages.get(folder + name)),
          uri: async (name) => this.pages.get(folder + name),
          remove: async (names) => {
            for (const name of names) await change(() => this.pages.delete(folder + name))
          },
        }
      },
    }
  }

  dump(): string {
    return [...this.entries].flat().join('\n')
  }
}
