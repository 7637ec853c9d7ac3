import { errorResponseSchema } from '@contracts/api'
import { MAX_BODY_BYTES, MAX_SYNC_BODY_BYTES } from '../../server/limits'
import { createEmail, createSessions, EMPTY_REQUEST, receiveCode, signInDevice } from './api-helpers'
import { setUpRealServer } from './server-fixtures'

function postJson(url: string, body: unknown, headers: Record<string, string> = {}) {
  return fetch(url, { method: 'POST', headers: { 'content-type': 'application/json', ...headers }, body: typeof body === 'string' ? body : JSON.stringify(body) })
}

async function readError(response: Response) {
  return { status: response.status, ...errorResponseSchema.strict().parse(await response.json()) }
}

/** Uses up the client's 60 verifications, each with its own X-Forwarded-For header. */
function exhaustVerifications(baseUrl: string, getForwardedFor: (index: number) => string) {
  return Promise.all(Array.from({ length: 60 }, (_, index) => attemptVerification(baseUrl, getForwardedFor(index))))
}

async function attemptVerification(baseUrl: string, forwardedFor: string) {
  const response = await postJson(`${baseUrl}/auth/verify`, { email: createEmail(), code: '123456' }, { 'x-forwarded-for': forwardedFor })
  return (await readError(response)).code
}

