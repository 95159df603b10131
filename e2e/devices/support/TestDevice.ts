import { randomUUID } from 'node:crypto'
import {
  addTask,
  type Change,
  type DealFile,
  type DealPatch,
  type Login,
  putDeal,
  type TaskPatch,
} from '@agent-deal/shared'
import { createStores, type Stores } from '@/stores/createStores'
import type { Platform } from '@/stores/platform'
import { DeviceDisk } from './DeviceDisk'
import { Network } from './network'

export interface DeviceOptions {
  disk?: DeviceDisk
  network?: Network
  now?: () => number
  newId?: () => string
}

/** The app's real stores and sync code, in Node. Its timers run only when a test says so. */
export class TestDevice {
  readonly disk: DeviceDisk
  readonly network: Network
  stores!: Stores
  /** The tasks that the app is waiting to run, with their delays. */
  readonly timers = new Map<() => void, number>()
  private life = {}

  constructor(
    private readonly serverUrl: string,
    private readonly options: DeviceOptions = {},
  ) {
    this.disk = options.disk ?? new DeviceDisk()
    this.network = options.network ?? new Network()
  }

  static async signedIn(serverUrl: string, login: Login, options?: DeviceOptions) {
    const device = new TestDevice(serverUrl, options)
    await device.start()
    await device.signIn(login)
    return device
  }

  get state() {
    return this.stores.records.store.getState()
  }

  get session() {
    return this.stores.session.store.getState()
  }

  /** Ends the app at once, with no chance to finish anything. */
  kill(): void {
    this.life = {}
    this.timers.clear()
  }

  /** Opens the app, killing it first if it is running, and waits for it to read the disk. */
  async start(): Promise<void> {
    this.kill()
    const { life } = this
    const isAlive = () => this.life === life
    const platform: Platform = {
      ...this.disk.open(isAlive),
      http: {
        baseURL: `${this.serverUrl}/api`,
        adapter: this.network.adapter(isAlive),
        proxy: false,
      },
      now: this.options.now ?? Date.now,
      newId: this.options.newId ?? randomUUID,
      later: (ms, task) => {
        if (isAlive()) this.timers.set(task, ms)
        return () => void this.timers.delete(task)
      },
    }
    this.stores = createStores(platform)
    await this.stores.session.start()
    await this.loaded()
  }

  async signIn({ email, password }: Login): Promise<void> {
    await this.stores.session.signIn({ email, password })
    await this.sync()
  }

  /** Lets the timers that are now waiting fire. */
  runTimers(): void {
    const due = [...this.timers.keys()]
    this.timers.clear()
    for (const task of due) task()
  }

  sync = () => this.stores.records.sync()
  save = (...changes: Change[]) => this.stores.records.save(changes)

  file(dealId: string): DealFile {
    const file = this.state.files.get(dealId)
    if (!file) throw new Error(`The device shows no deal ${dealId}`)
    return file
  }

  async addDeal(fields: DealPatch = {}): Promise<string> {
    const id = randomUUID()
    await this.save(putDeal(id, { address: '12 Alder Way', ...fields }))
    return id
  }

  async addTask(dealId: string, fields: TaskPatch = {}) {
    const task = { id: randomUUID(), dealId }
    await this.save(addTask(task, { title: 'Order the survey', ...fields }))
    return task
  }

  private loaded() {
    const isLoaded = () =>
      this.session.status !== 'signedIn' || this.state.loaded === 'all' || this.state.loadError
    return new Promise<void>((resolve) => {
      const check = () => isLoaded() && (stop(), resolve())
      const stop = this.stores.records.store.subscribe(check)
      check()
    })
  }
}
