import type { Enrollment, Profile, Session } from '@contracts/records'
import type { Logbook } from '@/domain/logbook/logbook'
import { randomUUID } from 'node:crypto'
import { getUtcOffsetMinutes, toInstant } from '@/domain/dates'
import { EMPTY_LOGBOOK } from '@/domain/logbook/logbook'
import { putUnsentRows } from '@/domain/logbook/put-rows'

const UPDATED_AT = '2026-01-01T00:00:00.000Z'

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return { id: randomUUID(), birthYear: 1991, sex: 'female', unit: 'F', alarmSound: 'bell', vibrate: true, createdAt: UPDATED_AT, updatedAt: UPDATED_AT, deleted: false, ...overrides }
}

export function createEnrollment(overrides: Partial<Enrollment> = {}): Enrollment {
  return { id: randomUUID(), protocolKey: 'laukkanen', startDate: '2027-01-04', endDate: null, weeklySessionTarget: null, updatedAt: UPDATED_AT, deleted: false, ...overrides }
}

/** `localStart` is a wall-clock time in the test's time zone, such as `2027-01-11T18:00`. */
export function createSession(localStart: string, overrides: Partial<Session> = {}): Session {
  const startMs = Date.parse(localStart)
  return {
    id: randomUUID(),
    startedAt: toInstant(startMs),
    utcOffsetMinutes: getUtcOffsetMinutes(startMs),
    hotMinutes: 20,
    coldMinutes: 0,
    restMinutes: 0,
    sets: 1,
    endsOnCold: false,
    tempF: 174,
    source: 'manual',
    note: null,
    updatedAt: UPDATED_AT,
    deleted: false,
    ...overrides,
  }
}

/** Returns an onboarded logbook whose rows are all unsent. */
export function createLogbook({ profile = createProfile(), enrollments = [createEnrollment()], sessions = [] }: Partial<Pick<Logbook, 'profile' | 'enrollments' | 'sessions'>> = {}): Logbook {
  return putUnsentRows(EMPTY_LOGBOOK, { profile, enrollments, sessions })
}
