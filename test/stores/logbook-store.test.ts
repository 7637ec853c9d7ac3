import { randomUUID } from 'node:crypto'
import { listWeekRecords } from '@/domain/protocols/week-records'
import { listUnreadableDocuments } from '@/stores/document-storage'
import { createLogbookStore } from '@/stores/logbook-store'
import { createEnrollment, createLogbook, createSession } from '../factories/records'
import { createMemoryStorage } from '../fakes/memory-storage'

const TODAY = '2027-01-14'
const SESSION = createSession('2027-01-11T18:00', { updatedAt: '2030-01-01T00:00:00.000Z' })

function openStore(logbook = createLogbook({ sessions: [SESSION] })) {
  const storage = createMemoryStorage()
  const store = createLogbookStore({ storage, createId: randomUUID })
  store.getState().updateLogbook(() => ({ ...logbook, unsentIds: [] }))
  return { storage, actions: store.getState(), getLogbook: () => store.getState().logbook }
}

function listProtocolKeys(logbook) {
  return listWeekRecords(logbook, TODAY).map(week => week.goal.protocolKey)
}

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T09:00`) }))

describe('sessions', () => {
  it('survive a restart', () => {
    const { storage, actions, getLogbook } = openStore()
    actions.saveSession(randomUUID(), createSession('2027-01-12T18:00'))
    expect(createLogbookStore({ storage, createId: randomUUID }).getState().logbook).toEqual(getLogbook())
  })

  it('are validated at start', () => {
    const { storage } = openStore(createLogbook({ sessions: [{ ...SESSION, hotMinutes: 61 }] }))
    createLogbookStore({ storage, createId: randomUUID })
    expect(listUnreadableDocuments(storage)).toHaveLength(1)
  })

  it('stay sorted by start time', () => {
    const { actions, getLogbook } = openStore()
    const earlier = createSession('2027-01-05T18:00')
    actions.saveSession(earlier.id, earlier)
    expect(getLogbook().sessions.map(session => session.id)).toEqual([earlier.id, SESSION.id])
  })

  it('are marked unsent once', () => {
    const { actions, getLogbook } = openStore()
    actions.saveSession(SESSION.id, SESSION)
    actions.saveSession(SESSION.id, SESSION)
    expect(getLogbook().unsentIds).toEqual([SESSION.id])
  })

  it('get a later updatedAt when the clock is behind', () => {
    const { actions, getLogbook } = openStore()
    actions.saveSession(SESSION.id, SESSION)
    expect(getLogbook().sessions[0].updatedAt).toBe('2030-01-01T00:00:00.001Z')
  })

  it('leave a tombstone without content when deleted', () => {
    const { actions, getLogbook } = openStore()
    actions.deleteSession(SESSION)
    expect(getLogbook().sessionTombstones).toEqual([{ id: SESSION.id, updatedAt: '2030-01-01T00:00:00.001Z', deleted: true }])
  })

  it('are restored with a later updatedAt than a tombstone that sync has purged', () => {
    const { actions, getLogbook } = openStore()
    const undoDelete = actions.deleteSession(SESSION)
    actions.updateLogbook(logbook => ({ ...logbook, sessionTombstones: [] }))
    undoDelete()
    expect(getLogbook().sessions).toEqual([{ ...SESSION, updatedAt: '2030-01-01T00:00:00.002Z' }])
  })

  it('are rejected when invalid', () => {
    const { actions, getLogbook } = openStore()
    expect(() => actions.saveSession(SESSION.id, { ...SESSION, hotMinutes: 61 })).toThrow('hotMinutes')
    expect(getLogbook().sessions).toEqual([SESSION])
  })

  it('are unchanged after a failed write', () => {
    const { storage, actions, getLogbook } = openStore()
    storage.remainingWriteCount = 0
    expect(() => actions.deleteSession(SESSION)).toThrow('Storage write failed')
    expect(getLogbook().sessions).toEqual([SESSION])
  })
})

describe('startEnrollment', () => {
  it('changes the current week and keeps finished weeks', () => {
    const { actions, getLogbook } = openStore()
    actions.startEnrollment({ protocolKey: 'soberg', weeklySessionTarget: null })
    expect(listProtocolKeys(getLogbook())).toEqual(['laukkanen', 'soberg'])
  })

  it('ends the current enrollment today', () => {
    const { actions, getLogbook } = openStore()
    actions.startEnrollment({ protocolKey: 'soberg', weeklySessionTarget: null })
    expect(getLogbook().enrollments.map(enrollment => enrollment.endDate)).toEqual([TODAY, null])
  })

  it.each([TODAY, '2027-01-15'])('replaces an enrollment that starts on %s with a later updatedAt', (startDate) => {
    const { actions, getLogbook } = openStore(createLogbook({ enrollments: [createEnrollment({ startDate, updatedAt: SESSION.updatedAt })] }))
    actions.startEnrollment({ protocolKey: 'soberg', weeklySessionTarget: null })
    expect(listProtocolKeys(getLogbook())).toEqual(['soberg'])
  })
})

describe('moveFirstStartDate', () => {
  it('moves the enrollment that replaced another on the first day', () => {
    const { actions, getLogbook } = openStore(createLogbook({ enrollments: [createEnrollment({ startDate: TODAY })] }))
    actions.startEnrollment({ protocolKey: 'soberg', weeklySessionTarget: null })
    actions.moveFirstStartDate('2027-01-04')
    expect(listProtocolKeys(getLogbook())).toEqual(['soberg', 'soberg'])
  })

  it('rejects a date before 2000', () => {
    expect(() => openStore().actions.moveFirstStartDate('1999-12-31')).toThrow('2000-01-01')
  })
})
