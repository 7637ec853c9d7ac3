import type { Device } from './api-helpers'
import { SYNC_PAGE_SIZE } from '@contracts/api'
import { MAX_LIVE_ROWS_PER_ACCOUNT } from '../../server/limits'
import { createEnrollment, createProfile } from '../factories/records'
import { createSessions, deleteRow, editRow, getOutcome, signInDevice, signInTwoDevices } from './api-helpers'
import { SERVER_SETUPS } from './server-fixtures'

const [session] = createSessions(1)

describe.each(SERVER_SETUPS)('%s', (_name, setUpServer) => {
  const server = setUpServer()
  let phone: Device
  let tablet: Device

  beforeEach(async () => {
    [phone, tablet] = await signInTwoDevices(server)
  })

  describe('stored rows', () => {
    it('restores the profile, enrollments and sessions on another device', async () => {
      const rows = { profile: createProfile(), enrollments: [createEnrollment()], sessions: createSessions(2) }
      await phone.syncRows(rows)
      expect(await tablet.syncRows()).toMatchObject(rows)
    })

    it.each(['löyly 🔥🧖‍♀️', `'); drop table accounts; -- "x" \\ {a,b} $1`, 'a\0b', '\\u0000', 'lone \uD83D and \uDE00', '\r\n\t\u2028 ', ''])('returns the note %j unchanged', async (note) => {
      await phone.uploadSessions([{ ...session, note }])
      expect(await tablet.pullSessions()).toEqual([{ ...session, note }])
    })

    it('returns such a note unchanged to an upload that loses', async () => {
      const edited = editRow(session, { note: 'a\0b \uD83D 🔥' })
      await phone.uploadSessions([edited])
      expect((await phone.syncRows({ sessions: [session] })).sessions).toEqual([edited])
    })

    it('keeps only the id and time of a deleted row', async () => {
      await phone.uploadSessions([session])
      await phone.uploadSessions([{ ...session, ...deleteRow(session) }])
      expect(await tablet.pullSessions()).toEqual([deleteRow(session)])
    })

    it('keeps an enrollment and a session that share an id', async () => {
      const rows = { enrollments: [createEnrollment({ id: session.id })], sessions: [session] }
      await phone.syncRows(rows)
      expect(await tablet.syncRows()).toMatchObject(rows)
    })

    it('stores no row of a request that holds an invalid one', async () => {
      const result = await phone.attemptSync({ sessions: [session, ...createSessions(1, { hotMinutes: 0 })] })
      expect(getOutcome(result)).toBe('invalid_request')
      expect(await tablet.pullSessions()).toEqual([])
    })
  })

  describe('last write wins', () => {
    const edited = editRow(session, { note: 'edited' })

    it.each([
      { rule: 'a later edit replaces the row', stored: session, uploaded: edited, expected: edited },
      { rule: 'an earlier edit is ignored', stored: edited, uploaded: session, expected: edited },
      { rule: 'the stored row wins a tie', stored: session, uploaded: { ...session, note: 'tie' }, expected: session },
      { rule: 'a delete wins a tie', stored: session, uploaded: deleteRow(session, 0), expected: deleteRow(session, 0) },
      { rule: 'a stale copy does not revive a deleted row', stored: deleteRow(session), uploaded: session, expected: deleteRow(session) },
      { rule: 'an edit made after a delete revives the row', stored: deleteRow(session, 0), uploaded: edited, expected: edited },
    ])('$rule', async ({ stored, uploaded, expected }) => {
      await phone.uploadSessions([stored])
      await phone.uploadSessions([uploaded])
      expect(await tablet.pullSessions()).toEqual([expected])
    })

    it('picks the winner among copies of a row in one request', async () => {
      await phone.uploadSessions([session, edited, session])
      expect(await tablet.pullSessions()).toEqual([edited])
    })

    it('keeps one profile whatever its id', async () => {
      const laterProfile = editRow(createProfile({ unit: 'C' }))
      await phone.syncRows({ profile: laterProfile })
      expect((await tablet.syncRows({ profile: createProfile() })).profile).toEqual(laterProfile)
    })

    it('lets another device delete a row that is dated centuries ahead', async () => {
      const futureSession = { ...session, updatedAt: '2999-01-01T00:00:00.000Z' }
      await phone.uploadSessions([futureSession])
      await tablet.uploadSessions([deleteRow(futureSession)])
      expect(await phone.pullSessions()).toEqual([deleteRow(futureSession)])
    })
  })

  describe('isolation of accounts', () => {
    it('does not return the row of another account, even for an upload with its id', async () => {
      await phone.uploadSessions([editRow(session, { note: 'private' })])
      const stranger = await signInDevice(server)
      expect((await stranger.syncRows({ sessions: [session] })).sessions).toEqual([])
    })

    it('does not let another account overwrite a row with the same id', async () => {
      await phone.uploadSessions([session])
      const stranger = await signInDevice(server)
      await stranger.uploadSessions([deleteRow(session)])
      expect(await tablet.pullSessions()).toEqual([session])
    })
  })

  describe('request size', () => {
    it('accepts a full page of the longest notes', async () => {
      const sessions = createSessions(SYNC_PAGE_SIZE, { note: '\0'.repeat(1000) })
      expect(getOutcome(await phone.attemptSync({ profile: createProfile(), sessions }))).toBe('ok')
    })

    it('refuses more enrollments plus sessions than one page', async () => {
      const result = await phone.attemptSync({ enrollments: [createEnrollment()], sessions: createSessions(SYNC_PAGE_SIZE) })
      expect(getOutcome(result)).toBe('request_too_large')
    })
  })

  it('refuses only new rows once an account is full', async () => {
    await phone.uploadSessions([session, ...createSessions(MAX_LIVE_ROWS_PER_ACCOUNT - 1)])
    const edited = editRow(session, { note: 'edited' })

    expect(getOutcome(await phone.attemptSync({ sessions: [...createSessions(1), edited] }))).toBe('account_full')
    expect(await phone.pullSessions()).toEqual([edited])
    expect(getOutcome(await phone.attemptSync({ sessions: [...createSessions(1), deleteRow(edited)] }))).toBe('ok')
  })
})
