import type { Database } from './schema'
import { Kysely, PostgresDialect } from 'kysely'
import { Pool } from 'pg'
import { adaptPool } from './adapt-pool'

const CONNECTION_TIMEOUT_MS = 5000

/** pg emits `error` when a connection drops, which ends a process that has no listener. */
function ignoreConnectionError(): void {
  // The affected query rejects with the same error, and the pool opens a new connection.
}

/** Connections open on first use, and again after PostgreSQL restarts. */
export function connectDatabase(databaseUrl: string, queryTimeoutMs?: number): Database {
  const pool = new Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, query_timeout: queryTimeoutMs })
  pool.on('error', ignoreConnectionError)
  pool.on('connect', client => client.on('error', ignoreConnectionError))
  return new Kysely({ dialect: new PostgresDialect({ pool: adaptPool(pool) }) })
}
