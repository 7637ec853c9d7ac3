import { enrollmentSchema, instantSchema, profileSchema, sessionSchema, tombstoneSchema } from '@contracts/records'
import { z } from 'zod'

/**
 * Everything that is backed up, with its sync state. It is stored as one document, so a row,
 * its unsent mark and the sync cursor change in one atomic write.
 */
export const logbookSchema = z.object({
  profile: profileSchema.nullable(),
  enrollments: z.array(enrollmentSchema),
  /** Sorted by `compareSessions`. */
  sessions: z.array(sessionSchema),
  /** Deletes that the server has not acknowledged. */
  enrollmentTombstones: z.array(tombstoneSchema),
  sessionTombstones: z.array(tombstoneSchema),
  /** Ids of the rows and tombstones that the server has not acknowledged. */
  unsentIds: z.array(z.string()),
  /** The account that these rows were last synced with. It outlives a sign-out. */
  account: z.object({ userId: z.string(), lastSyncAt: instantSchema.nullable() }).nullable(),
})

export type Logbook = z.infer<typeof logbookSchema>

export const EMPTY_LOGBOOK: Logbook = {
  profile: null,
  enrollments: [],
  sessions: [],
  enrollmentTombstones: [],
  sessionTombstones: [],
  unsentIds: [],
  account: null,
}

export function isOnboarded(logbook: Logbook): boolean {
  return logbook.profile !== null && logbook.enrollments.length > 0
}
