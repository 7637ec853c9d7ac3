import type { Logbook } from '@/domain/logbook/logbook'
import { createTombstone } from '@/domain/logbook/edits'
import { EMPTY_LOGBOOK } from '@/domain/logbook/logbook'
import { putRows } from '@/domain/logbook/put-rows'
import { planImport } from '@/domain/transfer/plan-import'
import { createEnrollment, createLogbook, createProfile, createSession } from '../factories/records'
import { createSourceDay } from '../factories/samples'
import { createLocalData, createUserData } from '../factories/user-data'

const NOW_MS = Date.parse('2027-01-14T12:00')
const LATER = '2027-01-12T08:00:00.000Z'

const imported = createUserData()
const [firstSession, secondSession] = imported.sessions

function createDevice(logbook: Logbook) {
  return { logbook, healthDays: {}, theme: 'system' as const }
}

function createOnboardedLogbook(sessions = []) {
  return createLogbook({
    profile: createProfile({ createdAt: LATER, updatedAt: LATER }),
    enrollments: [createEnrollment({ startDate: '2027-01-12', updatedAt: LATER })],
    sessions,
  })
}

describe('on a device without data', () => {
  it('restores everything and queues it for sync', () => {
    expect(planImport(createDevice(EMPTY_LOGBOOK), imported, NOW_MS).merged).toEqual(createLocalData(imported))
  })

  it('previews what it adds', () => {
    expect(planImport(createDevice(EMPTY_LOGBOOK), imported, NOW_MS).preview).toEqual({
      addedSessionCount: 2,
      updatedSessionCount: 0,
      deletedSessionCount: 0,
      changedEnrollmentCount: 1,
      protocolKey: 'soberg',
      healthDayCount: 1,
      changesProfile: true,
      replacesSetup: true,
      hasChanges: true,
    })
  })
})

describe('after a fresh onboarding', () => {
  it('replaces the newer onboarding profile, protocol and theme', () => {
    const { merged } = planImport(createDevice(createOnboardedLogbook()), imported, NOW_MS)
    expect(merged).toMatchObject({ theme: 'dark', logbook: { profile: imported.profile, enrollments: imported.enrollments } })
  })

  it('keeps a session of the current week', () => {
    const session = createSession('2027-01-13T18:00')
    const { logbook } = planImport(createDevice(createOnboardedLogbook([session])), imported, NOW_MS).merged
    expect(logbook).toMatchObject({ enrollments: imported.enrollments, sessions: [...imported.sessions, session] })
  })

  it('queues the deletion of the onboarding enrollment for sync', () => {
    const local = createOnboardedLogbook()
    const { logbook } = planImport(createDevice({ ...local, unsentIds: [] }), imported, NOW_MS).merged
    expect(logbook.enrollmentTombstones).toMatchObject([{ id: local.enrollments[0].id }])
    expect(logbook.unsentIds).toContain(local.enrollments[0].id)
  })

  it('makes the restored profile win over a synced onboarding profile', () => {
    const local = { ...createOnboardedLogbook(), account: { userId: 'user', lastSyncAt: LATER } }
    const { profile } = planImport(createDevice(local), imported, NOW_MS).merged.logbook
    expect(profile).toEqual({ ...imported.profile, updatedAt: new Date(NOW_MS).toISOString() })
  })
})

describe('on a device with an unrelated history', () => {
  const local = createOnboardedLogbook([createSession('2027-01-08T18:00')])

  it('keeps the enrollments of both', () => {
    expect(planImport(createDevice(local), imported, NOW_MS).merged.logbook.enrollments).toEqual([...local.enrollments, ...imported.enrollments])
  })

  it('keeps the newer profile and the theme', () => {
    expect(planImport(createDevice(local), imported, NOW_MS).merged).toMatchObject({ theme: 'system', logbook: { profile: local.profile } })
  })
})

describe('on the device that made the export', () => {
  const local = createLocalData(imported)

  it('keeps a session that was edited after the export', () => {
    const logbook = putRows(local.logbook, { sessions: [{ ...firstSession, hotMinutes: 30, updatedAt: LATER }] })
    expect(planImport({ ...local, logbook }, imported, NOW_MS).merged.logbook).toBe(logbook)
  })

  it('takes a session that is newer in the file', () => {
    const edited = { ...firstSession, hotMinutes: 30, updatedAt: LATER }
    const { merged, preview } = planImport(local, { ...imported, sessions: [edited] }, NOW_MS)
    expect(merged.logbook.sessions).toEqual([edited, secondSession])
    expect(preview).toMatchObject({ addedSessionCount: 0, updatedSessionCount: 1 })
  })

  it('leaves a session deleted that was deleted after the export', () => {
    const logbook = putRows(local.logbook, { sessions: [createTombstone(firstSession, NOW_MS)] })
    expect(planImport({ ...local, logbook }, imported, NOW_MS).preview).toMatchObject({ deletedSessionCount: 1, hasChanges: false })
  })

  it('keeps a protocol change of the current week, even without sessions', () => {
    const logbook = createLogbook({ ...imported, enrollments: [...imported.enrollments, createEnrollment({ startDate: '2027-01-12' })], sessions: [] })
    expect(planImport({ ...local, logbook }, imported, NOW_MS).merged.logbook.enrollments).toEqual(logbook.enrollments)
  })

  it('counts only the dates that gain a health value', () => {
    const healthDays = { ...imported.healthDays, '2026-11-05': [createSourceDay({ sdnnMs: 50 })] }
    expect(planImport(local, { ...imported, healthDays }, NOW_MS).preview.healthDayCount).toBe(1)
  })
})

it.each([
  ['without data', EMPTY_LOGBOOK],
  ['after a fresh onboarding', createOnboardedLogbook()],
  ['that synced its onboarding', { ...createOnboardedLogbook(), account: { userId: 'user', lastSyncAt: LATER } }],
  ['with an unrelated history', createOnboardedLogbook([createSession('2027-01-08T18:00')])],
])('changes nothing when repeated on a device %s', (_description, logbook) => {
  const { merged } = planImport(createDevice(logbook), imported, NOW_MS)
  const repeated = planImport(merged, imported, NOW_MS + 1000)
  expect(repeated.merged).toEqual(merged)
  expect(repeated.preview.hasChanges).toBe(false)
})
