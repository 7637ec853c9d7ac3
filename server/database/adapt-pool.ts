import type { PostgresPool, PostgresPoolClient } from 'kysely'
import type { Pool } from 'pg'

/**
 * Adapts `pool` for Kysely, with two differences from passing it directly:
 * - Each connection prepares a statement once. Values are always parameters, so the statements are few.
 * - A connection whose query failed is closed. After a timeout the query may still run, and a late
 *   `begin` would leave the writes of later requests in a transaction that never commits.
 */
export function adaptPool(pool: Pool): PostgresPool {
  const namesByText = new Map<string, string>()

  function getStatementName(text: string): string {
    const name = namesByText.get(text) ?? `statement_${namesByText.size}`
    namesByText.set(text, name)
    return name
  }

  async function connectClient(): Promise<PostgresPoolClient> {
    const client = await pool.connect()
    let hasFailed = false

    async function runQuery(text: string, values: unknown[]): Promise<unknown> {
      try {
        // A text without parameters may hold several statements, which cannot be prepared.
        return await client.query({ text, values, name: values.length > 0 ? getStatementName(text) : undefined })
      }
      catch (error) {
        hasFailed = true
        throw error
      }
    }

    // The cast drops the cursor overload of `query`, which only `stream()` uses.
    return { query: runQuery as PostgresPoolClient['query'], release: destroy => client.release(destroy || hasFailed) }
  }

  return { connect: connectClient, end: () => pool.end() }
}
