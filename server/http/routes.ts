import type { FastifyRequest } from 'fastify'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Context } from '../context'
import { sql } from 'kysely'
import { codeRequestSchema, syncRequestSchema, verifyRequestSchema } from '../../contracts/api'
import { deleteAccount } from '../accounts'
import { ApiError } from '../api-error'
import { consumeRateLimit } from '../auth/rate-limits'
import { sendSignInCode, verifySignInCode } from '../auth/sign-in'
import { authenticateToken, revokeToken } from '../auth/tokens'
import { MAX_BODY_BYTES, MAX_SYNC_BODY_BYTES } from '../limits'
import { assertRowCount } from '../sync/assert-row-count'
import { createPostgresRowStore } from '../sync/postgres-row-store'
import { syncAccount } from '../sync/sync-account'
import { getClientKey } from './client-key'

function readBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]
  if (!token)
    throw new ApiError('unauthorized', 'Expected the header "Authorization: Bearer <token>".')
  return token
}

export const registerSignInRoutes: FastifyPluginAsyncZod<Context> = async (app, context) => {
  app.post('/auth/code', { schema: { body: codeRequestSchema } }, async (request, reply) => {
    await consumeRateLimit(context, 'codesPerClient', getClientKey(request.ip))
    await sendSignInCode(context, request.body.email)
    return reply.code(204).send()
  })

  app.post('/auth/verify', { schema: { body: verifyRequestSchema } }, async (request) => {
    await consumeRateLimit(context, 'verificationsPerClient', getClientKey(request.ip))
    return verifySignInCode(context, request.body.email, request.body.code)
  })
}

export const registerAccountRoutes: FastifyPluginAsyncZod<Context> = async (app, { database, getNowMs }) => {
  // These routes take no body, but HTTP clients send a default Content-Type with an empty one.
  app.removeAllContentTypeParsers()
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined)

  app.post('/auth/sign-out', async (request, reply) => {
    await revokeToken(database, readBearerToken(request))
    return reply.code(204).send()
  })

  app.delete('/account', async (request, reply) => {
    const { account } = await authenticateToken(database, readBearerToken(request), getNowMs())
    await deleteAccount(database, account.id)
    return reply.code(204).send()
  })
}

export const registerSyncRoute: FastifyPluginAsyncZod<Context> = async (app, { database, getNowMs }) => {
  const rowStore = createPostgresRowStore(database)

  /** Only a signed-in client may make the server buffer megabytes. A small body is authenticated with its first query. */
  async function authenticateLargeBody(request: FastifyRequest): Promise<void> {
    const token = readBearerToken(request)
    if (Number(request.headers['content-length'] ?? Infinity) > MAX_BODY_BYTES)
      await authenticateToken(database, token, getNowMs())
  }

  app.post('/sync', {
    schema: { body: syncRequestSchema },
    bodyLimit: MAX_SYNC_BODY_BYTES,
    onRequest: authenticateLargeBody,
    preValidation: async request => assertRowCount(request.body),
  }, request => syncAccount(rowStore, readBearerToken(request), request.body, getNowMs()))
}

export const registerHealthRoute: FastifyPluginAsyncZod<Context> = async (app, { database }) => {
  app.get('/health', async () => {
    await sql`select 1`.execute(database)
    return { status: 'ok' }
  })
}
