import { ApiError } from '../api'
import { StorageError } from '../storage'

const FIRST_RETRY_MS = 1_000
const LONGEST_RETRY_MS = 60_000

const DEVICE_FULL = "This device's storage is full, so the latest changes aren't kept for offline."

export interface SyncProblem {
  cause: 'offline' | 'server' | 'storage'
  message: string
}

/** Runs `task` after `ms`, unless the returned function is called first. */
export type Later = (ms: number, task: () => void) => () => void

interface SyncLoopOptions {
  /** One push and pull. True if there is more to send. */
  round(): Promise<boolean>
  later: Later
  signal: AbortSignal
  onChange(): void
}

/** Runs one sync at a time, and tries a failed one again with backoff. */
export class SyncLoop {
  problem: SyncProblem | null = null
  private running: Promise<void> | undefined
  private askedAgain = false
  private failures = 0
  private cancelTimer: (() => void) | undefined

  constructor(private readonly options: SyncLoopOptions) {
    options.signal.addEventListener('abort', () => this.cancelTimer?.())
  }

  /** Resolves, never rejects, once a sync that began after this call has ended or failed. */
  now(): Promise<void> {
    this.askedAgain = true
    return (this.running ??= this.run().finally(() => {
      this.running = undefined
      if (this.askedAgain && !this.problem) this.soon()
    }))
  }

  /** After the current tap has been drawn. */
  soon(ms = 0): void {
    this.cancelTimer?.()
    if (!this.options.signal.aborted)
      this.cancelTimer = this.options.later(ms, () => void this.now())
  }

  noteOffline(): void {
    this.setProblem(describeProblem(new ApiError('offline')))
  }

  private async run() {
    while (this.askedAgain && !this.options.signal.aborted) {
      this.cancelTimer?.()
      this.askedAgain = false
      try {
        if (await this.options.round()) this.askedAgain = true
        this.failures = 0
        this.setProblem(null)
      } catch (error) {
        this.setProblem(describeProblem(error))
        // A reconnection during a doomed request shouldn't have to wait out the backoff.
        if (this.askedAgain) this.failures = 0
        // The jitter keeps a whole office from returning to a restarted server at once.
        const wait = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS)
        return this.soon(wait * (0.75 + Math.random() / 4))
      }
    }
  }

  private setProblem(problem: SyncProblem | null) {
    if (problem?.message === this.problem?.message) return
    this.problem = problem
    this.options.onChange()
  }
}

function describeProblem(error: unknown): SyncProblem {
  if (error instanceof StorageError) return { cause: 'storage', message: DEVICE_FULL }
  const failure = error instanceof ApiError ? error.failure : undefined
  const cause = failure === 'offline' || failure === 'timeout' ? 'offline' : 'server'
  return { cause, message: error instanceof Error ? error.message : String(error) }
}
