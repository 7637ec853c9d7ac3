import { z } from 'zod'

export const SESSION_LIMITS = {
  hotMinutesPerSet: { min: 1, max: 60 },
  coldMinutesPerSet: { min: 0, max: 30 },
  restMinutesPerSet: { min: 0, max: 60 },
  sets: { min: 1, max: 10 },
  tempF: { min: 100, max: 250 },
  noteLength: 1000,
} as const

export const WEEKLY_SESSION_TARGET_LIMITS = { min: 1, max: 7 } as const

/** Bounds every stored date, so that a mistyped year cannot create thousands of empty weeks. */
export const EARLIEST_DATE = '2000-01-01'
/** Keeps date arithmetic on a stored date within four-digit years. */
const LATEST_YEAR = 2200

/** The output of `Date.prototype.toISOString`. String order equals time order. */
export const instantSchema = z.iso.datetime({ precision: 3 })
export const MAX_INSTANT_MS = Date.parse('9999-12-31T23:59:59.999Z')
export const dateKeySchema = z.iso.date()
export const rowIdSchema = z.uuid().lowercase()

export const protocolKeySchema = z.enum(['laukkanen', 'soberg', 'totonou', 'ramp'])
const sexSchema = z.enum(['female', 'male'])
const temperatureUnitSchema = z.enum(['F', 'C'])
export const alarmSoundSchema = z.enum(['bell', 'pulse', 'rise'])

const isInDateRange = z.refine<string>(
  value => value >= EARLIEST_DATE && Number.parseInt(value) <= LATEST_YEAR,
  `Expected a date from ${EARLIEST_DATE} through the year ${LATEST_YEAR}`,
)

const rowFields = { id: rowIdSchema, updatedAt: instantSchema, deleted: z.literal(false) }

export const profileSchema = z.object({
  ...rowFields,
  birthYear: z.int().min(1900).max(LATEST_YEAR).nullable(),
  sex: sexSchema.nullable(),
  unit: temperatureUnitSchema,
  alarmSound: alarmSoundSchema,
  vibrate: z.boolean(),
  createdAt: instantSchema,
})

export const enrollmentSchema = z.object({
  ...rowFields,
  protocolKey: protocolKeySchema,
  startDate: dateKeySchema.check(isInDateRange),
  endDate: dateKeySchema.nullable(),
  /** Totonou's sessions per week; null for the other protocols. */
  weeklySessionTarget: z.int().min(WEEKLY_SESSION_TARGET_LIMITS.min).max(WEEKLY_SESSION_TARGET_LIMITS.max).nullable(),
})

/** The minute fields of a session are totals over its sets; each has a limit per set. */
export const PER_SET_LIMITS = {
  hotMinutes: SESSION_LIMITS.hotMinutesPerSet,
  coldMinutes: SESSION_LIMITS.coldMinutesPerSet,
  restMinutes: SESSION_LIMITS.restMinutesPerSet,
} as const

export type MinuteField = keyof typeof PER_SET_LIMITS
export const MINUTE_FIELDS = Object.keys(PER_SET_LIMITS) as MinuteField[]

/** Returns the allowed total of `field` for a session of `sets` sets. */
export function getMinuteRange(field: MinuteField, sets: number): { min: number, max: number } {
  return { min: PER_SET_LIMITS[field].min * sets, max: PER_SET_LIMITS[field].max * sets }
}

export const sessionSchema = z.object({
  ...rowFields,
  startedAt: instantSchema.check(isInDateRange),
  /** Minutes east of UTC at `startedAt`. It fixes the session's local date after travel. */
  utcOffsetMinutes: z.int().min(-14 * 60).max(14 * 60),
  hotMinutes: z.int(),
  coldMinutes: z.int(),
  restMinutes: z.int(),
  sets: z.int().min(SESSION_LIMITS.sets.min).max(SESSION_LIMITS.sets.max),
  endsOnCold: z.boolean(),
  tempF: z.int().min(SESSION_LIMITS.tempF.min).max(SESSION_LIMITS.tempF.max).nullable(),
  source: z.enum(['timer', 'manual']),
  note: z.string().max(SESSION_LIMITS.noteLength).nullable(),
}).check(({ value: session, issues }) => {
  for (const field of MINUTE_FIELDS) {
    const { min, max } = getMinuteRange(field, session.sets)
    if (session[field] < min || session[field] > max)
      issues.push({ code: 'custom', input: session[field], path: [field], message: `Expected ${min} to ${max} for sets=${session.sets}` })
  }
})

/** A deleted session or enrollment. It carries no content. */
export const tombstoneSchema = z.object({ id: rowIdSchema, updatedAt: instantSchema, deleted: z.literal(true) })

export const enrollmentRowSchema = z.discriminatedUnion('deleted', [enrollmentSchema, tombstoneSchema])
export const sessionRowSchema = z.discriminatedUnion('deleted', [sessionSchema, tombstoneSchema])

export type ProtocolKey = z.infer<typeof protocolKeySchema>
export type Sex = z.infer<typeof sexSchema>
export type TemperatureUnit = z.infer<typeof temperatureUnitSchema>
export type AlarmSound = z.infer<typeof alarmSoundSchema>
export type Profile = z.infer<typeof profileSchema>
export type Enrollment = z.infer<typeof enrollmentSchema>
export type Session = z.infer<typeof sessionSchema>
export type Tombstone = z.infer<typeof tombstoneSchema>
export type EnrollmentRow = Enrollment | Tombstone
export type SessionRow = Session | Tombstone

/** Rows that travel together: one sync page, or the content of an export. */
export interface RowSet {
  profile: Profile | null
  enrollments: EnrollmentRow[]
  sessions: SessionRow[]
}
