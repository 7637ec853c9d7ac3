import type { MinuteField, Session, TemperatureUnit } from '@contracts/records'
import type { SessionDraft } from './sessions'
import { EARLIEST_DATE, getMinuteRange, MINUTE_FIELDS, PER_SET_LIMITS, SESSION_LIMITS } from '@contracts/records'
import { getUtcOffsetMinutes, MS_PER_MINUTE, toInstant } from '@/domain/dates'
import { convertFromFahrenheit, convertToFahrenheit, getTemperatureRange } from '@/domain/temperature'
import { parseTypedInteger } from '@/domain/typed-number'

/** What the session form holds. Numbers are text, so invalid input stays as it was typed. */
export interface SessionFormValues extends Record<MinuteField | 'temperature' | 'note', string> {
  /** A time whose wall clock in the device's zone equals the session's own wall clock. */
  wallClockMs: number
  sets: number
  endsOnCold: boolean
}

export type SessionFormErrors = Partial<Record<keyof SessionFormValues, string>>

export interface SessionFormContext {
  /** The session that the form started from. */
  initial: SessionDraft
  unit: TemperatureUnit
  nowMs: number
  /** Every other saved session. */
  otherSessions: readonly Session[]
}

function toPickerTimeMs({ startedAt, utcOffsetMinutes }: SessionDraft): number {
  const startMs = Date.parse(startedAt)
  if (getUtcOffsetMinutes(startMs) === utcOffsetMinutes)
    return startMs
  // Without its "Z", an ISO time is read in the device's zone.
  return Date.parse(toInstant(startMs + utcOffsetMinutes * MS_PER_MINUTE).slice(0, -1))
}

export function toSessionFormValues(draft: SessionDraft, unit: TemperatureUnit): SessionFormValues {
  return {
    wallClockMs: toPickerTimeMs(draft),
    sets: draft.sets,
    hotMinutes: String(draft.hotMinutes),
    coldMinutes: String(draft.coldMinutes),
    restMinutes: String(draft.restMinutes),
    endsOnCold: draft.endsOnCold,
    temperature: draft.tempF === null ? '' : String(convertFromFahrenheit(draft.tempF, unit)),
    note: draft.note ?? '',
  }
}

/** A session from another time zone keeps its offset when its time is edited. */
function getStart(wallClockMs: number, initial: SessionDraft): Pick<SessionDraft, 'startedAt' | 'utcOffsetMinutes'> {
  const initialWallClockMs = toPickerTimeMs(initial)
  if (wallClockMs === initialWallClockMs)
    return { startedAt: initial.startedAt, utcOffsetMinutes: initial.utcOffsetMinutes }
  const deviceOffset = getUtcOffsetMinutes(wallClockMs)
  const utcOffsetMinutes = initialWallClockMs === Date.parse(initial.startedAt) ? deviceOffset : initial.utcOffsetMinutes
  return { startedAt: toInstant(wallClockMs + (deviceOffset - utcOffsetMinutes) * MS_PER_MINUTE), utcOffsetMinutes }
}

function findStartError(startedAt: string, { initial, nowMs, otherSessions }: SessionFormContext): string | undefined {
  // An unchanged start stays valid after the clock is set back.
  if (startedAt !== initial.startedAt && Date.parse(startedAt) > nowMs)
    return 'That’s in the future. Pick a time that has passed.'
  if (startedAt < EARLIEST_DATE)
    return `Pick a date in ${EARLIEST_DATE.slice(0, 4)} or later.`
  if (initial.source === 'manual' && otherSessions.some(session => session.startedAt === startedAt))
    return 'You already logged a session at this time. Pick another day or time.'
  return undefined
}

/** Blank cold or rest minutes mean none. */
function parseMinutes(field: MinuteField, values: SessionFormValues): number | null {
  return parseTypedInteger(values[field].trim() || '0', getMinuteRange(field, values.sets))
}

function getMinutesError(field: MinuteField, sets: number): string {
  const { min, max } = getMinuteRange(field, sets)
  return `Enter whole minutes from ${min} to ${max}${sets > 1 ? ` (up to ${PER_SET_LIMITS[field].max} a set)` : ''}.`
}

/** Returns undefined for invalid text. Unchanged text keeps the stored °F, which °C cannot always express. */
function parseTemperature(text: string, { initial, unit }: SessionFormContext): number | null | undefined {
  if (text.trim() === '')
    return null
  const degrees = parseTypedInteger(text, getTemperatureRange(unit))
  if (degrees === null)
    return undefined
  return initial.tempF !== null && degrees === convertFromFahrenheit(initial.tempF, unit) ? initial.tempF : convertToFahrenheit(degrees, unit)
}

/** Returns the session that `values` describe, or a message for each invalid field. */
export function parseSessionForm(values: SessionFormValues, context: SessionFormContext): { draft: SessionDraft } | { errors: SessionFormErrors } {
  const errors: SessionFormErrors = {}
  const draft: SessionDraft = { ...context.initial, ...getStart(values.wallClockMs, context.initial), sets: values.sets, note: values.note.trim() || null }

  const startError = findStartError(draft.startedAt, context)
  if (startError)
    errors.wallClockMs = startError

  for (const field of MINUTE_FIELDS) {
    const minutes = parseMinutes(field, values)
    if (minutes === null)
      errors[field] = getMinutesError(field, values.sets)
    else
      draft[field] = minutes
  }
  draft.endsOnCold = values.endsOnCold && draft.coldMinutes > 0

  const tempF = parseTemperature(values.temperature, context)
  const { min, max } = getTemperatureRange(context.unit)
  if (tempF === undefined)
    errors.temperature = `Enter whole degrees from ${min} to ${max}°${context.unit}, or leave it empty.`
  else
    draft.tempF = tempF

  const excessLength = values.note.trim().length - SESSION_LIMITS.noteLength
  if (excessLength > 0)
    errors.note = `Notes can have up to ${SESSION_LIMITS.noteLength} characters. Remove ${excessLength}.`

  return Object.keys(errors).length > 0 ? { errors } : { draft }
}
