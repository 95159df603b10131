import { StorageError } from './StorageError'
import type { KeyValueStore } from './types'

/** The format's version leads every key, so that a later release can find and migrate it. */
const FORMAT_PREFIX = 'v1/'

/** Stands for an entry that is there but is no longer JSON. */
export const DAMAGED = Symbol('damaged')

interface Turns {
  last: Promise<unknown>
}

/**
 * A folder of JSON entries. Operations on all folders run one at a time, in the order asked, so
 * that a remove never overtakes the write before it.
 */
export class DeviceStorage {
  private constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
    private readonly turns: Turns,
    private readonly signal?: AbortSignal,
  ) {}

  static on(store: KeyValueStore): DeviceStorage {
    return new DeviceStorage(store, FORMAT_PREFIX, { last: Promise.resolve() })
  }

  /** Once `signal` aborts, the folder takes no more operations. */
  folder(name: string, signal = this.signal): DeviceStorage {
    return new DeviceStorage(this.store, `${this.prefix}${name}/`, this.turns, signal)
  }

  names(): Promise<string[]> {
    return this.inTurn('read', async () =>
      (await this.ownKeys()).map((key) => key.slice(this.prefix.length)),
    )
  }

  /** Each name's value: undefined when it is missing, `DAMAGED` when it can't be parsed. */
  async read(names: string[]): Promise<unknown[]> {
    if (names.length === 0) return []
    const texts = await this.inTurn('read', () => this.store.read(this.keysOf(names)))
    return texts.map(parseEntry)
  }

  async readAll(): Promise<[name: string, value: unknown][]> {
    const names = (await this.names()).sort()
    const values = await this.read(names)
    return names.map((name, index) => [name, values[index]])
  }

  async write(entries: [name: string, value: unknown][]): Promise<void> {
    if (entries.length === 0) return
    const texts = entries.map(([name, value]): [string, string] => [
      this.prefix + name,
      JSON.stringify(value),
    ])
    await this.inTurn('write', () => this.store.write(texts))
  }

  async remove(names: string[]): Promise<void> {
    if (names.length > 0) await this.inTurn('write', () => this.store.remove(this.keysOf(names)))
  }

  clear(): Promise<void> {
    return this.inTurn('write', async () => {
      const keys = await this.ownKeys()
      if (keys.length > 0) await this.store.remove(keys)
    })
  }

  /** Resolves when every operation asked for so far has ended. */
  async settled(): Promise<void> {
    await this.turns.last
  }

  private keysOf(names: string[]) {
    return names.map((name) => this.prefix + name)
  }

  private async ownKeys() {
    return (await this.store.keys()).filter((key) => key.startsWith(this.prefix))
  }

  private inTurn<Result>(operation: 'read' | 'write', run: () => Promise<Result>) {
    if (this.signal?.aborted) return Promise.reject(new Error('You were signed out.'))
    const result = this.turns.last.then(run).catch((cause: unknown) => {
      throw new StorageError(operation, cause)
    })
    this.turns.last = result.catch(() => undefined)
    return result
  }
}

function parseEntry(text: string | undefined): unknown {
  try {
    return text === undefined ? undefined : JSON.parse(text)
  } catch {
    return DAMAGED
  }
}
