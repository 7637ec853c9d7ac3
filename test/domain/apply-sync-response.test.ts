import type { SyncResponse } from '@contracts/api'
import type { Logbook } from '@/domain/logbook/logbook'
import { putUnsentRows } from '@/domain/logbook/put-rows'
import { applySyncResponse } from '@/domain/sync/apply-sync-response'
import { NO_ROWS, selectUploadPage, UPLOAD_PAGE_SIZE } from '@/domain/sync/unsent-rows'
import { createLogbook, createProfile, createSession } from '../factories/records'

const CURSOR = '2027-01-10T00:00:00.000Z'
const NEXT_CURSOR = '2027-01-11T00:00:00.000Z'
const LATER = '2026-06-01T00:00:00.000Z'

const session = createSession('2027-01-05T18:00')
const tombstone = { id: session.id, updatedAt: LATER, deleted: true } as const
const unsent: Logbook = { ...createLogbook({ sessions: [session] }), account: { userId: 'user', lastSyncAt: CURSOR } }
const synced: Logbook = { ...unsent, unsentIds: [] }

function createResponse(overrides: Partial<SyncResponse> = {}): SyncResponse {
  return { lastSyncAt: NEXT_CURSOR, hasMore: false, checksum: 0, ...NO_ROWS, ...overrides }
}

describe('applySyncResponse', () => {
  it('empties the queue of the uploaded rows', () => {
    expect(applySyncResponse(unsent, selectUploadPage(unsent), createResponse()).unsentIds).toEqual([])
  })

  it('stores the cursor of the response', () => {
    expect(applySyncResponse(synced, NO_ROWS, createResponse()).account?.lastSyncAt).toBe(NEXT_CURSOR)
  })

  it('keeps an edit made in flight, and keeps it unsent', () => {
    const edit = { ...session, note: 'edited', updatedAt: LATER }
    const result = applySyncResponse(putUnsentRows(unsent, { sessions: [edit] }), selectUploadPage(unsent), createResponse({ sessions: [session] }))
    expect(result).toMatchObject({ sessions: [edit], unsentIds: [session.id] })
  })

  it('purges a tombstone once the server has it', () => {
    const logbook = putUnsentRows(synced, { sessions: [tombstone] })
    expect(applySyncResponse(logbook, selectUploadPage(logbook), createResponse()).sessionTombstones).toEqual([])
  })

  it('keeps an unsent tombstone over an older copy from the server', () => {
    const result = applySyncResponse(putUnsentRows(synced, { sessions: [tombstone] }), NO_ROWS, createResponse({ sessions: [session] }))
    expect(result).toMatchObject({ sessions: [], sessionTombstones: [tombstone], unsentIds: [session.id] })
  })

  it('removes a session that another device deleted', () => {
    expect(applySyncResponse(synced, NO_ROWS, createResponse({ sessions: [tombstone] }))).toMatchObject({ sessions: [], sessionTombstones: [] })
  })

  it('takes the server row on a tie', () => {
    const serverRow = { ...session, note: 'server' }
    expect(applySyncResponse(unsent, NO_ROWS, createResponse({ sessions: [serverRow] })).sessions).toEqual([serverRow])
  })

  it('keeps a delete on a tie with the server row', () => {
    const logbook = putUnsentRows(synced, { sessions: [tombstone] })
    expect(applySyncResponse(logbook, NO_ROWS, createResponse({ sessions: [{ ...session, updatedAt: LATER }] })).sessions).toEqual([])
  })

  it('dequeues a profile that a newer one with another id replaces', () => {
    const logbook = { ...synced, unsentIds: [synced.profile!.id] }
    const profile = createProfile({ updatedAt: LATER })
    expect(applySyncResponse(logbook, NO_ROWS, createResponse({ profile }))).toMatchObject({ profile, unsentIds: [] })
  })

  it('keeps the identity of the sessions when the server echoes an upload', () => {
    expect(applySyncResponse(unsent, selectUploadPage(unsent), createResponse({ sessions: [{ ...session }] })).sessions).toBe(unsent.sessions)
  })

  it('returns the same logbook when nothing changed', () => {
    expect(applySyncResponse(synced, NO_ROWS, createResponse({ lastSyncAt: CURSOR }))).toBe(synced)
  })
})

describe('selectUploadPage', () => {
  it('selects only unsent rows', () => {
    expect(selectUploadPage({ ...unsent, unsentIds: [session.id] })).toEqual({ ...NO_ROWS, sessions: [session] })
  })

  it('fills a page with enrollments first', () => {
    const page = selectUploadPage(createLogbook({ sessions: Array.from({ length: UPLOAD_PAGE_SIZE }, () => createSession('2027-01-05T18:00')) }))
    expect([page.enrollments.length, page.sessions.length]).toEqual([1, UPLOAD_PAGE_SIZE - 1])
  })

  it('puts a delete ahead of a full page of new sessions', () => {
    const logbook = createLogbook({ sessions: Array.from({ length: UPLOAD_PAGE_SIZE }, () => createSession('2027-01-05T18:00')) })
    expect(selectUploadPage(putUnsentRows(logbook, { sessions: [tombstone] })).sessions[0]).toEqual(tombstone)
  })

  it('keeps a page of the longest notes under 1 MB', () => {
    const sessions = Array.from({ length: 600 }, () => createSession('2027-01-05T18:00', { note: '\u0001'.repeat(1000) }))
    expect(JSON.stringify(selectUploadPage(createLogbook({ sessions }))).length).toBeLessThan(1_000_000)
  })
})
