import { Buffer } from 'node:buffer'
import { parseConfig } from '../../server/config'
import { createServer } from '../../server/create-server'
import { DAY_MS, MAX_ROWS_PER_ACCOUNT } from '../../server/limits'
import { createEmail, createSessions, deleteRow, editRow, getOutcome, receiveCode, signInDevice } from './api-helpers'
import { setUpRealServer } from './server-fixtures'

const [session] = createSessions(1)

describe('stored data', () => {
  const server = setUpRealServer()

  beforeEach(() => server.database.runQuery('truncate accounts, sign_in_codes, rate_limit_events cascade'))

  async function readContents() {
    return (await server.database.runQuery('select content from account_rows')).map(row => row.content)
  }

  async function countRows() {
    const [counts] = await server.database.runQuery(`select ${['accounts', 'account_rows', 'tokens', 'sign_in_codes', 'rate_limit_events']
      .map(table => `(select count(*)::int from ${table}) as ${table}`)}`)
    return counts
  }

  it('holds no code or token in plain form', async () => {
    const { token, email } = await signInDevice(server)
    const code = await receiveCode(server, email)
    const [row] = await server.database.runQuery('select token_hash, code_hash from tokens, sign_in_codes')
    expect([row.code_hash.includes(code), row.token_hash.includes(token), row.token_hash.equals(Buffer.from(token, 'base64url'))]).toEqual([false, false, false])
  })

  it('drops unknown fields', async () => {
    await (await signInDevice(server)).uploadSessions([{ ...session, hrvMs: 61 } as any])
    expect(await readContents()).toEqual([session])
  })

  it('erases the content of a deleted row', async () => {
    const device = await signInDevice(server)
    await device.uploadSessions([session])
    await device.uploadSessions([{ ...session, ...deleteRow(session) }])
    expect(await readContents()).toEqual([deleteRow(session)])
  })

  it('erases the address, rows and tokens of a deleted account', async () => {
    const device = await signInDevice(server)
    await device.uploadSessions([session])
    await receiveCode(server, device.email)
    await server.deleteAccount(device.token)
    expect(await countRows()).toMatchObject({ accounts: 0, account_rows: 0, tokens: 0, sign_in_codes: 0 })
  })

  describe('cleanup', () => {
    async function runCleanupAfter(durationMs: number) {
      await (await signInDevice(server)).uploadSessions([session])
      await receiveCode(server, createEmail())
      const [{ createdAt }] = await server.database.runQuery('select max(created_at) as "createdAt" from rate_limit_events')
      const config = parseConfig({ DATABASE_URL: server.database.url, SMTP_URL: 'smtp://127.0.0.1', LOG_LEVEL: 'silent' })
      const app = await createServer(config, { getNowMs: () => createdAt.getTime() + durationMs })
      await app.ready()
      await app.close()
    }

    it('keeps rows that have not expired', async () => {
      await runCleanupAfter(0)
      expect(await countRows()).toEqual({ accounts: 1, account_rows: 1, tokens: 1, sign_in_codes: 1, rate_limit_events: 5 })
    })

    it('deletes expired codes, tokens and rate limit events, and keeps the backup', async () => {
      await runCleanupAfter(91 * DAY_MS)
      expect(await countRows()).toEqual({ accounts: 1, account_rows: 1, tokens: 0, sign_in_codes: 0, rate_limit_events: 0 })
    })
  })

  describe('at the limit on rows including tombstones', () => {
    async function fillAccount() {
      const device = await signInDevice(server)
      await device.uploadSessions([session])
      await server.database.runQuery('update accounts set row_count = $1', [MAX_ROWS_PER_ACCOUNT])
      return device
    }

    it('refuses a new row', async () => {
      expect(getOutcome(await (await fillAccount()).attemptSync({ sessions: createSessions(1) }))).toBe('account_full')
    })

    it.each([['an edit', editRow(session)], ['a delete', deleteRow(session)]])('stores %s', async (_name, row) => {
      await (await fillAccount()).uploadSessions([row])
      expect(await readContents()).toEqual([row])
    })

    it('acknowledges the delete of an unknown row without storing it', async () => {
      await (await fillAccount()).uploadSessions(createSessions(1).map(row => deleteRow(row)))
      expect(await readContents()).toEqual([session])
    })
  })
})
