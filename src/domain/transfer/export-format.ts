import { enrollmentSchema, instantSchema, profileSchema, sessionSchema } from '@contracts/records'
import { z } from 'zod'
import { healthDaysSchema } from '@/domain/health/health-days-schema'
import { themePreferenceSchema } from '@/domain/preferences'

export const EXPORT_FORMAT = 'afterheat-export'
export const EXPORT_VERSION = 1
export const MAX_IMPORT_MEGABYTES = 20
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024

/** The fields that every version of the format has. */
export const exportHeaderSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.int().min(1) })

/** Everything that the user owns. Parsing drops unknown keys, so a file cannot carry a token or an entitlement. */
export const userDataSchema = z.object({
  theme: themePreferenceSchema,
  profile: profileSchema,
  enrollments: z.array(enrollmentSchema).min(1),
  sessions: z.array(sessionSchema),
  healthDays: healthDaysSchema,
})

export const exportContentSchema = userDataSchema.extend({ exportedAt: instantSchema })

export type UserData = z.infer<typeof userDataSchema>
export type ExportContent = z.infer<typeof exportContentSchema>
