import type { Device } from './api-helpers'
import { SYNC_PAGE_SIZE } from '@contracts/api'
import { HOUR_MS } from '../../server/limits'
import { createProfile } from '../factories/records'
import { createSessions, deleteRow, editRow, listSortedIds, signInTwoDevices, unwrapResult } from './api-helpers'
import { SERVER_SETUPS } from './server-fixtures'

const [session] = createSessions(1)

describe.each(SERVER_SETUPS)('%s', (_name, setUpServer) => {
  const server = setUpServer()
  let phone: Device
  let tablet: Device

  beforeEach(async () => {
    [phone, tablet] = await signInTwoDevices(server)
  })

  describe('responses', () => {
    it('does not return winning rows to the device that uploaded them', async () => {
      const response = await phone.syncRows({ profile: createProfile(), sessions: [session] })
      expect(response).toMatchObject({ profile: null, sessions: [], hasMore: false })
      expect(await phone.pullSessions()).toEqual([])
    })

    it('returns only the rows changed after the cursor', async () => {
      await phone.uploadSessions(createSessions(3))
      await tablet.syncRows()
      await phone.uploadSessions([session])
      expect(await tablet.pullSessions()).toEqual([session])
    })

    it('omits a changed row that the same request replaces', async () => {
      await phone.uploadSessions([session])
      expect((await tablet.syncRows({ sessions: [editRow(session)] })).sessions).toEqual([])
    })

    it('returns the stored version of a losing row that precedes the cursor', async () => {
      await phone.uploadSessions([editRow(session)])
      expect((await phone.syncRows({ sessions: [session] })).sessions).toEqual([editRow(session)])
    })

    it('returns a row once when it is both changed and the winner over an upload', async () => {
      await phone.uploadSessions([editRow(session)])
      expect((await tablet.syncRows({ sessions: [session] })).sessions).toEqual([editRow(session)])
    })

    it('changes nothing when a request is repeated', async () => {
      const first = unwrapResult(await phone.attemptSync({ sessions: [session] }))
      const repeated = unwrapResult(await phone.attemptSync({ sessions: [session] }))
      expect(repeated.lastSyncAt).toBe(first.lastSyncAt)
    })
  })

  describe('checksum', () => {
    it('changes with an edit', async () => {
      const { checksum } = await phone.syncRows({ sessions: [session] })
      expect((await phone.syncRows({ sessions: [editRow(session)] })).checksum).not.toBe(checksum)
    })

    it('counts no deleted row', async () => {
      await phone.uploadSessions([session])
      expect((await phone.syncRows({ sessions: [deleteRow(session)] })).checksum).toBe(0)
    })
  })

  describe('pages', () => {
    it.each([[SYNC_PAGE_SIZE, false], [SYNC_PAGE_SIZE + 1, true]])('answers %i changed rows with a full page and hasMore %s', async (rowCount, hasMore) => {
      await phone.uploadSessions(createSessions(rowCount))
      const response = await tablet.syncRows()
      expect([response.sessions.length, response.hasMore]).toEqual([SYNC_PAGE_SIZE, hasMore])
    })

    it('delivers each row once across pages', async () => {
      const sessions = createSessions(1200)
      await phone.uploadSessions(sessions)
      expect(listSortedIds(await tablet.pullSessions())).toEqual(listSortedIds(sessions))
    })

    it('skips no page for a device that uploads with its first request', async () => {
      const sessions = createSessions(700)
      await phone.uploadSessions(sessions)
      const firstPage = await tablet.syncRows({ sessions: [session] })
      expect(listSortedIds([...firstPage.sessions, ...await tablet.pullSessions()])).toEqual(listSortedIds([...sessions, session]))
    })

    it('delivers a row again when it is edited between two pages', async () => {
      await phone.uploadSessions([session, ...createSessions(600)])
      await tablet.syncRows()
      await phone.uploadSessions([editRow(session)])
      expect(await tablet.pullSessions()).toContainEqual(editRow(session))
    })
  })

  describe('cursor', () => {
    it.each(['0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'])('does not depend on an updatedAt of %s', async (updatedAt) => {
      await tablet.syncRows()
      await phone.uploadSessions([{ ...session, updatedAt }])
      expect(await tablet.pullSessions()).toHaveLength(1)
      await phone.uploadSessions(createSessions(1))
      expect(await tablet.pullSessions()).toHaveLength(1)
    })

    it('advances when the server clock moves back', async () => {
      await phone.uploadSessions(createSessions(1))
      await tablet.syncRows()
      server.advanceClock(-HOUR_MS)
      await phone.uploadSessions([session])
      expect(await tablet.pullSessions()).toEqual([session])
    })

    it('hides no row from a device that pulls during concurrent uploads', async () => {
      const sessions = createSessions(20)
      const uploads = Promise.all(sessions.map(row => phone.attemptSync({ sessions: [row] }).then(unwrapResult)))
      const received = []
      for (let pullCount = 0; pullCount < 10; pullCount++)
        received.push(...await tablet.pullSessions())
      await uploads
      received.push(...await tablet.pullSessions())
      expect(listSortedIds(received)).toEqual(listSortedIds(sessions))
    })

    it('keeps the latest of concurrent edits to one row', async () => {
      const edits = [3, 9, 1, 7, 5, 8, 2].map(delayMs => editRow(session, { note: `edit ${delayMs}` }, delayMs))
      await Promise.all(edits.map(row => phone.attemptSync({ sessions: [row] }).then(unwrapResult)))
      expect(await tablet.pullSessions()).toMatchObject([{ note: 'edit 9' }])
    })

    it('follows the account again after it was ahead', async () => {
      await tablet.syncRows({ lastSyncAt: '2999-01-01T00:00:00.000Z' })
      await phone.uploadSessions([session])
      expect(await tablet.pullSessions()).toEqual([session])
    })

    it('accepts the earliest instant', async () => {
      await phone.uploadSessions([session])
      expect((await tablet.syncRows({ lastSyncAt: '0000-01-01T00:00:00.000Z' })).sessions).toEqual([session])
    })
  })
})