describe('with the default configuration', () => {
  const server = setUpRealServer()

  async function postSync(body: unknown) {
    return postJson(`${server.url}/sync`, body, { authorization: `Bearer ${(await signInDevice(server)).token}` })
  }

  describe('errors', () => {
    it.each(['', '{"email":', 'null', '[]', '{"email":5}', '{"__proto__":{}}'])('answers the body %j with invalid_request', async (body) => {
      expect(await readError(await postJson(`${server.url}/auth/code`, body))).toMatchObject({ status: 400, code: 'invalid_request' })
    })

    it('answers an unsupported content type with invalid_request', async () => {
      const response = await postJson(`${server.url}/auth/code`, 'email=a', { 'content-type': 'application/x-www-form-urlencoded' })
      expect(await readError(response)).toMatchObject({ status: 400, code: 'invalid_request' })
    })

    it.each([['/missing', 'not_found'], ['/sync', 'not_found'], ['/%zz', 'invalid_request']])('answers GET %s with %s', async (path, code) => {
      expect(await readError(await fetch(server.url + path))).toMatchObject({ code })
    })

    it('names the invalid field', async () => {
      const response = await postSync({ ...EMPTY_REQUEST, sessions: [...createSessions(1), ...createSessions(1, { hotMinutes: 61 })] })
      expect((await readError(response)).message).toBe('body/sessions/1/hotMinutes: Expected 1 to 60 for sets=1')
    })

    it('answers a sync body of null with invalid_request', async () => {
      expect(await readError(await postSync('null'))).toMatchObject({ code: 'invalid_request' })
    })

    it.each([{}, { authorization: 'Bearer' }, { authorization: 'Basic abc' }, { authorization: 'Bearer unknown' }])('refuses %j before it parses a large body', async (headers) => {
      expect(await readError(await postJson(`${server.url}/sync`, '{'.repeat(MAX_BODY_BYTES + 1), headers as any))).toMatchObject({ status: 401, code: 'unauthorized' })
    })

    it('states the size limit of a sign-in body', async () => {
      const response = await postJson(`${server.url}/auth/code`, ' '.repeat(MAX_BODY_BYTES + 1))
      expect(await readError(response)).toEqual({ status: 413, code: 'request_too_large', message: 'Expected a body of at most 4096 bytes.' })
    })

    it('refuses a sync body over its size limit', async () => {
      const device = await signInDevice(server)
      const result = await device.attemptSync({ sessions: createSessions(1, { note: 'x'.repeat(MAX_SYNC_BODY_BYTES) }) })
      expect(result).toEqual({ ok: false, failure: { code: 'request_too_large' } })
    })

    it('counts rows before it validates them', async () => {
      const response = await postSync({ ...EMPTY_REQUEST, sessions: Array.from({ length: 100_000 }).fill({}) })
      expect((await readError(response)).message).toBe('Expected at most 500 enrollments and sessions, received 100000.')
    })

    it('sets Retry-After on rate_limited', async () => {
      const email = createEmail()
      await Promise.all(Array.from({ length: 5 }, () => server.requestCode(email)))
      const response = await postJson(`${server.url}/auth/code`, { email })
      expect(await readError(response)).toMatchObject({ status: 429, retryAfterSeconds: Number(response.headers.get('retry-after')) })
    })
  })

  it.each(['application/json', 'application/x-www-form-urlencoded'])('signs out with an empty body labelled %s', async (contentType) => {
    const { token } = await signInDevice(server)
    const response = await postJson(`${server.url}/auth/sign-out`, '', { 'authorization': `Bearer ${token}`, 'content-type': contentType })
    expect(response.status).toBe(204)
  })

  it('gives the same replies for an address with an account and one without', async () => {
    async function collectReplies(email: string) {
      const verification = await postJson(`${server.url}/auth/verify`, { email, code: '123456' })
      const codeRequest = await postJson(`${server.url}/auth/code`, { email })
      return [verification.status, await verification.text(), codeRequest.status, await codeRequest.text()]
    }
    expect(await collectReplies((await signInDevice(server)).email)).toEqual(await collectReplies(createEmail()))
  })

  it('mails the code to the requested address alone, with its lifetime', async () => {
    const email = `o'brien+sauna@example.com`
    const code = await receiveCode(server, email)
    expect(server.mails.at(-1)).toEqual({ email, code, source: expect.stringMatching(new RegExp(`code is ${code}\\.\\s+It works once, for the next 10 minutes`)) })
  })

  describe('limits per client', () => {
    it('sends one client 30 codes an hour across addresses', async () => {
      const responses = await Promise.all(Array.from({ length: 32 }, () => postJson(`${server.url}/auth/code`, { email: createEmail() })))
      expect(responses.filter(response => response.status === 204)).toHaveLength(30)
    })

    it('tells apart the clients behind a trusted proxy', async () => {
      await exhaustVerifications(server.url, () => '203.0.113.1')
      expect([await attemptVerification(server.url, '203.0.113.1'), await attemptVerification(server.url, '203.0.113.2')]).toEqual(['rate_limited', 'invalid_code'])
    })

    it('ignores the addresses that a client puts before the one its proxy appends', async () => {
      await exhaustVerifications(server.url, index => `198.51.100.${index}, 203.0.113.1`)
      expect(await attemptVerification(server.url, '198.51.100.200, 203.0.113.1')).toBe('rate_limited')
    })
  })

  it('logs no code, token, mail address, client address or note', async () => {
    const device = await signInDevice(server)
    const code = server.readLatestCode(device.email)
    await device.uploadSessions(createSessions(1, { note: 'private note' }))
    await postJson(`${server.url}/sync?token=${device.token}`, '{"note": private note', { 'authorization': `Bearer ${device.token}`, 'x-forwarded-for': '203.0.113.9' })
    await fetch(`${server.url}/${device.email}`)
    await fetch(`${server.url}/%zz${device.email}`)
    server.setMailFailing(true)
    await server.requestCode(device.email)
    // PostgreSQL quotes the rejected row in its error.
    await server.database.runQuery('alter table account_rows add constraint reject_all check (false) not valid')
    await device.attemptSync({ sessions: createSessions(1, { note: 'private note' }) })
    await server.database.runQuery('alter table account_rows drop constraint reject_all')

    // Numbers such as responseTime can contain any 6 digits.
    const log = server.logLines.map(line => JSON.stringify(JSON.parse(line), (_key, value) => typeof value === 'number' ? undefined : value)).join('\n')
    expect(log).toMatch(/"EMESSAGE".*"mail_failed"[\s\S]*"23514".*"internal"/)
    expect([code, device.token, device.email, '203.0.113.9', 'private note'].filter(secret => log.includes(secret))).toEqual([])
  })
})

describe('with TRUSTED_PROXIES=none', () => {
  const server = setUpRealServer({ TRUSTED_PROXIES: 'none' })

  it('ignores X-Forwarded-For', async () => {
    await exhaustVerifications(server.url, index => `203.0.113.${index}`)
    expect(await attemptVerification(server.url, '203.0.113.200')).toBe('rate_limited')
  })
})
