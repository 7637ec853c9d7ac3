import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../server/limits'
import { countOutcomes, createEmail, createSessions, createWrongCode, getOutcome, receiveCode, signInDevice, signInTwoDevices } from './api-helpers'
import { SERVER_SETUPS } from './server-fixtures'

describe.each(SERVER_SETUPS)('%s', (_name, setUpServer) => {
  const server = setUpServer()
  let email: string

  beforeEach(() => {
    email = createEmail()
  })

  async function requestCodes(count: number) {
    return countOutcomes(await Promise.all(Array.from({ length: count }, () => server.requestCode(email))))
  }

  async function verifyConcurrently(code: string, count: number) {
    return countOutcomes(await Promise.all(Array.from({ length: count }, () => server.verifyCode(email, code))))
  }

  describe('codes', () => {
    it('mails a code of 6 digits', async () => {
      expect(await receiveCode(server, email)).toMatch(/^\d{6}$/)
    })

    it('finds the same account whatever the letter case and padding of the address', async () => {
      const first = await signInDevice(server, email)
      const second = await signInDevice(server, ` ${email.toUpperCase()} `)
      expect(second.userId).toBe(first.userId)
    })

    it('accepts a code typed with spaces', async () => {
      const code = await receiveCode(server, email)
      expect(getOutcome(await server.verifyCode(email, ` ${code.slice(0, 3)} ${code.slice(3)} `))).toBe('ok')
    })

    it.each(['', 'sauna', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 'a\0@example.com', `${'a'.repeat(250)}@example.com`])('refuses the address %j', async (address) => {
      expect(getOutcome(await server.requestCode(address))).toBe('invalid_request')
    })

    it('refuses the code of another address', async () => {
      const code = await receiveCode(server, email)
      expect(getOutcome(await server.verifyCode(createEmail(), code))).toBe('invalid_code')
    })

    it('accepts a code once, even from concurrent requests', async () => {
      expect(await verifyConcurrently(await receiveCode(server, email), 5)).toEqual({ ok: 1, invalid_code: 4 })
    })

    it.each([[9, 'ok'], [10, 'invalid_code']])('answers a code that is %i minutes old with %s', async (minutes, expected) => {
      const code = await receiveCode(server, email)
      server.advanceClock(minutes * MINUTE_MS)
      expect(getOutcome(await server.verifyCode(email, code))).toBe(expected)
    })

    it.each([[4, 'ok'], [5, 'invalid_code']])('answers the right code after %i concurrent wrong ones with %s', async (wrongCount, expected) => {
      const code = await receiveCode(server, email)
      await verifyConcurrently(createWrongCode(code), wrongCount)
      expect(getOutcome(await server.verifyCode(email, code))).toBe(expected)
    })

    it('gives a new code its own attempts', async () => {
      await verifyConcurrently(createWrongCode(await receiveCode(server, email)), 5)
      expect(getOutcome(await server.verifyCode(email, await receiveCode(server, email)))).toBe('ok')
    })

    it('invalidates a code when a new one is sent', async () => {
      const oldCode = await receiveCode(server, email)
      await receiveCode(server, email)
      expect(getOutcome(await server.verifyCode(email, oldCode))).toBe('invalid_code')
    })
  })

  describe('limits per address', () => {
    it('sends 5 codes an hour, even to concurrent requests', async () => {
      expect(await requestCodes(8)).toEqual({ ok: 5, rate_limited: 3 })
    })

    it('sends 10 codes a day', async () => {
      await requestCodes(5)
      server.advanceClock(HOUR_MS)
      expect(await requestCodes(5)).toEqual({ ok: 5 })
      server.advanceClock(HOUR_MS)
      expect(await requestCodes(1)).toEqual({ rate_limited: 1 })
    })

    it('says when the next code is allowed', async () => {
      await requestCodes(5)
      server.advanceClock(20 * MINUTE_MS)
      const { failure } = await server.requestCode(email) as any
      expect(Math.ceil(failure.retryAfterSeconds / 60)).toBe(40)
    })
  })

  describe('when SMTP refuses the message', () => {
    it('reports mail_failed', async () => {
      server.setMailFailing(true)
      expect(await requestCodes(1)).toEqual({ mail_failed: 1 })
    })

    it('keeps the previous code valid', async () => {
      const code = await receiveCode(server, email)
      server.setMailFailing(true)
      await requestCodes(1)
      expect(getOutcome(await server.verifyCode(email, code))).toBe('ok')
    })

    it('does not count the request against the address', async () => {
      server.setMailFailing(true)
      await requestCodes(5)
      server.setMailFailing(false)
      expect(await requestCodes(1)).toEqual({ ok: 1 })
    })
  })

  describe('tokens', () => {
    it('expires a token after 90 days unused', async () => {
      const device = await signInDevice(server)
      server.advanceClock(90 * DAY_MS)
      expect(getOutcome(await device.attemptSync())).toBe('unauthorized')
    })

    it('extends the life of a token when it is used', async () => {
      const device = await signInDevice(server)
      server.advanceClock(89 * DAY_MS)
      await device.syncRows()
      server.advanceClock(89 * DAY_MS)
      expect(getOutcome(await device.attemptSync())).toBe('ok')
    })

    it('revokes only the token that signs out', async () => {
      const [phone, tablet] = await signInTwoDevices(server)
      await server.signOut(phone.token)
      expect([await phone.attemptSync(), await tablet.attemptSync()].map(getOutcome)).toEqual(['unauthorized', 'ok'])
    })

    it('accepts a repeated sign-out', async () => {
      const { token } = await signInDevice(server)
      await server.signOut(token)
      expect(getOutcome(await server.signOut(token))).toBe('ok')
    })
  })

  describe('account deletion', () => {
    it('requires a valid token', async () => {
      expect(getOutcome(await server.deleteAccount('unknown'))).toBe('unauthorized')
    })

    it('revokes the tokens of every device', async () => {
      const [phone, tablet] = await signInTwoDevices(server)
      await server.deleteAccount(phone.token)
      expect(getOutcome(await tablet.attemptSync())).toBe('unauthorized')
    })

    it('gives the address a new, empty account at its next sign-in', async () => {
      const before = await signInDevice(server, email)
      await before.uploadSessions(createSessions(1))
      await server.deleteAccount(before.token)
      const after = await signInDevice(server, email)
      expect(after.userId).not.toBe(before.userId)
      expect(await after.pullSessions()).toEqual([])
    })

    it('leaves other accounts intact', async () => {
      const [phone, tablet] = await signInTwoDevices(server)
      const sessions = createSessions(1)
      await phone.uploadSessions(sessions)
      await server.deleteAccount((await signInDevice(server)).token)
      expect(await tablet.pullSessions()).toEqual(sessions)
    })
  })
})
