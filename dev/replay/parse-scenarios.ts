import type { Enrollment, Session } from '@contracts/records'
import { enrollmentSchema, profileSchema, sessionSchema } from '@contracts/records'
import { z } from 'zod'
import { toInstant } from '@/domain/dates'
import { HRV_METHODS, SLEEP_STAGES } from '@/domain/health/health-sample'
import { parseStatedOffset } from '@/domain/health/wall-clock'

const MAX_REPORTED_ISSUES = 10
const INSTANT_ERROR = 'Expected an ISO 8601 instant with an offset, such as 2027-01-11T07:00:00+10:00'

/** Rewrites the offsets `+1000` and `+10` as `+10:00`. */
function normalizeOffset(instant: string): string {
  return instant.replace(/([+-]\d\d)(\d\d)?$/, (_, hours: string, minutes = '00') => `${hours}:${minutes}`)
}

const instantSchema = z.string(INSTANT_ERROR)
  .overwrite(normalizeOffset)
  .pipe(z.union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], INSTANT_ERROR))
const sampleFields = { sourceId: z.string().min(1), startAt: instantSchema, endAt: instantSchema }

// Implausible values pass, because the app's aggregation decides what to drop.
const sampleSchema = z.discriminatedUnion('kind', [
  z.object({ ...sampleFields, kind: z.literal('sleep'), stage: z.enum(SLEEP_STAGES) }),
  z.object({ ...sampleFields, kind: z.literal('hrv'), method: z.enum(HRV_METHODS), value: z.number() }),
  z.object({ ...sampleFields, kind: z.literal('rhr'), value: z.number() }),
]).refine(({ startAt, endAt }) => !(Date.parse(endAt) < Date.parse(startAt)), { path: ['endAt'], error: 'Expected an instant at or after startAt' })

const fileScenarioSchema = z.object({
  now: instantSchema,
  profile: z.object({ birthYear: profileSchema.shape.birthYear.default(null), sex: profileSchema.shape.sex.default(null) }),
  enrollments: z.array(z.object({
    protocolKey: enrollmentSchema.shape.protocolKey,
    startDate: enrollmentSchema.shape.startDate,
    weeklySessionTarget: enrollmentSchema.shape.weeklySessionTarget.default(null),
  })),
  sessions: z.array(z.object({
    startedAt: instantSchema,
    hotMinutes: z.int(),
    coldMinutes: z.int(),
    restMinutes: z.int().default(0),
    sets: z.int(),
    endsOnCold: z.boolean(),
  })),
  samples: z.array(sampleSchema),
})

type FileScenario = z.infer<typeof fileScenarioSchema>

export interface ReplayScenario extends Pick<FileScenario, 'now' | 'profile' | 'samples'> {
  /** The offset of `now`. It stands for the phone's, so the machine's time zone has no effect. */
  phoneOffsetMinutes: number
  enrollments: Enrollment[]
  sessions: Session[]
}

/** Ids and update times ascend with `index`, so the later row of the file wins a tie. */
function createRowFields(index: number): Pick<Session, 'id' | 'updatedAt' | 'deleted'> {
  return { id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`, updatedAt: toInstant(index), deleted: false }
}

function toReplayScenario({ now, profile, enrollments, sessions, samples }: FileScenario): ReplayScenario {
  const phoneOffsetMinutes = parseStatedOffset(now) ?? 0
  return {
    now,
    phoneOffsetMinutes,
    profile,
    samples,
    enrollments: enrollments.map((enrollment, index) => ({ ...enrollment, ...createRowFields(index), endDate: null })),
    sessions: sessions.map((session, index) => ({
      ...session,
      ...createRowFields(index),
      startedAt: toInstant(Date.parse(session.startedAt)),
      utcOffsetMinutes: parseStatedOffset(session.startedAt) ?? phoneOffsetMinutes,
      tempF: null,
      source: 'manual',
      note: null,
    })),
  }
}

function parseOrThrow<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const { data, error } = schema.safeParse(input)
  if (!error)
    return data
  const lines = error.issues.slice(0, MAX_REPORTED_ISSUES).map(({ path, message }) => `scenarios${z.core.toDotPath(path)}: ${message}`)
  const omittedCount = error.issues.length - lines.length
  throw new Error([...lines, ...(omittedCount > 0 ? [`and ${omittedCount} more`] : [])].join('\n'))
}

/** Converts the parsed JSON of a replay file to the app's records. Throws an error that names each invalid field. */
export function parseScenarios(json: unknown): ReplayScenario[] {
  const scenarios = parseOrThrow(z.array(fileScenarioSchema), json).map(toReplayScenario)
  parseOrThrow(z.array(z.object({ sessions: z.array(sessionSchema) })), scenarios)
  return scenarios
}
