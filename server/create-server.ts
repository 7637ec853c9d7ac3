import type { FastifyInstance, FastifyLoggerOptions } from 'fastify'
import type { Config } from './config'
import type { Context } from './context'
import { fastify } from 'fastify'
import { validatorCompiler } from 'fastify-type-provider-zod'
import { ApiError } from './api-error'
import { createMailer } from './auth/mailer'
import { connectDatabase } from './database/connect-database'
import { deleteExpiredRows } from './database/delete-expired-rows'
import { migrateDatabase } from './database/migrate-database'
import { LOG_SERIALIZERS } from './http/log-serializers'
import { registerAccountRoutes, registerHealthRoute, registerSignInRoutes, registerSyncRoute } from './http/routes'
import { sendError } from './http/send-error'
import { HOUR_MS, MAX_BODY_BYTES, MINUTE_MS } from './limits'

const QUERY_TIMEOUT_MS = 10_000

export interface ServerOptions {
  getNowMs?: () => number
  /** Defaults to stdout. */
  logStream?: FastifyLoggerOptions['stream']
}

/** Migrates the database and returns a server that is ready for `listen()`. `close()` releases everything. */
export async function createServer(config: Config, { getNowMs = Date.now, logStream }: ServerOptions = {}): Promise<FastifyInstance> {
  await migrateDatabase(config.DATABASE_URL)
  const context: Context = {
    database: connectDatabase(config.DATABASE_URL, QUERY_TIMEOUT_MS),
    mailer: createMailer(config.SMTP_URL, config.MAIL_FROM),
    getNowMs,
  }

  const app = fastify({
    logger: { level: config.LOG_LEVEL, stream: logStream, serializers: LOG_SERIALIZERS },
    trustProxy: config.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    frameworkErrors: sendError,
    return503OnClosing: false,
  })
  app.setValidatorCompiler(validatorCompiler)
  app.setErrorHandler(sendError)
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No endpoint has this method and path.')
  })
  app.register(registerSignInRoutes, context)
  app.register(registerAccountRoutes, context)
  app.register(registerSyncRoute, context)
  app.register(registerHealthRoute, context)

  scheduleCleanup(app, context)
  closeConnectionsOnShutdown(app)
  app.addHook('onClose', () => context.database.destroy())
  return app
}

/** Deletes expired rows at start and then hourly. */
function scheduleCleanup(app: FastifyInstance, { database, getNowMs }: Context): void {
  const runCleanup = (): Promise<void> => deleteExpiredRows(database, getNowMs()).catch(error => app.log.error({ err: error }, 'cleanup failed'))
  const interval = setInterval(runCleanup, HOUR_MS)
  app.addHook('onReady', runCleanup)
  app.addHook('onClose', async () => clearInterval(interval))
}

/** `close()` waits for every connection, and a request in flight would leave its own open until the keep-alive timeout. */
function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let isClosing = false
  app.addHook('preClose', async () => {
    isClosing = true
  })
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing)
      reply.header('connection', 'close')
  })
}
