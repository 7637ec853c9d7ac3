import type { RowSet } from '@contracts/records'
import type { Logbook } from '@/domain/logbook/logbook'
import { randomUUID } from 'node:crypto'
import { EMPTY_LOGBOOK } from '@/domain/logbook/logbook'
import { getCurrentGoal } from '@/domain/protocols/weekly-goal'
import { joinAccount } from '@/domain/sync/join-account'
import { NO_ROWS } from '@/domain/sync/unsent-rows'
import { createEnrollment, createLogbook, createProfile, createSession } from '../factories/records'

/** A Thursday. */
const TODAY = '2027-03-11'
const LATER = '2027-03-11T08:00:00.000Z'
const CURSOR = '2027-03-01T00:00:00.000Z'

const backup = {
  profile: createProfile({ unit: 'C' }),
  enrollments: [createEnrollment({ protocolKey: 'soberg', startDate: '2027-01-04' })],
  sessions: [createSession('2027-01-05T18:00'), createSession('2027-02-02T18:00')],
}

function joinBackup(logbook: Logbook, ...pages: Partial<RowSet>[]) {
  const responses = pages.map(page => ({ ...NO_ROWS, ...page, lastSyncAt: CURSOR, hasMore: false, checksum: 0 }))
  return joinAccount(logbook, { userId: 'user', pages: responses }, { nowMs: Date.parse(`${TODAY}T12:00`), createId: randomUUID })
}

/** Returns a phone that was onboarded with totonou on `startDate`. */
function createPhone(startDate: string, sessionDates: string[] = []) {
  return createLogbook({
    profile: createProfile({ updatedAt: LATER }),
    enrollments: [createEnrollment({ protocolKey: 'totonou', weeklySessionTarget: 2, startDate, updatedAt: LATER })],
    sessions: sessionDates.map(date => createSession(`${date}T09:00`)),
  })
}

const getProtocolOn = (logbook: Logbook, date: string) => getCurrentGoal(logbook.enrollments, date).protocolKey

describe('joinAccount', () => {
  it('restores the backup on an empty phone, with nothing to upload', () => {
    expect(joinBackup(EMPTY_LOGBOOK, backup)).toEqual({ ...EMPTY_LOGBOOK, ...backup, account: { userId: 'user', lastSyncAt: CURSOR } })
  })

  it('queues every row for an empty backup, also those that another account acknowledged', () => {
    const phone = createPhone(TODAY, [TODAY])
    expect(joinBackup({ ...phone, unsentIds: [] }, NO_ROWS)).toEqual({ ...phone, account: { userId: 'user', lastSyncAt: CURSOR } })
  })

  it('replaces the newer answers from onboarding with the backup', () => {
    expect(joinBackup(createPhone(TODAY), backup)).toMatchObject({ ...backup, unsentIds: [] })
  })

  it('keeps and queues the sessions of the phone', () => {
    const phone = createPhone(TODAY, [TODAY])
    expect(joinBackup(phone, backup)).toMatchObject({ sessions: [...backup.sessions, ...phone.sessions], unsentIds: [phone.sessions[0]!.id] })
  })

  it('drops the enrollment from onboarding when its sessions are all in the current week', () => {
    expect(joinBackup(createPhone('2027-03-08', ['2027-03-09']), backup).enrollments).toEqual(backup.enrollments)
  })

  it('keeps an enrollment that judged sessions before the backup began', () => {
    const result = joinBackup(createPhone('2026-11-02', ['2026-11-03']), backup)
    expect(['2026-11-03', '2027-01-05', TODAY].map(date => getProtocolOn(result, date))).toEqual(['totonou', 'soberg', 'soberg'])
  })

  it('keeps an enrollment that judged sessions after the backup ended, then resumes the backup protocol', () => {
    const result = joinBackup(createPhone('2027-02-15', ['2027-02-16']), backup)
    expect(['2027-02-02', '2027-02-16', TODAY].map(date => getProtocolOn(result, date))).toEqual(['soberg', 'totonou', 'soberg'])
  })

  it('keeps the protocol of an overlapping enrollment for the weeks after the backup ended', () => {
    const result = joinBackup(createPhone('2027-01-18', ['2027-01-19', '2027-02-16']), backup)
    expect(['2027-02-02', '2027-02-16', TODAY].map(date => getProtocolOn(result, date))).toEqual(['soberg', 'totonou', 'soberg'])
  })

  it('keeps the protocol of an enrollment on both sides of the backup', () => {
    const result = joinBackup(createPhone('2026-11-02', ['2026-11-03', '2027-02-16']), backup)
    expect(['2026-11-03', '2027-02-02', '2027-02-16', TODAY].map(date => getProtocolOn(result, date))).toEqual(['totonou', 'soberg', 'totonou', 'soberg'])
  })

  it('keeps the protocol of the week in which the backup ended', () => {
    expect(getProtocolOn(joinBackup(createPhone('2027-02-04', ['2027-02-05', '2027-02-16']), backup), '2027-02-02')).toBe('soberg')
  })

  it('continues an overlapping ramp as Laukkanen', () => {
    const phone = { ...createPhone('2027-01-18', ['2027-02-16']), enrollments: [createEnrollment({ protocolKey: 'ramp', startDate: '2027-01-18' })] }
    expect(getProtocolOn(joinBackup(phone, backup), '2027-02-16')).toBe('laukkanen')
  })

  it('drops an enrollment whose sessions are all in the weeks of the backup', () => {
    expect(joinBackup(createPhone('2027-01-18', ['2027-01-19']), backup).enrollments).toEqual(backup.enrollments)
  })

  it('resumes a finished ramp as Laukkanen', () => {
    const enrollments = [createEnrollment({ protocolKey: 'ramp', startDate: '2027-01-04' })]
    expect(getProtocolOn(joinBackup(createPhone('2027-02-15', ['2027-02-16']), { ...backup, enrollments }), TODAY)).toBe('laukkanen')
  })

  it('does not restart an unfinished ramp', () => {
    const enrollments = [createEnrollment({ protocolKey: 'ramp', startDate: '2027-02-22' })]
    const result = joinBackup(createPhone('2027-03-01', ['2027-03-02']), { ...backup, enrollments })
    expect(getCurrentGoal(result.enrollments, TODAY)).toMatchObject({ protocolKey: 'ramp', rampWeek: 3 })
  })

  it('uploads a later edit of the same profile', () => {
    const profile = { ...backup.profile, birthYear: 1980, updatedAt: LATER }
    expect(joinBackup(createLogbook({ ...backup, profile }), backup)).toMatchObject({ profile, unsentIds: [profile.id] })
  })

  it('does not revive a session that the backup deleted', () => {
    const phone = createPhone(TODAY, [TODAY])
    const result = joinBackup(phone, { ...backup, sessions: [{ id: phone.sessions[0]!.id, updatedAt: LATER, deleted: true }] })
    expect(result).toMatchObject({ sessions: [], sessionTombstones: [], unsentIds: [] })
  })

  it('takes the later version of a row that appears in two pages', () => {
    const edited = { ...backup.sessions[0]!, note: 'edited', updatedAt: LATER }
    expect(joinBackup(EMPTY_LOGBOOK, backup, { sessions: [edited] }).sessions).toEqual([edited, backup.sessions[1]])
  })
})
