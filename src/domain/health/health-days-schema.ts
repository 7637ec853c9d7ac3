import type { HealthDays } from './health-days'
import { dateKeySchema } from '@contracts/records'
import { z } from 'zod'
import { MINUTES_PER_DAY } from '@/domain/dates'
import { hasValues, HEALTH_ORIGINS } from './health-days'
import { HRV_LIMITS_MS, RHR_LIMITS_BPM } from './heart-readings'

const minutesSchema = z.int().min(0).max(MINUTES_PER_DAY)
const timeMsSchema = z.int().min(0).max(Date.UTC(9999, 0))
const hrvSchema = z.number().min(HRV_LIMITS_MS.min).max(HRV_LIMITS_MS.max).nullable()

const nightSchema = z.object({
  sleepMinutes: minutesSchema.min(1),
  awakeMinutes: minutesSchema,
  deepMinutes: minutesSchema.nullable(),
  remMinutes: minutesSchema.nullable(),
  awakenings: z.int().min(0),
  onsetMs: timeMsSchema,
  onsetClockMinute: z.int().min(0).lt(MINUTES_PER_DAY),
}).refine(night => (night.deepMinutes === null) === (night.remMinutes === null), 'Expected deepMinutes and remMinutes to be both null or both set')

const sourceDaySchema = z.object({
  origin: z.enum(HEALTH_ORIGINS),
  sourceId: z.string(),
  sourceName: z.string(),
  night: nightSchema.nullable(),
  sdnnMs: hrvSchema,
  rmssdMs: hrvSchema,
  rhr: z.object({ bpm: z.number().min(RHR_LIMITS_BPM.min).max(RHR_LIMITS_BPM.max), endMs: timeMsSchema }).nullable(),
}).refine(hasValues, 'Expected at least one of night, sdnnMs, rmssdMs and rhr')

const sourceDaysSchema = z.array(sourceDaySchema).min(1).refine(
  sourceDays => new Set(sourceDays.map(({ origin, sourceId }) => `${origin}/${sourceId}`)).size === sourceDays.length,
  'Expected each origin and sourceId once per date',
)

/** Validates days that come from outside the app, such as an export file. */
export const healthDaysSchema: z.ZodType<HealthDays> = z.record(dateKeySchema, sourceDaysSchema)
