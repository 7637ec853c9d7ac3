import type { InMemoryServer } from '../fakes/in-memory-server'
import type { TestBackend } from '../helpers/test-backend'
import { createBackupApi } from '@/api/create-backup-api'
import { DAY_MS } from '../../server/limits'
import { createInMemoryServer } from '../fakes/in-memory-server'
import { startTestBackend } from '../helpers/test-backend'

export type RealServer = TestBackend & InMemoryServer

/** Runs the real server around the enclosing tests. The returned object is filled in `beforeAll`. */
export function setUpRealServer(environment?: Record<string, string>): RealServer {
  const server = {} as RealServer
  beforeAll(async () => {
    const backend = await startTestBackend({ environment })
    Object.assign(server, backend, createBackupApi(backend.url))
  })
  beforeEach(() => {
    // Every test is the same loopback client, so the previous test's rate limits must expire.
    server.advanceClock?.(DAY_MS)
    server.setMailFailing?.(false)
  })
  afterAll(() => server.stop?.())
  return server
}

function setUpInMemoryServer(): InMemoryServer {
  const server = createInMemoryServer()
  beforeEach(() => {
    Object.assign(server, createInMemoryServer())
  })
  return server
}

/** The table for `describe.each` in a contract test. */
export const SERVER_SETUPS: [string, () => InMemoryServer][] = [
  ['real server', setUpRealServer],
  ['in-memory server', setUpInMemoryServer],
]
