import type { Backend } from '../../dev/server/start-backend'
import type { TestDatabase } from '../helpers/test-database'
import { createBackupApi } from '@/api/create-backup-api'
import { startDevBackend } from '../../dev/server/start-dev-backend'
import { createTestDatabase } from '../helpers/test-database'
import { getOutcome } from './api-helpers'
import { startDatabaseProxy } from './database-proxy'

describe('startDevBackend', () => {
  let database: TestDatabase
  let backend: Backend

  beforeAll(async () => {
    database = await createTestDatabase()
    backend = await startDevBackend({ databaseUrl: database.url, port: 0 })
  })

  afterEach(() => jest.restoreAllMocks())

  afterAll(async () => {
    await backend?.stop()
    await database?.drop()
  })

  it('prints a code that signs in', async () => {
    const log = jest.spyOn(console, 'log').mockImplementation()
    const api = createBackupApi(backend.url)
    await api.requestCode('sauna@example.com')
    const code = log.mock.calls[0][0].replace('Sign-in code for sauna@example.com: ', '')
    expect(getOutcome(await api.verifyCode('sauna@example.com', code))).toBe('ok')
  })

  it('allows a browser to delete an account', async () => {
    const response = await fetch(`${backend.url}/account`, { method: 'OPTIONS', headers: { 'origin': 'http://localhost:8081', 'access-control-request-method': 'DELETE' } })
    expect(response.headers.get('access-control-allow-methods')).toContain('DELETE')
  })

  it('lets a browser read a refusal', async () => {
    const response = await fetch(`${backend.url}/sync`, { method: 'POST', headers: { origin: 'http://localhost:8081' } })
    expect([response.status, response.headers.get('access-control-allow-origin')]).toEqual([401, '*'])
  })

  it('rejects with one line when PostgreSQL is unreachable', async () => {
    const proxy = await startDatabaseProxy(database.url)
    await proxy.stop()
    await expect(startDevBackend({ databaseUrl: proxy.url, port: 0 })).rejects.toThrow(/^Cannot prepare the PostgreSQL database .*ECONNREFUSED.*$/)
  })
})
