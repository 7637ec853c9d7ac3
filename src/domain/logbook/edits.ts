import type { Enrollment, Profile, Session, Tombstone } from '@contracts/records'
import type { Logbook } from './logbook'
import type { SessionDraft } from './sessions'
import type { DateKey } from '@/domain/dates'
import { MAX_INSTANT_MS } from '@contracts/records'
import { toDateKey, toInstant } from '@/domain/dates'
import { sortEnrollments } from '@/domain/protocols/weekly-goal'
import { putUnsentRows } from './put-rows'

export type ProfileSettings = Pick<Profile, 'birthYear' | 'sex' | 'unit' | 'alarmSound' | 'vibrate'>
export type ProtocolChoice = Pick<Enrollment, 'protocolKey' | 'weeklySessionTarget'>

export interface EditContext {
  nowMs: number
  createId: () => string
}

/** Returns an `updatedAt` later than that of `previous`, even when the clock is behind it. It stops at `MAX_INSTANT_MS`. */
export function getNextUpdatedAt(nowMs: number, previous?: { updatedAt: string } | null): string {
  const nextMs = previous ? Math.max(nowMs, Date.parse(previous.updatedAt) + 1) : nowMs
  return toInstant(Math.min(nextMs, MAX_INSTANT_MS))
}

export function createTombstone(row: { id: string, updatedAt: string }, nowMs: number): Tombstone {
  return { id: row.id, updatedAt: getNextUpdatedAt(nowMs, row), deleted: true }
}

/** Builds the row for session `id`. `previous` is the row or tombstone that it replaces. */
export function createSessionRow(id: string, draft: SessionDraft, nowMs: number, previous?: { updatedAt: string }): Session {
  return { ...draft, id, updatedAt: getNextUpdatedAt(nowMs, previous), deleted: false }
}

/** Updates the profile, or creates it with defaults for the settings that `changes` omits. */
export function saveProfile(logbook: Logbook, changes: Partial<ProfileSettings>, { nowMs, createId }: EditContext): Logbook {
  const current = logbook.profile
    ?? { id: createId(), birthYear: null, sex: null, unit: 'F', alarmSound: 'bell', vibrate: true, createdAt: toInstant(nowMs), deleted: false }
  return putUnsentRows(logbook, { profile: { ...current, ...changes, updatedAt: getNextUpdatedAt(nowMs, logbook.profile) } })
}

/** Ends the current enrollment and starts one today. */
export function startEnrollment(logbook: Logbook, choice: ProtocolChoice, { nowMs, createId }: EditContext): Logbook {
  const today = toDateKey(nowMs)
  const current = sortEnrollments(logbook.enrollments).at(-1)
  // After travel west, or a change made on a device with a fast clock, `current` can start after today.
  const startDate = current && current.startDate > today ? current.startDate : today
  // No rule reads endDate, so this write advances updatedAt by only 1 ms and loses to a start date moved on another device.
  const ended = current && { ...current, endDate: startDate, updatedAt: getNextUpdatedAt(Date.parse(current.updatedAt), current) }
  // On equal start dates the later updatedAt wins, so the new row is stamped after the ended one.
  const started: Enrollment = { ...choice, id: createId(), startDate, endDate: null, updatedAt: getNextUpdatedAt(nowMs, ended), deleted: false }
  return putUnsentRows(logbook, { enrollments: ended ? [ended, started] : [started] })
}

/** Returns the enrollment that judges the first week: of those with the earliest start date, the last written. */
export function findFirstEnrollment(enrollments: readonly Enrollment[]): Enrollment | undefined {
  const sorted = sortEnrollments(enrollments)
  return sorted.filter(enrollment => enrollment.startDate === sorted[0]?.startDate).at(-1)
}

/** Sets the start date of the first enrollment. The enrollments that it replaced on its start date are deleted. */
export function moveFirstStartDate(logbook: Logbook, startDate: DateKey, nowMs: number): Logbook {
  const first = findFirstEnrollment(logbook.enrollments)
  if (!first)
    throw new Error('moveFirstStartDate requires at least one enrollment')
  const replaced = logbook.enrollments.filter(enrollment => enrollment.startDate === first.startDate && enrollment !== first)
  return putUnsentRows(logbook, {
    enrollments: [
      { ...first, startDate, updatedAt: getNextUpdatedAt(nowMs, first) },
      ...replaced.map(enrollment => createTombstone(enrollment, nowMs)),
    ],
  })
}
