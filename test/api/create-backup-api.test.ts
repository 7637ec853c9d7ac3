import type { RequestListener, Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { createBackupApi } from '@/api/create-backup-api'
import { NO_ROWS } from '@/domain/sync/unsent-rows'

const EMPTY_REQUEST = { lastSyncAt: null, ...NO_ROWS }
let server: Server

async function startApi(listener: RequestListener) {
  server = createServer(listener).listen(0, '127.0.0.1')
  await once(server, 'listening')
  return createBackupApi(`http://127.0.0.1:${(server.address() as AddressInfo).port}`)
}

function respondWith(status: number, body: unknown): RequestListener {
  return (_request, response) => response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body))
}

afterEach(() => {
  server.closeAllConnections()
  server.close()
})

describe('createBackupApi', () => {
  it('sends the token as a bearer header', async () => {
    let header
    const api = await startApi((request, response) => {
      header = request.headers.authorization
      response.writeHead(204).end()
    })
    await api.signOut('secret')
    expect(header).toBe('Bearer secret')
  })

  it('returns the wait of a rate limit', async () => {
    const api = await startApi(respondWith(429, { code: 'rate_limited', message: 'Too many', retryAfterSeconds: 90 }))
    expect(await api.requestCode('a@example.com')).toEqual({ ok: false, failure: { code: 'rate_limited', retryAfterSeconds: 90 } })
  })

  it('reports a dropped connection as offline', async () => {
    const api = await startApi(request => request.destroy())
    expect(await api.syncRows('token', EMPTY_REQUEST)).toEqual({ ok: false, failure: { code: 'offline' } })
  })

  it('does not take the 401 of a proxy for an expired token', async () => {
    const api = await startApi(respondWith(401, '<html>Log in</html>'))
    expect(await api.syncRows('token', EMPTY_REQUEST)).toEqual({ ok: false, failure: { code: 'unavailable' } })
  })

  it('does not take the page of a captive portal for a deleted account', async () => {
    const api = await startApi(respondWith(200, '<html>Welcome</html>'))
    expect(await api.deleteAccount('token')).toEqual({ ok: false, failure: { code: 'unavailable' } })
  })

  it('does not take an empty 502 for a deleted account', async () => {
    const api = await startApi(respondWith(502, ''))
    expect(await api.deleteAccount('token')).toEqual({ ok: false, failure: { code: 'unavailable' } })
  })

  it('refuses a sync response with an invalid row', async () => {
    const api = await startApi(respondWith(200, { ...NO_ROWS, lastSyncAt: '2027-01-11T00:00:00.000Z', hasMore: false, checksum: 0, sessions: [{ id: 'x' }] }))
    expect(await api.syncRows('token', EMPTY_REQUEST)).toEqual({ ok: false, failure: { code: 'unavailable' } })
  })
})
