import type { FastifyInstance } from 'fastify'

/** Runs work that may outlast its request. A failure is logged, and shutdown waits for it. */
export function backgroundWork(app: FastifyInstance) {
  const running = new Set<Promise<boolean>>()
  app.addHook('onClose', () => Promise.all(running))

  /** Resolves to whether the work succeeded. */
  return (failureMessage: string, work: Promise<unknown>): Promise<boolean> => {
    const outcome = work
      .then(() => true)
      .catch((err: unknown) => {
        app.log.error({ err }, failureMessage)
        return false
      })
      .finally(() => running.delete(outcome))
    running.add(outcome)
    return outcome
  }
}
