import type { TestDatabase } from '../helpers/test-database'
import { sql } from 'kysely'
import { connectDatabase } from '../../server/database/connect-database'
import { migrateDatabase } from '../../server/database/migrate-database'
import { createTestDatabase } from '../helpers/test-database'

let testDatabase: TestDatabase

beforeEach(async () => {
  testDatabase = await createTestDatabase()
})

afterEach(() => testDatabase?.drop())

describe('migrateDatabase', () => {
  it('applies each migration once when several instances start together', async () => {
    await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(testDatabase.url)))
    expect(await testDatabase.runQuery('select name from kysely_migration')).toEqual([{ name: 'v001-create-tables' }])
  })
})

describe('connectDatabase', () => {
  it('commits a write that follows a query which timed out after opening a transaction', async () => {
    await testDatabase.runQuery('create table writes (id integer)')
    const database = connectDatabase(testDatabase.url, 2000)

    await expect(sql`begin; select pg_sleep(3)`.execute(database)).rejects.toThrow('Query read timeout')
    await sql`insert into writes values (1)`.execute(database)
    await database.destroy()

    expect(await testDatabase.runQuery('select id from writes')).toEqual([{ id: 1 }])
  })
})
