import type { FastifyError, FastifyRequest } from 'fastify'
import type { Config } from './config'

export interface LogStream {
  write(line: string): void
}

/** Logs hold a request's route, never its URL, headers or body: those carry links and tokens. */
export function loggerOptions(config: Config, stream?: LogStream) {
  return {
    level: config.logLevel,
    stream,
    serializers: {
      req: ({ method, routeOptions, ip }: FastifyRequest) => ({
        method,
        route: routeOptions?.url,
        ip,
      }),
      // Drivers attach the values of a failed query to its error.
      err: ({ name, code, message, stack = '' }: FastifyError) => ({
        type: name,
        code,
        message,
        stack,
      }),
    },
  }
}
