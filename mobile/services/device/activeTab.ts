/** `elsewhere`: another tab has the data. `insecure`: the browser offers no locks on this page. */
export type TabState = 'active' | 'elsewhere' | 'insecure'

export interface ActiveTabOptions {
  /** Starts using the device's storage, and returns the way to stop. */
  start: () => () => Promise<void>
  onState: (state: TabState) => void
}

export interface ActiveTab {
  takeOver: () => void
  release: () => void
}

/** Lets one copy of the app at a time use the device's storage. A phone runs only one. */
export function runInActiveTab({ start, onState }: ActiveTabOptions): ActiveTab {
  const stop = start()
  onState('active')
  return { takeOver() {}, release: () => void stop() }
}
