import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { RefusalError } from '@agent-deal/shared'
import staticFiles from '@fastify/static'
import type { FastifyInstance } from 'fastify'

/** The build names these after their content, so they never change. */
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/
/** A screen's path, as opposed to the API's or a missing file's. */
const SCREEN_PATH = /^\/(?!api(\/|\?|$))[^.?]*(\?|$)/

/** Serves the browser build, and answers whatever no route matches. */
export async function serveWebApp(app: FastifyInstance, webDir: string) {
  const isBuilt = existsSync(join(webDir, 'index.html'))
  if (isBuilt) {
    await app.register(staticFiles, {
      root: webDir,
      // One route for each file of the build, so no request can name any other path.
      wildcard: false,
      serveDotFiles: true,
      cacheControl: false,
      setHeaders(response, path) {
        const policy = HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'
        response.setHeader('cache-control', policy)
      },
    })
  }

  app.setNotFoundHandler(({ method, url }, reply) => {
    if (isBuilt && ['GET', 'HEAD'].includes(method) && SCREEN_PATH.test(url)) {
      return reply.sendFile('index.html')
    }
    throw new RefusalError('not_found', 'There is nothing at this address.')
  })
}
