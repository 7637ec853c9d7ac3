import type { Migration } from 'kysely'
import { Migrator } from 'kysely'
import { connectDatabase } from './connect-database'
import { createTables } from './migrations/v001-create-tables'

/** Applied in the order of their names. A released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  'v001-create-tables': createTables,
}

/** Kysely applies the pending migrations in one transaction under an advisory lock, so instances can start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = connectDatabase(databaseUrl)
  const { error } = await new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest()
  await database.destroy()
  if (error)
    throw new Error(`Cannot prepare the PostgreSQL database at DATABASE_URL: ${describeError(error)}`, { cause: error })
}

/** A host name with several addresses fails with an AggregateError, which has a code and an empty message. */
function describeError(error: unknown): string | undefined {
  const { message, code } = error as NodeJS.ErrnoException
  return message || code
}
