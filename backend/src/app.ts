import { invalidInput, LIMITS } from '@agent-deal/shared'
import compress from '@fastify/compress'
import helmet from '@fastify/helmet'
import swagger from '@fastify/swagger'
import Fastify, { LogController, type FastifyInstance } from 'fastify'
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod'
import type * as z from 'zod'
import type { AppContext } from './core/context'
import { handleError } from './core/errorHandler'
import { loggerOptions, type LogStream } from './core/logging'
import { routers } from './routers'
import { serveWebApp } from './routers/webApp'

function readBodies(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.removeAllContentTypeParsers()
  // Some clients name JSON on every request, with a body or without.
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (req, text, done) =>
    text === '' ? done(null, undefined) : parseJson(req, text, done),
  )
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input)
    return error ? { error: invalidInput(error.issues) } : { value: data }
  })
}

function setSecurityHeaders(app: FastifyInstance, { config }: AppContext) {
  const self = "'self'"
  return app.register(helmet, {
    strictTransportSecurity: config.publicUrl?.startsWith('https:') ?? false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [self],
        baseUri: [self],
        formAction: [self],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        styleSrc: [self, "'unsafe-inline'"],
        // Photographed pages are blobs or data URLs until they are uploaded.
        imgSrc: [self, 'blob:', 'data:'],
        connectSrc: [self, 'blob:', 'data:'],
      },
    },
  })
}

function describeApi(app: FastifyInstance) {
  return app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Agent Deal API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
  })
}

export async function buildApp(context: AppContext, logStream?: LogStream) {
  const { config } = context
  const app: FastifyInstance = Fastify({
    logger: loggerOptions(config, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBodyBytes,
    trustProxy: config.trustProxy,
    // Long enough for a full-size page over a weak signal.
    requestTimeout: 5 * 60_000,
    frameworkErrors: handleError,
  })
  app.setErrorHandler(handleError)
  app.setSerializerCompiler(serializerCompiler)
  readBodies(app)
  app.addHook('onResponse', async (req, { statusCode, elapsedTime }) => {
    const level = [401, 403, 429].includes(statusCode) ? 'info' : 'debug'
    req.log[level]({ req, statusCode, ms: Math.round(elapsedTime) }, 'Request answered')
  })

  await setSecurityHeaders(app, context)
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 3 },
    globalDecompression: false,
  })
  await describeApi(app)

  await app.register(
    async (api) => {
      api.addHook('onRequest', async (_request, reply) => {
        reply.header('cache-control', 'no-store')
      })
      for (const router of routers) await api.register(router, { context })
    },
    { prefix: '/api' },
  )
  await serveWebApp(app, config.webDir)
  return app
}
