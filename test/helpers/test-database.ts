import { randomBytes } from 'node:crypto'
import { Client } from 'pg'
import { DEFAULT_DATABASE_URL } from '../../dev/server/default-database-url'

const BASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL

export interface TestDatabase {
  url: string
  /** Runs one statement on its own connection and returns its rows. */
  runQuery: (statement: string, values?: unknown[]) => Promise<any[]>
  drop: () => Promise<void>
}

async function runQuery(url: string, statement: string, values?: unknown[]) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 })
  await client.connect()
  try {
    return (await client.query(statement, values)).rows
  }
  finally {
    await client.end()
  }
}

/** Creates an empty database next to the one at DATABASE_URL, whose content it never touches. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `afterheat_test_${randomBytes(8).toString('hex')}`
  const url = new URL(BASE_URL)
  url.pathname = name

  await runQuery(BASE_URL, `create database ${name} template template0`).catch((error) => {
    throw new Error(
      `Cannot create a test database on PostgreSQL at ${url.host}: ${error.message || error.code}. `
      + 'Start PostgreSQL and set DATABASE_URL to a role that has CREATEDB.',
    )
  })

  return {
    url: url.href,
    runQuery: (statement, values) => runQuery(url.href, statement, values),
    async drop() {
      await runQuery(BASE_URL, `drop database if exists ${name}`)
    },
  }
}
